import type { CaptureMode } from '../geometry/types';
import { hasTextLines, type Layout } from './layout';

/**
 * No one cue shows a spread: a monitor has edges, wood has lines, and a keyboard has valleys. Two clear cues
 * among the spine, the print and the edges reach this sum.
 */
const MIN_SPREAD_EVIDENCE = 0.88;
const PRINT_WEIGHT = 1.5;
const FULL_PRINT_LEVEL = 0.35;
const EDGE_WEIGHT = 0.7;
const FULL_EDGE_SUPPORT = 0.75;
const FULL_SPINE_SCORE = 0.6;
/** Pictures have detail too, but that of keys and weaves lies in rows. */
const DETAIL_PENALTY = 0.3;
const DETAIL_IN_ROWS_PENALTY = 2;
const MIN_SPREAD_LOG_ASPECT = Math.log(0.7);
/** Paper is among the lightest things in view. Darkness beyond this contrast counts against it. */
const MAX_PAPER_DARKNESS = 0.25;
const DARKNESS_PENALTY = 0.5;

const MIN_COVER_EDGE_SUPPORT = 0.45;
const MIN_COVER_PRINTED_FRACTION = 0.2;
const MAX_PAGE_LOG_ASPECT = Math.log(2);

function isSpread(layout: Layout): boolean {
  const { spine, printLevel, edgeSupport, detailLevel, acrossFraction, relativeLightness, logAspect } =
    layout;
  const evidence =
    Math.min(spine.score, FULL_SPINE_SCORE) +
    PRINT_WEIGHT * Math.min(printLevel, FULL_PRINT_LEVEL) +
    EDGE_WEIGHT * Math.min(edgeSupport, FULL_EDGE_SUPPORT);
  const detailPenalty = detailLevel * (DETAIL_PENALTY + DETAIL_IN_ROWS_PENALTY * Math.abs(acrossFraction));
  const darknessPenalty = DARKNESS_PENALTY * Math.max(0, -relativeLightness - MAX_PAPER_DARKNESS);
  return (
    logAspect >= MIN_SPREAD_LOG_ASPECT && evidence - detailPenalty - darknessPenalty >= MIN_SPREAD_EVIDENCE
  );
}

function isCover({ edgeSupport, printedFraction, logAspect }: Layout): boolean {
  return (
    edgeSupport >= MIN_COVER_EDGE_SUPPORT &&
    printedFraction >= MIN_COVER_PRINTED_FRACTION &&
    Math.abs(logAspect) <= MAX_PAGE_LOG_ASPECT
  );
}

/** Tells a book from the desk, keyboard or screen that would otherwise give the best outline. */
export function isBook(layout: Layout, mode: CaptureMode): boolean {
  return mode === 'spread' ? isSpread(layout) : hasTextLines(layout) || isCover(layout);
}
