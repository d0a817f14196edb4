import type { ApplicationStatus } from '../api/types';

/** A draft opens in its form, and every other application in its detail. */
export function getApplicationRoute(status: ApplicationStatus): 'ApplicationForm' | 'RequestDetail' {
  return status === 'draft' ? 'ApplicationForm' : 'RequestDetail';
}
