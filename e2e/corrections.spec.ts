import type { Application } from '../src/api/types';

import { Account } from './support/Account';
import {
  createApplication,
  DEFAULT_SERVICE_CODE,
  getService,
  SAMPLE_PHOTO_PATH,
} from './support/applications';
import { countTaps } from './support/countTaps';
import { expect, test } from './support/test';

const SERVICE_NAME = 'Copying and binding centre licence';
const LEASE_FLAG = { target: 'document', key: 'lease', comment: 'The stamp is not readable.' } as const;
const NAME_FLAG = { target: 'field', key: 'centre_name', comment: 'Use the registered name.' } as const;

test('a one-document correction takes 5 taps from the inbox entry', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { id } = await createApplication(account, 'returned', DEFAULT_SERVICE_CODE, { flags: [LEASE_FLAG] });
  const phone = await openPhone({ account });
  await phone.tapButton(/^Inbox/);

  const tapCount = await countTaps(phone, async () => {
    await phone.tapRow(SERVICE_NAME);
    await phone.tapButton('Edit and resubmit');
    await phone.uploadFile('Lease', SAMPLE_PHOTO_PATH);
    await phone.submitForm();
    await expect(phone.getText('Request submitted')).toBeVisible();
  });

  expect(tapCount).toBe(5);
  expect(await account.request('GET', `/applications/${id}`)).toMatchObject({
    status: 'submitted',
    documents: [{ fileName: 'photo.jpg' }],
  });
});

test('the form opens on a flagged document far down the page', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const flag = { ...LEASE_FLAG, key: 'playwright_consent' };
  const { reference } = await createApplication(account, 'returned', 'ART-06', { flags: [flag] });
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  await phone.tapButton('Edit and resubmit');
  await expect(phone.getSlot('Playwright’s consent').getByRole('button', { name: 'Files' })).toBeInViewport();
});

test('the form counts down the items left to correct', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createApplication(account, 'returned', DEFAULT_SERVICE_CODE, { flags: [NAME_FLAG, LEASE_FLAG] });
  const phone = await openPhone({ account });
  await phone.openRequest('2 items to correct');
  await phone.tapButton('Edit and resubmit');
  await expect(phone.getText('2 items left to correct')).toBeVisible();
  await phone.page.getByRole('textbox').first().fill('Corniche Copy and Binding');
  await expect(phone.getText('1 item left to correct')).toBeVisible();
  await phone.uploadFile('Lease', SAMPLE_PHOTO_PATH);
  await expect(phone.getText('Ready to resubmit')).toBeVisible();
});

test('a new draft takes an earlier document without an upload', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  await createApplication(account, 'submitted');
  const phone = await openPhone({ account });
  await phone.openService(SERVICE_NAME);
  await phone.tapButton('Apply');
  const slot = phone.getSlot('Lease');
  await expect(slot.getByText(/^For .Corniche Copy Centre.\sAdded [0-9]+ \w+ [0-9]{4}$/)).toBeVisible();
  await slot.getByRole('button', { name: 'Use', exact: true }).click();
  await expect(slot.getByRole('button', { name: 'Replace' })).toBeVisible();

  const { items } = await account.request<{ items: Application[] }>('GET', '/applications?filter=drafts');
  expect(await account.request('GET', `/applications/${items[0]?.id}`)).toMatchObject({
    documents: [{ fileName: 'lease.pdf' }],
  });
});

test('Apply again submits the answers and documents of a rejected request', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'rejected');
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  await phone.tapButton('Apply again');
  await phone.submitForm();
  await expect(phone.getText('Your reference')).toBeVisible();
  await expect(phone.getText(/^[0-9]{4}-[0-9]{6}$/)).not.toHaveText(reference ?? '');
});

test('confirmation, detail and list show the expected decision date', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { id } = await createApplication(account, 'draft');
  const phone = await openPhone({ account });
  await phone.openRequest(SERVICE_NAME);
  await phone.submitForm();
  await expect(phone.getText('Request submitted')).toBeVisible();
  const { expectedDecisionDate } = await account.request<Application>('GET', `/applications/${id}`);
  const dateOptions = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const expectedText = `Decision expected by ${new Date(expectedDecisionDate ?? '').toLocaleDateString('en-GB', dateOptions)}`;

  await expect(phone.getText(expectedText)).toBeVisible();
  await phone.tapButton('Track request');
  await expect(phone.getText('Progress')).toBeVisible();
  await expect(phone.getText(expectedText)).toBeVisible();
  await phone.goBack();
  await expect(phone.getRow(SERVICE_NAME)).toContainText(expectedText);
});

test('a new form is prefilled with the name in the profile', async ({ openPhone }) => {
  const service = await getService('SPT-01');
  const nameField = service.fields.find(({ prefill }) => prefill === 'fullName');
  const phone = await openPhone({ account: await Account.createApplicant('Hessa Al-Thani') });
  await phone.openService(service.nameEn);
  await phone.tapButton('Apply');
  await expect(phone.getInput(nameField?.labelEn ?? '')).toHaveValue('Hessa Al-Thani');
});
