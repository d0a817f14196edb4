import { LANGUAGE_NAMES } from '../../src/i18n/languages';
import type { Routes } from '../../src/navigation/routes';
import { Account, createMobile } from '../support/Account';
import { createApplication } from '../support/applications';
import { signInEditor } from '../support/content';
import { openDeepLink, reinstallApp } from '../support/launch';
import type { Phone } from '../support/Phone';

import type { SampleData } from './sampleData';

/** `Tabs` is a navigator, and shows the other routes. */
export type ScreenName =
  | Exclude<keyof Routes, 'Tabs'>
  | `${'Select' | 'Submit' | 'Withdraw' | 'Flag' | 'Decision' | 'Template' | 'DeleteAccount'}Sheet`;

export interface ScreenDefinition {
  /** The screen on which `open` starts, or the account with which the app is launched. */
  from: ScreenName | ((data: SampleData) => Account | undefined | Promise<Account>);
  open?(phone: Phone, data: SampleData): Promise<unknown>;
  /** Matches the requests that the screen waits for. Without it, it has no loading or error state. */
  dataUrl?: RegExp;
  hasEmptyState?: boolean;
  /** The screen shows no text from the server. */
  isStatic?: boolean;
}

const getApplicant = (data: SampleData): Account => data.applicant;
const getVisitor = (): undefined => undefined;

