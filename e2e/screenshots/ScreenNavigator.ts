import { expect } from '@playwright/test';

import { PREVIEW_URL } from '../support/addresses';
import type { Phone, PhoneOptions } from '../support/Phone';

import type { SampleData } from './sampleData';
import { type ScreenName, SCREENS } from './screens';

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];

/** Opens the entries of `SCREENS` on one phone. */
export class ScreenNavigator {
  private currentScreen: ScreenName | null = null;

  constructor(
    private readonly phone: Phone,
    private readonly theme: PhoneOptions['theme'],
    private readonly data: SampleData,
  ) {}

  /** Continues from the current screen if it is on the way to `name`, and otherwise launches the app anew. */
  async openScreen(name: ScreenName): Promise<void> {
    const { from, open } = SCREENS[name];
    if (typeof from === 'function') {
      const account = await from(this.data);
      await this.clearStorage();
      await this.phone.launchApp({ account, theme: this.theme });
    } else if (from !== this.currentScreen) {
      await this.openScreen(from);
    }
    await open?.(this.phone, this.data);
    this.currentScreen = name;
  }

  /** Removes cached responses and downloaded files. The next `openScreen` launches the app. */
  async clearStorage(): Promise<void> {
    const { page } = this.phone;
    await page.goto('/redirect.html');
    const session = await page.context().newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', { origin: PREVIEW_URL, storageTypes: 'all' });
    await session.detach();
    this.currentScreen = null;
  }
}

/** Waits until no skeleton is left, and every PDF on the screen is drawn. */
export async function waitForContent({ page }: Phone): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await expect(page.getByRole('document').filter({ hasNot: page.locator('canvas, #root') })).toHaveCount(0);
}
