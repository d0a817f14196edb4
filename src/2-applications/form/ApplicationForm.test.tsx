import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeAdapters } from '../../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../../dev/testing/FakeApi';
import {
  advanceTime,
  openRequestRow,
  pressButton,
  renderApp,
  storeSession,
  typeText,
} from '../../../dev/testing/renderApp';

let adapters, api;

beforeEach(async () => {
  adapters = createFakeAdapters();
  api = new FakeApi();
  await storeSession(adapters, api.user);
});

async function openDraft(overrides = {}) {
  const draft = api.addApplication({ status: 'draft', reference: null, ...overrides });
  await renderApp(adapters);
  await openRequestRow();
  await screen.findByLabelText('Shop name');
  return draft;
}

async function submitForm() {
  await pressButton('Submit');
  await pressButton('Submit request');
}

it('shows the reference after a submission', async () => {
  await openDraft();
  await submitForm();
  expect(await screen.findByText('2027-000001')).toBeOnTheScreen();
});

it('shows the confirmation when a refetch reports the submission before its response', async () => {
  const draft = await openDraft();
  let sendResponse;
  api.addRoute('post', '/applications/*/submit', () => {
    const submitted = api.addApplication({ ...draft, status: 'submitted', version: 2 });
    return new Promise(resolve => (sendResponse = () => resolve([200, submitted])));
  });
  await submitForm();
  for (const isConnected of [false, true]) {
    await act(async () => adapters.connectivity.setConnected(isConnected));
  }
  await screen.findByText('No longer editable');
  await act(async () => sendResponse());
  expect(await screen.findByText('Request submitted')).toBeOnTheScreen();
});

it('submits a value that was typed just before', async () => {
  const { id } = await openDraft();
  await typeText('Shop name', 'Souq Books');
  await submitForm();
  await screen.findByText('Request submitted');
  expect(api.applications.get(id).values.shop_name).toBe('Souq Books');
});

it('announces the error of an invalid field', async () => {
  await openDraft();
  await typeText('Floor area', '1000');
  await pressButton('Submit');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number from 0 to 999');
});

it('moves the screen reader to a missing document', async () => {
  await openDraft({ documents: [] });
  await pressButton('Submit');
  expect(adapters.screenReader.focusView).toHaveBeenCalled();
});

it("shows the server's field error beside the field", async () => {
  await openDraft();
  const fieldErrors = [{ field: 'values.shop_name', code: 'too_long' }];
  api.addRoute('post', '/applications/*/submit', () =>
    createErrorReply(422, 'invalid_fields', { fieldErrors }),
  );
  await submitForm();
  expect(await screen.findByText('Use 120 characters or fewer')).toBeOnTheScreen();
});

it('shows the reference of a server error', async () => {
  await openDraft();
  api.addRoute('post', '/applications/*/submit', () => createErrorReply(500, 'internal_error'));
  await submitForm();
  expect(await screen.findByText(/Error reference: .A1B2C3/)).toBeOnTheScreen();
});

describe('a document', () => {
  it('uploads on a retry after a failure', async () => {
    await openDraft({ documents: [] });
    const removeFailure = api.addRoute('post', '/applications/*/documents', () =>
      createErrorReply(500, 'internal_error'),
    );
    await pressButton('Files');
    await screen.findByText('Upload did not finish');
    removeFailure();
    await pressButton('Try again');
    expect(await screen.findByText(/lease\.pdf/)).toBeOnTheScreen();
  });

  it('is reported as only on this phone after a failure', async () => {
    await openDraft({ documents: [] });
    api.addRoute('post', '/applications/*/documents', () => createErrorReply(500, 'internal_error'));

    await pressButton('Files');

    expect(await screen.findByText('On this phone')).toBeOnTheScreen();
  });

  it('is refused with the cause', async () => {
    await openDraft({ documents: [] });
    api.addRoute('post', '/applications/*/documents', () => createErrorReply(422, 'file_password_protected'));
    await pressButton('Files');
    expect(await screen.findByText(/This PDF needs a password/)).toBeOnTheScreen();
  });

  it('opens the system settings after camera access is denied', async () => {
    await openDraft({ documents: [] });
    adapters.filePicker.pickFile.mockResolvedValue({ outcome: 'denied' });
    await pressButton('Camera');
    await pressButton('Open phone settings');
    expect(adapters.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('a version conflict', () => {
  async function causeConflict() {
    const draft = await openDraft();
    api.addApplication({ ...draft, version: 2, values: { ...draft.values, shop_name: 'Other phone' } });
    await typeText('Shop name', 'This phone');
    await advanceTime(2000);
    await screen.findByText('On the other device');
    return draft;
  }

  it('shows both versions', async () => {
    await causeConflict();
    expect(screen.getAllByText(/^.(This|Other) phone.$/)).toHaveLength(2);
  });

  it("stores this phone's version when the user keeps it", async () => {
    const { id } = await causeConflict();
    await pressButton('Keep this phone’s');
    await screen.findByText('Saved');
    expect(api.applications.get(id).values.shop_name).toBe('This phone');
  });

  it('loads the other version when the user chooses it', async () => {
    await causeConflict();
    await pressButton('Use the other');
    expect(await screen.findByDisplayValue('Other phone')).toBeOnTheScreen();
  });
});
