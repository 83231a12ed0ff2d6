import type { GradeClass } from '@core/route/gradeClass';

import type { ColorName } from '../tokens';

export const GRADE_COLORS: Record<GradeClass, ColorName> = {
  low: 'gradeLow',
  medium: 'gradeMedium',
  high: 'gradeHigh',
};
