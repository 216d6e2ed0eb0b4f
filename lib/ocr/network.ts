/**
 * A network reads this many lines at once: for one line, most of its time would go to loading the weights.
 * The lines share one quantization scale, so a doubtful character's probability can vary with its batch.
 */
export const NETWORK_BATCH_SIZE = 4;

/** A network's reading of one line image. Its time steps divide the image's width evenly. */
export interface NetworkOutput {
  /** The most probable code at each time step. */
  codes: Int32Array;
  /** The probability of that code, from 0 to 1. */
  probabilities: Float32Array;
}

/** The meaning of one network's codes. */
export interface Alphabet {
  /** The CTC blank: no character starts at this time step. */
  blankCode: number;
  /** The length of the longest code sequence in `symbols`. */
  maxCodeCount: number;
  /** Characters by their comma-separated codes. Han and Hangul characters take several codes. */
  symbols: Record<string, string>;
}
