import { correctResidual } from './residual-field';

const IDENTITY_MAPPING = { mapToPhoto: (point) => point, mapToPage: (point) => point };

/** Returns a line at `y` that descends by 0.02 from x = 0.1 to x = 0.9. */
const createSlopedLine = (y) =>
  Array.from({ length: 21 }, (_, index) => ({ x: 0.1 + index * 0.04, y: y + index * 0.001 }));

function measureCorrectedDescent(lines, line) {
  const { mapToPage } = correctResidual(IDENTITY_MAPPING, lines);
  return mapToPage(line.at(-1)).y - mapToPage(line[0]).y;
}

it('straightens the lines of a text block', () => {
  const lines = Array.from({ length: 20 }, (_, index) => createSlopedLine(0.1 + index * 0.04));

  expect(Math.abs(measureCorrectedDescent(lines, lines[10]))).toBeLessThan(0.001);
});

it('does not bend the page to a lone heading', () => {
  const heading = createSlopedLine(0.2);

  expect(measureCorrectedDescent([heading], heading)).toBeCloseTo(0.02, 6);
});
