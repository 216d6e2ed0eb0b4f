import { FULL_FRAME_QUAD, getUprightQuarterTurns, isConvexQuad, rotateQuad } from './quad';

it('starts a clockwise-rotated page at the bottom-left corner', () => {
  expect(rotateQuad(FULL_FRAME_QUAD, 1)[0]).toEqual({ x: 0, y: 1 });
});

it.each([0, 1, 2, 3])('recovers %i quarter turns from the corner order', (quarterTurns) => {
  expect(getUprightQuarterTurns(rotateQuad(FULL_FRAME_QUAD, quarterTurns))).toBe(quarterTurns);
});

it('rejects a concave quad', () => {
  const [topLeft, topRight, , bottomLeft] = FULL_FRAME_QUAD;

  expect(isConvexQuad([topLeft, topRight, { x: 0.2, y: 0.2 }, bottomLeft])).toBe(false);
});
