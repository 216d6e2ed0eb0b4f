import { getCenterY, indexGlyphs } from './glyph-index';
import { isGutter } from './gutters';
import type { Glyph } from './types';

/** The widest space within a chain, in letter heights. */
const MAX_GAP = 3;
const MAX_HEIGHT_RATIO = 2.3;
/** The fraction of the lower of a glyph and a chain's band that both must share. */
const MIN_VERTICAL_OVERLAP = 0.55;
/** The score that a match loses for each letter height of distance. */
const GAP_PENALTY = 0.1;
/** The score that a chain of one glyph loses. A longer chain loses this divided by its length. */
const SHORT_CHAIN_PENALTY = 0.5;
/** The weight of a new glyph in a long chain's band. It lets the band follow a skewed or curved line. */
const BAND_UPDATE_WEIGHT = 0.25;
/** A chain up to this many letter heights wide is a list marker, which stays with the text after it. */
const MAX_MARKER_WIDTH = 3.5;

/** `top` and `bottom` are running means: the band in which the next glyph is expected. */
interface Chain {
  glyphs: Glyph[];
  right: number;
  top: number;
  bottom: number;
}

function scoreMatch(chain: Chain, glyph: Glyph): number {
  const bandHeight = chain.bottom - chain.top;
  const overlap = Math.min(chain.bottom, glyph.bottom) - Math.max(chain.top, glyph.top);
  const lowerHeight = Math.min(bandHeight, glyph.height);
  const greaterHeight = Math.max(bandHeight, glyph.height);
  const gap = Math.max(0, glyph.left - chain.right) / bandHeight;
  const isMatch =
    gap <= MAX_GAP &&
    overlap >= MIN_VERTICAL_OVERLAP * lowerHeight &&
    greaterHeight <= MAX_HEIGHT_RATIO * lowerHeight;
  // Long chains win, so that a stray mark cannot take over the rest of a line.
  return isMatch
    ? 1 + overlap / greaterHeight - GAP_PENALTY * gap - SHORT_CHAIN_PENALTY / chain.glyphs.length
    : 0;
}

function findBestChain(chains: Chain[], glyph: Glyph): Chain | null {
  const { top, bottom } = glyph;
  let bestChain = null;
  let bestScore = 0;
  for (let index = 0; index < chains.length; index++) {
    const chain = chains[index];
    if (chain.top >= bottom || chain.bottom <= top) continue;
    const score = scoreMatch(chain, glyph);
    if (score > bestScore) {
      bestChain = chain;
      bestScore = score;
    }
  }
  return bestChain;
}

function extendChain(chain: Chain, glyph: Glyph): void {
  chain.glyphs.push(glyph);
  const weight = Math.max(BAND_UPDATE_WEIGHT, 1 / chain.glyphs.length);
  chain.top += weight * (glyph.top - chain.top);
  chain.bottom += weight * (glyph.bottom - chain.bottom);
  chain.right = Math.max(chain.right, glyph.right);
}

/** Links `letters` from left to right into rows of similar height. No chain crosses a column gutter. */
export function chainLetters(letters: Glyph[]): Glyph[][] {
  const queryLetters = indexGlyphs(letters);
  const chains: Chain[] = [];
  let openChains: Chain[] = [];

  function crossesGutter(chain: Chain, glyph: Glyph): boolean {
    const bandHeight = chain.bottom - chain.top;
    if (chain.right - chain.glyphs[0].left <= MAX_MARKER_WIDTH * bandHeight) return false;
    return isGutter(queryLetters, { left: chain.right, right: glyph.left }, getCenterY(glyph), bandHeight);
  }

  for (const glyph of [...letters].sort((a, b) => a.left - b.left)) {
    const chain = findBestChain(openChains, glyph);
    if (chain && !crossesGutter(chain, glyph)) {
      extendChain(chain, glyph);
      continue;
    }
    const newChain = { glyphs: [glyph], right: glyph.right, top: glyph.top, bottom: glyph.bottom };
    chains.push(newChain);
    openChains = openChains.filter(
      (open) => open !== chain && glyph.left - open.right <= MAX_GAP * (open.bottom - open.top),
    );
    openChains.push(newChain);
  }
  return chains.map(({ glyphs }) => glyphs);
}
