import { readFileSync } from 'node:fs';

import type { Application, Page } from '../src/api/types';

import { Account, createEmail } from './support/Account';
import { createApplication, SAMPLE_PDF_PATH } from './support/applications';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

const SERVICE_NAME = 'Copying and binding centre licence';

async function blockApiRequests({ page }: Phone): Promise<void> {
  await page.route('**/api/**', route => route.abort());
}

test('a draft typed during an outage survives a restart and reaches the server', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const phone = await openPhone({ account });
  await phone.openService(SERVICE_NAME);
  await phone.tapButton('Apply');
  await blockApiRequests(phone);
  await phone.getInput('Centre name').fill('مركز الكورنيش');
  await phone.pickFile('Lease', SAMPLE_PDF_PATH);
  await expect(phone.getText('Uploads when you are back online')).toBeVisible();
  await expect.poll(() => phone.page.evaluate(() => localStorage.getItem('queryCache'))).toContain('PUB-15');

  await phone.page.reload();
  await phone.openRequest(SERVICE_NAME);
  await expect(phone.getInput('Centre name')).toHaveValue('مركز الكورنيش');
  await phone.page.unrouteAll();
  await expect(phone.getButton('Replace')).toBeVisible();
  const { items } = await account.request<Page<Application>>('GET', '/applications');
  expect(await account.request('GET', `/applications/${items[0]?.id}`)).toMatchObject({
    status: 'draft',
    values: { centre_name: 'مركز الكورنيش' },
    documents: [{ fileName: 'lease.pdf' }],
  });
});

test('an edit on a second phone is shown beside the first, to choose from', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const draft = await createApplication(account, 'draft');
  const phone = await openPhone({ account });
  await phone.openRequest(SERVICE_NAME);
  await expect(phone.getInput('Centre name')).toBeVisible();
  await blockApiRequests(phone);
  await phone.getInput('Centre name').fill('Typed here');
  await account.request('PUT', `/applications/${draft.id}/values`, {
    version: draft.version,
    values: { ...draft.values, centre_name: 'Typed there' },
  });
  await phone.page.unrouteAll();
  await expect(phone.page.getByRole('dialog', { name: 'Changed elsewhere' })).toContainText(
    /Typed here.*Typed there/,
  );
});

test('a file keeps its Arabic name', async ({ openPhone }) => {
  const phone = await openPhone({ account: await Account.createApplicant() });
  await phone.openService(SERVICE_NAME);
  await phone.tapButton('Apply');
  await phone.pickFile('Lease', {
    name: 'رخصة.pdf',
    mimeType: 'application/pdf',
    buffer: readFileSync(SAMPLE_PDF_PATH),
  });
  await expect(phone.getSlot('Lease')).toContainText('رخصة.pdf');
});

test('a request can be withdrawn', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'submitted');
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  await phone.tapButton('Withdraw request');
  await phone.tapButton('Withdraw');
  await expect(phone.getText(/^Withdrawn$/)).toBeVisible();
});

test('a declined card can be retried', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'awaitingPayment');
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  const hostedPage = await phone.openCheckout();
  await hostedPage.getByRole('button', { name: 'Decline the card' }).click();
  await phone.tapButton('Try again');
  await phone.tapButton('Continue to payment');
  await hostedPage.getByRole('button', { name: 'Pay now' }).click();
  await expect(phone.getText(/^Paid$/)).toBeVisible();
});

test("Sign in with Apple goes through the server's relay", async ({ openPhone }) => {
  const phone = await openPhone();
  const email = createEmail();
  await phone.tapRow('Sign in to apply');
  await phone.signIn(email, 'apple');
  await expect(phone.getInput('E-mail')).toHaveValue(email);
});
