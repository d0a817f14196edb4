import type { Schemas } from '../../src/api/types';
import { Account, callApi } from '../support/Account';

import { defineCapture } from './capture';

defineCapture('news and events', async ({ openPhone, captureScreen }) => {
  const { news, events } = await callApi<Schemas['HomeResponse']>('GET', '/home');
  const phone = await openPhone(await Account.signIn('noora@example.com'));
  const { t } = phone;
  const seeAllButtons = phone.page.getByRole('button', { name: t('common.seeAll') });
  await phone
    .getRow(events.map(event => phone.localize(event, 'title')).at(-1) ?? '')
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'home-events');
  await seeAllButtons.nth(1).click();
  await captureScreen(phone, 'news-list');
  await phone.tapRow(news.map(item => phone.localize(item, 'title')).at(0) ?? '');
  await captureScreen(phone, 'news-detail');
  await phone.goBack();
  await phone.goBack();
  await seeAllButtons.nth(2).click();
  await captureScreen(phone, 'event-list');
  await phone.tapRow(events.map(event => phone.localize(event, 'title')).at(1) ?? '');
  await captureScreen(phone, 'event-detail');
});
