import { compareSignatures } from '@/lib/vision/live/signature';

/**
 * Nothing moves over the pages once their signature has stayed within `maxDifference` for `durationMs`,
 * by either rule. The first rejects a slow hand; the second accepts a noisy camera, after a longer wait.
 */
const STILLNESS_RULES = [
  { maxDifference: 0.2, durationMs: 500 },
  { maxDifference: 0.35, durationMs: 1500 },
];

export interface PageContent {
  /** The signature of the latest frame that showed the book. */
  signature: Float32Array;
  /** For each rule, the frame since which the signature has stayed within its limit. */
  references: { signature: Float32Array; timestampMs: number }[];
  isStill: boolean;
}

export function updatePageContent(
  content: PageContent | null,
  signature: Float32Array,
  timestampMs: number,
): PageContent {
  const references = STILLNESS_RULES.map(({ maxDifference }, index) => {
    const reference = content?.references[index];
    const isUnchanged = reference && compareSignatures(reference.signature, signature) <= maxDifference;
    return isUnchanged ? reference : { signature, timestampMs };
  });
  const isStill = STILLNESS_RULES.some(
    ({ durationMs }, index) => timestampMs - references[index].timestampMs >= durationMs,
  );
  return { signature, references, isStill };
}
