import type { Runs } from './runs';
import type { Glyph } from './types';

/** In pixels of the analysed image. Anything lower is a dot, a dash or a speck. */
export const MIN_LETTER_HEIGHT = 4;

/** A component wider than this many heights consists of joined letters. */
const MAX_LETTER_ASPECT = 1.6;
const SLICE_ASPECT = 0.6;

/** In pixels. A rule is longer than a dash with a letter joined to it, and thinner than a blurred word. */
const MIN_RULE_WIDTH = 70;
const MAX_RULE_THICKNESS = 5;
/** Joined letters have two or more runs for each pixel of width; a rule has few, even if it is curved. */
const MAX_RULE_RUN_DENSITY = 0.7;

function createEmptyGlyph(): Glyph {
  return { left: Infinity, top: Infinity, right: 0, bottom: 0, width: 0, height: 0, area: 0, runCount: 0 };
}

/** Runs arrive in row order, so `row` is always the glyph's last row. */
function addRun(glyph: Glyph, left: number, right: number, row: number): void {
  if (glyph.area === 0) glyph.top = row;
  if (left < glyph.left) glyph.left = left;
  if (right > glyph.right) glyph.right = right;
  glyph.bottom = row + 1;
  glyph.area += right - left;
  glyph.runCount++;
}

function setSize(glyph: Glyph): void {
  glyph.width = glyph.right - glyph.left;
  glyph.height = glyph.bottom - glyph.top;
}

/** Returns a union-find forest over runs that touch, also diagonally. A run's parent never follows it. */
function linkRuns({ count, lefts, rights, rows }: Runs): Int32Array {
  const parents = new Int32Array(count);
  let firstCandidate = 0;
  for (let run = 0; run < count; run++) {
    const previousRow = rows[run] - 1;
    const left = lefts[run];
    const right = rights[run];
    while (rows[firstCandidate] < previousRow) firstCandidate++;
    while (rows[firstCandidate] === previousRow && rights[firstCandidate] < left) firstCandidate++;
    let root = run;
    parents[run] = run;
    for (let above = firstCandidate; rows[above] === previousRow && lefts[above] <= right; above++) {
      let otherRoot = above;
      while (parents[otherRoot] !== otherRoot) otherRoot = parents[otherRoot] = parents[parents[otherRoot]];
      if (otherRoot < root) root = parents[root] = otherRoot;
      else parents[otherRoot] = root;
    }
  }
  return parents;
}

function labelComponents(runs: Runs): { components: Glyph[]; labels: Int32Array } {
  const { count, lefts, rights, rows } = runs;
  const parents = linkRuns(runs);
  const labels = new Int32Array(count);
  const components: Glyph[] = [];
  for (let run = 0; run < count; run++) {
    const parent = parents[run];
    const label = parent === run ? components.push(createEmptyGlyph()) - 1 : labels[parent];
    labels[run] = label;
    addRun(components[label], lefts[run], rights[run], rows[run]);
  }
  components.forEach(setSize);
  return { components, labels };
}

function isRule({ width, area, runCount }: Glyph): boolean {
  return (
    width >= MIN_RULE_WIDTH && area <= MAX_RULE_THICKNESS * width && runCount <= MAX_RULE_RUN_DENSITY * width
  );
}

function createSlices(component: Glyph): Glyph[] | null {
  const { width, height } = component;
  if (height < MIN_LETTER_HEIGHT || width <= MAX_LETTER_ASPECT * height || isRule(component)) return null;
  return Array.from({ length: Math.round(width / (SLICE_ASPECT * height)) }, createEmptyGlyph);
}

/**
 * Returns the connected components of `runs`, and the same ink, without rules, as glyphs. Blur and connected scripts join a
 * word's letters; slicing such a component keeps one descender from lowering the whole word.
 */
export function findComponents(runs: Runs): { components: Glyph[]; glyphs: Glyph[] } {
  const { count, lefts, rights, rows } = runs;
  const { components, labels } = labelComponents(runs);
  const slicesByLabel = components.map(createSlices);
  for (let run = 0; run < count; run++) {
    const slices = slicesByLabel[labels[run]];
    if (slices === null) continue;
    const { left: origin, width } = components[labels[run]];
    const sliceWidth = Math.ceil(width / slices.length);
    const runRight = rights[run];
    let left = lefts[run];
    for (let slice = ((left - origin) / sliceWidth) | 0; left < runRight; slice++) {
      const sliceRight = origin + (slice + 1) * sliceWidth;
      addRun(slices[slice], left, sliceRight < runRight ? sliceRight : runRight, rows[run]);
      left = sliceRight;
    }
  }
  const glyphs = components
    .flatMap((component, label) => slicesByLabel[label] ?? component)
    .filter((glyph) => glyph.area > 0 && !isRule(glyph));
  glyphs.forEach(setSize);
  return { components, glyphs };
}
