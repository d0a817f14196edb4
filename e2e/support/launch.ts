import type { Phone } from './Phone';

export async function openDeepLink({ page }: Phone, path: string): Promise<void> {
  await page.evaluate(url => Object.assign(location, { hash: url }).hash, `maydan://${path}`);
}

/** Restarts the app without any stored state. */
export async function reinstallApp({ page }: Phone): Promise<void> {
  await page.goto('/redirect.html');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
}

/** Restarts the app as an installation that has not asked for the notification permission. */
export async function resetPushPrompt({ page }: Phone): Promise<void> {
  await page.goto('/redirect.html');
  await page.evaluate(() => {
    const state = JSON.parse(localStorage.state);
    state.settings.isPushPromptPending = true;
    localStorage.state = JSON.stringify(state);
  });
  await page.goto('/');
}
