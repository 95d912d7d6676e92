import { getParkDate } from '../domain/parks';
import { useNow } from './useNow';

/** Returns today's `YYYY-MM-DD` date in Orlando. */
export function useToday(): string {
  return getParkDate(useNow());
}
