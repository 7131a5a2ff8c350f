import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseSpreadsheet } from '../../domain/import/formats/spreadsheet';
import { checkFileSize } from '../../domain/import/limits';
import { suggestAssignments, type VehicleAssignment } from '../../domain/import/plan/assignments';
import { listImportWrites } from '../../domain/import/plan/changes';
import { planImport } from '../../domain/import/plan/planImport';
import { summarizePlans } from '../../domain/import/plan/summary';
import { findQuestions, type Answers } from '../../domain/import/questions';
import { readFile } from '../../domain/import/readFile';
import type { SourceFile } from '../../domain/import/sourceFile';
import { useRecords, useSaveChanges } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import type { PickedDocument } from '../../services/documentPicker/documentPicker';
import { playHaptic } from '../../utils/haptics';
import type { ImportProgress, ImportStep } from './importSteps';
import { toRefusal, useStepStack, type ProgressReporter } from './useStepStack';
import { useWritableHistories } from './useWritableHistories';

export type ImportFlow = ReturnType<typeof useImportFlow>;

export interface StepProps<Name extends ImportStep['name']> {
  step: ImportStep<Name>;
  flow: ImportFlow;
}

/** A step over this few rows ends within a few frames, so its progress would only flicker. */
const MAX_INSTANT_ROW_COUNT = 300;

function selectStage(stage: ImportProgress['stage'], { rows }: { rows: readonly unknown[] }) {
  return rows.length > MAX_INSTANT_ROW_COUNT ? stage : undefined;
}

/** The transitions between the steps of an import. */
export function useImportFlow() {
  const { t } = useTranslation();
  const { documentPicker, deviceLocale, clock, createId } = useServices();
  const { currency, defaultUnit } = useSettings();
  const today = useToday();
  const histories = useRecords((state) => state.histories);
  const writableHistories = useWritableHistories();
  const saveChanges = useSaveChanges();
  const { runTask, setSteps, ...stack } = useStepStack();
  const [fileName, setFileName] = useState<string>();

  const restartAt = (step: ImportStep) => setSteps([step]);

  function buildVehiclesStep(source: SourceFile, answers: Answers): ImportStep {
    const context = { answers, today, defaultNickname: t('importing.defaultNickname') };
    const assignments = suggestAssignments(source, writableHistories, context);
    return { name: 'vehicles', source, answers, assignments };
  }

  function buildQuestionsStep(source: SourceFile): ImportStep {
    const defaults = { ...deviceLocale, distanceUnit: defaultUnit };
    const { questions, answers } = findQuestions(source, defaults);
    if (questions.length === 0) return buildVehiclesStep(source, answers);
    return { name: 'questions', source, questions, answers };
  }

  async function readDocument(
    document: PickedDocument,
    reportProgress: ProgressReporter,
  ): Promise<ImportStep> {
    checkFileSize(document.byteCount);
    const bytes = await document.readBytes();
    await reportProgress(0.3);
    const content = readFile(bytes);
    if ('spreadsheet' in content) return { name: 'columns', spreadsheet: content.spreadsheet };
    await reportProgress(0.7);
    return buildQuestionsStep(content.source);
  }

  async function chooseFile(): Promise<void> {
    try {
      const document = await documentPicker.pickDocument();
      if (!document) return;
      setFileName(document.name);
      await runTask(
        'reading',
        (reportProgress) => readDocument(document, reportProgress),
        restartAt,
      );
    } catch (error) {
      restartAt(toRefusal(error));
    }
  }

  async function buildPreviewStep(
    { source, answers, assignments }: ImportStep<'vehicles'>,
    onProgress: ProgressReporter,
  ): Promise<ImportStep> {
    const context = { format: source.format, answers, histories, currency, today, createId };
    const plans = await planImport(assignments, { ...context, nowMs: clock.now(), onProgress });
    return { name: 'preview', source, assignments, plans, summary: summarizePlans(plans) };
  }

  /** One call saves every record, so an import is saved whole or not at all. */
  function savePlans(preview: ImportStep<'preview'>): ImportStep {
    try {
      saveChanges(listImportWrites(preview.plans));
    } catch {
      playHaptic('error');
      return { ...preview, hasSaveFailed: true };
    }
    playHaptic('save');
    return { name: 'result', plans: preview.plans, summary: preview.summary };
  }

  return {
    ...stack,
    fileName,
    canGoBack: stack.progress !== undefined || !['pick', 'result'].includes(stack.step.name),
    restart: () => setSteps([]),
    chooseFile: () => void chooseFile(),
    confirmColumns: ({ spreadsheet }: ImportStep<'columns'>) =>
      void runTask(selectStage('checking', spreadsheet), () =>
        buildQuestionsStep(parseSpreadsheet(spreadsheet)),
      ),
    confirmAnswers: ({ source, answers }: ImportStep<'questions'>) =>
      void runTask(selectStage('checking', source), () => buildVehiclesStep(source, answers)),
    confirmVehicles: (step: ImportStep<'vehicles'>) =>
      void runTask(selectStage('checking', step.source), (reportProgress) =>
        buildPreviewStep(step, reportProgress),
      ),
    confirmImport: (step: ImportStep<'preview'>) =>
      void runTask(selectStage('saving', step.source), () => savePlans(step), stack.replaceStep),
    /** Replaces the assignment of the same source vehicle, and returns to the vehicles step. */
    updateAssignment: (updated: VehicleAssignment) =>
      setSteps((steps) =>
        steps.flatMap((step): ImportStep[] => {
          if (step.name !== 'vehicles') return step.name === 'vehicleDetails' ? [] : [step];
          const assignments = step.assignments.map((assignment) =>
            assignment.source === updated.source ? updated : assignment,
          );
          return [{ ...step, assignments }];
        }),
      ),
  };
}
