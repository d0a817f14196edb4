import { screen } from '@testing-library/react-native';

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
import { COLLEAGUE_ASSIGNMENT, FakeReviewApi, TEMPLATE } from '../../dev/testing/reviewApi';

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

  it('names the colleague who holds a request', async () => {
    await openQueue([api.createQueueItem(COLLEAGUE_ASSIGNMENT)]);
    expect(await screen.findByText(/With .Saad Al-Kaabi/)).toBeOnTheScreen();
  });

  it('names the member of a membership request', async () => {
    await openQueue([api.createQueueItem({ memberName: 'Hamad' })]);
    expect(await screen.findByText(/Bookshop licence · .Hamad/)).toBeOnTheScreen();
  });

  it('shows the count of decisions today', async () => {
    await openQueue();
    expect(await screen.findByText('37')).toBeOnTheScreen();
  });

  it('requests the selected filter, and explains its empty list', async () => {
    await openQueue([]);
    await pressElement('tab', 'Mine');
    await screen.findByText('Nothing with you');
    expect(api.listRequests('get', '/review/queue').at(-1).params.filter).toBe('mine');
  });

  it('loads again after a failure', async () => {
    const removeRoute = api.addRoute('get', '/review/queue', () => createErrorReply(500, 'internal_error'));
    await renderApp(adapters);
    await pressElement('tab', 'Queue');
    await screen.findByText('That did not work');
    removeRoute();
    await pressButton('Try again');
    expect(await screen.findByText('2027-000001')).toBeOnTheScreen();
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

describe('reply templates', () => {
  beforeEach(async () => {
    await openQueue();
    await pressButton('Saved replies');
  });

  it('requires both languages', async () => {
    await pressButton('New reply');
    await typeText('In English', 'Please sign it.');
    await pressButton('Save');
    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await pressButton('New reply');
    await typeText('In English', 'Please sign it.');
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('lists the edited text', async () => {
    api.addRoute('put', `/review/reply-templates/${TEMPLATE.id}`, ({ data }) => {
      api.templates = [{ ...TEMPLATE, ...JSON.parse(data) }];
      return [200, api.templates[0]];
    });
    await pressButton(/^The scan is blurred/);
    await typeText('In English', 'Please scan it again.');
    await pressButton('Save');
    expect(await screen.findByText('Please scan it again.')).toBeOnTheScreen();
  });

  it('shows the empty state after the last one is deleted', async () => {
    api.addRoute('delete', `/review/reply-templates/${TEMPLATE.id}`, () => {
      api.templates = [];
      return [204];
    });
    await pressButton(`Delete: ${TEMPLATE.textEn}`);
    await pressButton('Delete');
    expect(await screen.findByText('No saved replies')).toBeOnTheScreen();
  });
});
