import { t } from 'i18next';

import { getLanguage } from '.';
import { LOCALES } from './languages';
import { normalizeDigits } from './text';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
// Qatar has no daylight saving time.
const QATAR_UTC_OFFSET_MS = 3 * HOUR_MS;

type Timestamp = string | number;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Returns a date whose UTC fields hold Qatar's local time. */
export function convertToQatarTime(timestamp: Timestamp): Date {
  return new Date(new Date(timestamp).getTime() + QATAR_UTC_OFFSET_MS);
}

/** Returns the calendar date in Qatar, as `YYYY-MM-DD`. */
export function getCalendarDate(timestamp: Timestamp = Date.now()): string {
  return convertToQatarTime(timestamp).toISOString().slice(0, 10);
}

/** Returns the days from today to `calendarDate`; negative for a past date. */
export function countDaysUntil(calendarDate: string): number {
  return (Date.parse(calendarDate) - Date.parse(getCalendarDate())) / DAY_MS;
}

/** Formats the UTC fields of `date`. */
export function formatUtcFields(
  date: Date,
  options: Intl.DateTimeFormatOptions,
  language = getLanguage(),
): string {
  const locale = LOCALES[language];
  const cacheKey = JSON.stringify([locale, options]);
  const formatter =
    formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  formatterCache.set(cacheKey, formatter);
  // Hermes on iOS ignores the locale's numbering system.
  return normalizeDigits(formatter.format(date));
}

/** `4 March 2027` */
export function formatDate(calendarDate: string, language = getLanguage()): string {
  return formatUtcFields(
    new Date(calendarDate),
    { day: 'numeric', month: 'long', year: 'numeric' },
    language,
  );
}

/** `4 March` in the current year, and with the year otherwise. */
export function formatShortDate(calendarDate: string): string {
  return calendarDate.slice(0, 4) === getCalendarDate().slice(0, 4)
    ? formatUtcFields(new Date(calendarDate), { day: 'numeric', month: 'long' })
    : formatDate(calendarDate);
}

export function formatTime(timestamp: Timestamp, language = getLanguage()): string {
  // English has a 24-hour clock, where `6:00` could be read as the evening.
  const hour = language === 'en' ? '2-digit' : 'numeric';
  const time = formatUtcFields(convertToQatarTime(timestamp), { hour, minute: '2-digit' }, language);
  // The no-break space keeps the Arabic day period on the line of its time.
  return time.replace(' ', '\u00A0');
}

/** `today, 10:12` or `7 January, 21:04`. Use `upperFirst` where it starts a line. */
export function formatTimestamp(timestamp: Timestamp): string {
  const calendarDate = getCalendarDate(timestamp);
  const time = formatTime(timestamp);
  switch (countDaysUntil(calendarDate)) {
    case 0:
      return t('common.todayAt', { time });
    case -1:
      return t('common.yesterdayAt', { time });
    default:
      return t('common.dateAt', { date: formatShortDate(calendarDate), time });
  }
}
