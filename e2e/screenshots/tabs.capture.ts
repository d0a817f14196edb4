import { Account } from '../support/Account';

import { defineCapture } from './capture';

defineCapture('tabs', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(await Account.signIn('noora@example.com'));
  const { t } = phone;
  await captureScreen(phone, 'home');
  await phone.tapButton(new RegExp(`^${t('notifications.title')}`));
  await captureScreen(phone, 'inbox');
  await phone.goBack();
  await phone.tapButton(t('settings.title'));
  await captureScreen(phone, 'settings');
  await phone.tapTab(t('common.tabs.Catalogue'));
  await captureScreen(phone, 'catalogue');
  await phone.tapRow(t('catalogue.serviceCount', { count: 34 }));
  await captureScreen(phone, 'department');
  await phone.tapTab(t('common.tabs.MyRequests'));
  await captureScreen(phone, 'my-requests');

  const newPhone = await openPhone(await Account.createApplicant());
  await newPhone.tapTab(t('common.tabs.MyRequests'));
  await captureScreen(newPhone, 'my-requests-empty');
});
