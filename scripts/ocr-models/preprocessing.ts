import { ELEMENT_TYPES, type GraphBuilder } from './graph-builder';

const HEIGHT_AXIS = 2;
const WIDTH_AXIS = 3;
const UNBOUNDED_WIDTH = 1_000_000;
const RGBA_LUMA_WEIGHTS = [0.299, 0.587, 0.114, 0];

/** The reach of the paper and ink estimates to each side, in line heights. */
const PAPER_RADIUS = 0.25;
const INK_RADIUS = 1;
/** In 8-bit levels. It keeps noise on blank paper from being stretched to black. */
const MIN_CONTRAST = 24;
/** The fractions of the range from the darkest ink to the brightest paper that become black and white. */
const BLACK_POINT = 0.1;
const WHITE_POINT = 0.9;

/** Converts RGBA bytes [height, width, 4] to luminance [1, 1, targetHeight, scaled width]. */
function addScaledLuminance(graph: GraphBuilder, pixels: string, targetHeight: number): string {
  const channels = graph.addNode('Cast', [pixels], { to: ELEMENT_TYPES.float32 });
  const luminance = graph.addNode('MatMul', [channels, graph.addConstant('float32', RGBA_LUMA_WEIGHTS)]);
  const image = graph.addNode('Unsqueeze', [luminance, graph.addConstant('int64', [0, 1])]);
  return graph.addNode(
    'Resize',
    [image, '', '', graph.addConstant('int64', [targetHeight, UNBOUNDED_WIDTH])],
    {
      mode: 'linear',
      antialias: 1,
      axes: [HEIGHT_AXIS, WIDTH_AXIS],
      keep_aspect_ratio_policy: 'not_larger',
    },
  );
}

/** Returns, for each column of `image`, the smoothed maximum of the columns within `radius` pixels. */
function addUpperEnvelope(graph: GraphBuilder, image: string, radius: number): string {
  const window = { kernel_shape: [1, 2 * radius + 1], pads: [0, radius, 0, radius] };
  const columnMaxima = graph.addNode('ReduceMax', [image, graph.addConstant('int64', [HEIGHT_AXIS])]);
  return graph.addNode('AveragePool', [graph.addNode('MaxPool', [columnMaxima], window)], window);
}

/**
 * Turns the RGBA bytes of a line into the network's input: `targetHeight` rows, with ink at -1 and paper at 1.
 * Both levels are measured locally, so a shadow or a blurred end of the line is evened out.
 */
export function addPreprocessing(graph: GraphBuilder, pixels: string, targetHeight: number): string {
  const addScalar = (value: number) => graph.addConstant('float32', [value], []);
  const image = addScaledLuminance(graph, pixels, targetHeight);
  const paper = addUpperEnvelope(graph, image, Math.round(PAPER_RADIUS * targetHeight));
  const darkness = graph.addNode('Sub', [paper, image]);
  const ink = addUpperEnvelope(graph, darkness, Math.round(INK_RADIUS * targetHeight));
  const coverage = graph.addNode('Div', [darkness, graph.addNode('Max', [ink, addScalar(MIN_CONTRAST)])]);

  const gain = 2 / (WHITE_POINT - BLACK_POINT);
  const offset = 1 + gain * (1 - WHITE_POINT);
  const stretched = graph.addNode('Sub', [
    addScalar(offset),
    graph.addNode('Mul', [coverage, addScalar(gain)]),
  ]);
  return graph.addNode('Clip', [stretched, addScalar(-1), addScalar(1)]);
}
