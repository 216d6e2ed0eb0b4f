import type { CameraPose } from '../dewarp/camera';
import { fitFlatPage } from '../dewarp/flat-page';
import { buildPageMesh } from '../dewarp/page-mesh';
import { applyAspectRule } from '../dewarp/page-size';
import {
  applyHomography,
  createQuadHomography,
  invertHomography,
  multiplyHomographies,
} from '../geometry/homography';
import type { DetectedPage, Quad, Size } from '../geometry/types';
import type { PreviewMesh } from './types';

const MESH_RESOLUTION = { columnCount: 15, rowCount: 5 };

/** A page's surface, as fitted in one frame. */
export interface SurfaceFit {
  corners: Quad;
  mesh: PreviewMesh;
  pose: CameraPose | undefined;
}

/** Fits the surface model of the final pages to the edges of `page`, starting from the `previous` fit. */
export function fitSurface(
  page: DetectedPage,
  frameSize: Size,
  previous: SurfaceFit | undefined,
): SurfaceFit {
  const flatPage = fitFlatPage(page, frameSize, { initialPose: previous?.pose });
  const mesh = buildPageMesh(flatPage, MESH_RESOLUTION);
  return {
    corners: page.corners,
    mesh: { ...mesh, side: page.side, aspect: applyAspectRule(mesh.aspect) },
    pose: flatPage.pose,
  };
}

/** Moves the mesh of `fit` to where its page's `corners` are now. */
export function moveMesh(fit: SurfaceFit, corners: Quad): PreviewMesh {
  const motion = multiplyHomographies(
    createQuadHomography(corners),
    invertHomography(createQuadHomography(fit.corners)),
  );
  return { ...fit.mesh, sourcePoints: fit.mesh.sourcePoints.map((point) => applyHomography(motion, point)) };
}
