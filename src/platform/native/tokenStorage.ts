import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorage } from '../adapters';

const SERVICE = 'qa.maydan.app.session';

export const tokenStorage: TokenStorage = {
  async readTokens() {
    // Android cannot decrypt an entry that was restored from another device; that counts as signed out.
    const credentials = await getGenericPassword({ service: SERVICE }).catch(() => false as const);
    return credentials ? JSON.parse(credentials.password) : null;
  },
  async writeTokens(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearTokens() {
    await resetGenericPassword({ service: SERVICE });
  },
};
