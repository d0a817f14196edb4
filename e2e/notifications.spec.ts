import type { Review } from '../src/api/types';

import { Account } from './support/Account';
import { createApplication, RETURN_NOTE } from './support/applications';
import { openDeepLink, resetPushPrompt } from './support/launch';
import { expect, test } from './support/test';

async function returnApplication(applicationId: string) {
  const reviewer = await Account.signInReviewer('PUB');
  const reviewPath = `/review/applications/${applicationId}`;
  const { version } = await reviewer.request<Review>('POST', `${reviewPath}/open`);
  await reviewer.request('POST', `${reviewPath}/return`, { version, note: RETURN_NOTE });
}

test('an open request shows a decision without a refresh', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { id, reference } = await createApplication(account, 'submitted');
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  await expect(phone.getButton(/^Withdraw/)).toBeVisible();
  await returnApplication(id);
  await expect(phone.getText(RETURN_NOTE)).toBeVisible();
});

test("Home's counter and the unread badge follow a decision", async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { id } = await createApplication(account, 'submitted');
  const phone = await openPhone({ account });
  await expect(phone.getButton('Inbox, unread: 1')).toBeVisible();
  await returnApplication(id);
  await expect(phone.getText('1 to correct')).toBeVisible();
  await expect(phone.getButton('Inbox, unread: 2')).toBeVisible();
});

test("a new request appears in the reviewer's open queue", async ({ openPhone }) => {
  const phone = await openPhone({ account: await Account.signInReviewer('RES') });
  await phone.tapRow('Requests waiting for review');
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
  const { reference } = await createApplication(await Account.createApplicant(), 'submitted', 'RES-01');
  await phone.scrollToRow(reference ?? '');
  await expect(phone.getRow(reference ?? '')).toBeVisible();
});

test('an inbox entry opens its request and becomes read', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { definition } = await createApplication(account, 'returned');
  const phone = await openPhone({ account });
  await phone.tapButton('Inbox, unread: 2');
  await phone.tapRow(definition.nameEn);
  await expect(phone.getText(RETURN_NOTE)).toBeVisible();
  await expect.poll(() => account.request('GET', '/notifications/unread-count')).toEqual({ unreadCount: 1 });
});

test('Mark all read clears the badge', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createApplication(account, 'returned');
  const phone = await openPhone({ account });
  await phone.tapButton('Inbox, unread: 2');
  await phone.tapButton('Mark all read');
  await phone.goBack();
  await expect(phone.getButton('Inbox')).toBeVisible();
});

test('a notification, allowed after the first submission, opens its request', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { id, definition } = await createApplication(account, 'draft');
  const phone = await openPhone({ account });
  await resetPushPrompt(phone);
  await phone.openRequest(definition.nameEn);
  await phone.submitForm();
  await expect(phone.getText('Request submitted')).toBeVisible();
  await phone.tapButton('Home');
  await phone.tapButton('Turn on');
  await phone.tapButton('Allow');
  await returnApplication(id);
  await phone.tapButton(/^System notification/);
  await expect(phone.getText(RETURN_NOTE)).toBeVisible();
});

test('a deep link opens a licence through sign-in', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { licence } = await createApplication(account, 'issued');
  const phone = await openPhone();
  await openDeepLink(phone, `licences/${licence?.id}`);
  await phone.signIn(account.user.email);
  await expect(phone.getButton('Print')).toBeVisible();
});
