import { clamp } from 'date-fns/clamp';
import { MAX_DATE, MIN_DATE } from '../domain/limits';

/** Returns the device's time, clamped so that a wrong clock cannot make the API refuse a write. */
export function getCurrentTime(): Date {
  return clamp(Date.now(), { start: MIN_DATE, end: MAX_DATE });
}
