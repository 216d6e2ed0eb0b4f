const WIDTH_PX = 340;
const HEIGHT_PX = 481;
const MARGIN_PX = 28;
const LINE_PITCH_PX = 15;

async function drawImage(
  backgroundColor: string,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
) {
  const canvas = new OffscreenCanvas(WIDTH_PX, HEIGHT_PX);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  draw(context);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns a JPEG of thumbnail size. */
export function drawTextPage(text: string): Promise<Uint8Array> {
  return drawImage('#FFFFFF', (context) => {
    context.fillStyle = '#111111';
    context.font = '13px serif';
    text
      .split(/\n+/)
      .forEach((line, index) =>
        context.fillText(line, MARGIN_PX, 40 + index * LINE_PITCH_PX, WIDTH_PX - 2 * MARGIN_PX),
      );
  });
}

/** Returns a JPEG of thumbnail size, with the first words of `title` on cloth of `color`. */
export function drawCover(title: string, color: string): Promise<Uint8Array> {
  return drawImage(color, (context) => {
    context.fillStyle = context.strokeStyle = '#F5E9C9';
    context.lineWidth = 4;
    context.strokeRect(48, 32, WIDTH_PX - 80, HEIGHT_PX - 64);
    context.font = 'bold 46px serif';
    context.textAlign = 'center';
    title
      .split(' ')
      .slice(0, 4)
      .forEach((word, index) => context.fillText(word, WIDTH_PX / 2 + 8, 160 + index * 58, WIDTH_PX - 110));
  });
}
