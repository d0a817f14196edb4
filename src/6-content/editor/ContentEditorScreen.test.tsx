import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { addContentRoutes, EVENT } from '../../../dev/testing/contentFixtures';
import { createFakeAdapters } from '../../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../../dev/testing/FakeApi';
import { createUser } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  storeSession,
  typeText,
} from '../../../dev/testing/renderApp';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi(createUser({ role: 'editor' }));
  addContentRoutes(api);
  await storeSession(adapters, api.user);
  await renderApp(adapters);
  await openEvent();
});

async function openEvent() {
  await pressElement('tab', 'Content');
  await pressElement('tab', 'Upcoming events');
  await pressButton(/Oud evening/);
}

async function restartAndOpenEvent() {
  // The query cache is written once a second.
  await advanceTime(5000);
  await restartApp(adapters);
  await openEvent();
}

function getSavedBody() {
  return JSON.parse(api.listRequests('put', EVENT.id).at(-1).data);
}

async function publishEvent() {
  await pressButton('Preview');
  await pressButton('Publish');
}

it('refuses an end before the start', async () => {
  await typeText('End time', '18:59');
  await pressButton('Preview');
  expect(await screen.findByText('The end cannot be before the start')).toBeOnTheScreen();
});

it('refuses a time that does not exist', async () => {
  await typeText('Start time', '25:00');
  await pressButton('Preview');
  expect(await screen.findByText('Enter a time such as 19:30')).toBeOnTheScreen();
});

it('asks before leaving with unsaved text', async () => {
  await typeText('Title in English', 'Oud night');
  await pressButton('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('previews the other language', async () => {
  await pressButton('Preview');
  await pressElement('radio', 'العربية');
  expect(screen.getByText(EVENT.descriptionAr)).toBeOnTheScreen();
});

it('previews the dates in the other language', async () => {
  await pressButton('Preview');
  await pressElement('radio', 'العربية');
  expect(screen.getByText(/^السبت، 4 مارس 2090، 7:00/)).toBeOnTheScreen();
});

it('replaces a line break in a pasted title with a space', async () => {
  await typeText('Title in English', 'Oud\r\nnight');
  await publishEvent();
  expect(getSavedBody().titleEn).toBe('Oud night');
});

it('shows the list that contains the published event', async () => {
  const pastSchedule = { startsAt: '2020-03-04T16:00:00Z', endsAt: '2020-03-04T18:00:00Z' };
  api.addRoute('put', '/events/*', () => [200, { ...EVENT, ...pastSchedule }]);
  await publishEvent();
  expect(await screen.findByRole('tab', { name: 'Past events', selected: true })).toBeOnTheScreen();
});

it('keeps the preview open during a save', async () => {
  api.addRoute('put', '/events/*', () => new Promise(noop));
  await publishEvent();
  await advanceTime(100);
  await pressButton('Close');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

describe('unpublished changes', () => {
  beforeEach(() => typeText('Title in English', 'Oud night'));

  it('are restored after a session expiry', async () => {
    const createExpiryReply = () => createErrorReply(401, 'session_expired');
    api.addRoute('put', '/events/*', createExpiryReply);
    api.addRoute('post', '/auth/refresh', createExpiryReply);
    await publishEvent();
    await pressButton('Continue with Google');
    await restartAndOpenEvent();
    expect(await screen.findByDisplayValue('Oud night')).toBeOnTheScreen();
  });

  it('keep the version that they started from', async () => {
    api.addRoute('get', '/events', () => [200, { items: [{ ...EVENT, version: 2 }], nextCursor: null }]);
    await restartAndOpenEvent();
    await publishEvent();
    expect(getSavedBody()).toMatchObject({ titleEn: 'Oud night', version: 1 });
  });

  it('are not restored after they are discarded', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton(/Oud evening/);
    expect(await screen.findByDisplayValue(EVENT.titleEn)).toBeOnTheScreen();
  });

  it('are not restored after they are published', async () => {
    api.addRoute('put', '/events/*', () => [200, EVENT]);
    await publishEvent();
    await pressButton(/Oud evening/);
    await screen.findByLabelText('Title in English');
    expect(screen.queryByText('Your changes were kept')).toBeNull();
  });
});

it('loads the stored version after a conflict', async () => {
  api.addRoute('put', '/events/*', () => createErrorReply(409, 'version_conflict'));
  api.addRoute('get', '/events/*', () => [200, { ...EVENT, version: 2, titleEn: 'Their title' }]);
  await publishEvent();
  await pressButton('Edit this version');
  expect(await screen.findByDisplayValue('Their title')).toBeOnTheScreen();
});

it('creates the item again after it was deleted elsewhere', async () => {
  api.addRoute('get', '/events/*', () => createErrorReply(404, 'not_found'));
  api.addRoute('put', '/events/*', ({ data }) =>
    JSON.parse(data).version ? createErrorReply(404, 'not_found') : [200, EVENT],
  );
  await publishEvent();
  await screen.findByText('This was deleted elsewhere');
  await pressButton('Publish');
  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

it('keeps the text after a failed save', async () => {
  api.addRoute('put', '/events/*', () => createErrorReply(500, 'internal_error'));
  await typeText('Title in English', 'Oud night');
  await publishEvent();
  await screen.findByText(/There is a problem on our side/);
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Oud night')).toBeOnTheScreen();
});
