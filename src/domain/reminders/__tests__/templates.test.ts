import { buildHistory, buildReminder, buildVehicle } from '../../../../test/builders';
import { buildTemplateSchedule, listSuggestedCategories } from '../templates';

describe('listSuggestedCategories', () => {
  it('suggests every template for a petrol vehicle', () => {
    expect(listSuggestedCategories(buildHistory())).toEqual([
      'oil',
      'tyres',
      'brakes',
      'battery',
      'airConditioning',
      'insurance',
      'registration',
      'inspection',
    ]);
  });

  it('suggests no oil change for an electric vehicle', () => {
    const history = buildHistory({ vehicle: buildVehicle({ fuelType: 'electric' }) });

    expect(listSuggestedCategories(history)).not.toContain('oil');
  });

  it('omits a category that has an open reminder', () => {
    const history = buildHistory({ reminders: [buildReminder({ category: 'tyres' })] });

    expect(listSuggestedCategories(history)).not.toContain('tyres');
  });

  it('suggests a category again once its reminder is done', () => {
    const reminders = [buildReminder({ category: 'tyres', status: 'done' })];

    expect(listSuggestedCategories(buildHistory({ reminders }))).toContain('tyres');
  });
});

describe('buildTemplateSchedule', () => {
  it('counts one interval from today and the odometer, in the unit of the vehicle', () => {
    expect(buildTemplateSchedule('oil', 'mi', '2026-09-08', 20_000)).toEqual({
      dueDate: '2027-09-08',
      dueOdometer: 26_000,
      repeatMonths: 12,
      repeatDistance: 6000,
      repeatFrom: 'completion',
    });
  });

  it('repeats insurance from its due date', () => {
    expect(buildTemplateSchedule('insurance', 'km', '2026-09-08', 20_000)).toEqual({
      dueDate: '2027-09-08',
      repeatMonths: 12,
      repeatFrom: 'dueDate',
    });
  });
});
