import { createMeshVertices } from '@/lib/vision/dewarp/mesh-rendering';
import type { Box, Size } from '@/lib/vision/geometry/types';
import { createImageFromPixels } from '@/lib/vision/images/rendering';
import { withResources } from '@/lib/vision/images/resources';
import { createImageShader } from '@/lib/vision/images/shaders';
import { BlendMode, FilterMode, type SkCanvas, type SkiaApi } from '@/lib/vision/images/skia';
import type { PreviewFrame, PreviewMesh } from '@/lib/vision/live/types';

const PAGE_GAP = 4;

/** Returns a box for each page: side by side, equally high, and as large as fits centred in `size`. */
export function layoutPreviewPages(pages: Pick<PreviewMesh, 'aspect'>[], size: Size): Box[] {
  const totalGap = PAGE_GAP * (pages.length - 1);
  const widthPerHeight = pages.reduce((sum, { aspect }) => sum + 1 / aspect, 0);
  const height = Math.min(size.height, (size.width - totalGap) / widthPerHeight);
  let x = (size.width - totalGap - height * widthPerHeight) / 2;
  return pages.map(({ aspect }) => {
    const box = { x, y: (size.height - height) / 2, width: height / aspect, height };
    x += box.width + PAGE_GAP;
    return box;
  });
}

/** Draws the pages of `frame` flattened by `meshes`, where `layoutPreviewPages` puts them in `size`. */
export function drawFlatPreview(
  skia: SkiaApi,
  canvas: SkCanvas,
  { frame, meshes }: { frame: PreviewFrame; meshes: PreviewMesh[] },
  size: Size,
): void {
  withResources((track) => {
    const image = track(createImageFromPixels(skia, frame));
    const paint = track(skia.Paint());
    paint.setShader(track(createImageShader(image, FilterMode.Linear)));
    layoutPreviewPages(meshes, size).forEach((box, index) => {
      canvas.save();
      canvas.translate(box.x, box.y);
      canvas.scale(box.width, box.height);
      canvas.drawVertices(track(createMeshVertices(skia, meshes[index], frame)), BlendMode.Src, paint);
      canvas.restore();
    });
  });
}