/** Every route, and the main sheets. An entry that follows its `from` screen needs no new launch. */
export const SCREENS: Record<ScreenName, ScreenDefinition> = {
  LanguageChoice: {
    from: getVisitor,
    open: phone => reinstallApp(phone).then(() => phone.getRow(LANGUAGE_NAMES.en).waitFor()),
    isStatic: true,
  },
  Introduction: {
    from: 'LanguageChoice',
    async open(phone) {
      await phone.tapRow(LANGUAGE_NAMES[phone.language]);
      await phone.getButton(phone.t('account.introduction.next')).waitFor();
    },
    isStatic: true,
  },
  SignIn: {
    from: getVisitor,
    open: phone => phone.tapRow(phone.t('home.accountSteps.SignIn')),
    isStatic: true,
  },
  Home: { from: getApplicant, dataUrl: /api\/(home|catalogue|me\/action-counts)$/ },
  Inbox: {
    from: 'Home',
    open: phone => phone.tapButton(new RegExp(`^${phone.t('notifications.title')}`)),
    dataUrl: /api\/notifications/,
    hasEmptyState: true,
  },
  Catalogue: {
    from: 'Home',
    open: phone => phone.tapTab(phone.t('common.tabs.Catalogue')),
    dataUrl: /api\/catalogue$/,
  },
  Department: {
    from: 'Catalogue',
    open: phone => phone.tapRow(phone.t('catalogue.serviceCount', { count: 34 })),
  },
  ServiceDetail: {
    from: 'Department',
    async open(phone, { issued }) {
      const serviceName = phone.localize(issued.definition, 'name');
      await phone.page.getByRole('searchbox').fill(serviceName);
      await phone.tapRow(serviceName);
    },
  },
  NewsList: {
    from: 'Home',
    open: phone => tapSeeAll(phone, 1),
    dataUrl: /api\/news$/,
    hasEmptyState: true,
  },
  NewsDetail: {
    from: 'Home',
    open: (phone, { newsId }) => openLinkedScreen(phone, `news/${newsId}`),
    dataUrl: /api\/(home|news\/.+)$/,
  },
  EventList: {
    from: 'Home',
    open: phone => tapSeeAll(phone, 2),
    dataUrl: /api\/events/,
    hasEmptyState: true,
  },
  EventDetail: {
    from: 'Home',
    open: (phone, { eventId }) => openLinkedScreen(phone, `events/${eventId}`),
    dataUrl: /api\/(home|events\/.+)$/,
  },
  Settings: { from: 'Home', open: phone => phone.tapButton(phone.t('settings.title')) },
  Ministry: {
    from: 'Settings',
    open: phone => phone.tapRow(phone.t('settings.ministry')),
    dataUrl: /api\/ministry$/,
  },
  PrivacyNotice: {
    from: 'Settings',
    open: phone => phone.tapRow(phone.t('settings.privacyNotice')),
    dataUrl: /api\/ministry$/,
  },
  DeleteAccountSheet: {
    from: 'Settings',
    open: phone => phone.tapButton(phone.t('settings.deletion.action')),
    isStatic: true,
  },
  Profile: { from: () => Account.createApplicant(), open: openProfile },
  SelectSheet: {
    from: 'Profile',
    open: phone => phone.tapButton(new RegExp(`^${phone.t('account.idType')}:`)),
    isStatic: true,
  },
  MobileCode: {
    from: 'Profile',
    async open(phone) {
      await phone.getInput(phone.t('account.mobile')).fill(createMobile());
      await phone.tapButton(phone.t('common.save'));
      await phone.getInput(phone.t('account.code')).fill('204');
    },
    isStatic: true,
  },
  MyRequests: {
    from: 'Home',
    open: phone => phone.tapTab(phone.t('common.tabs.MyRequests')),
    dataUrl: /api\/applications(\?|$)/,
    hasEmptyState: true,
  },
  RequestDetail: {
    from: 'MyRequests',
    open: (phone, { returned }) => phone.tapRow(returned.reference ?? ''),
    dataUrl: /api\/applications\/[^/]+$/,
  },
  WithdrawSheet: {
    from: 'RequestDetail',
    open: phone => phone.tapButton(phone.t('applications.withdrawRequest')),
    isStatic: true,
  },
  FileViewer: { from: 'RequestDetail', open: phone => phone.tapRow('lease.pdf'), dataUrl: /\/file$/ },
  ApplicationForm: {
    async from() {
      const applicant = await Account.createApplicant();
      await createApplication(applicant, 'draft');
      return applicant;
    },
    open: phone => phone.openRequest(phone.t('common.statuses.draft')),
    dataUrl: /api\/applications\/[^/]+$/,
  },
  SubmitSheet: { from: 'ApplicationForm', open: phone => phone.tapButton(phone.t('applications.submit')) },
  Confirmation: {
    from: 'SubmitSheet',
    async open(phone) {
      await phone.tapButton(phone.t('applications.confirmSubmit'));
      await phone.getText(phone.t('applications.submittedTitle')).waitFor();
    },
    isStatic: true,
  },
  Payment: {
    from: 'MyRequests',
    async open(phone, { awaitingPayment }) {
      await phone.tapRow(awaitingPayment.reference ?? '');
      await phone.tapPay();
    },
  },
  Checkout: {
    from: 'Payment',
    async open(phone) {
      await phone.tapButton(phone.t('payments.continue'));
      await phone.page.frameLocator('iframe').getByRole('button', { name: 'Pay now' }).waitFor();
    },
    isStatic: true,
  },
  PaymentResult: {
    from: 'Checkout',
    open: phone => phone.tapButton(phone.t('common.close')),
    dataUrl: /api\/payments\/.+\/refresh$/,
    isStatic: true,
  },
  MyLicences: {
    from: 'Home',
    open: phone => phone.tapTab(phone.t('common.tabs.MyLicences')),
    dataUrl: /api\/licences(\?|$)/,
    hasEmptyState: true,
  },
  Licence: {
    from: 'MyLicences',
    open: (phone, { issued }) => openLinkedScreen(phone, `licences/${issued.licence?.id}`),
    dataUrl: /api\/licences/,
  },
  Receipt: {
    from: 'Licence',
    open: phone => phone.tapButton(phone.t('payments.receipt')),
    dataUrl: /\/receipt$/,
    isStatic: true,
  },
  Queue: {
    from: data => data.reviewer,
    open: phone => phone.tapTab(phone.t('common.tabs.Queue')),
    dataUrl: /api\/review\/queue/,
    hasEmptyState: true,
  },
  ReplyTemplates: {
    from: 'Queue',
    open: phone => phone.tapButton(phone.t('review.templates.title')),
    dataUrl: /api\/review\/reply-templates$/,
    hasEmptyState: true,
  },
  TemplateSheet: {
    from: 'ReplyTemplates',
    open: phone => phone.tapButton(phone.t('review.templates.add')),
    isStatic: true,
  },
  ReviewDetail: {
    from: 'Queue',
    open: (phone, { resubmitted }) => phone.openReview(resubmitted.reference),
    dataUrl: /api\/review\/applications\//,
  },
  ReviewDocuments: { from: 'ReviewDetail', open: phone => phone.tapRow('consent.jpg'), dataUrl: /\/file$/ },
  FlagSheet: {
    from: 'ReviewDocuments',
    open: phone => phone.tapButton(new RegExp(`^${phone.t('review.flags.addItem', { label: '' })}`)),
  },
  DecisionSheet: { from: 'ReviewDetail', open: phone => phone.tapButton(phone.t('review.return.action')) },
  Content: {
    from: signInEditor,
    open: phone => phone.tapTab(phone.t('common.tabs.Content')),
    dataUrl: /api\/news$/,
    hasEmptyState: true,
  },
  ContentEditor: {
    from: 'Content',
    open: phone => phone.tapButton(phone.t('content.editor.create.news')),
    isStatic: true,
  },
};

/** `sectionIndex` counts Home's sections: services, news, events. */
function tapSeeAll(phone: Phone, sectionIndex: number): Promise<void> {
  return phone.page
    .getByRole('button', { name: phone.t('common.seeAll') })
    .nth(sectionIndex)
    .click();
}

async function openLinkedScreen(phone: Phone, path: string): Promise<void> {
  await openDeepLink(phone, path);
  await phone.getButton(phone.t('common.back')).waitFor();
}

async function openProfile(phone: Phone): Promise<void> {
  await phone.tapButton(phone.t('settings.title'));
  await phone.tapRow(phone.t('settings.editProfile'));
}
