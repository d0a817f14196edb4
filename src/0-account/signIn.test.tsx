import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/testing/fakeAdapters';
import { createErrorReply, FakeApi } from '../../dev/testing/FakeApi';
import { createUser } from '../../dev/testing/fixtures';
import { pressButton, renderApp, storeSession, typeText } from '../../dev/testing/renderApp';

let adapters, api;

async function applyAsVisitor(userOverrides) {
  adapters = createFakeAdapters();
  api = new FakeApi(createUser(userOverrides));
  api.addRoute('post', '/me/mobile/code', () => [204]);
  await storeSession(adapters, null);
  await renderApp(adapters);
  await pressButton('Publications');
  await pressButton('Apply');
}

it('continues to the form that asked for the sign-in', async () => {
  await applyAsVisitor();
  await pressButton('Continue with Apple');
  expect(await screen.findByLabelText('Shop name')).toBeOnTheScreen();
});

it('sends nothing when the user cancels at the provider', async () => {
  await applyAsVisitor();
  adapters.signIn.authorize.mockResolvedValue(null);
  await pressButton('Continue with Apple');
  expect(api.listRequests('post', '/auth/session')).toEqual([]);
});

describe('the profile', () => {
  beforeEach(async () => {
    await applyAsVisitor({ profileComplete: false });
    await pressButton('Continue with Google');
    await typeText('Mobile number', '4412 3456');
  });

  it('shows a refused number beside its field', async () => {
    const fieldErrors = [{ field: 'mobile', code: 'invalid' }];
    api.addRoute('put', '/me/profile', () => createErrorReply(422, 'invalid_fields', { fieldErrors }));
    await pressButton('Save');
    expect(await screen.findByText(/^Enter a Qatari mobile number/)).toBeOnTheScreen();
  });

  it('asks before Back discards typed text', async () => {
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the mobile code', () => {
  beforeEach(async () => {
    await applyAsVisitor({ mobileVerified: false });
    await pressButton('Continue with Google');
    api.addRoute('post', '/me/mobile/verify', () =>
      createErrorReply(429, 'mobile_locked', { details: { retryAfterSeconds: 599 } }),
    );
    await typeText('Code', '١٢٣ ٤٥٦');
  });

  it('is sent in the digits 0-9 as soon as it is complete', () => {
    expect(api.listRequests('post', '/me/mobile/verify').map(({ data }) => data)).toEqual([
      '{"code":"123456"}',
    ]);
  });

  it('names the duration of a lock', async () => {
    expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
  });
});
