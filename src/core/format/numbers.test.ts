import { formatCount, formatGrade, formatNumber } from './numbers';

test('groups the integer part only', () => {
  expect(formatNumber(1234567.8912, 4)).toBe('1,234,567.8912');
});

test('writes a negative value with a minus sign', () => {
  expect(formatNumber(-1412)).toBe('−1,412');
});

test('omits the sign of a value that rounds to zero', () => {
  expect(formatGrade(-0.004)).toBe('0%');
});

test.each([
  [0, '0 tiles'],
  [1, '1 tile'],
  [3105, '3,105 tiles'],
])('pluralizes a count of %i', (count, expected) => {
  expect(formatCount(count, 'tile')).toBe(expected);
});
