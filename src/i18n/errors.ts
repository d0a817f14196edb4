import { t } from 'i18next';
import mapValues from 'lodash/mapValues';

import { ApiError, isTransientError } from '../api/ApiError';

import { formatDate } from './dates';
import { isolateLeftToRight } from './text';

const CALENDAR_DATE = /^[0-9]{4}-[0-9]{2}-[0-9]{2}$/;

/** Selects the user's text by the error's code. A server failure also names its reference. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return t('errors.unknown');
  }
  const message = t(`errors.${error.code}`, {
    ...formatDetails(error.details),
    defaultValue: t('errors.unknown'),
  });
  return error.correlationId && isTransientError(error)
    ? `${message}\n${t('common.errorReference', { reference: isolateLeftToRight(error.correlationId) })}`
    : message;
}

function formatDetails(details: ApiError['details']): ApiError['details'] {
  const formattedDetails = mapValues(details, value =>
    typeof value === 'string' && CALENDAR_DATE.test(value) ? formatDate(value) : value,
  );
  const { retryAfterSeconds } = details;
  return typeof retryAfterSeconds === 'number'
    ? { ...formattedDetails, count: Math.ceil(retryAfterSeconds / 60) }
    : formattedDetails;
}
