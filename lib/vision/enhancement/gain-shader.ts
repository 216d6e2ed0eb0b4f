import { getGridPoints, getTriangleIndices } from '../dewarp/page-mesh';
import type { PageMesh } from '../dewarp/types';
import type { Size } from '../geometry/types';
import { createImageFromPixels, renderOpaqueImage, type RgbaImage } from '../images/rendering';
import { withResources } from '../images/resources';
import { createImageShader } from '../images/shaders';
import { AlphaType, BlendMode, FilterMode, VertexMode, type SkiaApi, type SkShader } from '../images/skia';

/** The side in pixels of the warped gains, which cover the page's bounding box in the photo. */
const WARPED_SIDE = 200;
/** The gains are also drawn this much larger underneath, so that no gap is left at the page's border. */
const OVERSCAN = 1.05;

/**
 * Returns `gains`, an image of the flat page, as a shader in the photo's pixels. A mesh has one set of texture
 * coordinates, so warping the small image back onto the photo lets a single full-size pass both flatten and
 * enhance. The caller disposes the shader.
 */
export function createGainShader(skia: SkiaApi, gains: RgbaImage, mesh: PageMesh, photoSize: Size): SkShader {
  return withResources((track) => {
    const cellPoints = getGridPoints(mesh).map(({ x, y }) => ({ x: x * gains.width, y: y * gains.height }));
    const vertices = track(
      skia.MakeVertices(
        VertexMode.Triangles,
        mesh.sourcePoints,
        cellPoints,
        undefined,
        getTriangleIndices(mesh),
      ),
    );
    const { x, y, width, height } = vertices.bounds();
    const paint = track(skia.Paint());
    const gainImage = track(createImageFromPixels(skia, gains, AlphaType.Opaque));
    paint.setShader(track(createImageShader(gainImage, FilterMode.Linear)));
    const warpedGains = renderOpaqueImage(skia, { width: WARPED_SIDE, height: WARPED_SIDE }, (canvas) => {
      canvas.clear(skia.Color('white'));
      for (const scale of [OVERSCAN, 1]) {
        canvas.save();
        canvas.translate(WARPED_SIDE / 2, WARPED_SIDE / 2);
        canvas.scale((scale * WARPED_SIDE) / width, (scale * WARPED_SIDE) / height);
        canvas.translate(-x - width / 2, -y - height / 2);
        canvas.drawVertices(vertices, BlendMode.Src, paint);
        canvas.restore();
      }
    });
    const toPhoto = track(skia.Matrix());
    toPhoto.scale(photoSize.width, photoSize.height);
    toPhoto.translate(x, y);
    toPhoto.scale(width / WARPED_SIDE, height / WARPED_SIDE);
    // The warp has already interpolated between cells, so the full-size pass need not.
    return createImageShader(track(warpedGains), FilterMode.Nearest, toPhoto);
  });
}
