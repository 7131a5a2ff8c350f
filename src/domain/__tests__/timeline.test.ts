import {
  buildExpenseEntry,
  buildFuelEntry,
  buildHistory,
  buildModification,
  buildServiceEntry,
} from '../../../test/builders';
import { listTimelineEntries, searchEntries, type EntryLabels } from '../timeline';

const LABELS: EntryLabels = {
  tables: {
    fuelEntries: 'Fuel',
    serviceEntries: 'Service',
    expenseEntries: 'Expenses',
    modifications: 'Mods',
  },
  serviceTypes: { oil: 'Oil', tyres: 'إطارات', brakes: 'Brakes', inspection: 'Check', other: '' },
  expenseCategories: {
    insurance: 'Insurance',
    tax: 'Tax',
    parking: 'Parking',
    toll: 'Toll',
    wash: 'Wash',
    other: '',
  },
};

const histories = [
  buildHistory({
    fuelEntries: [buildFuelEntry({ id: 'fuel', date: '2026-01-01', station: 'مَحَطَّة الأمل ٩' })],
    expenseEntries: [
      buildExpenseEntry({ id: 'wash', date: '2026-03-01', notes: 'After the TRIP' }),
    ],
  }),
  buildHistory({
    serviceEntries: [
      buildServiceEntry({ id: 'tyres', date: '2026-02-01', type: 'tyres', provider: 'Citroën' }),
    ],
    modifications: [
      buildModification({ id: 'camera', installedDate: '2026-04-01', description: '4K (front)' }),
    ],
  }),
];

describe('listTimelineEntries', () => {
  it('merges the entries of all vehicles by date', () => {
    const ids = listTimelineEntries(histories).map(({ record }) => record.id);
    expect(ids).toEqual(['fuel', 'tyres', 'wash', 'camera']);
  });

  it('keeps only the given kind', () => {
    const ids = listTimelineEntries(histories, 'expenseEntries').map(({ record }) => record.id);
    expect(ids).toEqual(['wash']);
  });
});

describe('searchEntries', () => {
  it.each([
    ['notes in another case', 'trip', ['wash']],
    ['a part', 'dash cam', ['camera']],
    ['a description with punctuation', '(front', ['camera']],
    ['a provider without its accent', 'citroen', ['tyres']],
    ['a station without diacritics', 'محطة', ['fuel']],
    ['another alef variant', 'الإمل', ['fuel']],
    ['Arabic-Indic digits by Western ones', '9', ['fuel']],
    ['the label of a service type', 'اطارات', ['tyres']],
    ['the label of a kind', 'mods', ['camera']],
    ['words from a label and a note', 'trip wash', ['wash']],
    ['nothing when one word is absent', 'trip camera', []],
    ['everything for a blank query', ' ', ['fuel', 'tyres', 'wash', 'camera']],
  ])('finds %s', (_description, query, expected) => {
    const matches = searchEntries(listTimelineEntries(histories), query, LABELS);
    expect(matches.map(({ record }) => record.id)).toEqual(expected);
  });
});
