/** Formats with a fixed number of decimals and comma grouping, and never as negative zero. */
export function formatNumber(value: number, decimalCount = 0): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  const [integerPart, ...decimalPart] = magnitude.split('.');
  const sign = value < 0 && Number(magnitude) > 0 ? '−' : '';
  return sign + [integerPart.replace(/\B(?=(\d{3})+$)/g, ','), ...decimalPart].join('.');
}

/** Returns "1,200", or with `singularNoun` "1 tile" and "1,200 tiles". */
export function formatCount(count: number, singularNoun?: string): string {
  if (singularNoun === undefined) return formatNumber(count);
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** `grade` is rise over run: 0.13 gives "13%". */
export function formatGrade(grade: number): string {
  return `${formatNumber(grade * 100)}%`;
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
