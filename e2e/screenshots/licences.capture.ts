import { Account } from '../support/Account';
import { openMembershipForm } from '../support/memberships';
import { expect } from '../support/test';

import { defineCapture } from './capture';

defineCapture('licences', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(await Account.signIn('company@example.com'));
  const { t } = phone;
  await phone.tapTab(t('common.tabs.MyLicences'));
  await captureScreen(phone, 'my-licences');
  for (const [filter, state] of [
    ['renewalDue', 'expiresSoon'],
    ['ended', 'revoked'],
  ] as const) {
    await phone.tapTab(t(`licences.filters.${filter}`));
    await captureScreen(phone, `my-licences-${filter}`);
    await phone.tapRow(t(`licences.states.${state}`));
    await captureScreen(phone, `licence-${state}`);
    await phone.goBack();
  }

  const newPhone = await openPhone(await Account.createApplicant());
  await newPhone.tapTab(t('common.tabs.MyLicences'));
  await captureScreen(newPhone, 'my-licences-empty');
});

defineCapture('memberships', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(await Account.signIn('noora@example.com'));
  const { t, page } = phone;
  await phone.tapTab(t('common.tabs.MyLicences'));
  await captureScreen(phone, 'my-memberships');
  await phone.tapRow('Sara Al-Kuwari');
  await expect(page.locator('canvas')).toContainText('Sara Al-Kuwari');
  await captureScreen(phone, 'membership');
  await phone.tapButton(t('payments.receipt'));
  await expect(page.getByLabel(t('payments.receipt')).locator('canvas')).toContainText('100.00');
  await captureScreen(phone, 'receipt');
  await phone.goBack();
  await phone.goBack();

  await openMembershipForm(phone);
  await captureScreen(phone, 'membership-form');
  await page.getByRole('radio').last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sara Al-Kuwari' }).click();
  await captureScreen(phone, 'membership-renewal-refused');
});
