import { act, render, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../dev/testing/fakeAdapters';
import { FakeApi } from '../dev/testing/FakeApi';
import { createLicence, createUser } from '../dev/testing/fixtures';
import {
  advanceTime,
  openRequestRow,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  storeSession,
} from '../dev/testing/renderApp';

import { App } from './App';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  await storeSession(adapters, api.user);
});

async function openLicence() {
  await openRequestRow();
  await pressButton('Print licence');
  await screen.findByLabelText('Document');
}

it('renders Home from the cache before any response', async () => {
  await renderApp(adapters);
  await advanceTime(2000);
  api.addRoute('get', '/*', () => new Promise(jest.fn()));
  await restartApp(adapters);
  expect(screen.getByRole('button', { name: 'Publications' })).toBeOnTheScreen();
});

it('prints an opened licence after a cold start without a network', async () => {
  api.addApplication({ status: 'issued', licence: createLicence() });
  api.addRoute('get', '/licences/*', () => [200, createLicence()]);
  await renderApp(adapters);
  await openLicence();
  await advanceTime(2000);
  api.isReachable = false;
  act(() => adapters.connectivity.setConnected(false));
  adapters.fileTransfer.downloadFile.mockRejectedValue(new Error('offline'));
  await restartApp(adapters);
  await openLicence();
  await pressButton('Print');
  expect(adapters.printing.printPdf).toHaveBeenCalledWith(
    expect.stringMatching(/^file:/),
    'PUB-2027-000001.pdf',
  );
});

it('ignores keychain tokens that an earlier installation left', async () => {
  await adapters.keyValueStorage.removeItem('state');
  render(<App adapters={adapters} />);
  await advanceTime(100);
  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

it("deletes a reviewer's downloaded documents at start-up", async () => {
  api.user = createUser({ role: 'reviewer' });
  await storeSession(adapters, api.user);
  await adapters.fileStorage.writeText('users/user-1/downloads/documents/1/file.pdf', 'content');
  await renderApp(adapters);
  expect(adapters.fileStorage.files.size).toBe(0);
});

it("applies the chosen theme to the system's dialogs", async () => {
  await renderApp(adapters);
  await pressButton('Settings');
  await pressElement('radio', 'Light');
  expect(adapters.appearance.setColorScheme).toHaveBeenLastCalledWith('light');
});

it('mounts a bounded number of rows of a list of 1,000', async () => {
  for (let index = 0; index < 1000; index++) {
    api.addApplication({ id: `application-${index}` });
  }
  await renderApp(adapters);
  await pressElement('tab', 'My requests');
  await advanceTime(2000);
  expect((await screen.findAllByText('Bookshop licence')).length).toBeLessThan(50);
});

describe('recovery', () => {
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => consoleError.mockRestore());

  it('returns to Home after a render error', async () => {
    const application = api.addApplication({});
    api.addRoute('get', '/applications/*', () => [200, { ...application, events: null }]);
    await renderApp(adapters);
    await openRequestRow();
    await pressButton('Restart Maydan');
    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });

  it('starts again after storage failed at start-up', async () => {
    jest.spyOn(adapters.tokenStorage, 'readTokens').mockRejectedValueOnce(new Error('storage is locked'));
    render(<App adapters={adapters} />);
    await pressButton('Restart Maydan');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
