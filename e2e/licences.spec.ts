import type { Application, Licence, Page } from '../src/api/types';

import { Account } from './support/Account';
import { createApplication } from './support/applications';
import { countTaps } from './support/countTaps';
import { expect, test } from './support/test';

test('a renewal takes 3 taps from the licence', async ({ openPhone }) => {
  // The API cannot backdate a licence, so this renews one of the demo data. No other test may use it.
  const account = await Account.signIn('company@example.com');
  const { items } = await account.request<Page<Licence>>('GET', '/licences?filter=current');
  const licence = items.find(({ renewal }) => renewal.status === 'available');
  const phone = await openPhone({ account });
  await phone.tapTab('Licences');
  await phone.tapRow(licence?.number ?? 'a renewable licence');

  const tapCount = await countTaps(phone, async () => {
    await phone.tapButton('Renew');
    await phone.submitForm();
    await expect(phone.getText('Request submitted')).toBeVisible();
  });

  const { renewal } = await account.request<Licence>('GET', `/licences/${licence?.id}`);
  const renewalPath = `/applications/${renewal.applicationId}`;
  const { status, version } = await account.request<Application>('GET', renewalPath);
  // The withdrawal makes the licence renewable again for the next run on this database.
  await account.request('POST', `${renewalPath}/withdraw`, { version });
  expect(status).toBe('submitted');
  expect(tapCount).toBe(3);
});

test('the receipt prints with the paid amount', async ({ openPhone }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'awaitingPayment');
  const phone = await openPhone({ account });
  await phone.openRequest(reference);
  await (await phone.openCheckout()).getByRole('button', { name: 'Pay now' }).click();
  await phone.tapButton('View receipt');
  await phone.tapButton('Print');
  const printedPage = phone.page.getByRole('dialog', { name: 'Print dialog' }).locator('canvas');
  await expect(printedPage).toContainText('150.00');
  await expect(printedPage).toContainText(reference ?? '');
});
