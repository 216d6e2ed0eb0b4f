import { getCenterY, indexGlyphs, type GlyphQuery } from './glyph-index';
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
/** In letter heights. A list marker stays with the text after it, although the gaps below it form a gutter. */
const MAX_MARKER_WIDTH = 3.5;
/** In letter heights: the widest word space in a narrow justified column. */
const MAX_WORD_SPACE = 12;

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

/** A marker is short and starts its row. A short word after a wide space in justified text is not one. */
function isListMarker(queryLetters: GlyphQuery, chain: Chain): boolean {
  const { top, bottom, right } = chain;
  const { left } = chain.glyphs[0];
  const bandHeight = bottom - top;
  if (right - left > MAX_MARKER_WIDTH * bandHeight) return false;
  const precedingLetters = queryLetters({
    left: left - MAX_WORD_SPACE * bandHeight,
    right: left,
    top,
    bottom,
  });
  if (precedingLetters.length === 0) return true;
  const gap = { left: Math.max(...precedingLetters.map((letter) => letter.right)), right: left };
  return isGutter(queryLetters, gap, (top + bottom) / 2, bandHeight);
}

/** Links `letters` from left to right into rows of similar height. No chain crosses a column gutter. */
export function chainLetters(letters: Glyph[]): Glyph[][] {
  const queryLetters = indexGlyphs(letters);
  const chains: Chain[] = [];
  let openChains: Chain[] = [];

  function crossesGutter(chain: Chain, glyph: Glyph): boolean {
    const gap = { left: chain.right, right: glyph.left };
    return (
      isGutter(queryLetters, gap, getCenterY(glyph), chain.bottom - chain.top) &&
      !isListMarker(queryLetters, chain)
    );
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
