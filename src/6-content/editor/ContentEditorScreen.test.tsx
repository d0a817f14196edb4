import { screen } from '@testing-library/react-native';

import { addContentRoutes, EVENT } from '../../../dev/testing/contentFixtures';
import { createFakeAdapters } from '../../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../../dev/testing/FakeApi';
import { createUser } from '../../../dev/testing/fixtures';
import { pressButton, pressElement, renderApp, storeSession, typeText } from '../../../dev/testing/renderApp';

let api;

beforeEach(async () => {
  const adapters = createFakeAdapters();
  api = new FakeApi(createUser({ role: 'editor' }));
  addContentRoutes(api);
  await storeSession(adapters, api.user);
  await renderApp(adapters);
  await pressElement('tab', 'Content');
  await pressElement('tab', 'Upcoming events');
  await pressButton(/Oud evening/);
});

async function publish() {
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

it('loads the stored version after a conflict', async () => {
  api.addRoute('put', '/events/*', () => createErrorReply(409, 'version_conflict'));
  api.addRoute('get', '/events/*', () => [200, { ...EVENT, version: 2, titleEn: 'Their title' }]);
  await publish();
  await pressButton('Edit this version');
  expect(await screen.findByDisplayValue('Their title')).toBeOnTheScreen();
});

it('creates the item again after it was deleted elsewhere', async () => {
  api.addRoute('get', '/events/*', () => createErrorReply(404, 'not_found'));
  api.addRoute('put', '/events/*', ({ data }) =>
    JSON.parse(data).version ? createErrorReply(404, 'not_found') : [200, EVENT],
  );
  await publish();
  await screen.findByText('This was deleted elsewhere');
  await pressButton('Publish');
  expect(await screen.findByText('Published')).toBeOnTheScreen();
});

it('keeps the text after a failed save', async () => {
  api.addRoute('put', '/events/*', () => createErrorReply(500, 'internal_error'));
  await typeText('Title in English', 'Oud night');
  await publish();
  await screen.findByText(/There is a problem on our side/);
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Oud night')).toBeOnTheScreen();
});
