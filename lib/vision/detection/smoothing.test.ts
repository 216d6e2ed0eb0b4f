import { fitSmoothingSpline } from './smoothing';

it('leaves a straight series as it is', () => {
  const series = fitSmoothingSpline([1, 3, 5, 7, 9], [1, 1, 1, 1, 1], [50, 50, 50, 50, 50]);

  expect(series).toEqual([1, 3, 5, 7, 9].map((value) => expect.closeTo(value)));
});

it('runs straight through entries of weight 0', () => {
  const series = fitSmoothingSpline([0, 1, 40, 3, -40], [1, 1, 0, 1, 0], [1, 1, 1, 1, 1]);

  expect(series).toEqual([0, 1, 2, 3, 4].map((value) => expect.closeTo(value)));
});
