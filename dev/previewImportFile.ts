import { randomUUID } from 'node:crypto';

import { toCalendarDate } from '../src/domain/dates';
import { parseSpreadsheet } from '../src/domain/import/formats/spreadsheet';
import { suggestAssignments } from '../src/domain/import/plan/assignments';
import { planImport } from '../src/domain/import/plan/planImport';
import { summarizePlans } from '../src/domain/import/plan/summary';
import { findQuestions, type Answers } from '../src/domain/import/questions';
import { readFile } from '../src/domain/import/readFile';
import type { VehicleHistory } from '../src/domain/records';

export interface PreviewOptions {
  /** Replace the preselected answers. */
  answers?: Partial<Answers>;
  /** The saved vehicles. */
  histories?: readonly VehicleHistory[];
  currency?: string;
  nowMs?: number;
}

/** Runs the steps of the Import screen up to its preview, accepting every preselected choice. */
export async function previewImportFile(
  bytes: Uint8Array,
  { histories = [], currency = 'USD', nowMs = Date.now(), ...options }: PreviewOptions = {},
) {
  const content = readFile(bytes);
  const source = 'source' in content ? content.source : parseSpreadsheet(content.spreadsheet);
  const { questions, answers: preselectedAnswers } = findQuestions(source, {
    distanceUnit: 'km',
    decimalSeparator: '.',
  });

  const context = {
    answers: { ...preselectedAnswers, ...options.answers },
    today: toCalendarDate(nowMs),
  };
  const assignments = suggestAssignments(source, histories, {
    ...context,
    defaultNickname: 'Imported vehicle',
  });
  const plans = await planImport(assignments, {
    ...context,
    format: source.format,
    histories: new Map(histories.map((history) => [history.vehicle.id, history])),
    currency,
    nowMs,
    createId: randomUUID,
  });
  return { source, questions, assignments, plans, summary: summarizePlans(plans) };
}
