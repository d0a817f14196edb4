import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

it('reads what it wrote', async () => {
  await tokenStorage.writeTokens(TOKENS);
  getGenericPassword.mockResolvedValue({ password: setGenericPassword.mock.lastCall[1] });
  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

it('keeps the tokens out of backups', async () => {
  await tokenStorage.writeTokens(TOKENS);
  expect(setGenericPassword.mock.lastCall[2].accessible).toMatch(/ThisDeviceOnly$/);
});

it('reads null when the entry is missing', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await tokenStorage.readTokens()).toBeNull();
});

it('reads null when the entry cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  expect(await tokenStorage.readTokens()).toBeNull();
});
