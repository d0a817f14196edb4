import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';
import { createUser } from '../../dev/testing/fixtures';
import { advanceTime, pressButton, pressElement, renderApp, storeSession } from '../../dev/testing/renderApp';
import { updateSettings } from '../store/settings';
import { createStore } from '../store/store';

const NOTIFICATION = {
  id: 'notification-1',
  applicationId: 'application-1',
  licenceId: null,
  titleEn: 'Returned',
  bodyEn: 'Request 1',
};
const PUSH_DATA = { notificationId: 'notification-1', applicationId: 'application-1', licenceId: null };

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  await storeSession(adapters, api.user);
});

function getSocket() {
  return adapters.webSocket.sockets.at(-1);
}

async function renderHome() {
  await renderApp(adapters);
  await screen.findByText('No request is waiting for you');
}

async function closeSocket(code) {
  await act(async () => getSocket().listeners.onClose(code));
  await advanceTime(1000);
}

function addPaymentDue() {
  api.addRoute('get', '/me/action-counts', () => [200, { returnedCount: 0, awaitingPaymentCount: 1 }]);
}

describe('live updates', () => {
  beforeEach(renderHome);

  it('refetch after a reconnection', async () => {
    await closeSocket(1006);
    addPaymentDue();
    adapters.webSocket.sockets[1].emitMessage({ type: 'ready', unreadCount: 0 });
    expect(await screen.findByText('1 to pay')).toBeOnTheScreen();
  });

  it('authenticate with a refreshed token after close code 4401', async () => {
    await closeSocket(4401);
    getSocket().listeners.onOpen();
    expect(getSocket().sentMessages).toEqual([{ accessToken: 'new-access-token' }]);
  });

  it('return to sign-in when the session was revoked', async () => {
    api.addRoute('post', '/auth/refresh', () => createErrorReply(401, 'session_expired'));
    await closeSocket(4401);
    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  });

  it("show the new role's tabs after close code 4403", async () => {
    api.user = createUser({ role: 'editor' });
    await closeSocket(4403);
    getSocket().emitMessage({ type: 'ready', unreadCount: 0 });
    expect(await screen.findByRole('tab', { name: 'Content' })).toBeOnTheScreen();
  });

  it('replace a socket without heartbeats', async () => {
    await advanceTime(45_000);
    expect(adapters.webSocket.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it('replace the socket on a return to the foreground', async () => {
    await act(async () => [false, true].forEach(isFocused => focusManager.setFocused(isFocused)));
    expect(adapters.webSocket.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
  });

  it.each([
    [true, [{ title: 'Returned', body: 'Request 1', data: PUSH_DATA }]],
    [false, []],
  ])('follow shouldAlert=%s', (shouldAlert, expected) => {
    adapters.pushGateway.script.isPermitted = true;
    getSocket().emitMessage({ type: 'notificationCreated', notification: NOTIFICATION, shouldAlert });
    expect(adapters.pushGateway.shownNotifications).toEqual(expected);
  });
});

describe('push', () => {
  it('registers a permitted device', async () => {
    const device = { platform: 'ios', token: 'apns-token' };
    Object.assign(adapters.pushGateway.script, { isPermitted: true, device });
    await renderHome();
    await waitFor(() =>
      expect(api.listRequests('post', '/devices').map(({ data }) => JSON.parse(data))).toEqual([device]),
    );
  });

  it('refetches when a message arrives', async () => {
    await renderHome();
    addPaymentDue();
    await act(async () => adapters.pushGateway.emitMessage({ title: '', body: '', data: PUSH_DATA }));
    expect(await screen.findByText('1 to pay')).toBeOnTheScreen();
  });

  it('opens the licence of a tapped reminder', async () => {
    await renderHome();
    await act(async () => adapters.pushGateway.emitOpen({ ...PUSH_DATA, licenceId: 'licence-1' }));
    await waitFor(() => expect(api.listRequests('get', '/licences/licence-1')).not.toEqual([]));
  });

  it('does not ask again after a denial', async () => {
    const store = await createStore(adapters.keyValueStorage);
    store.dispatch(updateSettings({ isPushPromptPending: true }));
    adapters.pushGateway.script.answerPermissionRequest = async () => false;
    api.addApplication({ status: 'draft', reference: null });
    await renderHome();
    await pressElement('tab', 'My requests');
    for (const name of [/Bookshop licence/, 'Submit', 'Submit request', 'Home', 'Turn on']) {
      await pressButton(name);
    }
    await waitFor(() => expect(screen.queryByText('Turn on')).toBeNull());
    expect((await createStore(adapters.keyValueStorage)).getState().settings.isPushPromptPending).toBe(false);
  });
});
