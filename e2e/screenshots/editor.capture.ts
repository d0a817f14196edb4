import type { Schemas } from '../../src/api/types';
import { callApi } from '../support/Account';
import { signInEditor } from '../support/content';

import { defineCapture } from './capture';

defineCapture('content editor', async ({ openPhone, captureScreen }) => {
  const { news, events } = await callApi<Schemas['HomeResponse']>('GET', '/home');
  const phone = await openPhone(await signInEditor());
  const { t } = phone;
  await captureScreen(phone, 'home-editor');
  await phone.tapTab(t('common.tabs.Content'));
  await captureScreen(phone, 'content-list');
  await phone.tapRow(news.map(item => phone.localize(item, 'title')).at(0) ?? '');
  await captureScreen(phone, 'content-editor');
  await phone.tapButton(t('content.editor.delete'));
  await captureScreen(phone, 'content-delete');
  await phone.tapButton(t('common.cancel'));
  await phone.tapButton(t('content.editor.preview'));
  await phone.page.getByRole('radio', { checked: false }).click();
  await captureScreen(phone, 'content-preview');
  // The 409 response is mocked, so that the demo item stays unchanged.
  await phone.page.route(
    '**/api/news/*',
    route => route.fulfill({ status: 409, json: { code: 'version_conflict' } }),
    { times: 1 },
  );
  await phone.tapButton(t('content.editor.publish'));
  await phone.getButton(t('content.editor.overwrite')).waitFor();
  await captureScreen(phone, 'content-conflict');
  await phone.tapButton(t('common.close'));
  await phone.goBack();
  await phone.tapTab(t('content.editor.filters.upcoming'));
  await phone.tapRow(events.map(event => phone.localize(event, 'title')).at(0) ?? '');
  await phone.tapButton(t('content.editor.preview'));
  await phone.page.getByRole('radio', { checked: false }).click();
  await captureScreen(phone, 'content-event-preview');
  await phone.tapButton(t('common.close'));
  await phone.goBack();
  await phone.tapButton(t('content.editor.create.events'));
  await phone.getInput(t('content.editor.fields.startTime')).fill('25:00');
  await phone.tapButton(t('content.editor.preview'));
  await phone.getInput(t('content.editor.fields.endTime')).click();
  await captureScreen(phone, 'content-event-errors');
});
