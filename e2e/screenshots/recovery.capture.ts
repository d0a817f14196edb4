import { Account } from '../support/Account';
import { createApplication, createDraft, SAMPLE_PDF_PATH } from '../support/applications';

import { defineCapture } from './capture';

const TYPED_NAMES = { en: 'Souq Waqif Copy Centre', ar: 'مركز سوق واقف للتصوير' };

defineCapture('missing content', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(await Account.createApplicant());
  const { t, page } = phone;

  await page.route('**/api/home', route => route.fulfill({ json: { news: [], events: [] } }));
  await page.reload();
  await phone.getText(t('content.noUpcomingEvents')).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-empty');

  await phone.tapTab(t('common.tabs.Catalogue'));
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(phone, 'search-no-results');

  await page.context().setOffline(true);
  await phone.tapTab(t('common.tabs.MyLicences'));
  await captureScreen(phone, 'offline-without-cache');
});

defineCapture('uploads', async ({ openPhone, captureScreen }) => {
  const account = await Account.createApplicant();
  const { definition } = await createDraft(account);
  const phone = await openPhone(account);
  const { t, page } = phone;
  const [slotLabel = ''] = definition.requiredDocs.map(slot => phone.localize(slot, 'label'));

  await phone.openRequest(phone.localize(definition, 'name'));
  await phone.pickFile(slotLabel, {
    name: 'empty.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(''),
  });
  await phone.getText(t('errors.file_empty')).waitFor();
  await captureScreen(phone, 'upload-refused');

  await page.route('**/documents', route => route.fulfill({ status: 500, json: {} }));
  await phone.pickFile(slotLabel, SAMPLE_PDF_PATH);
  await phone.getText(t('applications.uploadFailed')).waitFor();
  await captureScreen(phone, 'upload-failed');
});

defineCapture('second device', async ({ openPhone, captureScreen }) => {
  const account = await Account.createApplicant();
  const { id, version, values, definition } = await createApplication(account, 'draft');
  const phone = await openPhone(account);
  const { t, page } = phone;

  await phone.openRequest(phone.localize(definition, 'name'));
  await page.route('**/values', route => route.abort());
  await page.getByRole('textbox').first().fill(TYPED_NAMES[phone.language]);
  await account.request('PUT', `/applications/${id}/values`, {
    version,
    values: { ...values, machine_count: '9' },
  });
  await page.unrouteAll();
  await phone.getButton(t('applications.keepThisVersion')).waitFor();
  await captureScreen(phone, 'version-conflict');

  await account.request('POST', `/applications/${id}/submit`, { version: version + 1 });
  await page.reload();
  await phone.openRequest(t('common.statuses.submitted'));
  await captureScreen(phone, 'unsent-changes');
});

defineCapture('declined payment', async ({ openPhone, captureScreen }) => {
  const account = await Account.createApplicant();
  const { reference } = await createApplication(account, 'awaitingPayment');
  const phone = await openPhone(account);

  await phone.openRequest(reference);
  await (await phone.openCheckout()).getByRole('button', { name: 'Decline the card' }).click();
  await phone.getText(phone.t('payments.results.failed.title')).waitFor();
  await captureScreen(phone, 'payment-failed');
});
