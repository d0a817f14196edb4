import type { Application, Schemas } from '../../src/api/types';
import { Account, callApi } from '../support/Account';
import { createApplication } from '../support/applications';
import { createResubmission } from '../support/review';

export interface SampleData extends Record<'returned' | 'awaitingPayment' | 'issued', Application> {
  applicant: Account;
  reviewer: Account;
  resubmitted: Application;
  newsId: string | undefined;
  eventId: string | undefined;
}

/** Creates what the entries of `SCREENS` open. */
export async function createSampleData(): Promise<SampleData> {
  const applicant = await Account.createApplicant();
  const [reviewer, returned, awaitingPayment, issued, resubmitted, home] = await Promise.all([
    Account.signInReviewer('ART'),
    createApplication(applicant, 'returned', 'RES-01'),
    createApplication(applicant, 'awaitingPayment'),
    createApplication(applicant, 'issued'),
    createResubmission(applicant),
    callApi<Schemas['HomeResponse']>('GET', '/home'),
  ]);
  const [newsId, eventId] = [home.news.at(-1)?.id, home.events.at(-1)?.id];
  return { applicant, reviewer, returned, awaitingPayment, issued, resubmitted, newsId, eventId };
}
