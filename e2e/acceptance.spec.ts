import type { Licence, Schemas } from '../src/api/types';

import { Account, listSentMessages } from './support/Account';
import { createApplication, createDraft, createMembership, RETURN_NOTE } from './support/applications';
import { openMembershipForm } from './support/memberships';
import { expect, test } from './support/test';

const SERVICE_NAME = 'Copying and binding centre licence';
const DAY_MS = 86_400_000;

test('1: a new applicant sees the empty message and a link to the catalogue', async ({ openPhone }) => {
  const phone = await openPhone({ account: await Account.createApplicant() });
  await phone.tapTab('My requests');
  await expect(phone.getText('No requests yet')).toBeVisible();
  await phone.tapButton('Browse services');
  await expect(phone.getRow('Publications and artistic works')).toBeVisible();
});

test('2: Submit is blocked, and the missing document is highlighted', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createDraft(account);
  const phone = await openPhone({ account });
  await phone.openRequest(SERVICE_NAME);
  await phone.tapButton('Submit');
  await expect(phone.getSlot('Lease').getByText('Add this document to submit')).toBeInViewport();
  await expect(phone.getButton('Submit request')).toBeHidden();
});

test('3: a submission gets a reference, an inbox entry, an SMS and an e-mail', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createApplication(account, 'draft');
  const phone = await openPhone({ account });
  await phone.openRequest(SERVICE_NAME);
  await phone.submitForm();
  const reference = await phone.getText(/^[0-9]{4}-[0-9]{6}$/).innerText();
  await phone.tapButton('Home');
  await phone.tapButton(/^Inbox/);
  await phone.tapRow('We received your request');
  await expect(phone.getText(/^Submitted$/)).toBeVisible();
  for (const recipient of [account.user.mobile, account.user.email]) {
    await expect.poll(async () => (await listSentMessages(recipient)).at(-1)?.text).toContain(reference);
  }
});

test('4: a return needs a note, which the applicant reads beside Edit', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'underReview');
  const reviewerPhone = await openPhone({ account: await Account.signInReviewer('PUB') });
  await reviewerPhone.openReview(reference);
  await reviewerPhone.tapButton('Return');
  await reviewerPhone.tapButton('Return request');
  await expect(reviewerPhone.getText('Fill this in')).toBeVisible();
  await reviewerPhone.getInput('Note to the applicant').fill(RETURN_NOTE);
  await reviewerPhone.tapButton('Return request');
  await expect(reviewerPhone.getText('Request returned')).toBeVisible();

  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  await expect(phone.getText(/^Returned$/)).toBeVisible();
  await expect(phone.getText(RETURN_NOTE)).toBeVisible();
  await expect(phone.getButton('Edit and resubmit')).toBeEnabled();
});

test('5: paying QAR 150.00 issues the request and offers Print licence', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'awaitingPayment');
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  const hostedPage = await phone.openCheckout();
  await expect(hostedPage.getByText('QAR 150.00')).toBeVisible();
  await hostedPage.getByRole('button', { name: 'Pay now' }).click();
  await phone.tapButton('Back to request');
  await expect(phone.getText(/^Issued$/)).toBeVisible();
  await expect(phone.getButton('Print licence')).toBeVisible();
});

test('6: closing the payment browser leaves the request awaiting payment', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'awaitingPayment');
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  await phone.openCheckout();
  await phone.tapButton('Close');
  await expect(phone.getText('Not confirmed yet')).toBeVisible();
  await phone.tapButton('Back to request');
  await expect(phone.getText(/^Awaiting payment$/)).toBeVisible();
  await expect(phone.getButton(/^Pay QAR/)).toBeEnabled();
});

