export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_DAY = 24;

export const MINUTE_MS = 60_000;
export const HOUR_MS = MINUTES_PER_HOUR * MINUTE_MS;
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;
