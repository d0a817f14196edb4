import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/api/types';

import { Account } from './Account';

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
