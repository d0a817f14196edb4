import type { Schemas } from '../src/api/types';

import { Account, callApi } from './support/Account';
import { reinstallApp } from './support/launch';
import { expect, test } from './support/test';

test('the first launch continues with the introduction after the restart into Arabic', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await reinstallApp(phone);
  await phone.tapRow('العربية');
  await phone.tapButton('التالي');
  await phone.tapButton('تخطّي');
  await expect(phone.getText('آخر الأخبار')).toBeVisible();
});

test('a swipe opens the next page of the introduction', async ({ openPhone }) => {
  const phone = await openPhone();
  await reinstallApp(phone);
  await phone.tapRow('English');
  await expect(phone.getText('Apply at any hour')).toBeVisible();

  await phone.page.mouse.move(320, 300);
  await phone.page.mouse.down();
  await phone.page.mouse.move(60, 300, { steps: 4 });
  await phone.page.mouse.up();

  await expect(phone.getText('Follow every step')).toBeVisible();
});

test('a notification preference is stored on the server', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const phone = await openPhone({ account });
  await phone.tapButton('Settings');
  await phone.page.getByRole('switch', { name: 'Expiry reminders' }).click();
  await expect
    .poll(() => account.request('GET', '/me/notification-preferences'))
    .toEqual({ pushEnabled: true, expiryRemindersEnabled: false });
});

test('an edited name shows in Settings', async ({ openPhone }) => {
  const phone = await openPhone({ account: await Account.createApplicant() });
  await phone.tapButton('Settings');
  await phone.tapRow('Edit profile');
  await phone.getInput('Full name').fill('Hessa Al-Kaabi');
  await phone.tapButton('Save');
  await expect(phone.getRow('Hessa Al-Kaabi')).toBeVisible();
});

test("the ministry's e-mail address comes from the server and opens the mail app", async ({ openPhone }) => {
  const { email } = await callApi<Schemas['MinistryResponse']>('GET', '/ministry');
  const phone = await openPhone();
  await phone.tapButton('Settings');
  await phone.tapRow('About the ministry');
  await phone.tapRow('E-mail');
  await expect(phone.page.getByRole('dialog')).toContainText(`mailto:${email}`);
});

test("the privacy notice shows the server's text", async ({ openPhone }) => {
  const { privacyNotice } = await callApi<Schemas['MinistryResponse']>('GET', '/ministry');
  const phone = await openPhone();
  await phone.tapButton('Settings');
  await phone.tapRow('Privacy notice');
  await expect(phone.page.getByRole('heading')).toContainText(privacyNotice.map(section => section.titleEn));
});

test('signing out revokes the session', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const phone = await openPhone({ account });
  await phone.tapButton('Settings');
  await phone.tapButton('Sign out');
  await phone.tapButton('Sign out');
  await expect(phone.getRow('Sign in')).toBeVisible();
  await expect(account.request('GET', '/me')).rejects.toThrow('status=401');
});

test('deleting the account erases the profile', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const phone = await openPhone({ account });
  await phone.tapButton('Settings');
  await phone.tapButton('Delete account');
  await phone.tapButton('Delete account');
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  await expect(phone.getRow('Sign in')).toBeVisible();
  expect((await Account.signIn(account.user.email)).user.profileComplete).toBe(false);
});
