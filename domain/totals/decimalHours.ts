const hundredthsIn = (minutes: number): number => Math.round((minutes * 100) / 60);

/**
 * Turns a column of minutes into hours with two decimals. Each row carries its rounding over to the next, so that the
 * column adds up: three times 20 minutes give 0.33, 0.34 and 0.33.
 */
export function createHoursColumn(): (minutes: number) => number {
  let total = 0;
  return (minutes) => {
    const before = hundredthsIn(total);
    total += minutes;
    return (hundredthsIn(total) - before) / 100;
  };
}
