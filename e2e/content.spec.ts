import { randomUUID } from 'node:crypto';

import type { Schemas } from '../src/api/types';

import { Account, callApi } from './support/Account';
import { createApplication, SAMPLE_PHOTO_PATH } from './support/applications';
import { createEvent, createNewsItem, createTitle, signInEditor } from './support/content';
import { openDeepLink } from './support/launch';
import type { Phone } from './support/Phone';
import { expect, test } from './support/test';

async function findNewsItem(titleEn: string) {
  const { items } = await callApi<Schemas['Page_NewsResponse_']>('GET', '/news');
  return items.find(item => item.titleEn === titleEn);
}

async function fillInputs(phone: Phone, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await phone.getInput(label).fill(text);
  }
}

async function openInEditor(phone: Phone, title: string) {
  await phone.tapTab('Content');
  await phone.tapRow(title);
}

async function openNewEvent(phone: Phone) {
  await phone.tapTab('Content');
  await phone.tapTab('Upcoming events');
  await phone.tapButton('New event');
}

async function publishItem(phone: Phone) {
  await phone.tapButton('Preview');
  await phone.tapButton('Publish');
}

test('a visitor opens a news item from Home and shares it', async ({ openPhone }) => {
  const { id, titleEn } = await createNewsItem();
  const phone = await openPhone();
  await phone.tapRow(titleEn);
  await phone.tapButton('Share');
  await expect(phone.page.getByRole('dialog')).toContainText(`The fair opens tomorrow. maydan://news/${id}`);
});

test('an event is listed in each month that it overlaps', async ({ openPhone }) => {
  const today = new Date();
  const getDate = (monthOffset: number) =>
    new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + monthOffset, 15));
  const { titleEn } = await createEvent(getDate(7).toISOString(), getDate(8).toISOString());
  const phone = await openPhone();
  await expect(phone.getText('Upcoming events')).toBeVisible();
  await phone.tapButton('See all');
  for (const monthOffset of [7, 8]) {
    await phone.page
      .getByRole('tab', { name: getDate(monthOffset).toLocaleString('en', { month: 'long' }) })
      .click();
    await expect(phone.getRow(titleEn)).toBeVisible();
  }
});

test('an event opened by a deep link is added to the calendar', async ({ openPhone }) => {
  const { id } = await createEvent('2090-03-04T16:00:00Z', '2090-03-04T18:00:00Z');
  const phone = await openPhone();
  await openDeepLink(phone, `events/${id}`);
  await phone.tapButton('Add to calendar');
  await expect(phone.page.getByRole('dialog')).toContainText('2090-03-04T16:00:00Z');
  await phone.tapButton('Save event');
  await expect(phone.getText('Added to your calendar')).toBeVisible();
});

test('an editor publishes a news item with an image', async ({ openPhone }) => {
  const title = createTitle();
  const phone = await openPhone({ account: await signInEditor() });
  await phone.tapRow('Publish news and events');
  await phone.tapButton('New news item');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Photos');
  await (await fileChooser).setFiles(SAMPLE_PHOTO_PATH);
  await fillInputs(phone, {
    'Title in Arabic': 'خبر',
    'Text in Arabic': 'نص',
    'Title in English': title,
    'Text in English': 'Text',
  });
  await publishItem(phone);
  await expect(phone.getRow(title)).toBeVisible();
  expect(await findNewsItem(title)).toMatchObject({ titleAr: 'خبر', imageUrl: expect.any(String) });
});

test("an editor publishes an event, with typed times as Qatar's", async ({ openPhone }) => {
  const title = createTitle();
  const phone = await openPhone({ account: await signInEditor() });
  await openNewEvent(phone);
  await fillInputs(phone, {
    'Title in Arabic': 'أمسية',
    'Venue in Arabic': 'كتارا',
    'Description in Arabic': 'شعر',
    'Title in English': title,
    'Venue in English': 'Katara',
    'Description in English': 'Poetry',
    'Start time': '٧:٣٠ م',
    'End time': '21:00',
  });
  await phone.selectDate('Start date', '2091-05-06');
  await phone.selectDate('End date', '2091-05-06');
  await publishItem(phone);
  await expect(phone.getText('Published')).toBeVisible();
  const { items } = await callApi<Schemas['EventPage']>('GET', '/events?month=2091-05');
  expect(items.find(item => item.titleEn === title)).toMatchObject({
    startsAt: '2091-05-06T16:30:00Z',
    endsAt: '2091-05-06T18:00:00Z',
  });
});

test('the end date follows the start date', async ({ openPhone }) => {
  const phone = await openPhone({ account: await signInEditor() });
  await openNewEvent(phone);
  await phone.selectDate('Start date', '2091-05-06');
  await expect(phone.getButton('End date: 6 May 2091')).toBeVisible();
});

test('a stale edit is refused until the editor chooses to overwrite', async ({ openPhone }) => {
  const editor = await signInEditor();
  const item = await createNewsItem();
  const phone = await openPhone({ account: editor });
  await openInEditor(phone, item.titleEn);
  const { titleAr, titleEn, bodyAr, version } = item;
  await editor.request('PUT', `/news/${item.id}`, { titleAr, titleEn, bodyAr, version, bodyEn: 'Theirs' });
  await phone.getInput('Text in English').fill('Mine');
  await publishItem(phone);
  await expect(phone.getText('This was changed elsewhere')).toBeVisible();
  expect((await findNewsItem(titleEn))?.bodyEn).toBe('Theirs');
  await phone.tapButton('Publish mine');
  await expect.poll(async () => (await findNewsItem(titleEn))?.bodyEn).toBe('Mine');
});

test('an editor deletes a news item', async ({ openPhone }) => {
  const { titleEn } = await createNewsItem();
  const phone = await openPhone({ account: await signInEditor() });
  await openInEditor(phone, titleEn);
  await phone.tapButton('Delete');
  await phone.tapButton('Delete');
  await expect(phone.getText(/^Deleted$/)).toBeVisible();
  await expect(phone.getRow(titleEn)).toBeHidden();
  expect(await findNewsItem(titleEn)).toBeUndefined();
});

test('an editor cannot read an application', async ({ openPhone }) => {
  const { id } = await createApplication(await Account.createApplicant(), 'submitted');
  const editor = await signInEditor();
  const phone = await openPhone({ account: editor });
  await openDeepLink(phone, `requests/${id}`);
  await expect(phone.getText('We could not load this')).toBeVisible();
  await expect(editor.request('GET', `/applications/${id}`)).rejects.toThrow(/status=40[34]/);
});

test('an applicant cannot edit content', async ({ openPhone }) => {
  const applicant = await Account.createApplicant();
  const phone = await openPhone({ account: applicant });
  await expect(phone.page.getByRole('tab')).toHaveText([/Home/, /Services/, /My requests/, /Licences/]);
  const body = { titleAr: 'خبر', titleEn: 'News', bodyAr: 'نص', bodyEn: 'Text' };
  await expect(applicant.request('PUT', `/news/${randomUUID()}`, body)).rejects.toThrow('status=403');
});
