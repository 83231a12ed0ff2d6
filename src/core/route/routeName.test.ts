import { normalizeRouteName } from './routeName';

test('collapses and trims whitespace', () => {
  expect(normalizeRouteName('\n  High \t\u00A0 Route ')).toBe('High Route');
});

test('cuts to 80 code points without splitting a surrogate pair', () => {
  expect(normalizeRouteName(`x${'🥾'.repeat(100)}`)).toBe(`x${'🥾'.repeat(79)}`);
});

test('leaves no space at the cut', () => {
  expect(normalizeRouteName(`${'x'.repeat(79)} y`)).toBe('x'.repeat(79));
});
