import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { Application, Review, Schemas } from '../../src/api/types';

import { Account } from './Account';
import { createApplication, NEXT_YEAR, SAMPLE_PHOTO_PATH } from './applications';
import type { Phone } from './Phone';

/** Six fields and four document slots. */
const THEATRE_SERVICE_CODE = 'ART-06';

export function signInSecondReviewer(): Promise<Account> {
  return Account.signIn('reviewer.pub2@example.com');
}

/** Returned with three flags. The applicant then changed the opening date and the consent, but not the director. */
export async function createResubmission(applicant: Account): Promise<Application> {
  const { id, values } = await createApplication(applicant, 'submitted', THEATRE_SERVICE_CODE);
  const reviewer = await Account.signInReviewer('ART');
  const opened = await reviewer.request<Review>('POST', `/review/applications/${id}/open`);
  const returned = await reviewer.request<Review>('POST', `/review/applications/${id}/return`, {
    version: opened.version,
    note: 'Please correct the marked items.',
    flags: [
      { target: 'field', key: 'director', comment: 'Give the full name.' },
      { target: 'field', key: 'opening_date', comment: 'The theatre is booked on that day.' },
      { target: 'document', key: 'playwright_consent', comment: 'The signature is cut off.' },
    ],
  });
  const form = new FormData();
  form.append('docKey', 'playwright_consent');
  form.append('file', new Blob([readFileSync(SAMPLE_PHOTO_PATH)]), 'consent.jpg');
  await applicant.request('POST', `/applications/${id}/documents`, form);
  const { version } = await applicant.request<Application>('PUT', `/applications/${id}/values`, {
    version: returned.version,
    values: { ...values, opening_date: `${NEXT_YEAR}-03-11` },
  });
  return applicant.request('POST', `/applications/${id}/submit`, { version });
}

/** The texts are unique, because a department's templates are shared between tests. */
export function createTemplateTexts(): Schemas['ReplyTemplateRequest'] {
  const suffix = randomUUID().slice(0, 8);
  return { textAr: `الصفحة الأخيرة ناقصة ${suffix}`, textEn: `The last page is missing ${suffix}` };
}

export async function flagItem(phone: Phone, label: string, comment: string): Promise<void> {
  await phone.tapButton(phone.t('review.flags.addItem', { label }));
  await phone.getInput(phone.t('review.flags.comment')).fill(comment);
  await phone.tapButton(phone.t('review.flags.save'));
}
