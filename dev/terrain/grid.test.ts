import { createGrid, samplePoint, sampleSquare } from './grid';

const plane = createGrid(16, (x, y) => 3 * x + 10 * y);

test('reproduces a plane between cells', () => {
  expect(samplePoint(plane, [4.25, 7.5])).toBeCloseTo(87.75);
});

test('repeats beyond its edges', () => {
  expect(samplePoint(plane, [4.25 - 16, 7.5 + 32])).toBeCloseTo(87.75);
});

test('samples a square in row order', () => {
  expect([...sampleSquare(plane, [4, 6], 0.5, 2)]).toEqual([72, 73.5, 77, 78.5]);
});
