import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ContentItem, ContentKind } from '../api/content';
import type { RemoteFile } from '../api/files';
import type { LicenceFilter } from '../api/licences';
import type { ApplicationFilter } from '../api/types';

export type ListedLicenceFilter = Exclude<LicenceFilter, 'all'>;
export type ContentFilter = 'news' | 'upcoming' | 'past';

/** Screens that keep the tab bar. Each tab's stack can show any of them. */
export type TabStackRoutes = {
  Home: undefined;
  Catalogue: undefined;
  Department: { departmentId: string };
  MyRequests: { filter?: ApplicationFilter } | undefined;
  MyLicences: { filter?: ListedLicenceFilter } | undefined;
  Queue: undefined;
  NewsList: undefined;
  EventList: undefined;
  Inbox: undefined;
  Settings: undefined;
  Ministry: undefined;
  PrivacyNotice: undefined;
  Content: { filter?: ContentFilter } | undefined;
};

/** Each tab is named after the first screen of its stack. */
export type TabName = 'Home' | 'Catalogue' | 'MyRequests' | 'MyLicences' | 'Queue' | 'Content';
export type TabRoutes = {
  [Name in TabName as `${Name}Tab`]: NavigatorScreenParams<TabStackRoutes> | undefined;
};

/** Screens that cover the tab bar. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: AccountStepParams;
  Profile: AccountStepParams;
  MobileCode: AccountStepParams;
  ServiceDetail: { serviceId: string };
  /** `serviceId` starts a new draft; without it, the application exists already. */
  ApplicationForm: { applicationId: string; serviceId?: string };
  Confirmation: { applicationId: string };
  RequestDetail: { applicationId: string };
  FileViewer: { title: string; file: RemoteFile };
  Payment: { applicationId: string };
  Checkout: { applicationId: string; paymentId: string; pageUrl: string; returnUrl: string };
  PaymentResult: { applicationId: string; paymentId: string };
  Receipt: { receiptUrl: string; reference: string };
  Licence: { licenceId: string };
  ReviewDetail: { applicationId: string };
  ReviewDocuments: { applicationId: string; docKey: string };
  ReplyTemplates: undefined;
  NewsDetail: { newsId: string };
  EventDetail: { eventId: string };
  /** `item` is the version to edit; without it, the editor creates one. */
  ContentEditor: { kind: ContentKind; item?: ContentItem };
};

/** `nextForm` is the application form that asked for the sign-in, and opens after the last step. */
export type AccountStepParams = { nextForm?: RootRoutes['ApplicationForm'] } | undefined;

export type FirstLaunchRoutes = {
  LanguageChoice: undefined;
  Introduction: { pageIndex: number } | undefined;
};

export type Routes = TabStackRoutes & RootRoutes & FirstLaunchRoutes;
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type AppNavigation = NativeStackNavigationProp<Routes>;
