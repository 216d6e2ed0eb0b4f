import { solveLinearSystem } from '../geometry/linear-system';
import type { Quad, Size } from '../geometry/types';
import { createCamera, type CameraPose } from './camera';
import { collectConstraints, type Constraint, type PageConstraints } from './constraints';
import { createCylinderMapping, evaluateDepthGradient, fitDepthGradient } from './cross-section';
import type { PageMapping, PageOutline, TextEvidence } from './types';

/** A phone's main camera, in long sides of the photo: about 25 mm in 35 mm terms. */
const TYPICAL_FOCAL_LENGTH = 0.72;
const LOG_FOCAL_LENGTH_DEVIATION = 0.15;

/** One prior for the pitch and one for the focal length. */
const PRIOR_COUNT = 2;
const COLD_ITERATION_COUNT = 6;
const WARM_ITERATION_COUNT = 2;
/** The largest change of one pose parameter in one iteration. */
const MAX_POSE_STEP = 0.3;
const DERIVATIVE_STEP = 1e-4;
const PROBE_STEPS = [
  [DERIVATIVE_STEP, 0, 0],
  [0, DERIVATIVE_STEP, 0],
  [0, 0, DERIVATIVE_STEP],
];
/** The residuals, in deviations, at which a constraint's weight is halved in the last iteration. */
const HORIZONTAL_OUTLIER_SCALE = 1;
const VERTICAL_OUTLIER_SCALE = 3;
/** The pose has three parameters, so a subset of the horizontal constraints determines it. */
const MAX_POSE_CONSTRAINT_COUNT = 160;

/** The page's two axes share one unit; its size and origin are arbitrary. */
export interface PageSurface extends PageMapping {
  pose: CameraPose;
}

export interface SurfaceFitOptions {
  text?: TextEvidence;
  /** The pose of an earlier fit of the same page. The fit then needs a third of the iterations. */
  initialPose?: CameraPose;
}

interface FitProblem extends PageConstraints {
  corners: Quad;
  photoSize: Size;
}

function estimateInitialPose(corners: Quad, { width, height }: Size): CameraPose {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const downX = (bottomLeft.x + bottomRight.x - topLeft.x - topRight.x) * width;
  const downY = (bottomLeft.y + bottomRight.y - topLeft.y - topRight.y) * height;
  return { pitch: 0, roll: Math.atan2(-downX, downY), focalLength: TYPICAL_FOCAL_LENGTH };
}

/**
 * Fits the cross-section for a fixed `pose`. `residuals` and `weights` list the horizontal constraints,
 * the vertical constraints and the two priors; residuals are in deviations.
 */
function evaluatePose(problem: FitProblem, pose: CameraPose, weights: Float64Array) {
  const { horizontal, vertical } = problem;
  const camera = createCamera(pose, problem.photoSize);
  const count = horizontal.length;
  const a = new Float64Array(count);
  const coefficients = new Float64Array(count);
  const slopes = new Float64Array(count);
  for (let index = 0; index < count; index++) {
    const constraint = horizontal[index];
    const start = camera.castRay(constraint.start);
    const end = camera.castRay(constraint.end);
    const deltaA = end.a - start.a;
    const deltaB = end.b - start.b;
    // Measuring the error in the photo keeps the fit from favouring poses that merely compress it.
    const length = Math.sqrt(deltaA * deltaA + deltaB * deltaB) + Number.EPSILON;
    const scale = start.foreshortening / (length * constraint.deviation);
    a[index] = (start.a + end.a) / 2;
    coefficients[index] = ((start.b + end.b) / 2) * deltaA * scale;
    slopes[index] = deltaB * scale;
  }
  const cornerA = problem.corners.map((corner) => camera.castRay(corner).a);
  const gradient = fitDepthGradient(
    { a, coefficients, slopes, weights },
    Math.min(...cornerA),
    Math.max(...cornerA),
  );

  const residuals = new Float64Array(weights.length);
  for (let index = 0; index < count; index++) {
    residuals[index] = slopes[index] - coefficients[index] * evaluateDepthGradient(gradient, a[index]);
  }
  vertical.forEach((constraint, index) => {
    const start = camera.castRay(constraint.start);
    const end = camera.castRay(constraint.end);
    residuals[count + index] = Math.atan2(end.a - start.a, end.b - start.b) / constraint.deviation;
  });
  const priorIndex = count + vertical.length;
  residuals[priorIndex] = pose.pitch / problem.pitchDeviation;
  residuals[priorIndex + 1] = Math.log(pose.focalLength / TYPICAL_FOCAL_LENGTH) / LOG_FOCAL_LENGTH_DEVIATION;
  return { camera, gradient, residuals };
}

