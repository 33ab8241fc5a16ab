/** Both ends are `YYYY-MM`, and both are included. */
export interface MonthRange {
  from: string;
  to: string;
}

const indexOf = (month: string) =>
  Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;

export function shiftMonth(month: string, by: number): string {
  const index = indexOf(month) + by;
  const year = String(Math.floor(index / 12)).padStart(4, "0");
  return `${year}-${String((index % 12) + 1).padStart(2, "0")}`;
}

export const rangeBetween = (a: string, b: string): MonthRange =>
  a <= b ? { from: a, to: b } : { from: b, to: a };

export const lastMonths = (to: string, count: number): MonthRange => ({
  from: shiftMonth(to, 1 - count),
  to,
});

export const lengthOf = ({ from, to }: MonthRange): number =>
  indexOf(to) - indexOf(from) + 1;

export const includes = ({ from, to }: MonthRange, month: string): boolean =>
  from <= month && month <= to;

export const monthsIn = (range: MonthRange): string[] =>
  Array.from({ length: lengthOf(range) }, (_, at) =>
    shiftMonth(range.from, at),
  );

/** The range of the same length just before (-1) or after (1). */
export const stepRange = (range: MonthRange, direction: -1 | 1): MonthRange =>
  lastMonths(
    shiftMonth(range.to, direction * lengthOf(range)),
    lengthOf(range),
  );

const FEWEST_BARS = 6;

/** A short range is drawn with the months before it, since one bar compares with nothing. */
export const chartRange = (range: MonthRange): MonthRange =>
  lastMonths(range.to, Math.max(FEWEST_BARS, lengthOf(range)));

/** Budgets are monthly, so a range shows those of its month nearest to now. */
export const budgetMonth = (
  { from, to }: MonthRange,
  thisMonth: string,
): string => (thisMonth < from ? from : thisMonth > to ? to : thisMonth);
