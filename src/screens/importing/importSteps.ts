import type { Spreadsheet } from '../../domain/import/formats/spreadsheetTable';
import type { ImportError } from '../../domain/import/importError';
import type { VehicleAssignment } from '../../domain/import/plan/assignments';
import type { VehiclePlan } from '../../domain/import/plan/planImport';
import type { ImportSummary } from '../../domain/import/plan/summary';
import type { Answers, Question } from '../../domain/import/questions';
import type { SourceFile } from '../../domain/import/sourceFile';

/** What each step shows, including the choices that the user has made on it. */
interface StepData {
  pick: object;
  refusal: { error: ImportError };
  columns: { spreadsheet: Spreadsheet };
  questions: { source: SourceFile; questions: Question[]; answers: Answers };
  vehicles: { source: SourceFile; answers: Answers; assignments: VehicleAssignment[] };
  vehicleDetails: { assignment: VehicleAssignment };
  preview: {
    source: SourceFile;
    assignments: VehicleAssignment[];
    plans: VehiclePlan[];
    summary: ImportSummary;
    hasSaveFailed?: boolean;
  };
  result: { plans: VehiclePlan[]; summary: ImportSummary };
}

export type ImportStep<Name extends keyof StepData = keyof StepData> = {
  [Key in Name]: { name: Key } & StepData[Key];
}[Name];

export interface ImportProgress {
  stage: 'reading' | 'checking' | 'saving';
  /** From 0 to 1. */
  fraction: number;
}
