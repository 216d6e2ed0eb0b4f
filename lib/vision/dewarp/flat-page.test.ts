import fc from 'fast-check';

import { CURLED_SCENE, getSceneGeometry, PHOTO_SIZE, projectPagePoint } from '@/dev/testing/curved-page';

import { computeQuadArea, FULL_FRAME_QUAD, isConvexQuad } from '../geometry/quad';
import { computeDistance } from '../geometry/vector';
import { fitFlatPage } from './flat-page';
import { buildPageMesh, getGridPoints } from './page-mesh';
import { applyAspectRule, choosePageSize, MAX_PAGE_SIDE, snapToPdfSize } from './page-size';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 100 };
const RESOLUTION = { columnCount: 11, rowCount: 7 };
const generateNumber = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
const scenes = fc.record({
  gutterAngle: generateNumber(0, 1),
  pitch: generateNumber(-0.45, 0.45),
  roll: generateNumber(-0.2, 0.2),
});

/** Returns the largest distance of a point from its true position, as a fraction of the page. */
function measureMaxError(page, project) {
  return Math.max(
    ...getGridPoints(RESOLUTION).map((point) => computeDistance(page.mapToPage(project(point)), point)),
  );
}

function traceLines(project) {
  return Array.from({ length: 25 }, (_, row) =>
    Array.from({ length: 19 }, (_, column) => project({ x: 0.05 + column * 0.05, y: 0.08 + row * 0.035 })),
  );
}

describe('fitFlatPage', () => {
  it('unrolls any curled page from its edges to within 1%', () => {
    fc.assert(
      fc.property(scenes, (scene) => {
        const page = fitFlatPage(getSceneGeometry(scene), PHOTO_SIZE);

        expect(measureMaxError(page, (point) => projectPagePoint(scene, point))).toBeLessThan(0.01);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('measures the aspect of any curled page to within 2%', () => {
    fc.assert(
      fc.property(scenes, (scene) => {
        const { aspect } = fitFlatPage(getSceneGeometry(scene), PHOTO_SIZE);

        expect(Math.abs(aspect / 1.414 - 1)).toBeLessThan(0.02);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('unrolls a page from its text when only its corners are known', () => {
    const project = (point) => projectPagePoint(CURLED_SCENE, point);
    const outline = { corners: getSceneGeometry(CURLED_SCENE).corners, edges: null };

    const page = fitFlatPage(outline, PHOTO_SIZE, { text: { lines: traceLines(project), margins: [] } });

    expect(measureMaxError(page, project)).toBeLessThan(0.015);
  });

  it('straightens the lines of a page that is not a cylinder', () => {
    const project = ({ x, y }) =>
      projectPagePoint(CURLED_SCENE, { x, y: y + 0.015 * Math.sin(6 * x) * (1 - y) ** 2 });
    const lines = traceLines(project);

    const page = fitFlatPage(getSceneGeometry(CURLED_SCENE), PHOTO_SIZE, { text: { lines, margins: [] } });

    const heights = lines[0].map((point) => page.mapToPage(point).y);
    expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(0.003);
  });

  it('keeps a line that the detected top edge runs through', () => {
    const project = (point) => projectPagePoint(CURLED_SCENE, point);
    const lines = traceLines(project);
    const geometry = getSceneGeometry(CURLED_SCENE);
    geometry.edges.top = lines[0];

    const page = fitFlatPage(geometry, PHOTO_SIZE, { text: { lines, margins: [] } });

    expect(page.mapToPage(lines[0][5]).y).toBeGreaterThan(0.02);
  });

  it('does not take a twisted page that fills the frame for a steep camera', () => {
    const lines = traceLines(({ x, y }) => ({ x, y: y + 0.12 * (x - 1) ** 2 * (1 - y) ** 2 }));

    const { pose } = fitFlatPage({ corners: FULL_FRAME_QUAD, edges: null }, PHOTO_SIZE, {
      text: { lines, margins: [] },
    });

    expect(Math.abs(pose.pitch)).toBeLessThan(0.1);
  });

  it('ignores a stretch of edge that follows a finger', () => {
    const geometry = getSceneGeometry(CURLED_SCENE);
    geometry.edges.bottom[14] = projectPagePoint(CURLED_SCENE, { x: 0.7, y: 0.95 });

    const page = fitFlatPage(geometry, PHOTO_SIZE);

    expect(measureMaxError(page, (point) => projectPagePoint(CURLED_SCENE, point))).toBeLessThan(0.01);
  });

  it('follows a moved page from the previous pose', () => {
    const initialPose = fitFlatPage(getSceneGeometry(CURLED_SCENE), PHOTO_SIZE).pose;
    const movedScene = { ...CURLED_SCENE, pitch: 0.26, roll: 0.01 };

    const page = fitFlatPage(getSceneGeometry(movedScene), PHOTO_SIZE, { initialPose });

    expect(measureMaxError(page, (point) => projectPagePoint(movedScene, point))).toBeLessThan(0.01);
  });

  it('leaves the whole frame as it is when nothing shows a curve', () => {
    const page = fitFlatPage({ corners: FULL_FRAME_QUAD, edges: null }, PHOTO_SIZE);

    expect(measureMaxError(page, (point) => point)).toBeLessThan(0.001);
  });

  it('stays near the quad for any convex corners and any edges', () => {
    const points = fc.record({ x: generateNumber(0, 1), y: generateNumber(0, 1) });
    const quads = fc
      .tuple(points, points, points, points)
      .filter((quad) => isConvexQuad(quad) && computeQuadArea(quad) > 0.01);
    const polylines = fc.array(points, { minLength: 2, maxLength: 30 });
    fc.assert(
      fc.property(quads, fc.option(fc.record({ top: polylines, bottom: polylines })), (corners, edges) => {
        const { sourcePoints } = buildPageMesh(fitFlatPage({ corners, edges }, PHOTO_SIZE), RESOLUTION);

        expect(sourcePoints.every(({ x, y }) => Math.abs(x - 0.5) < 2 && Math.abs(y - 0.5) < 2)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('page size', () => {
  it.each([
    [1.21, 1.414],
    [1.62, 1.414],
    [1.19, 1.19],
    [1.64, 1.64],
  ])('turns the measured aspect %f into %f', (measuredAspect, expectedAspect) => {
    expect(applyAspectRule(measuredAspect)).toBe(expectedAspect);
  });

  it("keeps the photo's resolution on a page without text", () => {
    expect(choosePageSize({ width: 1500, height: 2121 }, 1.414, null)).toEqual({ width: 1500, height: 2121 });
  });

  it.each([
    [35, 1800],
    [45, 1890],
    [70, 2121],
  ])('makes a page with room for %i lines %i px high', (lineCount, expectedHeight) => {
    expect(choosePageSize({ width: 1500, height: 2121 }, 1.414, 1 / lineCount).height).toBe(expectedHeight);
  });

  it("keeps 70% of a close photo's resolution for large type", () => {
    expect(choosePageSize({ width: 2122, height: 3000 }, 1.414, 1 / 20).height).toBe(2100);
  });

  it.each([
    [1590, 1590],
    [1650, 1600],
    [1750, 1750],
  ])('stores a trimmed page of %i px at %i px', (height, expectedHeight) => {
    expect(snapToPdfSize({ width: 1100, height }).height).toBe(expectedHeight);
  });

  it('limits the longer side', () => {
    expect(choosePageSize({ width: 3000, height: 4000 }, 1.414, null).height).toBe(MAX_PAGE_SIDE);
  });
});