function createUnitWeights({ horizontal, vertical }: FitProblem): Float64Array {
  return new Float64Array(horizontal.length + vertical.length + PRIOR_COUNT).fill(1);
}

/** Returns Cauchy weights. A `tolerance` above 1 accepts larger residuals, for early iterations. */
function computeRobustWeights(problem: FitProblem, residuals: Float64Array, tolerance: number): Float64Array {
  const weights = createUnitWeights(problem);
  const horizontalCount = problem.horizontal.length;
  for (let index = 0; index < horizontalCount + problem.vertical.length; index++) {
    const outlierScale = index < horizontalCount ? HORIZONTAL_OUTLIER_SCALE : VERTICAL_OUTLIER_SCALE;
    const ratio = residuals[index] / (outlierScale * tolerance);
    weights[index] = 1 / (1 + ratio * ratio);
  }
  return weights;
}

function offsetPose(pose: CameraPose, [pitchStep, rollStep, logFocalLengthStep]: number[]): CameraPose {
  return {
    pitch: pose.pitch + pitchStep,
    roll: pose.roll + rollStep,
    focalLength: pose.focalLength * Math.exp(logFocalLengthStep),
  };
}

function computeWeightedDot(first: Float64Array, second: Float64Array, weights: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) sum += first[index] * second[index] * weights[index];
  return sum;
}

/** Returns the derivatives of the residuals by each of the pose's three parameters. */
function computeDerivatives(
  problem: FitProblem,
  pose: CameraPose,
  weights: Float64Array,
  residuals: Float64Array,
) {
  const derivatives: Float64Array[] = [];
  for (const probeStep of PROBE_STEPS) {
    const derivative = evaluatePose(problem, offsetPose(pose, probeStep), weights).residuals;
    for (let index = 0; index < derivative.length; index++)
      derivative[index] = (derivative[index] - residuals[index]) / DERIVATIVE_STEP;
    derivatives.push(derivative);
  }
  return derivatives;
}

/** Takes one Gauss-Newton step with numerical derivatives. */
function applyGaussNewtonStep(problem: FitProblem, pose: CameraPose, weights: Float64Array): CameraPose {
  const { residuals } = evaluatePose(problem, pose, weights);
  const derivatives = computeDerivatives(problem, pose, weights, residuals);
  const normalMatrix = derivatives.map((first) =>
    derivatives.map((second) => computeWeightedDot(first, second, weights)),
  );
  const descent = derivatives.map((derivative) => -computeWeightedDot(derivative, residuals, weights));
  const step = solveLinearSystem(normalMatrix, descent);
  const damping = Math.min(1, MAX_POSE_STEP / Math.max(...step.map(Math.abs)));
  return offsetPose(
    pose,
    step.map((value) => value * damping),
  );
}

/** Keeps about `maxCount` of `constraints`, spread evenly. */
function subsampleConstraints(constraints: Constraint[], maxCount: number): Constraint[] {
  const keptFraction = maxCount / constraints.length;
  if (keptFraction >= 1) return constraints;
  // A golden-ratio sequence cannot fall in step with the segment count of a text line.
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  return constraints.filter((_, index) => (index * goldenRatio) % 1 < keptFraction);
}

function fitPose(problem: FitProblem, initialPose: CameraPose, iterationCount: number): CameraPose {
  let pose = initialPose;
  let weights = createUnitWeights(problem);
  for (let remainingCount = iterationCount - 1; remainingCount >= 0; remainingCount--) {
    const { residuals } = evaluatePose(problem, pose, weights);
    weights = computeRobustWeights(problem, residuals, 2 ** remainingCount);
    pose = applyGaussNewtonStep(problem, pose, weights);
  }
  return pose;
}

/**
 * Fits a generalized cylinder (one cross-section swept along the spine) and the camera's pose to a page.
 * `outline` alone is enough. The result is not validated: `fitFlatPage` does that.
 */
export function fitPageSurface(
  outline: PageOutline,
  photoSize: Size,
  { text, initialPose }: SurfaceFitOptions = {},
): PageSurface {
  const problem = { ...collectConstraints(outline, text), corners: outline.corners, photoSize };
  const pose = fitPose(
    { ...problem, horizontal: subsampleConstraints(problem.horizontal, MAX_POSE_CONSTRAINT_COUNT) },
    initialPose ?? estimateInitialPose(outline.corners, photoSize),
    initialPose ? WARM_ITERATION_COUNT : COLD_ITERATION_COUNT,
  );
  const { residuals } = evaluatePose(problem, pose, createUnitWeights(problem));
  const { camera, gradient } = evaluatePose(problem, pose, computeRobustWeights(problem, residuals, 1));
  return { pose, ...createCylinderMapping(camera, gradient) };
}
