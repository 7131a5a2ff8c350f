import {
  buildFuelEntry,
  buildHistory,
  buildModification,
  buildReminder,
  buildServiceEntry,
  buildVehicle,
} from '../../../test/builders';
import type { Locale, VehicleHistory } from '../../domain/records';
import { createI18n } from '../../i18n/createI18n';
import { createFormatters } from '../../i18n/formatters';
import { renderServiceHistory } from '../serviceHistory/renderServiceHistory';

const today = '2026-10-01';

function renderDocument(
  records: Partial<VehicleHistory>,
  { locale = 'en', includesCosts = false }: { locale?: Locale; includesCosts?: boolean } = {},
): string {
  const { t } = createI18n(locale);
  const format = createFormatters({ t, locale, currency: 'SAR', decimalSeparator: '.', today });
  const history = buildHistory(records);
  return renderServiceHistory({ history, today, includesCosts, locale, t, format });
}

it('escapes every text of the user', () => {
  const text = '<script>';
  const html = renderDocument({
    vehicle: buildVehicle({ make: text, model: text, plate: text }),
    serviceEntries: [buildServiceEntry({ provider: text, notes: text })],
    modifications: [buildModification({ part: text, description: text })],
    reminders: [buildReminder({ title: text, dueDate: today })],
  });

  expect(html.match(/&lt;script&gt;|<script>/g)).toEqual(Array(8).fill('&lt;script&gt;'));
});

it('omits costs unless they are included', () => {
  const html = renderDocument({ serviceEntries: [buildServiceEntry({ cost: '183.25' })] });

  expect(html).not.toContain('183.25');
});

it('totals the included costs', () => {
  const serviceEntries = [buildServiceEntry({ cost: '0.10' }), buildServiceEntry({ cost: '0.20' })];

  expect(renderDocument({ serviceEntries }, { includesCosts: true })).toContain('Total SAR 0.30');
});

it('lists the newest service first', () => {
  const html = renderDocument({
    serviceEntries: [
      buildServiceEntry({ date: '2026-02-01', provider: 'Older' }),
      buildServiceEntry({ date: '2026-03-01', provider: 'Newer' }),
    ],
  });

  expect(html.match(/Older|Newer/g)).toEqual(['Newer', 'Older']);
});

it('omits a completed reminder', () => {
  const reminders = [buildReminder({ title: 'Battery', dueDate: today, status: 'done' })];

  expect(renderDocument({ reminders })).not.toContain('Battery');
});

it('omits a starting odometer that would show as a rollback after older records', () => {
  const html = renderDocument({
    vehicle: buildVehicle({ createdAt: '2026-09-30T12:00:00.000Z', startOdometer: 777 }),
    fuelEntries: [buildFuelEntry({ date: '2026-05-01', odometer: 50_000 })],
  });

  expect(html).not.toContain('777\u00a0km');
});

it('lays out Arabic from right to left', () => {
  expect(renderDocument({}, { locale: 'ar' })).toContain('<html lang="ar" dir="rtl">');
});
