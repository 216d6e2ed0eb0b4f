import { ELEMENT_TYPES, OMITTED_INPUT, type GraphBuilder } from './graph-builder';

/** The sequences of several lines, padded to the longest. */
export interface Batch {
  /** [time, line, features] */
  sequences: string;
  /** int32 [line] */
  lengths: string;
}

/** Joins `sequences`, each [time, 1, features]. */
export function addBatch(graph: GraphBuilder, sequences: string[]): Batch {
  const zero = graph.addConstant('int64', [0]);
  const lengths = sequences.map((sequence) => graph.addNode('Shape', [sequence], { end: 1 }));
  const maxLength = graph.addNode('Max', lengths);
  const paddedSequences = sequences.map((sequence, lineIndex) => {
    const padding = graph.addNode('Concat', [zero, graph.addNode('Sub', [maxLength, lengths[lineIndex]])], {
      axis: 0,
    });
    return graph.addNode('Pad', [sequence, padding, OMITTED_INPUT, zero]);
  });
  return {
    sequences: graph.addNode('Concat', paddedSequences, { axis: 1 }),
    lengths: graph.addNode('Cast', [graph.addNode('Concat', lengths, { axis: 0 })], {
      to: ELEMENT_TYPES.int32,
    }),
  };
}

/** Returns one line of `batch` as [time, features], without its padding. */
export function addLineSequence(
  graph: GraphBuilder,
  { sequences, lengths }: Batch,
  lineIndex: number,
): string {
  const paddedSequence = graph.addNode('Gather', [sequences, graph.addConstant('int64', [lineIndex], [])], {
    axis: 1,
  });
  const length = graph.addNode('Gather', [lengths, graph.addConstant('int64', [lineIndex])]);
  return graph.addNode('Slice', [paddedSequence, graph.addConstant('int32', [0]), length]);
}
