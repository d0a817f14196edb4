import { t } from 'i18next';

import type { ApplicationSummary } from '../api/types';
import { countDaysUntil, formatDate, formatShortDate, getCalendarDate } from '../i18n/dates';
import { formatAmount } from '../i18n/numbers';

export function describeExpectedDecision(expectedDecisionDate: string | null): string {
  return expectedDecisionDate && countDaysUntil(expectedDecisionDate) >= 0
    ? t('applications.decisionExpected', { date: formatShortDate(expectedDecisionDate) })
    : t('applications.decisionDelayed');
}

export function describeExpiry(validTo: string | null): string {
  if (validTo === null) {
    return t('common.noExpiry');
  }
  const date = formatDate(validTo);
  return t(countDaysUntil(validTo) < 0 ? 'licences.expiredOn' : 'common.validUntil', { date });
}

/** The one line that tells the applicant what matters now. */
export function describeProgress(application: ApplicationSummary): string {
  switch (application.status) {
    case 'draft':
      return t('applications.notSubmitted');
    case 'submitted':
    case 'underReview':
      return describeExpectedDecision(application.expectedDecisionDate);
    case 'returned':
      return application.correctionCount > 0
        ? t('applications.corrections.count', { count: application.correctionCount })
        : t('applications.needsCorrection');
    case 'awaitingPayment':
      return t('applications.amountDue', { amount: formatAmount(application.feeQar ?? '0') });
    case 'issued':
      return describeExpiry(application.licenceValidTo);
    case 'rejected':
    case 'withdrawn':
      return formatDate(getCalendarDate(application.updatedAt));
  }
}
