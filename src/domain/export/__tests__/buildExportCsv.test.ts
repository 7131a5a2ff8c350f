import fc from 'fast-check';
import Papa from 'papaparse';

import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildVehicle,
} from '../../../../test/builders';
import { listPlannedHistories, previewFile } from '../../../../test/support/importFiles';
import { historiesArbitrary } from '../../../../test/support/recordArbitraries';
import type { VehicleHistory } from '../../records';
import { buildExportCsv } from '../buildExportCsv';

function exportRows(...histories: VehicleHistory[]) {
  const csv = buildExportCsv(histories, 'SAR');
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

/** Replaces each id that a link can name with its record's index, and removes `updatedAt`. */
function normalizeIds(histories: readonly VehicleHistory[]): unknown {
  const ids: unknown[] = histories
    .flatMap((history) => [history.vehicle, ...history.serviceEntries, ...history.reminders])
    .map(({ id }) => id);
  return JSON.parse(
    JSON.stringify(histories, (key, value: unknown) => {
      if (key === 'updatedAt') return undefined;
      return /^id$|Id$/.test(key) && value ? ids.indexOf(value) : value;
    }),
  );
}

describe('buildExportCsv', () => {
  it('starts with a byte order mark, so that Excel reads Arabic text', () => {
    const csv = buildExportCsv([buildHistory()], 'SAR');

    expect(csv.startsWith('\ufeffRecord,Vehicle,Date,')).toBe(true);
  });

  it("writes a fill in the vehicle's units, with their names and the currency", () => {
    const fill = buildFuelEntry({ litres: '39.746824', pricePerLitre: '0.92196', total: '36.65' });

    const rows = exportRows(
      buildHistory({ vehicle: buildVehicle({ unit: 'mi' }), fuelEntries: [fill] }),
    );

    expect(rows[1]).toMatchObject({
      Record: 'fuel',
      'Distance unit': 'mi',
      Volume: '10.5',
      'Volume unit': 'usGallon',
      'Unit price': '3.49',
      Cost: '36.65',
      Currency: 'SAR',
    });
  });

  it.each(['=1+1', '+966 5', '-5', '@SUM(A1)', '=A1\nsecond line'])('keeps %j as text', (notes) => {
    const rows = exportRows(buildHistory({ expenseEntries: [buildExpenseEntry({ notes })] }));

    expect(rows[1]?.Notes).toBe(`'${notes}`);
  });

  it('keeps a negative coordinate a number', () => {
    const rows = exportRows(
      buildHistory({ fuelEntries: [buildFuelEntry({ lat: -33.9, lng: 18.4 })] }),
    );

    expect(rows[1]?.Latitude).toBe('-33.9');
  });

  it('numbers vehicles that share a nickname', () => {
    const rows = exportRows(buildHistory(), buildHistory());

    expect(rows.map((row) => row.Vehicle)).toEqual(['Daily Corolla', 'Daily Corolla (2)']);
  });

  it('stays importable when a note holds a replacement character', async () => {
    const history = buildHistory({ expenseEntries: [buildExpenseEntry({ notes: 'caf\ufffd' })] });

    const { expenses } = await previewFile(buildExportCsv([history], 'SAR'));

    expect(expenses).toMatchObject([{ notes: 'caf?' }]);
  });
});

describe('importing an export', () => {
  it('restores every field and link', async () => {
    await fc.assert(
      fc.asyncProperty(historiesArbitrary, async (histories) => {
        const preview = await previewFile(buildExportCsv(histories, 'USD'));

        expect(preview.rowErrors).toEqual([]);
        expect(preview.questions).toEqual([]);
        expect(normalizeIds(listPlannedHistories(preview.plans))).toEqual(normalizeIds(histories));
      }),
      { seed: 7, numRuns: 300 },
    );
  });

  it('adds nothing to the account that it came from', async () => {
    await fc.assert(
      fc.asyncProperty(historiesArbitrary, async (histories) => {
        const preview = await previewFile(buildExportCsv(histories, 'USD'), { histories });

        expect([preview.recordCount, preview.newVehicleCount]).toEqual([0, 0]);
      }),
      { seed: 7, numRuns: 100 },
    );
  });

  it('keeps two identical fills', async () => {
    const history = buildHistory({ fuelEntries: [buildFuelEntry(), buildFuelEntry()] });

    const { fills } = await previewFile(buildExportCsv([history], 'USD'));

    expect(fills).toHaveLength(2);
  });
});
