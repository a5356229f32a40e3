import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

/** Formats `date` as YYYY-MM-DD in the device's time zone. */
export function toLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function subtractDays(localDate: string, dayCount: number): string {
  return toLocalDate(subDays(parseISO(localDate), dayCount));
}
