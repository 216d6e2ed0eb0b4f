import type { ExportRequest, ExportStep, StepProgress } from './types';

/** Each step's share of the progress bar, by its usual duration for a page. */
const STEP_WEIGHTS: Record<ExportStep, number> = {
  waiting: 10,
  addingPages: 20,
  recognizing: 100,
  findingParagraphs: 1,
  saving: 1,
};

export function listJobSteps(request: ExportRequest): ExportStep[] {
  if (request.bookId === null) return ['recognizing', 'findingParagraphs', 'saving'];
  const steps: ExportStep[] = [request.kind === 'pdf' ? 'addingPages' : 'findingParagraphs', 'saving'];
  return request.options.unreadyPages === 'wait' ? ['waiting', ...steps] : steps;
}

/** Returns how much of a job with `steps` is complete, from 0 to 1. */
export function getJobFraction(
  steps: ExportStep[],
  { step, completedCount, totalCount }: StepProgress,
): number {
  const sumWeights = (someSteps: ExportStep[]) =>
    someSteps.reduce((sum, name) => sum + STEP_WEIGHTS[name], 0);
  const earlierWeight = sumWeights(steps.slice(0, steps.indexOf(step)));
  return (
    (earlierWeight + (STEP_WEIGHTS[step] * completedCount) / Math.max(1, totalCount)) / sumWeights(steps)
  );
}
