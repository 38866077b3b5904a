import fc from 'fast-check';

import { layOutBars, layOutLine, layOutSegments } from '../geometry';

const SIZE = { width: 220, height: 100, inset: 10 };
const valuesArbitrary = fc.array(fc.oneof(fc.constant(0), fc.integer({ min: -1e12, max: 1e12 })), { minLength: 1 });

it('keeps every bar visible and inside the plot', () => {
  const property = fc.property(valuesArbitrary, (values) =>
    values
      .map(layOutBars(values, 100).getBarExtent)
      .every(({ y, height }) => y >= 0 && height > 0 && y + height <= 100.001),
  );

  fc.assert(property, { seed: 9 });
});

it('hangs a negative bar below the baseline', () => {
  const { baselineY, getBarExtent } = layOutBars([300, -100], 100);

  expect(getBarExtent(-100).y).toBe(baselineY);
});

it('keeps every point of a line inside the inset', () => {
  const property = fc.property(valuesArbitrary, (values) =>
    layOutLine(values, SIZE).points.every(({ y }) => y >= 10 && y <= 90),
  );

  fc.assert(property, { seed: 9 });
});

it.each([
  [[-50, 50], 50],
  [[-50, -10], undefined],
])('marks zero on the line %j at %s', (values, expectedY) => {
  expect(layOutLine(values, SIZE).zeroY).toBe(expectedY);
});

it.each([
  [-40, 0],
  [120, 1],
  [400, 2],
])('maps a touch at x = %d to point %d', (x, expectedIndex) => {
  expect(layOutLine([1, 2, 3], SIZE).findNearestIndex(x)).toBe(expectedIndex);
});

it('ends the last segment at the full width', () => {
  const { x, width } = layOutSegments([0.9, 0.0999, 0.0001], 256).at(-1)!;

  expect(x + width).toBeCloseTo(256);
});
