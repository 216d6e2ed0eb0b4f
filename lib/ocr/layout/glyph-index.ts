import type { Bounds, Glyph } from './types';

const BUCKET_HEIGHT = 4;

/** Returns the glyphs that overlap `region` horizontally and have their centre within its rows. */
export type GlyphQuery = (region: Bounds) => Glyph[];

export function getCenterX({ left, right }: Pick<Bounds, 'left' | 'right'>): number {
  return (left + right) / 2;
}

export function getCenterY({ top, bottom }: Bounds): number {
  return (top + bottom) / 2;
}

export function indexGlyphs(glyphs: Glyph[]): GlyphQuery {
  const buckets = new Map<number, Glyph[]>();
  for (const glyph of glyphs) {
    const key = Math.floor(getCenterY(glyph) / BUCKET_HEIGHT);
    const bucket = buckets.get(key);
    if (bucket) bucket.push(glyph);
    else buckets.set(key, [glyph]);
  }
  return ({ left, top, right, bottom }) => {
    const matches: Glyph[] = [];
    for (let key = Math.floor(top / BUCKET_HEIGHT); key * BUCKET_HEIGHT <= bottom; key++) {
      const bucket = buckets.get(key) ?? [];
      for (let index = 0; index < bucket.length; index++) {
        const glyph = bucket[index];
        if (glyph.right <= left || glyph.left >= right) continue;
        const centerY = getCenterY(glyph);
        if (centerY >= top && centerY <= bottom) matches.push(glyph);
      }
    }
    return matches;
  };
}
