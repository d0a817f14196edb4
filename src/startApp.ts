import type { QueryClient } from '@tanstack/react-query';

import { ApiClient } from './api/ApiClient';
import { createQueryClient } from './api/queryClient';
import { initializeI18n, isRightToLeft } from './i18n';
import { getDeviceLanguage } from './i18n/languages';
import type { Adapters } from './platform/adapters';
import { getDownloadDirectory } from './platform/userDirectory';
import { expireSession, setUser } from './store/session';
import { type AppStore, createStore, saveState } from './store/store';

export interface AppServices {
  store: AppStore;
  queryClient: QueryClient;
  api: ApiClient;
}

/** Restores everything that the first screen needs from the device. It makes no network request. */
export async function startApp(adapters: Adapters): Promise<AppServices> {
  // The recovery screen needs a language even if reading the settings fails.
  await initializeI18n(getDeviceLanguage());
  const [store, queryClient] = await Promise.all([
    createStore(adapters.keyValueStorage),
    createQueryClient(adapters),
  ]);
  const { settings, session } = store.getState();
  await initializeI18n(settings.language);
  // Stored before a possible restart, which can change the language that the device reports.
  await saveState(adapters.keyValueStorage, store.getState());
  adapters.layoutDirection.applyDirection(isRightToLeft());

  const api = new ApiClient(adapters, () => store.dispatch(expireSession()));
  if (session.user === null) {
    // The iOS keychain outlives an uninstallation; its tokens must not sign in a new installation.
    await api.tokenManager.clearTokens();
  } else if (!(await api.tokenManager.restoreTokens())) {
    store.dispatch(setUser(null));
  }
  if (session.user?.role === 'reviewer') {
    // Applicants' documents must not accumulate on a reviewer's phone.
    await adapters.fileStorage.remove(getDownloadDirectory(session.user.id));
  }
  return { store, queryClient, api };
}
