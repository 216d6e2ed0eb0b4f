import { createCanvas, GlobalFonts } from '@napi-rs/canvas';

import type { Size } from '@/lib/vision/geometry/types';

GlobalFonts.registerFromPath(
  require.resolve('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
  'Literata',
);

const LINE_PITCH_EM = 1.5;

interface TextStyle {
  /** The left end of the first line's baseline, in pixels. */
  x: number;
  y: number;
  fontSize?: number;
  fontFamily?: string;
  color?: string;
}

/** A white page to print test input on. Its default font ships with the app, so it needs no system fonts. */
export function createPrintedPage({ width, height }: Size = { width: 1000, height: 1000 }) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  return {
    context,
    printLines(
      lines: string[],
      { x, y, fontSize = 32, fontFamily = 'Literata', color = 'black' }: TextStyle,
    ): void {
      context.font = `${fontSize}px "${fontFamily}"`;
      context.fillStyle = color;
      lines.forEach((line, index) => context.fillText(line, x, y + index * LINE_PITCH_EM * fontSize));
    },
    encodeJpeg: (): Uint8Array => new Uint8Array(canvas.toBuffer('image/jpeg', 90)),
    encodePng: (): Uint8Array => new Uint8Array(canvas.toBuffer('image/png')),
  };
}
