export type GradeClass = 'low' | 'medium' | 'high';

/** The uphill grade, as rise over run, at which each class begins. */
export const MIN_GRADES = { medium: 0.08, high: 0.2 } as const;

/** Every descent is `low`: only uphill grades are distinguished. */
export function classifyGrade(grade: number): GradeClass {
  if (grade >= MIN_GRADES.high) return 'high';
  return grade >= MIN_GRADES.medium ? 'medium' : 'low';
}
