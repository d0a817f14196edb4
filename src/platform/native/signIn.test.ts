import { authorize } from 'react-native-app-auth';

import { createSignIn } from './signIn';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const signIn = createSignIn({
  apiUrl: 'https://api.test',
  appleClientId: 'apple-client',
  googleClientId: 'google-client',
  googleEndpoints: {
    authorizationEndpoint: 'https://google.test/auth',
    tokenEndpoint: 'https://google.test/token',
  },
});

function rejectAuthorization(code, message) {
  authorize.mockRejectedValue(Object.assign(new Error(message), { code }));
}

beforeEach(() => authorize.mockResolvedValue({ idToken: 'id-token' }));

it('resolves to the ID token', async () => {
  expect(await signIn.authorize('google', 'nonce')).toBe('id-token');
});

it("passes the server's nonce", async () => {
  await signIn.authorize('google', 'server-nonce');
  expect(authorize.mock.lastCall[0].additionalParameters).toEqual({ nonce: 'server-nonce' });
});

it("sends Apple through the server's relay", async () => {
  await signIn.authorize('apple', 'nonce');
  expect(authorize.mock.lastCall[0].serviceConfiguration.tokenEndpoint).toBe(
    'https://api.test/auth/apple/token',
  );
});

it.each([
  ['authentication_failed', 'The operation couldn’t be completed. (org.openid.appauth.general error -3.)'],
  ['authentication_failed', 'تعذر إكمال العملية. (org.openid.appauth.general خطأ -3.)'],
  ['authentication_error', 'User cancelled flow'],
  ['authentication_error', 'Data intent is null'],
  ['access_denied', 'The user denied the request'],
])('resolves to null for code=%s with "%s"', async (code, message) => {
  rejectAuthorization(code, message);
  expect(await signIn.authorize('google', 'nonce')).toBeNull();
});

it('rejects when the token exchange fails', async () => {
  rejectAuthorization('token_exchange_failed', 'Network error');
  await expect(signIn.authorize('google', 'nonce')).rejects.toThrow('Network error');
});
