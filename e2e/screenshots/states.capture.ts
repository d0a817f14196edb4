import type { Page, Route } from '@playwright/test';
import mapValues from 'lodash/mapValues';

import type { Phone } from '../support/Phone';
import { test } from '../support/test';

import { type CaptureTools, defineCapture } from './capture';
import { createSampleData } from './sampleData';
import { SCREEN_NAMES, ScreenNavigator } from './ScreenNavigator';
import { type ScreenName, SCREENS } from './screens';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const SERVER_ERROR = { code: 'internal_error', correlationId: '7F3A9C1E5B2D' };
const FREE_TEXT_KEY =
  /(name|Name|title|label|venue|text)(Ar|En)$|[a-z]Name$|^(note|reviewerNote|comment|subject)$/;

test.describe.configure({ mode: 'parallel' });

type ScreenCapture = (context: {
  name: ScreenName;
  phone: Phone;
  navigator: ScreenNavigator;
  captureState(state: string, options?: Parameters<CaptureTools['captureScreen']>[2]): Promise<void>;
}) => Promise<void>;

/** Runs `capture` for each of `names`. Files are named `states/<screen>-<state>.png`. */
function defineStateCapture(title: string, names: ScreenName[], capture: ScreenCapture): void {
  defineCapture(`states: ${title}`, async ({ openPhone, captureScreen, theme }) => {
    test.slow();
    const phone = await openPhone();
    const navigator = new ScreenNavigator(phone, theme, await createSampleData());
    for (const name of names) {
      await test.step(name, () =>
        capture({
          name,
          phone,
          navigator,
          captureState: (state, options) => captureScreen(phone, `states/${name}-${state}`, options),
        }),
      );
      await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
    }
  });
}

defineStateCapture('content and offline', SCREEN_NAMES, async ({ name, phone, navigator, captureState }) => {
  await navigator.openScreen(name);
  await captureState('content');
  await runOnSmallViewport(phone.page, () => captureState('small'));
  await phone.page.context().setOffline(true);
  await phone.page.getByRole('status', { includeHidden: true }).filter({ visible: true }).first().waitFor();
  await captureState('offline');
  await phone.page.context().setOffline(false);
});

defineStateCapture(
  'long text',
  SCREEN_NAMES.filter(name => !SCREENS[name].isStatic),
  async ({ name, phone: { page }, navigator, captureState }) => {
    await page.route('**/api/**', route => transformResponse(route, lengthenTexts));
    await navigator.openScreen(name);
    await captureState('long');
    await runOnSmallViewport(page, () => captureState('long-small'));
  },
);

defineStateCapture(
  'loading, error and empty',
  SCREEN_NAMES.filter(name => SCREENS[name].dataUrl),
  async ({ name, phone, navigator, captureState }) => {
    const { page, t } = phone;
    const { dataUrl = '', hasEmptyState } = SCREENS[name];
    let releaseResponses = (): void => undefined;
    const responsesReleased = new Promise<void>(resolve => (releaseResponses = resolve));
    await navigator.clearStorage();
    await page.route(dataUrl, async route => {
      await responsesReleased;
      await route.fulfill({ status: 500, json: SERVER_ERROR });
    });
    await navigator.openScreen(name);
    await page.getByRole('progressbar').first().waitFor();
    await captureState('loading', { isLoading: true });

    releaseResponses();
    await phone.getButton(t('common.tryAgain')).waitFor();
    await captureState('error');

    if (hasEmptyState) {
      await page.route(dataUrl, route => transformResponse(route, removeItems));
      await phone.tapButton(t('common.tryAgain'));
      await phone.getButton(t('common.tryAgain')).waitFor({ state: 'hidden' });
      await captureState('empty');
    }
  },
);

async function runOnSmallViewport(page: Page, action: () => Promise<void>): Promise<void> {
  await page.setViewportSize(SMALL_VIEWPORT);
  await action();
  await page.setViewportSize(REGULAR_VIEWPORT);
}

async function transformResponse(route: Route, transform: (body: unknown) => unknown): Promise<void> {
  const response = await route.fetch();
  const isJson = response.headers()['content-type']?.includes('json');
  await route.fulfill({ response, json: isJson ? transform(await response.json()) : undefined });
}

/** Repeats every name, title and note three times. */
function lengthenTexts(value: unknown, key: string | number = ''): unknown {
  if (typeof value === 'string') {
    return FREE_TEXT_KEY.test(String(key)) ? `${value} ${value} ${value}` : value;
  }
  if (Array.isArray(value)) {
    return value.map(lengthenTexts);
  }
  return value && typeof value === 'object' ? mapValues(value, lengthenTexts) : value;
}

/** Empties every array, and resets counts and cursors. */
function removeItems(value: unknown): unknown {
  if (Array.isArray(value)) {
    return [];
  }
  if (value && typeof value === 'object') {
    return mapValues(value, removeItems);
  }
  return typeof value === 'number' ? 0 : null;
}
