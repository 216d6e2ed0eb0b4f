import { loadSkia } from '@/dev/node/skia';
import { renderPixels } from '@/lib/vision/images/rendering';

import { drawFlatPreview, layoutPreviewPages } from './flat-preview';
import { formatSpinePath, getOutlineCoordinates } from './outline';

const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

describe('the flat preview', () => {
  it('centres two pages at the largest size that fits', () => {
    expect(layoutPreviewPages([{ aspect: 1.5 }, { aspect: 1.5 }], { width: 204, height: 170 })).toEqual([
      { x: 0, y: 10, width: 100, height: 150 },
      { x: 104, y: 10, width: 100, height: 150 },
    ]);
  });

  it('draws a bent line straight when the mesh follows the bend', async () => {
    const skia = await loadSkia();
    const side = 100;
    const getLineY = (x) => 60 - 0.4 * Math.abs(x - 50);
    const pixels = new Uint8Array(side * side * 4).fill(255);
    for (let x = 0; x < side; x += 1) {
      for (let y = 0; y < side; y += 1) {
        if (Math.abs(y - getLineY(x)) < 3) pixels.fill(0, (y * side + x) * 4, (y * side + x) * 4 + 3);
      }
    }
    const sourcePoints = toPoints([0, 0.1], [0.5, 0.3], [1, 0.1], [0, 0.7], [0.5, 0.9], [1, 0.7]);
    const liveView = {
      frame: { width: side, height: side, pixels, timestampMs: 0 },
      meshes: [{ side: 'single', aspect: 0.6, columnCount: 3, rowCount: 2, sourcePoints }],
    };
    const size = { width: side, height: 60 };

    const preview = renderPixels(skia, size, (canvas) => drawFlatPreview(skia, canvas, liveView, size));

    const readRow = (y) =>
      new Set(Array.from({ length: side }, (_, x) => preview.pixels[(y * side + x) * 4]));
    expect([readRow(24), readRow(30), readRow(36)]).toEqual([new Set([255]), new Set([0]), new Set([255])]);
  });
});

describe('the outline', () => {
  const size = { width: 100, height: 200 };
  const leftPage = { edges: { top: toPoints([0, 0.1], [0.5, 0.2]), bottom: toPoints([0, 0.8], [0.4, 0.9]) } };
  const rightPage = {
    edges: { top: toPoints([0.5, 0.2], [0.7, 0.1], [1, 0.1]), bottom: toPoints([0.4, 0.9], [1, 0.8]) },
  };

  it('has the same number of points whatever the edges have', () => {
    expect(getOutlineCoordinates([leftPage], size)).toHaveLength(
      getOutlineCoordinates([rightPage], size).length,
    );
  });

  it('has a spine where the two pages meet', () => {
    expect(formatSpinePath(getOutlineCoordinates([leftPage, rightPage], size))).toBe('M50.0 40.0 40.0 180.0');
  });

  it('has no spine on a single page', () => {
    expect(formatSpinePath(getOutlineCoordinates([leftPage], size))).toBe('M0 0');
  });
});
