import { GREEN_OFFSET } from '../../lib/ocr/layout/sample-grid';
import { ELEMENT_TYPES, OMITTED_INPUT, type GraphBuilder } from './graph-builder';

const HEIGHT_AXIS = 2;
const WIDTH_AXIS = 3;
const UNBOUNDED_WIDTH = 1_000_000;

/** The reach of the paper and ink estimates to each side, in line heights. */
const PAPER_RADIUS = 0.25;
const INK_RADIUS = 1;
/** In 8-bit levels. It keeps noise on blank paper from being stretched to black. */
const MIN_CONTRAST = 24;
/** This fraction of the darkest ink becomes black. Nothing is clipped at white, which would erase hairlines. */
const BLACK_COVERAGE = 0.8;

/** Converts RGBA bytes [height, width, 4] to their green channel [1, 1, targetHeight, scaled width]. */
function addScaledImage(graph: GraphBuilder, pixels: string, targetHeight: number): string {
  // Gathering along the last axis would copy one byte at a time.
  const channels = graph.addNode('Transpose', [pixels], { perm: [2, 0, 1] });
  const green = graph.addNode('Gather', [channels, graph.addConstant('int64', [GREEN_OFFSET], [])]);
  const levels = graph.addNode('Cast', [green], { to: ELEMENT_TYPES.float32 });
  const image = graph.addNode('Unsqueeze', [levels, graph.addConstant('int64', [0, 1])]);
  return graph.addNode(
    'Resize',
    [image, OMITTED_INPUT, OMITTED_INPUT, graph.addConstant('int64', [targetHeight, UNBOUNDED_WIDTH])],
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
  const image = addScaledImage(graph, pixels, targetHeight);
  const paper = addUpperEnvelope(graph, image, Math.round(PAPER_RADIUS * targetHeight));
  const darkness = graph.addNode('Sub', [paper, image]);
  const ink = addUpperEnvelope(graph, darkness, Math.round(INK_RADIUS * targetHeight));
  const coverage = graph.addNode('Div', [darkness, graph.addNode('Max', [ink, addScalar(MIN_CONTRAST)])]);
  const scaledCoverage = graph.addNode('Mul', [coverage, addScalar(2 / BLACK_COVERAGE)]);
  const levels = graph.addNode('Clip', [
    graph.addNode('Sub', [addScalar(1), scaledCoverage]),
    addScalar(-1),
    addScalar(1),
  ]);
  // The shape is unchanged. Stating it lets ONNX Runtime choose faster kernels for the next layers.
  return graph.addNode('Reshape', [levels, graph.addConstant('int64', [1, 1, targetHeight, -1])]);
}
