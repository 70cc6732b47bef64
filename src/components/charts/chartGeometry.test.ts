import { clampRatio, createValueScale, findNearestIndex } from './chartGeometry';

test.each([
  [0.4, 0.4],
  [-1, 0],
  [Infinity, 1],
  [NaN, 0],
])('clampRatio maps %d to %d', (ratio, expected) => {
  expect(clampRatio(ratio)).toBe(expected);
});

test('createValueScale puts the largest value at the top', () => {
  expect([-50, 0, 150].map(createValueScale([-50, 150], 0, 100))).toEqual([100, 75, 0]);
});

test.each([
  [0, 100],
  [70, 50],
])('createValueScale puts a constant series of %i at %i', (value, expected) => {
  expect(createValueScale([value, value], 0, 100)(value)).toBe(expected);
});

test('findNearestIndex returns -1 for no positions', () => {
  expect(findNearestIndex([], 0.5)).toBe(-1);
});
