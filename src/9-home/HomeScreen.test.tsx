import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { addContentRoutes, NEWS_ITEM } from '../../dev/testing/contentFixtures';
import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';
import { advanceTime, pressButton, renderApp, restartApp, storeSession } from '../../dev/testing/renderApp';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  addContentRoutes(api);
  await storeSession(adapters, api.user);
});

async function renderHome() {
  await renderApp(adapters);
  await screen.findByText('Theatre season opens');
}

async function pullToRefresh() {
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

it('shows the cached content before any response', async () => {
  await renderHome();
  await advanceTime(2000);
  api.addRoute('get', '/home', () => new Promise(() => {}));
  await restartApp(adapters);
  expect(screen.getByText('Oud evening')).toBeOnTheScreen();
});

it('refreshes the news on a pull', async () => {
  await renderHome();
  api.addRoute('get', '/home', () => [200, { news: [{ ...NEWS_ITEM, titleEn: 'Fresh news' }], events: [] }]);
  await pullToRefresh();
  expect(await screen.findByText('Fresh news')).toBeOnTheScreen();
});

it('refreshes the counter on a pull', async () => {
  await renderHome();
  api.addRoute('get', '/me/action-counts', () => [200, { returnedCount: 0, awaitingPaymentCount: 1 }]);

  await pullToRefresh();

  expect(await screen.findByText('1 to pay')).toBeOnTheScreen();
});

it('says when there is no content', async () => {
  api.addRoute('get', '/home', () => [200, { news: [], events: [] }]);
  await renderApp(adapters);
  expect(await screen.findByText('No news')).toBeOnTheScreen();
  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

it('opens a news item offline', async () => {
  await renderHome();
  await act(async () => adapters.connectivity.setConnected(false));
  await pressButton(/Theatre season opens/);
  expect(screen.getByText('Twelve new plays.')).toBeOnTheScreen();
});

it('replaces a cached news item that was deleted', async () => {
  await renderHome();
  api.addRoute('get', '/news/*', () => createErrorReply(404, 'not_found'));
  await advanceTime(60_000);
  await pressButton(/Theatre season opens/);
  expect(await screen.findByText(/It may have been removed/)).toBeOnTheScreen();
});

it('offers the system settings after calendar access is denied', async () => {
  adapters.calendar.addEvent.mockResolvedValue('denied');
  await renderHome();
  await pressButton(/Oud evening/);
  await pressButton('Add to calendar');
  await pressButton('Open phone settings');
  expect(adapters.permissions.openSettings).toHaveBeenCalled();
});
