import { t } from 'i18next';

import type { EventItem } from '../api/content';
import type { Language } from '../api/types';
import {
  convertToQatarTime,
  formatShortDate,
  formatTime,
  formatUtcFields,
  getCalendarDate,
} from '../i18n/dates';
import { LOCALES } from '../i18n/languages';
import { normalizeDigits } from '../i18n/text';

const LONG_DATE_OPTIONS = { day: 'numeric', month: 'long', year: 'numeric' } as const;

export type Schedule = Pick<EventItem, 'startsAt' | 'endsAt'>;

export function getEventStatus({ startsAt, endsAt }: Schedule): 'upcoming' | 'running' | 'ended' {
  if (Date.now() < Date.parse(startsAt)) {
    return 'upcoming';
  }
  return Date.now() < Date.parse(endsAt) ? 'running' : 'ended';
}

/** `4 March, 19:00 – 21:00` within one day, and `4 March – 9 March` otherwise. */
export function formatSchedule({ startsAt, endsAt }: Schedule): string {
  const startDate = getCalendarDate(startsAt);
  const endDate = getCalendarDate(endsAt);
  return startDate === endDate
    ? t('common.dateAt', {
        date: formatShortDate(startDate),
        // The no-break spaces and the word joiner keep the range on one line.
        time: `${formatTime(startsAt)}\u00A0–\u2060\u00A0${formatTime(endsAt)}`,
      })
    : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/** `Thursday, 4 March 2027, 19:00` */
export function formatEventTime(timestamp: string, language: Language): string {
  const date = formatInLanguage(timestamp, language, { ...LONG_DATE_OPTIONS, weekday: 'long' });
  const time = formatInLanguage(timestamp, language, { hour: 'numeric', minute: '2-digit' });
  return t('common.dateAt', { date, time: time.replace(' ', '\u00A0'), lng: language });
}

/** `4 March 2027` */
export function formatPublicationDate(timestamp: string, language: Language): string {
  return formatInLanguage(timestamp, language, LONG_DATE_OPTIONS);
}

/** Formats Qatar's local time in `language`, which need not be the app's. */
function formatInLanguage(
  timestamp: string,
  language: Language,
  options: Intl.DateTimeFormatOptions,
): string {
  const formatter = new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: 'UTC' });
  return normalizeDigits(formatter.format(convertToQatarTime(timestamp)));
}

/** Formats `YYYY-MM`, with the year unless it is the current one. */
export function formatMonth(month: string): string {
  const isCurrentYear = month.slice(0, 4) === getCalendarDate().slice(0, 4);
  return formatUtcFields(new Date(`${month}-01`), {
    month: 'long',
    ...(!isCurrentYear && { year: 'numeric' }),
  });
}
