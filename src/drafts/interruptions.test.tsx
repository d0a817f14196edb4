// After each interruption, the draft still has every value and its attachment.
import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';
import { createUser } from '../../dev/testing/fixtures';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  restartApp,
  storeSession,
  typeText,
} from '../../dev/testing/renderApp';

const VALUES = { shop_name: 'مكتبة مشيرب', floor_area: '٤٠' };

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  await storeSession(adapters, api.user);
});

async function setConnected(isConnected) {
  api.isReachable = isConnected;
  await act(async () => adapters.connectivity.setConnected(isConnected));
}

async function openNewForm() {
  await renderApp(adapters);
  await pressButton('Publications');
  await screen.findByRole('button', { name: 'Apply' });
  // The query cache is written once a second.
  await advanceTime(1100);
  await pressButton('Apply');
}

async function fillForm() {
  await typeText('Shop name', VALUES.shop_name);
  await typeText('Floor area', VALUES.floor_area);
  await pressButton('Files');
}

async function fillFormOffline() {
  await openNewForm();
  await setConnected(false);
  await fillForm();
}

async function reopenDraft(tabName = 'My requests', serviceName = /Bookshop licence/) {
  await pressElement('tab', tabName);
  await pressButton(serviceName);
}

async function expectFormValues() {
  for (const value of Object.values(VALUES)) {
    expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();
  }
}

async function expectCompleteDraftOnServer() {
  await advanceTime(6000);
  expect([...api.applications.values()]).toMatchObject([
    { status: 'draft', values: VALUES, documents: [{ docKey: 'lease' }] },
  ]);
}

it('synchronizes a draft that was started offline, and does not submit it', async () => {
  await fillFormOffline();
  await setConnected(true);
  await expectCompleteDraftOnServer();
});

it('is listed with its subject while only this phone has it', async () => {
  await fillFormOffline();
  await restartApp(adapters);

  await pressElement('tab', 'My requests');

  expect(await screen.findByText(new RegExp(VALUES.shop_name))).toBeOnTheScreen();
});

it('survives a killed process', async () => {
  await fillFormOffline();
  await restartApp(adapters);
  await reopenDraft();
  await expectFormValues();
  await setConnected(true);
  await expectCompleteDraftOnServer();
});

it('survives a language restart', async () => {
  await fillFormOffline();
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Settings');
  await pressElement('radio', 'العربية');
  await restartApp(adapters);
  await reopenDraft('طلباتي', /ترخيص مكتبة/);
  await expectFormValues();
  await setConnected(true);
  await expectCompleteDraftOnServer();
});

it('survives an app update, which finds format version 1 and no cache', async () => {
  const directory = 'users/user-1/drafts/draft-1';
  adapters.fileStorage.files.set(`${directory}/stored-file`, 'content');
  adapters.fileStorage.files.set(
    `${directory}/draft.json`,
    `{"formatVersion":1,"id":"draft-1","serviceId":"service-1","isResubmission":false,"values":${JSON.stringify(VALUES)},
      "baseVersion":null,"hasUnsentValues":true,"unconfirmedValues":null,"savedAt":"2027-01-10T06:00:00.000Z",
      "attachments":{"lease":{"storedName":"stored-file","name":"lease.pdf","mime":"application/pdf","sizeBytes":7}}}`,
  );
  await renderApp(adapters);
  await expectCompleteDraftOnServer();
});

it('opens the other drafts when one file is unreadable', async () => {
  await fillFormOffline();
  adapters.fileStorage.files.set('users/user-1/drafts/damaged/draft.json', '{"formatVer');
  await restartApp(adapters);
  await reopenDraft();
  await expectFormValues();
});

it('survives an unreachable server, and recovers by itself', async () => {
  await openNewForm();
  api.isReachable = false;
  await fillForm();
  await screen.findByText(/You are offline/);
  api.isReachable = true;
  await expectCompleteDraftOnServer();
});

it('reports no conflict after a save whose response was lost', async () => {
  await openNewForm();
  await typeText('Shop name', 'First');
  await advanceTime(2000);
  const removeRoute = api.addRoute('put', '/applications/*/values', ({ data }) => {
    const [draft] = api.applications.values();
    api.addApplication({ ...draft, values: JSON.parse(data).values, version: draft.version + 1 });
    return [504];
  });
  await typeText('Shop name', 'Second');
  await advanceTime(2000);
  removeRoute();
  await fillForm();
  await expectCompleteDraftOnServer();
});

describe('a submission from another device', () => {
  async function changeDraftOffline(changeDraft) {
    const draft = api.addApplication({ status: 'draft', reference: null, documents: [] });
    await renderApp(adapters);
    await reopenDraft();
    await screen.findByLabelText('Shop name');
    await setConnected(false);
    await changeDraft();
    await pressButton('Back');
    api.addApplication({ ...draft, status: 'submitted', reference: '2027-000009', version: 2 });
    await advanceTime(60_000);
    await setConnected(true);
    await advanceTime(2000);
    await pressButton(/2027-000009/);
    return draft;
  }

  const typeShopName = () => typeText('Shop name', VALUES.shop_name);

  it('leaves the unsent answer on the request', async () => {
    await changeDraftOffline(typeShopName);

    expect(await screen.findByText(new RegExp(VALUES.shop_name))).toBeOnTheScreen();
  });

  it('leaves the unsent file on the request', async () => {
    await changeDraftOffline(() => pressButton('Files'));

    expect(await screen.findByText(/lease\.pdf/)).toBeOnTheScreen();
  });

  it('deletes the unsent changes when the user discards them', async () => {
    await changeDraftOffline(typeShopName);

    await pressButton('Discard these changes');

    expect([...adapters.fileStorage.files.keys()]).toEqual([]);
  });

  it('offers the unsent answer again once the request is returned', async () => {
    const draft = await changeDraftOffline(typeShopName);
    api.addApplication({ ...draft, status: 'returned', reference: '2027-000009', version: 4 });
    await restartApp(adapters);

    await reopenDraft();
    await pressButton('Edit and resubmit');

    expect(await screen.findByRole('button', { name: 'Keep this phone’s' })).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  beforeEach(async () => {
    await fillFormOffline();
    const removeRoutes = ['/auth/refresh', '/applications'].map(path =>
      api.addRoute('post', path, () => createErrorReply(401, 'session_expired')),
    );
    await setConnected(true);
    await screen.findByText('Please sign in again');
    removeRoutes.forEach(removeRoute => removeRoute());
  });

  it('returns to the form after sign-in', async () => {
    await pressButton('Continue with Google');
    await expectFormValues();
    await expectCompleteDraftOnServer();
  });

  it('shows a second user nothing of the draft', async () => {
    api.user = createUser({ id: 'user-2' });
    await pressButton('Continue with Google');
    await restartApp(adapters);
    await pressElement('tab', 'My requests');
    expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  beforeEach(async () => {
    await fillFormOffline();
    await restartApp(adapters);
    await pressButton('Settings');
    await pressButton('Sign out');
  });

  it('warns about the unsynchronized draft', async () => {
    expect(await screen.findByText(/only on this phone/)).toBeOnTheScreen();
  });

  it("deletes the user's files and cache", async () => {
    await pressButton('Sign out');
    await advanceTime(6000);
    expect([...adapters.fileStorage.files.keys()]).toEqual([]);
    expect(await adapters.keyValueStorage.getItem('queryCache')).not.toContain('user-1');
  });
});
