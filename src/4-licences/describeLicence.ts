import { t } from 'i18next';

import { describeExpiry } from '../2-applications/describeProgress';
import type { LicenceItem } from '../api/licences';
import { localize } from '../i18n';
import { formatDate, getCalendarDate } from '../i18n/dates';

/** Returns null unless the licence is a membership. */
export function getClubName({ clubNameAr, clubNameEn }: LicenceItem): string | null {
  return clubNameAr && clubNameEn ? localize({ clubNameAr, clubNameEn }, 'clubName') : null;
}

/** The date that matters in the licence's state. */
export function describeValidity({ state, revokedAt, validFrom, validTo }: LicenceItem): string {
  if (revokedAt) {
    return t('licences.revokedOn', { date: formatDate(getCalendarDate(revokedAt)) });
  }
  return state === 'notYetValid'
    ? t('licences.startsOn', { date: formatDate(validFrom) })
    : describeExpiry(validTo);
}
