import { expect } from '@playwright/test';

import type { Service } from '../../src/api/types';

import { Account, createEmail, createMobile, readMobileCode } from './Account';
import { getService, NEXT_YEAR, SAMPLE_PDF_PATH, SAMPLE_PHOTO_PATH } from './applications';
import type { Phone } from './Phone';

/** Called at each screen of the flow. */
export type ScreenObserver = (phone: Phone, screenName: string) => Promise<void>;

const TYPED_TEXTS = {
  en: { name: 'Khalid Al-Marri', title: 'The Pearl Diver', note: 'The signature on the consent is cut off.' },
  ar: { name: 'خالد المري', title: 'غواص اللؤلؤ', note: 'التوقيع غير ظاهر في موافقة المؤلف.' },
};

/** From a visitor's first launch to the print dialog, entirely through the screens. */
export async function runMainJob(
  openPhone: (account?: Account) => Promise<Phone>,
  observeScreen: ScreenObserver = () => Promise.resolve(),
): Promise<Phone> {
  const service = await getService('ART-06');
  const phone = await openPhone();
  await findService(phone, service, observeScreen);
  await registerAccount(phone, observeScreen);
  const reference = await submitApplication(phone, service, observeScreen);
  const reviewerPhone = await openPhone(await Account.signInReviewer('ART'));
  await returnApplication(reviewerPhone, reference, observeScreen);
  await correctApplication(phone, service, observeScreen);
  await approveApplication(reviewerPhone, reference, observeScreen);
  await payAndPrint(phone, reference, observeScreen);
  return phone;
}

async function findService(phone: Phone, service: Service, observeScreen: ScreenObserver): Promise<void> {
  await observeScreen(phone, 'home-visitor');
  await phone.openService(phone.localize(service, 'name'));
  await observeScreen(phone, 'service-detail');
  await phone.tapButton(phone.t('catalogue.apply'));
}

async function registerAccount(phone: Phone, observeScreen: ScreenObserver): Promise<void> {
  const { t } = phone;
  const mobile = createMobile();
  await observeScreen(phone, 'sign-in');
  await phone.signIn(createEmail());
  await phone.getInput(t('account.personal.name')).fill(TYPED_TEXTS[phone.language].name);
  await phone.getInput(t('account.personal.idNumber')).fill('٢٩٠٦٣٤٠٠١٢٣');
  await phone.getInput(t('account.mobile')).fill(mobile);
  await observeScreen(phone, 'profile');
  await phone.tapButton(t('common.save'));
  const code = await readMobileCode(mobile);
  await observeScreen(phone, 'mobile-code');
  await phone.getInput(t('account.code')).fill(code);
}

async function submitApplication(
  phone: Phone,
  service: Service,
  observeScreen: ScreenObserver,
): Promise<string> {
  const { t } = phone;
  const texts = TYPED_TEXTS[phone.language];
  for (const field of service.fields) {
    const label = phone.localize(field, 'label');
    if (field.type === 'date') {
      await phone.selectDate(label, `${NEXT_YEAR}-03-04`);
    } else if (field.type === 'address') {
      for (const part of field.parts.filter(({ required }) => required)) {
        await phone.getInput(phone.localize(part, 'label')).fill('55');
      }
    } else {
      await phone
        .getInput(label)
        .fill(field.type === 'number' ? '٨' : field.key === 'play_title' ? texts.title : texts.name);
    }
  }
  await observeScreen(phone, 'form-fields');
  await phone.tapButton(t('applications.submit'));
  for (const [index, slot] of service.requiredDocs.filter(({ required }) => required).entries()) {
    await phone.uploadFile(phone.localize(slot, 'label'), index === 0 ? SAMPLE_PDF_PATH : SAMPLE_PHOTO_PATH);
    if (index === 0) {
      await observeScreen(phone, 'form-documents');
    }
  }
  await phone.tapButton(t('applications.submit'));
  await observeScreen(phone, 'form-summary');
  await phone.tapButton(t('applications.confirmSubmit'));
  const reference = await phone.getText(/^[0-9]{4}-[0-9]{6}$/).innerText();
  await observeScreen(phone, 'confirmation');
  await phone.tapButton(t('common.tabs.Home'));
  return reference;
}

async function returnApplication(
  phone: Phone,
  reference: string,
  observeScreen: ScreenObserver,
): Promise<void> {
  const { t } = phone;
  await phone.openReview(reference);
  await expect(phone.getButton(t('review.return.action'))).toBeVisible();
  await observeScreen(phone, 'review-detail');
  await phone.tapRow('photo.jpg');
  await observeScreen(phone, 'document-viewer');
  await phone.goBack();
  await phone.tapButton(t('review.return.action'));
  await phone.getInput(t('review.return.note')).fill(TYPED_TEXTS[phone.language].note);
  await observeScreen(phone, 'review-return');
  await phone.tapButton(t('review.return.confirm'));
  await expect(phone.getText(t('review.return.done'))).toBeVisible();
}

async function correctApplication(
  phone: Phone,
  service: Service,
  observeScreen: ScreenObserver,
): Promise<void> {
  const { t } = phone;
  await phone.page.reload();
  await phone.tapButton(new RegExp(`^${t('notifications.title')}`));
  await phone.tapRow(phone.localize(service, 'name'));
  await expect(phone.getText(TYPED_TEXTS[phone.language].note)).toBeVisible();
  await observeScreen(phone, 'request-returned');
  await phone.tapButton(t('applications.editAndResubmit'));
  await phone.tapButton(t('applications.remove'));
  const lastRequiredSlot = service.requiredDocs.findLast(({ required }) => required);
  await phone.uploadFile(lastRequiredSlot ? phone.localize(lastRequiredSlot, 'label') : '', SAMPLE_PDF_PATH);
  await phone.submitForm();
  await expect(phone.getText(t('applications.submittedTitle'))).toBeVisible();
}

async function approveApplication(
  phone: Phone,
  reference: string,
  observeScreen: ScreenObserver,
): Promise<void> {
  const { t } = phone;
  await phone.page.reload();
  await phone.openReview(reference);
  await phone.tapButton(t('review.approve.action'));
  await observeScreen(phone, 'review-approve');
  await phone.tapButton(t('review.approve.confirm'));
  await expect(phone.getText(t('review.approve.done'))).toBeVisible();
}

async function payAndPrint(phone: Phone, reference: string, observeScreen: ScreenObserver): Promise<void> {
  const { t } = phone;
  await phone.page.reload();
  await phone.openRequest(reference);
  await phone.tapPay();
  await observeScreen(phone, 'payment');
  await phone.tapButton(t('payments.continue'));
  await phone.page.frameLocator('iframe').getByRole('button', { name: 'Pay now' }).click();
  await expect(phone.getButton(t('applications.printLicence'))).toBeVisible();
  await observeScreen(phone, 'payment-paid');
  await phone.tapButton(t('applications.printLicence'));
  await expect(phone.page.locator('canvas')).toBeAttached();
  await observeScreen(phone, 'licence');
  await phone.tapButton(t('common.print'));
}
