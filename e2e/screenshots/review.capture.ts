import { Account } from '../support/Account';
import { createApplication } from '../support/applications';
import { createResubmission, flagItem, signInSecondReviewer } from '../support/review';
import { expect } from '../support/test';

import { defineCapture } from './capture';

const TYPED_TEXTS = {
  en: { name: 'Noora Al-Kuwari', comment: 'Write the title as it appears on the script.' },
  ar: { name: 'نورة الكواري', comment: 'اكتب العنوان كما ورد في النص.' },
};

defineCapture('review', async ({ openPhone, captureScreen }) => {
  const phone = await openPhone(await Account.signInReviewer('ART'));
  const { t } = phone;
  const texts = TYPED_TEXTS[phone.language];
  const applicant = await Account.createApplicant(texts.name);
  const { reference, definition } = await createResubmission(applicant);
  await createApplication(applicant, 'submitted', definition.code);
  const [fieldLabel = ''] = definition.fields.map(field => phone.localize(field, 'label'));

  await phone.openReview(reference);
  await flagItem(phone, fieldLabel, texts.comment);
  await captureScreen(phone, 'review-resubmission');
  await phone.getRow('consent.jpg').evaluate(row => row.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'review-documents');
  await phone.tapRow('consent.jpg');
  await captureScreen(phone, 'review-viewer');
  await phone.tapButton(new RegExp(`^${t('review.flags.addItem', { label: '' })}`));
  await captureScreen(phone, 'review-flag');
  await phone.tapButton(t('common.close'));
  await phone.goBack();
  await phone.tapButton(t('review.approve.action'));
  await phone.getInput(t('review.fee')).fill('200');
  await captureScreen(phone, 'review-changed-fee');
  await phone.tapButton(t('common.close'));
  await phone.tapButton(t('review.return.action'));
  await phone.getInput(t('review.return.note')).fill(texts.comment);
  await captureScreen(phone, 'review-return-flags');
  await phone.tapButton(t('review.return.confirm'));
  await expect(phone.getText(t('review.next.title'))).toBeVisible();
  await captureScreen(phone, 'review-result');
});

defineCapture('queue', async ({ openPhone, captureScreen }) => {
  const { reference } = await createApplication(await Account.createApplicant(), 'underReview');
  const phone = await openPhone(await signInSecondReviewer());
  const { t } = phone;
  await phone.tapTab(t('common.tabs.Queue'));
  await captureScreen(phone, 'queue');
  await phone.tapTab(t('review.queue.filters.decided'));
  await captureScreen(phone, 'queue-decided');
  await phone.tapButton(t('review.templates.title'));
  await captureScreen(phone, 'reply-templates');
  await phone.tapButton(t('review.templates.add'));
  await captureScreen(phone, 'reply-template-form');
  await phone.tapButton(t('common.close'));
  await phone.goBack();
  await phone.searchQueue(reference ?? '');
  await expect(phone.getText(t('common.noResults'))).toBeVisible();
  await captureScreen(phone, 'queue-no-results');
  await phone.tapButton(t('review.queue.searchIn.all'));
  await phone.tapRow(reference ?? '');
  await expect(phone.getButton(t('review.assignment.reassign'))).toBeVisible();
  await captureScreen(phone, 'review-reassign');
});
