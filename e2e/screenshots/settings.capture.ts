import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import { Account } from '../support/Account';
import { createApplication } from '../support/applications';
import { reinstallApp, resetPushPrompt } from '../support/launch';

import { defineCapture } from './capture';

defineCapture('settings', async ({ openPhone, captureScreen }) => {
  const account = await Account.createApplicant();
  const { definition } = await createApplication(account, 'draft');
  await createApplication(account, 'returned', 'RES-01');
  const phone = await openPhone(account);
  const { t } = phone;
  await resetPushPrompt(phone);
  await phone.openRequest(phone.localize(definition, 'name'));
  await phone.submitForm();
  await phone.tapButton(t('common.tabs.Home'));
  await phone.getButton(t('notifications.prompt.accept')).waitFor();
  await captureScreen(phone, 'push-permission');
  await phone.tapButton(t('notifications.prompt.decline'));
  await phone.tapButton(new RegExp(`^${t('notifications.title')}`));
  await captureScreen(phone, 'inbox-unread');
  await phone.goBack();
  await phone.tapButton(t('settings.title'));
  await phone.page.getByRole('switch').first().waitFor();
  await captureScreen(phone, 'settings-notifications');
  await phone.tapRow(t('settings.ministry'));
  await captureScreen(phone, 'ministry');
  await phone.goBack();
  await phone.tapRow(t('settings.privacyNotice'));
  await captureScreen(phone, 'privacy-notice');
  await phone.goBack();
  await phone.getButton(t('settings.deletion.action')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-end');
  await phone.tapButton(t('settings.deletion.action'));
  await captureScreen(phone, 'delete-account');
});

defineCapture('first launch', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.tapTab(t('common.tabs.MyLicences'));
  await captureScreen(phone, 'my-licences-visitor');
  await reinstallApp(phone);
  await phone.getRow(LANGUAGE_NAMES.en).waitFor();
  await captureScreen(phone, 'language-choice');
  await phone.tapRow(LANGUAGE_NAMES[phone.language]);
  for (const pageNumber of [1, 2]) {
    await phone.getButton(t('account.introduction.next')).waitFor();
    await captureScreen(phone, `introduction-${pageNumber}`);
    await phone.tapButton(t('account.introduction.next'));
  }
  await captureScreen(phone, 'introduction-3');
});
