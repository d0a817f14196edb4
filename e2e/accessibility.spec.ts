import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { createSampleData } from './screenshots/sampleData';
import { SCREEN_NAMES, ScreenNavigator, waitForContent } from './screenshots/ScreenNavigator';
import { expect, test } from './support/test';

const VARIANTS = [
  { language: 'en', theme: 'dark' },
  { language: 'ar', theme: 'light' },
] as const;

test.describe.configure({ mode: 'parallel' });

for (const { language, theme } of VARIANTS) {
  test(`no screen has a serious axe finding in ${language}-${theme}`, async ({ openPhone }) => {
    test.slow();
    const phone = await openPhone({ language, theme });
    const navigator = new ScreenNavigator(phone, theme, await createSampleData());
    await phone.page.addInitScript(axe.source);

    for (const name of SCREEN_NAMES) {
      await test.step(name, async () => {
        await navigator.openScreen(name);
        await waitForContent(phone);
        expect.soft(await listSeriousFindings(phone.page), name).toEqual([]);
      });
    }
  });
}

async function listSeriousFindings(page: Page): Promise<string[]> {
  // The only frame is the payment gateway's page, which is not part of the app.
  const { violations } = await page.evaluate<axe.AxeResults>(
    "axe.run({ iframes: false, resultTypes: ['violations'] })",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id} at ${html}`));
}
