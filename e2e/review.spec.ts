import { randomUUID } from 'node:crypto';

import type { Application, Review } from '../src/api/types';

import { Account } from './support/Account';
import { createApplication, RETURN_NOTE } from './support/applications';
import { countTaps } from './support/countTaps';
import type { Phone, PhoneOptions } from './support/Phone';
import { createResubmission, createTemplateTexts, flagItem, signInSecondReviewer } from './support/review';
import { expect, test } from './support/test';

const REFERENCE = /[0-9]{4}-[0-9]{6}/;

async function openNewReview(openPhone: (options: PhoneOptions) => Promise<Phone>) {
  const applicant = await Account.createApplicant();
  const application = await createApplication(applicant, 'underReview');
  const phone = await openPhone({ account: await Account.signInReviewer('PUB') });
  await phone.openReview(application.reference);
  const fetchApplication = () => applicant.request<Application>('GET', `/applications/${application.id}`);
  return { applicant, application, phone, fetchApplication };
}

test('approving and opening the next application takes at most 3 taps', async ({ openPhone }) => {
  const applicant = await Account.createApplicant();
  const { id, reference } = await createApplication(applicant, 'submitted', 'RES-01');
  await createApplication(applicant, 'submitted', 'RES-01');
  const phone = await openPhone({ account: await Account.signInReviewer('RES') });
  await phone.openReview(reference);

  const tapCount = await countTaps(phone, async () => {
    await phone.tapButton('Approve');
    await phone.tapButton('Confirm approval');
    await phone.tapButton('Next request');
  });

  await expect(phone.getButton('Approve')).toBeEnabled();
  await expect(phone.page.getByRole('heading', { name: /^Review · / })).not.toContainText(reference ?? '');
  expect((await applicant.request<Application>('GET', `/applications/${id}`)).status).toBe('awaitingPayment');
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(3);
});

test('flags from the detail and from the viewer reach the applicant', async ({ openPhone }) => {
  const { phone, fetchApplication } = await openNewReview(openPhone);
  await flagItem(phone, 'Centre name', 'Use the registered name.');
  await phone.tapRow('lease.pdf');
  await expect(phone.page.locator('canvas')).toBeAttached();
  await flagItem(phone, 'Lease', 'The last page is missing.');
  await phone.goBack();
  await phone.tapButton('Return');
  await phone.getInput('Note to the applicant').fill(RETURN_NOTE);
  await phone.tapButton('Return request');
  await expect(phone.getText('Request returned')).toBeVisible();

  expect((await fetchApplication()).flags).toMatchObject([
    { target: 'field', key: 'centre_name', comment: 'Use the registered name.' },
    { target: 'document', key: 'lease', comment: 'The last page is missing.' },
  ]);
});

test('the applicant reads a reply template in their own language', async ({ openPhone }) => {
  const texts = createTemplateTexts();
  const { applicant, application, phone, fetchApplication } = await openNewReview(openPhone);
  await applicant.request('PUT', '/me/language', { language: 'ar' });
  await phone.goBack();
  await phone.tapButton('Saved replies');
  await phone.tapButton('New reply');
  await phone.getInput('In Arabic').fill(texts.textAr);
  await phone.getInput('In English').fill(texts.textEn);
  await phone.tapButton('Save');
  await expect(phone.getText('Reply saved')).toBeVisible();
  await phone.goBack();
  await phone.tapRow(application.reference ?? '');
  await phone.tapButton('Flag: Lease');
  await phone.tapButton(texts.textEn);
  await phone.tapButton('Save flag');
  await phone.tapButton('Return');
  await phone.tapButton(texts.textEn);
  await phone.tapButton('Return request');
  await expect(phone.getText('Request returned')).toBeVisible();

  expect(await fetchApplication()).toMatchObject({
    reviewerNote: texts.textAr,
    flags: [{ key: 'lease', comment: texts.textAr }],
  });
});

