import { test as baseTest, expect } from '@playwright/test';

import { Phone, type PhoneOptions } from './Phone';

// The browser logs each 4xx response and each request made offline; the app handles both.
const EXPECTED_CONSOLE_MESSAGE = /^Failed to load resource|Reduced motion setting is enabled/;

interface Fixtures {
  /** Starts the app on a new phone. A console error or warning on any phone fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = baseTest.extend<Fixtures>({
  async openPhone({ browser }, provideFixture) {
    const phones: Phone[] = [];
    const consoleProblems: string[] = [];
    await provideFixture(async (options = {}) => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', error => consoleProblems.push(String(error.stack)));
      page.on('console', message => {
        if (['error', 'warning'].includes(message.type()) && !EXPECTED_CONSOLE_MESSAGE.test(message.text())) {
          consoleProblems.push(message.text());
        }
      });
      const phone = new Phone(page, options.language ?? 'en');
      phones.push(phone);
      await phone.launchApp(options);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect([...new Set(consoleProblems)]).toEqual([]);
  },
});

export { expect };
