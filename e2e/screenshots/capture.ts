import type { Language } from '../../src/api/types';
import type { Account } from '../support/Account';
import type { Phone } from '../support/Phone';
import { test } from '../support/test';

import { waitForContent } from './ScreenNavigator';

const LANGUAGES: Language[] = ['en', 'ar'];
const THEMES = ['dark', 'light'] as const;

export interface CaptureTools {
  theme: (typeof THEMES)[number];
  openPhone(account?: Account): Promise<Phone>;
  /** Waits for loading to end, unless the loading state itself is the subject. */
  captureScreen(phone: Phone, name: string, options?: { isLoading?: boolean }): Promise<void>;
}

/** Declares `captureFlow` once per language and theme. Files go to `build/screenshots/<language>-<theme>/`. */
export function defineCapture(title: string, captureFlow: (tools: CaptureTools) => Promise<void>): void {
  for (const language of LANGUAGES) {
    for (const theme of THEMES) {
      test(`${title} ${language}-${theme}`, ({ openPhone }) =>
        captureFlow({
          theme,
          openPhone: account => openPhone({ account, language, theme }),
          async captureScreen(phone, name, { isLoading = false } = {}) {
            if (!isLoading) {
              await waitForContent(phone);
            }
            await phone.page.screenshot({ path: `build/screenshots/${language}-${theme}/${name}.png` });
          },
        }));
    }
  }
}
