import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { QuestionStat, TestSession } from '../domain/progressTypes';
import { i18n } from '../i18n';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const WORDS_PER_MINUTE = 180;

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 6 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats as minutes and seconds: 72,000 becomes "1:12". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

export function formatShortDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM');
}

export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMMM yyyy');
}

export function formatRelativeTime(isoTime: string, now: Date): string {
  const minuteCount = differenceInMinutes(now, parseISO(isoTime));
  if (minuteCount < 1) {
    return i18n.t('time.justNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return i18n.t('time.minutesAgo', { count: minuteCount });
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return i18n.t('time.hoursAgo', {
      count: Math.floor(minuteCount / MINUTES_PER_HOUR),
    });
  }
  return formatShortDate(isoTime);
}

export function formatReadingTime(text: string): string {
  const wordCount = text.split(/\s+/).length;
  return i18n.t('tips.readingTime', {
    count: Math.ceil(wordCount / WORDS_PER_MINUTE),
  });
}

export function formatMissedCount(stat: QuestionStat | undefined): string {
  if (!stat) {
    return i18n.t('missedCount.unanswered');
  }
  const { missedCount, seenCount } = stat;
  return missedCount === 0
    ? i18n.t('missedCount.never')
    : i18n.t('missedCount.some', { missedCount, seenCount });
}

export function formatTestKind({ mode, retakeKind }: TestSession): string {
  return retakeKind === 'none'
    ? i18n.t(`modes.${mode}.name`)
    : i18n.t('pastTests.retake');
}

/** Joins the details that are present with middle dots. */
export function joinDetails(details: (string | undefined)[]): string {
  return details.filter(detail => detail !== undefined).join(' · ');
}
