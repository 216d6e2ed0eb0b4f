import { isPrintedLine, isText } from './line-filter';
import { computeSum } from './statistics';
import { MIN_TRUSTED_CONFIDENCE } from './types';
import { computeConfidence, type ReadLine } from './words';

/** Mean character probabilities: that of a garbled page, and that at which errors start to hinder reading. */
const GARBLED_PROBABILITY = 0.6;
const TRUSTED_PROBABILITY = 0.88;

/** Maps a mean character probability to a confidence from 0 to 1, linearly on each side of the threshold. */
export function calibrateConfidence(probability: number): number {
  const [limit, confidenceAtLimit] = probability >= TRUSTED_PROBABILITY ? [1, 1] : [GARBLED_PROBABILITY, 0];
  const fraction = Math.min(1, (probability - TRUSTED_PROBABILITY) / (limit - TRUSTED_PROBABILITY));
  return MIN_TRUSTED_CONFIDENCE + fraction * (confidenceAtLimit - MIN_TRUSTED_CONFIDENCE);
}

/** Returns the mean character probability of `lines`, weighted by their printed length. */
export function computeMeanProbability(lines: ReadLine[]): number {
  const weightedSum = computeSum(
    lines.map(({ words, letterCount }) => letterCount * computeConfidence(words)),
  );
  return weightedSum / Math.max(1, computeSum(lines.map(({ letterCount }) => letterCount)));
}

/** Print that could not be read lowers the confidence; rejected fragments of pictures do not. */
export function computePageConfidence(lines: ReadLine[]): number {
  const scoredLines = lines.filter((line) => isPrintedLine(line) || isText(line));
  return scoredLines.length > 0 ? calibrateConfidence(computeMeanProbability(scoredLines)) : 1;
}