test('7: the print dialog shows the licence with its number and verify code', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const application = await createApplication(account, 'issued');
  const licence = await account.request<Licence>('GET', `/licences/${application.licence?.id}`);
  const phone = await openPhone({ account });
  await phone.openRequest(application.reference);
  await phone.tapButton('Print licence');
  await phone.tapButton('Print');
  const printedPage = phone.page.getByRole('dialog', { name: 'Print dialog' }).locator('canvas');
  await expect(printedPage).toContainText(licence.number);
  await expect(printedPage).toContainText(licence.verifyCode);
});

test('8: a renewal 200 days before the expiry is refused with the eligibility date', async ({
  openPhone,
}) => {
  // The API cannot backdate a membership, so this reads one of the demo data. A refusal changes nothing.
  const account = await Account.signIn('noora@example.com');
  const memberships = await account.request<Schemas['MembershipResponse'][]>('GET', '/memberships');
  const validTo = Date.parse(
    memberships.find(({ memberName }) => memberName === 'Sara Al-Kuwari')?.validTo ?? '',
  );
  expect(Math.abs((validTo - Date.now()) / DAY_MS - 200)).toBeLessThan(2);
  const opensOn = new Date(validTo - 60 * DAY_MS).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  const phone = await openPhone({ account });
  await openMembershipForm(phone);
  await phone.page.getByRole('radio', { name: 'Renewal' }).click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sara Al-Kuwari' }).click();
  await expect(phone.getText(`It is too early to renew. You can renew from ${opensOn}.`)).toBeVisible();
});

test('9: a membership form with zone 0 shows the zone error', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createMembership(account, 'draft');
  const phone = await openPhone({ account });
  await phone.openRequest('Sports club membership');
  await phone.getInput('Zone').fill('0');
  await phone.tapButton('Submit');
  await expect(phone.getText(/^Enter a number from 1 to 99$/)).toBeInViewport();
  await expect(phone.getButton('Submit request')).toBeHidden();
});

test('10: offline, Home shows cached news and when it was updated, and Submit is disabled', async ({
  openPhone,
}) => {
  const account = await Account.createApplicant();
  await createApplication(account, 'draft');
  const phone = await openPhone({ account });
  const [homeResponse] = await Promise.all([phone.page.waitForResponse(/\/home$/), phone.page.reload()]);
  const { news }: Schemas['HomeResponse'] = await homeResponse.json();
  const newsCard = phone.getRow(news[0]?.titleEn ?? 'the latest news item');
  await expect(newsCard).toBeVisible();
  await phone.openRequest(SERVICE_NAME);
  await expect(phone.getButton('Submit')).toBeEnabled();
  await phone.goBack();

  await phone.page.context().setOffline(true);
  await phone.tapTab('Home');
  await expect(newsCard).toBeVisible();
  await expect(phone.getText(/Last updated today, [0-9]+:[0-9]{2}/)).toBeVisible();
  await phone.openRequest(SERVICE_NAME);
  await expect(phone.getButton('Submit')).toBeDisabled();
});

test('11: Arabic mirrors the layout and names the services in Arabic', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.tapButton('Settings');
  await phone.page.getByRole('radio', { name: 'العربية' }).click();
  await phone.tapRow('الثقافة والفنون والمسرح');
  await expect(phone.getRow('تصريح عرض مسرحي')).toBeVisible();
  const firstTabBox = await phone.page.getByRole('tab', { name: 'الرئيسية' }).boundingBox();
  const secondTabBox = await phone.page.getByRole('tab', { name: 'الخدمات' }).boundingBox();
  expect(firstTabBox?.x).toBeGreaterThan(secondTabBox?.x ?? Infinity);
});

test('12: the sports queue holds no request of another department', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const publicationsRequest = await createApplication(account, 'submitted');
  const sportsRequest = await createApplication(account, 'submitted', 'SPT-12');
  const phone = await openPhone({ account: await Account.signInReviewer('SPT') });
  await phone.tapTab('Queue');
  await expect(phone.getRow(sportsRequest.reference ?? '')).toBeVisible();
  await expect(phone.getRow(publicationsRequest.reference ?? '')).toBeHidden();
});
