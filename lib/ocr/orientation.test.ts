import { selectOrientationSamples } from './orientation';

const IMAGE_HEIGHT = 200;

function createLine(baselineY, letterCount) {
  const span = { left: 0, right: 300 };
  return {
    ...span,
    baseline: { ...span, knots: [baselineY, baselineY] },
    ascent: 20,
    alignment: 1,
    letterCount,
  };
}

const selectBaselines = (lines) =>
  selectOrientationSamples(lines, IMAGE_HEIGHT).map(({ baseline }) => baseline.knots[0]);

it("skips longer lines that the image's border cuts", () => {
  expect(selectBaselines([createLine(10, 30), createLine(100, 20), createLine(198, 30)])).toEqual([100]);
});

it('keeps a line at the border when there is no other', () => {
  expect(selectBaselines([createLine(10, 30)])).toEqual([10]);
});
