import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';

import { Account } from './Account';
import type { Phone } from './Phone';

export function signInEditor(): Promise<Account> {
  return Account.signIn('editor@example.com');
}

export function createTitle(): string {
  return `Book fair ${randomUUID().slice(0, 8)}`;
}

export async function createNewsItem(): Promise<Schemas['NewsResponse']> {
  return (await signInEditor()).request('PUT', `/news/${randomUUID()}`, {
    titleAr: 'معرض الكتاب',
    titleEn: createTitle(),
    bodyAr: 'يفتح المعرض أبوابه غدًا.',
    bodyEn: 'The fair opens tomorrow.',
  });
}

export async function createEvent(startsAt: string, endsAt: string): Promise<Schemas['EventResponse']> {
  return (await signInEditor()).request('PUT', `/events/${randomUUID()}`, {
    titleAr: 'معرض الكتاب',
    titleEn: createTitle(),
    descriptionAr: 'كتب وندوات.',
    descriptionEn: 'Books and talks.',
    venueAr: 'مركز المعارض',
    venueEn: 'Exhibition centre',
    startsAt,
    endsAt,
  });
}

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
