import { expect, type FileChooser, type FrameLocator, type Locator, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { Language } from '../../src/api/types';
import { ar } from '../../src/i18n/ar';
import { en } from '../../src/i18n/en';

import type { Account } from './Account';

export interface PhoneOptions {
  account?: Account;
  language?: Language;
  theme?: 'dark' | 'light';
}

/** The app in one browser context. Locators see only the screen or the sheet on top. */
export class Phone {
  /** The app's own translations, so that one flow runs in both languages. */
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly language: Language,
  ) {
    const i18n = createInstance();
    void i18n.init({
      lng: language,
      initAsync: false,
      resources: { en: { translation: en }, ar: { translation: ar } },
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
  }

  /** Starts the app as if `account` had signed in earlier. */
  async launchApp({ account, theme = 'dark' }: PhoneOptions): Promise<void> {
    const storedItems = {
      direction: this.language === 'ar' ? 'rtl' : 'ltr',
      tokens: JSON.stringify(account?.session ?? null),
      state: JSON.stringify({
        formatVersion: 1,
        settings: { language: this.language, theme },
        user: account?.user ?? null,
      }),
    };
    await this.page.goto('/redirect.html');
    await this.page.evaluate(items => Object.assign(localStorage, items), storedItems);
    await this.page.goto('/');
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  localize<Attribute extends string>(
    record: NoInfer<Record<`${Attribute}${'Ar' | 'En'}`, string>>,
    attribute: Attribute,
  ): string {
    return record[`${attribute}${this.language === 'ar' ? 'Ar' : 'En'}`];
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** A list row or card whose text contains `text`. */
  getRow(text: string): Locator {
    return this.page.getByRole('button').filter({ hasText: text }).first();
  }

  getInput(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async tapRow(text: string): Promise<void> {
    await this.getRow(text).click();
  }

  /** Scrolls a paged list until it has mounted the row. */
  async scrollToRow(text: string): Promise<void> {
    await this.page.mouse.move(195, 500);
    await expect(async () => {
      await this.page.mouse.wheel(0, 2000);
      await expect(this.getRow(text)).toBeAttached({ timeout: 500 });
    }).toPass({ timeout: 20_000 });
  }

  async tapTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async goBack(): Promise<void> {
    await this.tapButton(this.t('common.back'));
  }

  async selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
    await this.page.getByRole('button', { name: `${fieldLabel}:` }).click();
    await this.page.getByRole('radio', { name: optionLabel, exact: true }).click();
  }

  async selectDate(fieldLabel: string, calendarDate: string): Promise<void> {
    await this.page.getByRole('button', { name: `${fieldLabel}:` }).click();
    await this.page.locator('input[type=date]').fill(calendarDate);
    await this.tapButton(this.t('common.done'));
  }

  getSlot(label: string): Locator {
    return this.page.getByRole('group', { name: label, exact: true });
  }

  async pickFile(slotLabel: string, filePath: Parameters<FileChooser['setFiles']>[0]): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getSlot(slotLabel)
      .getByRole('button', { name: this.t('applications.sources.files') })
      .click();
    await (await fileChooser).setFiles(filePath);
  }

  async uploadFile(slotLabel: string, filePath: string): Promise<void> {
    await this.pickFile(slotLabel, filePath);
    await expect(
      this.getSlot(slotLabel).getByRole('button', { name: this.t('applications.replace') }),
    ).toBeVisible();
  }

  async signIn(email: string, provider: 'apple' | 'google' = 'google'): Promise<void> {
    await this.tapButton(this.t(`account.continueWith.${provider}`));
    const signInPage = this.page.frameLocator('iframe[title="Sign-in page"]');
    await signInPage.getByLabel('Another e-mail address').fill(email);
    await signInPage.getByRole('button', { name: 'Sign in' }).click();
  }

  async openService(serviceName: string): Promise<void> {
    await this.tapTab(this.t('common.tabs.Catalogue'));
    await this.page.getByRole('searchbox').fill(serviceName);
    await this.tapRow(serviceName);
  }

  async openRequest(text: string | null): Promise<void> {
    await this.tapTab(this.t('common.tabs.MyRequests'));
    await this.tapRow(text ?? '');
  }

  async searchQueue(text: string): Promise<void> {
    await this.tapTab(this.t('common.tabs.Queue'));
    // The search is debounced, and its result replaces the list's rows.
    const searchResponse = this.page.waitForResponse(
      response => new URL(response.url()).searchParams.get('search') === text,
    );
    await this.page.getByRole('searchbox').fill(text);
    await searchResponse;
  }

  async openReview(reference: string | null): Promise<void> {
    await this.searchQueue(reference ?? '');
    await this.tapRow(reference ?? '');
  }

  async submitForm(): Promise<void> {
    await this.tapButton(this.t('applications.submit'));
    await this.tapButton(this.t('applications.confirmSubmit'));
  }

  async tapPay(): Promise<void> {
    await this.tapButton(new RegExp(`^${this.t('payments.payAmount', { amount: '' })}`));
  }

  /** From the request's detail to the gateway's hosted page. */
  async openCheckout(): Promise<FrameLocator> {
    await this.tapPay();
    await this.tapButton(this.t('payments.continue'));
    return this.page.frameLocator('iframe');
  }
}
