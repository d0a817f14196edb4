import { t } from 'i18next';

import type { EventItem } from '../api/content';
import type { Language } from '../api/types';
import {
  convertToQatarTime,
  formatDate,
  formatShortDate,
  formatTime,
  formatUtcFields,
  getCalendarDate,
} from '../i18n/dates';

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
  const date = formatUtcFields(
    convertToQatarTime(timestamp),
    { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
    language,
  );
  return t('common.dateAt', { date, time: formatTime(timestamp, language), lng: language });
}

/** `4 March 2027` */
export function formatPublicationDate(timestamp: string, language: Language): string {
  return formatDate(getCalendarDate(timestamp), language);
}

/** Formats `YYYY-MM`, with the year unless it is the current one. */
export function formatMonth(month: string): string {
  const isCurrentYear = month.slice(0, 4) === getCalendarDate().slice(0, 4);
  return formatUtcFields(new Date(`${month}-01`), {
    month: 'long',
    ...(!isCurrentYear && { year: 'numeric' }),
  });
}
