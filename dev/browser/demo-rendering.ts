import type { Point } from '@/lib/vision/geometry/types';

import type { DemoScene } from './demo-scenes';

const APPROACH_DURATION_MS = 1600;
/** The fraction of the frame's width or height that the book spans once it is in view. */
const BOOK_FRAME_FRACTION = 0.88;
/** The top of each demo photo shows only the desk, and is tiled to extend it. */
const DESK_BAND_FRACTION = 0.08;
/** The amplitude of the hand shake, as a fraction of the frame's width. */
const SHAKE_AMPLITUDE = 0.004;

export interface DemoView {
  scene: DemoScene;
  /** The scene that a page is being turned away from, and the turn's progress from 0 to 1. */
  pageTurn: { previousScene: DemoScene; progress: number } | null;
  /** The time since the viewfinder was pointed at the book. */
  elapsedMs: number;
  isSideways: boolean;
}

const easeInOut = (progress: number) => (1 - Math.cos(Math.PI * Math.min(1, progress))) / 2;

function toBitmapPoints({ bitmap }: DemoScene, points: Point[]): Point[] {
  return points.map(({ x, y }) => ({ x: x * bitmap.width, y: y * bitmap.height }));
}

function applyHandMotion(context: CanvasRenderingContext2D, { elapsedMs, isSideways }: DemoView) {
  const { width, height } = context.canvas;
  const distance = 1 - easeInOut(elapsedMs / APPROACH_DURATION_MS);
  const getShake = (periodMs: number) => SHAKE_AMPLITUDE * Math.sin((2 * Math.PI * elapsedMs) / periodMs);
  context.translate(
    width * (0.5 + getShake(1700) + getShake(430) / 3),
    height * (0.5 + 0.9 * distance) + width * (getShake(2300) + getShake(370) / 3),
  );
  context.rotate(getShake(2900) + 0.1 * distance + (isSideways ? Math.PI / 2 : 0));
}

/** Centres the book of `scene` on the origin, at the size that fits the frame. */
function applyFraming(context: CanvasRenderingContext2D, scene: DemoScene, isSideways: boolean) {
  const { width, height } = context.canvas;
  const fullPhoto = [
    { x: 0, y: 0 },
    { x: 1, y: 1 },
  ];
  const points = toBitmapPoints(scene, scene.corners ?? fullPhoto);
  const [left, right] = [Math.min, Math.max].map((select) => select(...points.map(({ x }) => x)));
  const [top, bottom] = [Math.min, Math.max].map((select) => select(...points.map(({ y }) => y)));
  const [frameWidth, frameHeight] = isSideways ? [height, width] : [width, height];
  const fittingScale = Math.min(frameWidth / (right - left), frameHeight / (bottom - top));
  const scale = fittingScale * (scene.corners ? BOOK_FRAME_FRACTION : 1);
  context.scale(scale, scale);
  context.translate(-(left + right) / 2, -(top + bottom) / 2);
}

const deskPatterns = new WeakMap<DemoScene, CanvasPattern | null>();

/** Mirrors the desk band both ways, so that its tiles have no seams. */
function createDeskPattern({ bitmap }: DemoScene): CanvasPattern | null {
  const bandHeight = Math.floor(bitmap.height * DESK_BAND_FRACTION);
  const context = new OffscreenCanvas(2 * bitmap.width, 2 * bandHeight).getContext('2d');
  if (!context) return null;
  for (const scaleX of [1, -1]) {
    for (const scaleY of [1, -1]) {
      context.setTransform(scaleX, 0, 0, scaleY, (1 - scaleX) * bitmap.width, (1 - scaleY) * bandHeight);
      context.drawImage(bitmap, 0, 0, bitmap.width, bandHeight, 0, 0, bitmap.width, bandHeight);
    }
  }
  return context.createPattern(context.canvas, 'repeat');
}

function drawScene(context: CanvasRenderingContext2D, scene: DemoScene, isSideways: boolean) {
  const { width, height } = scene.bitmap;
  if (scene.corners && !deskPatterns.has(scene)) deskPatterns.set(scene, createDeskPattern(scene));
  context.save();
  applyFraming(context, scene, isSideways);
  context.fillStyle = deskPatterns.get(scene) ?? 'black';
  // The desk is drawn only around the photo, and overlaps its edge by a pixel.
  context.beginPath();
  context.rect(-3 * width, -3 * height, 7 * width, 7 * height);
  context.rect(1, 1, width - 2, height - 2);
  context.fill('evenodd');
  context.drawImage(scene.bitmap, 0, 0);
  context.restore();
}

/** Draws one page of `scene`, narrowed towards the spine to `widthFraction`, as a lifted page appears. */
function drawLiftedPage(
  context: CanvasRenderingContext2D,
  scene: DemoScene,
  { side, widthFraction, isSideways }: { side: 'left' | 'right'; widthFraction: number; isSideways: boolean },
) {
  if (!scene.corners || !scene.spine) return;
  const [topLeft, topRight, bottomRight, bottomLeft] = toBitmapPoints(scene, scene.corners);
  const [spineTop, spineBottom] = toBitmapPoints(scene, scene.spine);
  const outerCorners = side === 'left' ? [bottomLeft, topLeft] : [bottomRight, topRight];
  const spineAngle = Math.atan2(spineTop.x - spineBottom.x, spineBottom.y - spineTop.y);

  context.save();
  applyFraming(context, scene, isSideways);
  context.translate(spineTop.x, spineTop.y);
  context.rotate(spineAngle);
  context.scale(widthFraction, 1);
  context.rotate(-spineAngle);
  context.translate(-spineTop.x, -spineTop.y);
  context.beginPath();
  for (const { x, y } of [spineTop, spineBottom, ...outerCorners]) context.lineTo(x, y);
  context.shadowColor = 'rgba(0, 0, 0, 0.5)';
  context.shadowBlur = 24;
  context.fill();
  context.clip();
  context.drawImage(scene.bitmap, 0, 0);
  context.restore();
}

/** Draws what a hand-held camera would see. */
export function drawDemoView(context: CanvasRenderingContext2D, view: DemoView): void {
  const { scene, pageTurn, isSideways } = view;
  context.save();
  applyHandMotion(context, view);
  drawScene(context, scene, isSideways);
  if (pageTurn) {
    const progress = easeInOut(pageTurn.progress);
    context.globalAlpha = 1 - progress;
    drawScene(context, pageTurn.previousScene, isSideways);
    context.globalAlpha = 1;
    const isRising = progress < 0.5;
    drawLiftedPage(context, isRising ? pageTurn.previousScene : scene, {
      side: isRising ? 'right' : 'left',
      widthFraction: Math.abs(Math.cos(Math.PI * progress)),
      isSideways,
    });
  }
  context.restore();
}
