import { HOURS_PER_DAY, MINUTES_PER_HOUR } from './duration';

const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;
const DAY_ROLLOVER_TIME = '04:00';

// Accepts 9, 930, 9:30, 9.30, 9h30, 9時30分 and 9:30 Uhr, with an optional half of the day.
const TIME_PATTERN =
  /^(午前|午後)?(\d{1,2}?)[:.,h時]?(\d{2})?(?:分|uhr|h)?(?:([ap])\.?(?:m\.?)?)?$/;

function formatMinutes(minutes: number): string {
  const parts = [Math.floor(minutes / MINUTES_PER_HOUR), minutes % MINUTES_PER_HOUR];
  return parts.map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns the `HH:mm` at which `hour` starts. Hours from 24 on belong to the next day. */
export function formatHour(hour: number): string {
  return formatMinutes((hour * MINUTES_PER_HOUR) % MINUTES_PER_DAY);
}

/** Returns whether `time` follows `otherTime` in a park day, whose night lasts until 04:00. */
export function isLaterInParkDay(time: string, otherTime: string): boolean {
  const isAfterMidnight = time < DAY_ROLLOVER_TIME;
  const isOtherAfterMidnight = otherTime < DAY_ROLLOVER_TIME;
  return isAfterMidnight === isOtherAfterMidnight ? time > otherTime : isAfterMidnight;
}

function matchTime(text: string): RegExpExecArray | null {
  return TIME_PATTERN.exec(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
}

/** Returns whether `text`, such as "7:30", could mean two times to the user of a 12-hour clock. */
export function isHalfOfDayMissing(text: string): boolean {
  const [, prefix, hourText = '', , suffix] = matchTime(text) ?? [];
  return !prefix && !suffix && /^([1-9]|1[01])$/.test(hourText);
}

/** Formats `HH:mm` for a text field. Unlike a locale's format, `parseTimeInput` always reads it. */
export function formatTimeInput(time: string, uses24HourClock: boolean): string {
  const hour = Number(time.slice(0, 2));
  return uses24HourClock ? time : `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Parses a typed time of day into `HH:mm`. Returns null if `text` is not a time. */
export function parseTimeInput(text: string): string | null {
  const match = matchTime(text);
  if (!match) {
    return null;
  }
  const [, prefix, hourText, minuteText, suffix] = match;
  const halfOfDay = prefix ?? suffix;
  const minute = Number(minuteText ?? 0);
  let hour = Number(hourText);
  if (minute >= MINUTES_PER_HOUR || hour > (halfOfDay ? 12 : 23)) {
    return null;
  }
  if (halfOfDay) {
    hour = (hour % 12) + (halfOfDay === 'p' || halfOfDay === '午後' ? 12 : 0);
  }
  return formatMinutes(hour * MINUTES_PER_HOUR + minute);
}

/** Moves `HH:mm` to the next multiple of `stepMinutes`, which is negative to go back. */
export function stepTime(time: string, stepMinutes: number): string {
  const minutes = Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
  const steppedMinutes = (Math.floor(minutes / stepMinutes) + 1) * stepMinutes;
  return formatMinutes((steppedMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY);
}
