import { act, screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply } from '../../dev/testing/FakeApi';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  storeSession,
  typeText,
} from '../../dev/testing/renderApp';
import { COLLEAGUE_ASSIGNMENT, FakeReviewApi } from '../../dev/testing/reviewApi';

const SEARCH_LABEL = 'Reference, name or ID number';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeReviewApi();
  await storeSession(adapters, api.user);
});

async function openQueue(items = [api.createQueueItem()]) {
  api.addRoute('get', '/review/queue', () => [200, { items, nextCursor: null }]);
  await renderApp(adapters);
  await pressElement('tab', 'Queue');
}

describe('queue', () => {
  it.each([
    [-2, '2 days overdue'],
    [0, 'Due today'],
    [1, 'Due tomorrow'],
    [4, 'Due in 4 days'],
  ])('labels dueInDays=%i as "%s"', async (dueInDays, label) => {
    await openQueue([api.createQueueItem({ dueInDays })]);
    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it("names the assignee of a colleague's application", async () => {
    await openQueue([api.createQueueItem(COLLEAGUE_ASSIGNMENT)]);
    expect(await screen.findByText(/With .Saad Al-Kaabi/)).toBeOnTheScreen();
  });

  it('names the member of a membership application', async () => {
    await openQueue([api.createQueueItem({ memberName: 'Hamad' })]);
    expect(await screen.findByText(/^.Hamad.$/)).toBeOnTheScreen();
  });

  it('shows the count of decisions today', async () => {
    await openQueue();
    expect(await screen.findByText('37')).toBeOnTheScreen();
  });

  it('requests the selected filter', async () => {
    await openQueue();
    await pressElement('tab', 'Mine');
    expect(api.listRequests('get', '/review/queue').at(-1).params.filter).toBe('mine');
  });

  it("shows the selected filter's empty state", async () => {
    await openQueue([]);
    await pressElement('tab', 'Mine');
    expect(await screen.findByText('Nothing with you')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const removeRoute = api.addRoute('get', '/review/queue', () => createErrorReply(500, 'internal_error'));
    await renderApp(adapters);
    await pressElement('tab', 'Queue');
    await screen.findByText('We could not load this');
    removeRoute();
    await pressButton('Try again');
    expect(await screen.findByText('2027-000001')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('keeps the previous results while it loads', async () => {
    await openQueue();
    await screen.findByText('2027-000001');
    api.addRoute('get', '/review/queue', () => new Promise(noop));
    await typeText(SEARCH_LABEL, 'Noora');
    await advanceTime(1000);
    expect(screen.getByText('2027-000001')).toBeOnTheScreen();
  });

  it('hides the previous results when offline', async () => {
    await openQueue();
    await screen.findByText('2027-000001');
    await act(async () => adapters.connectivity.setConnected(false));
    await typeText(SEARCH_LABEL, 'Noora');
    await advanceTime(1000);
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  it('sends one search for consecutive keystrokes', async () => {
    await openQueue();
    await typeText(SEARCH_LABEL, 'No');
    await advanceTime(100);
    await typeText(SEARCH_LABEL, 'Noora');
    await advanceTime(1000);
    const searches = api.listRequests('get', '/review/queue').map(({ params }) => params.search);
    expect(searches.filter(Boolean)).toEqual(['Noora']);
  });

  it('persists the queue but not a search', async () => {
    await openQueue();
    await typeText(SEARCH_LABEL, 'Kuwari');
    await advanceTime(1000);
    await advanceTime(5000);
    const storedCache = await adapters.keyValueStorage.getItem('queryCache');
    expect(storedCache).toContain('"search":""');
    expect(storedCache).not.toContain('"search":"Kuwari"');
  });
});