test('a resubmission shows the old answer beside the new, and the replaced document', async ({
  openPhone,
}) => {
  const { reference } = await createResubmission(await Account.createApplicant());
  const phone = await openPhone({ account: await Account.signInReviewer('ART') });
  await phone.openReview(reference);

  await expect(phone.getText('2 changes')).toBeVisible();
  await expect(phone.getSlot('Opening date')).toContainText(/4 March [0-9]{4}.*11 March [0-9]{4}.*Changed/);
  await expect(phone.getSlot('Director')).toContainText('Asked, but not changed');
  await expect(phone.getSlot('Playwright’s consent')).toContainText('Replaced');
  await phone.tapRow('Open the earlier file');
  await expect(phone.page.locator('canvas')).toBeAttached();
});

test('the viewer moves to the next document, and a double tap zooms it', async ({ openPhone }) => {
  const { reference } = await createResubmission(await Account.createApplicant());
  const phone = await openPhone({ account: await Account.signInReviewer('ART') });
  await phone.openReview(reference);
  await phone.tapRow('Script');
  await phone.tapButton('Next document');
  await expect(phone.getText('2 of 4')).toBeVisible();
  const image = phone.page.getByRole('img', { name: 'Playwright’s consent' });
  const getImageWidth = async () => (await image.boundingBox())?.width;
  await expect.poll(getImageWidth).toBe(390);

  await phone.page.mouse.dblclick(195, 400, { delay: 30 });

  await expect.poll(getImageWidth).toBe(975);
});

test('the search finds an application by its applicant, and hides the others', async ({ openPhone }) => {
  const familyName = randomUUID().replace(/[^a-f]/g, '') + 'qz';
  const match = await createApplication(await Account.createApplicant(`Salem ${familyName}`), 'submitted');
  const phone = await openPhone({ account: await Account.signInReviewer('PUB') });
  await phone.searchQueue(familyName);

  await expect(phone.page.getByRole('button', { name: REFERENCE })).toContainText([match.reference ?? '']);
  await expect(phone.page.getByRole('button', { name: REFERENCE })).toHaveCount(1);
});

test('search results start at the top of a scrolled queue', async ({ openPhone }) => {
  const phone = await openPhone({ account: await Account.signInReviewer('PUB') });
  await phone.tapTab('Queue');
  const rows = phone.page.getByRole('button', { name: REFERENCE });
  await rows.nth(8).scrollIntoViewIfNeeded();
  await expect(rows.first()).not.toBeInViewport();

  await phone.searchQueue('000');

  await expect(rows.first()).toBeInViewport();
});

test('a colleague sees the assignee of an application, and reassigns it', async ({ openPhone }) => {
  const { reference } = await createApplication(await Account.createApplicant(), 'underReview');
  const phone = await openPhone({ account: await signInSecondReviewer() });
  await phone.searchQueue(reference ?? '');
  await expect(phone.getRow(reference ?? '')).toContainText(/With .Maryam Al-Sulaiti/);
  await phone.tapRow(reference ?? '');
  await phone.tapButton('Take over');

  await expect(phone.getButton('Approve')).toBeEnabled();
  await expect(phone.getText(/Saad Al-Kaabi. took over from .Maryam/)).toBeVisible();
});

test('a note typed before a reassignment can still be sent', async ({ openPhone }) => {
  const { application, phone, fetchApplication } = await openNewReview(openPhone);
  await phone.tapButton('Return');
  await phone.getInput('Note to the applicant').fill(RETURN_NOTE);
  const colleague = await signInSecondReviewer();
  // The reassignment commits while the decision is in flight, so that no live update can precede it.
  await phone.page.route(
    '**/return',
    async route => {
      const reviewPath = `/review/applications/${application.id}`;
      const { version } = await colleague.request<Review>('GET', reviewPath);
      await colleague.request('POST', `${reviewPath}/reassign`, { version });
      await route.continue();
    },
    { times: 1 },
  );
  await phone.tapButton('Return request');
  await expect(phone.getText(/Saad Al-Kaabi. took over this request/)).toBeVisible();
  await phone.tapButton('Take over');
  await phone.tapButton('Return request');
  await expect(phone.getText('Request returned')).toBeVisible();

  expect((await fetchApplication()).reviewerNote).toBe(RETURN_NOTE);
});
