import { Account } from '../support/Account';
import { createApplication, getService, SAMPLE_PHOTO_PATH } from '../support/applications';
import { expect } from '../support/test';

import { defineCapture } from './capture';

const COMMENTS = {
  en: {
    field: 'Please give the full name.',
    document: 'The signature is cut off. Photograph the whole page.',
  },
  ar: { field: 'يرجى كتابة الاسم كاملًا.', document: 'التوقيع غير ظاهر. يرجى تصوير الصفحة كاملة.' },
};

defineCapture('corrections', async ({ openPhone, captureScreen }) => {
  const account = await Account.createApplicant();
  const phone = await openPhone(account);
  const { t, language } = phone;
  const service = await getService('ART-06');
  const consentSlot = service.requiredDocs.find(({ key }) => key === 'playwright_consent');
  const consentLabel = consentSlot ? phone.localize(consentSlot, 'label') : '';
  const rejected = await createApplication(account, 'rejected', service.code);
  const returned = await createApplication(account, 'returned', service.code, {
    flags: [
      { target: 'field', key: 'director', comment: COMMENTS[language].field },
      { target: 'document', key: 'playwright_consent', comment: COMMENTS[language].document },
    ],
  });
  await phone.page.reload();

  await phone.openRequest(rejected.reference);
  await captureScreen(phone, 'request-rejected');
  await phone.goBack();
  await phone.openRequest(returned.reference);
  await captureScreen(phone, 'corrections');
  await phone.tapButton(t('applications.editAndResubmit'));
  await expect(phone.getText(t('applications.corrections.flagged'))).toBeInViewport();
  await captureScreen(phone, 'correction-field');
  await phone
    .getSlot(consentLabel)
    .getByText(t('applications.reuse.use'), { exact: true })
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'correction-document');
  await phone.uploadFile(consentLabel, SAMPLE_PHOTO_PATH);
  await captureScreen(phone, 'correction-changed');
  await phone.tapButton(t('applications.submit'));
  await captureScreen(phone, 'correction-summary');
});
