import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  storeSession,
} from '../../dev/testing/renderApp';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  api.addRoute('get', '/me/notification-preferences', () => [
    200,
    { pushEnabled: true, expiryRemindersEnabled: true },
  ]);
  await storeSession(adapters, api.user);
  await renderApp(adapters);
  await pressButton('Settings');
});

it('keeps the theme after a restart', async () => {
  await pressElement('radio', 'Light');
  await restartApp(adapters);
  await pressButton('Settings');
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

it('signs out although the server does not answer', async () => {
  api.addRoute('delete', '/auth/session', () => new Promise(() => {}));
  await pressButton('Sign out');
  await pressButton('Sign out');
  await advanceTime(3000);
  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

it('keeps the session when the deletion fails', async () => {
  api.addRoute('delete', '/me', () => createErrorReply(500, 'internal_error'));
  await pressButton('Delete account');
  await pressButton('Delete account');
  await screen.findByText(/There is a problem on our side/);
  expect(await adapters.tokenStorage.readTokens()).not.toBeNull();
});

it('offers the system settings after notifications are denied', async () => {
  adapters.pushGateway.script.answerPermissionRequest = async () => false;
  await pressButton('Allow notifications on this phone');
  await pressButton('Open phone settings');
  expect(adapters.permissions.openSettings).toHaveBeenCalled();
});

it('omits the contact section when the server has no details', async () => {
  api.addRoute('get', '/ministry', () => [
    200,
    { nameEn: 'The ministry', aboutEn: 'Text', phone: null, email: null },
  ]);
  await pressButton('About the ministry');
  await screen.findByText('The ministry');
  expect(screen.queryByText('Contact us')).toBeNull();
});
