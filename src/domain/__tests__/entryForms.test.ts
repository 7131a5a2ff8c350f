import {
  buildFuelEntry,
  buildHistory,
  buildOdometerReading,
  buildReminder,
  buildVehicle,
} from '../../../test/builders';
import { prefillService } from '../entryForms';
import { createFuelSchema, toFuelInput } from '../fuelForm';

describe('prefillService', () => {
  const odometerReadings = [buildOdometerReading({ value: 30_100 })];

  it('takes the link, type and current odometer for a reminder', () => {
    const reminders = [buildReminder({ id: 'reminder', category: 'tyres' })];
    expect(prefillService(buildHistory({ odometerReadings, reminders }), 'reminder')).toEqual({
      reminderId: 'reminder',
      type: 'tyres',
      odometer: 30_100,
    });
  });

  it('notes the title of a reminder that no service type names', () => {
    const reminders = [buildReminder({ id: 'reminder', category: 'battery', title: 'Battery' })];
    expect(prefillService(buildHistory({ reminders }), 'reminder').notes).toBe('Battery');
  });

  it('does not start with an oil change for an electric vehicle', () => {
    const vehicle = buildVehicle({ fuelType: 'electric' });
    expect(prefillService(buildHistory({ vehicle }), undefined)).toEqual({ type: 'inspection' });
  });
});

describe('the fuel schema', () => {
  const context = { today: '2026-09-08', decimalSeparator: ',' };

  it('reads a stored price with 3 places back in a comma locale', () => {
    const input = toFuelInput(buildFuelEntry({ pricePerLitre: '1.789' }), 'litre', context);
    const schema = createFuelSchema({ decimalSeparator: ',', unit: 'litre' });
    expect(schema.parse(input).pricePerLitre).toBe('1.789');
  });

  it('rejects gallons that exceed the stored limit in litres', () => {
    const input = { ...toFuelInput(buildFuelEntry(), 'usGallon', context), volume: '300000' };
    const { error } = createFuelSchema({ decimalSeparator: ',', unit: 'usGallon' }).safeParse(
      input,
    );
    expect(error?.issues).toMatchObject([{ path: ['volume'], message: 'tooLarge' }]);
  });

  it('accepts a stored fill that has no volume', () => {
    const stored = buildFuelEntry({ litres: '0' });
    const schema = createFuelSchema({ decimalSeparator: ',', unit: 'litre', stored });
    expect(schema.parse(toFuelInput(stored, 'litre', context)).litres).toBe('0');
  });
});
