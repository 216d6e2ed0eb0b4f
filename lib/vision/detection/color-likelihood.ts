import type { CellImage } from './cell-image';

const BIN_COUNT = 12;
const LIGHTNESS_BIN_WIDTH = 0.22;
const CHROMA_BIN_WIDTH = 0.2;
/** The lightness of black. */
const MIN_LIGHTNESS = 3.1;
/** A colour that fills less than this share of the border or of the centre is hardly evidence for either. */
const RARE_SHARE = 0.01;
const NEIGHBOR_WEIGHT = 1 / 3;
/** Indoor light, paper and wood are warm, so most bins lie on the warm side of gray. */
const GRAY_REDNESS_BIN = 4.5;
const GRAY_BLUENESS_BIN = 7.5;

function getBin(position: number): number {
  return position < 1 ? 1 : position > BIN_COUNT - 2 ? BIN_COUNT - 2 : position | 0;
}

/** Returns each colour's share of the cells in `mask`, spread to its neighbours to allow for shading. */
function computeHistogram(bins: Uint16Array, mask: Uint8Array): Float32Array {
  const histogram = new Float32Array(BIN_COUNT ** 3);
  const maskedBins = bins.filter((_, index) => mask[index] === 1);
  const share = 1 / maskedBins.length;
  for (const bin of maskedBins) {
    histogram[bin] += share;
    for (let stride = 1; stride < histogram.length; stride *= BIN_COUNT) {
      histogram[bin - stride] += share * NEIGHBOR_WEIGHT;
      histogram[bin + stride] += share * NEIGHBOR_WEIGHT;
    }
  }
  return histogram;
}

/** Returns, for each cell, from 0 to 1: how much commoner its colour is on the border than in the centre. */
export function computeBorderLikelihoods(
  { lightness, redness, blueness }: CellImage,
  isBorder: Uint8Array,
  isCenter: Uint8Array,
): Float32Array {
  const bins = new Uint16Array(lightness.length).map((_, index) => {
    const lightnessBin = getBin((lightness[index] - MIN_LIGHTNESS) / LIGHTNESS_BIN_WIDTH);
    const rednessBin = getBin(redness[index] / CHROMA_BIN_WIDTH + GRAY_REDNESS_BIN);
    const bluenessBin = getBin(blueness[index] / CHROMA_BIN_WIDTH + GRAY_BLUENESS_BIN);
    return (lightnessBin * BIN_COUNT + rednessBin) * BIN_COUNT + bluenessBin;
  });
  const border = computeHistogram(bins, isBorder);
  const center = computeHistogram(bins, isCenter);
  return lightness.map(
    (_, index) => border[bins[index]] / (border[bins[index]] + center[bins[index]] + RARE_SHARE),
  );
}
