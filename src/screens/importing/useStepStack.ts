import { useEffect, useRef, useState } from 'react';

import { ImportError } from '../../domain/import/importError';
import { yieldToRenderer } from '../../utils/yieldToRenderer';
import type { ImportProgress, ImportStep } from './importSteps';

/** Shows `fraction`, and rejects if the user has cancelled the task. */
export type ProgressReporter = (fraction: number) => Promise<void>;
export type StepTask = (reportProgress: ProgressReporter) => Promise<ImportStep> | ImportStep;

const FIRST_STEP: ImportStep = { name: 'pick' };
/** The bar starts visibly filled, because the first part of a task reports nothing. */
const INITIAL_FRACTION = 0.1;

export function toRefusal(error: unknown): ImportStep {
  return {
    name: 'refusal',
    error: error instanceof ImportError ? error : new ImportError('unreadable'),
  };
}

/** The steps that the user has passed, so that Back returns to the choices made on them. */
export function useStepStack() {
  const [steps, setSteps] = useState<ImportStep[]>([]);
  const [progress, setProgress] = useState<ImportProgress>();
  const runningTask = useRef<StepTask>(undefined);
  useEffect(
    () => () => {
      runningTask.current = undefined;
    },
    [],
  );

  const pushStep = (step: ImportStep) => setSteps((current) => [...current, step]);

  /** Runs `task` and hands its step to `showStep`. Without a `stage`, it shows no progress. */
  async function runTask(
    stage: ImportProgress['stage'] | undefined,
    task: StepTask,
    showStep = pushStep,
  ) {
    if (runningTask.current) return;
    runningTask.current = task;
    async function reportProgress(fraction: number) {
      if (!stage) return;
      if (runningTask.current === task)
        setProgress({ stage, fraction: Math.max(fraction, INITIAL_FRACTION) });
      await yieldToRenderer();
      if (runningTask.current !== task) throw new Error(`Import stage ${stage} was cancelled`);
    }

    const step = await reportProgress(0)
      .then(() => task(reportProgress))
      .catch(toRefusal);
    if (runningTask.current !== task) return;
    runningTask.current = undefined;
    setProgress(undefined);
    showStep(step);
  }

  return {
    step: steps.at(-1) ?? FIRST_STEP,
    progress,
    runTask,
    setSteps,
    pushStep,
    replaceStep: (step: ImportStep) => setSteps((current) => [...current.slice(0, -1), step]),
    /** Cancels the running task, or else returns to the previous step. */
    goBack: () => {
      if (!runningTask.current) setSteps((current) => current.slice(0, -1));
      runningTask.current = undefined;
      setProgress(undefined);
    },
  };
}
