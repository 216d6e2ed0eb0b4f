import { isPrintedLine } from './line-filter';
import { computeSum } from './statistics';
import { MIN_TRUSTED_CONFIDENCE } from './types';
import type { RecognizedLine } from './words';

/** Mean character probabilities: that of a garbled page, and that at which errors start to hinder reading. */
const GARBLED_PROBABILITY = 0.6;
const TRUSTED_PROBABILITY = 0.925;

/** A lower-case letter before a capital or a digit. */
const IRREGULAR_WORD = /[a-zß-ÿά-ώа-џ][0-9A-ZÀ-ÞΆ-ΫЀ-Я]/;
/** The probability that a page loses if all of its words are irregular. */
const IRREGULARITY_PENALTY = 0.3;

/** Sideways text forms no lines, but far more fragments than a drawing does. */
const MIN_SIDEWAYS_FRAGMENT_COUNT = 80;

/** Maps a mean character probability to a confidence from 0 to 1, linearly on each side of the threshold. */
function calibrateConfidence(probability: number): number {
  const [limit, confidenceAtLimit] = probability >= TRUSTED_PROBABILITY ? [1, 1] : [GARBLED_PROBABILITY, 0];
  const fraction = Math.min(1, (probability - TRUSTED_PROBABILITY) / (limit - TRUSTED_PROBABILITY));
  return MIN_TRUSTED_CONFIDENCE + fraction * (confidenceAtLimit - MIN_TRUSTED_CONFIDENCE);
}

/** Returns the mean character probability of `lines`, weighted by their printed length. */
export function computeMeanProbability(lines: RecognizedLine[]): number {
  const weightedSum = computeSum(lines.map(({ confidence, letterCount }) => letterCount * confidence));
  return weightedSum / Math.max(1, computeSum(lines.map(({ letterCount }) => letterCount)));
}

/** A network reads another script with high probabilities where the letters look alike, but in mixed case. */
function computeIrregularShare(lines: RecognizedLine[]): number {
  const words = lines.flatMap((line) => line.words);
  return words.filter(({ text }) => IRREGULAR_WORD.test(text)).length / Math.max(1, words.length);
}

/**
 * Scores a page on its `textLines`, and on the print among its `lines` that could not be read.
 * One unreadable line is ignored, since an ornament or the edge of a picture can look like print.
 */
export function computePageConfidence(lines: RecognizedLine[], textLines: RecognizedLine[]): number {
  const rejectedLines = lines.filter((line) => !textLines.includes(line));
  const fragments = rejectedLines.filter(({ isInPicture }) => !isInPicture);
  const isSideways = fragments.length >= MIN_SIDEWAYS_FRAGMENT_COUNT && !textLines.some(isPrintedLine);
  const unreadLines = isSideways ? fragments : rejectedLines.filter(isPrintedLine);
  const scoredLines = unreadLines.length > 1 ? [...textLines, ...unreadLines] : textLines;
  if (scoredLines.length === 0) return 1;
  return calibrateConfidence(
    computeMeanProbability(scoredLines) - IRREGULARITY_PENALTY * computeIrregularShare(scoredLines),
  );
}
