/** Returns the `YYYY-MM-DD` date that is `dayCount` days after `date`. */
export function addDays(date: string, dayCount: number): string {
  const time = new Date(`${date}T00:00:00Z`);
  time.setUTCDate(time.getUTCDate() + dayCount);
  return time.toISOString().slice(0, 10);
}

/** Returns the midnight before `time` in the phone's time zone, in epoch milliseconds. */
export function getStartOfDay(time: Date): number {
  return new Date(time).setHours(0, 0, 0, 0);
}
