import fc from 'fast-check';

import { findFloorIndex } from './math';

test('findFloorIndex equals a linear search', () => {
  const value = fc.integer({ min: 0, max: 20 });

  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), value, (values, target) => {
      const sortedValues = values.toSorted((left, right) => left - right);
      const linearIndex = sortedValues.findLastIndex((sortedValue) => sortedValue <= target);

      expect(findFloorIndex(sortedValues, target)).toBe(Math.max(0, linearIndex));
    }),
  );
});
