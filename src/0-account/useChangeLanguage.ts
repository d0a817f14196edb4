import type { Language } from '../api/types';
import { useOptionalDraftServices } from '../drafts/DraftsProvider';
import { getDirection } from '../i18n/languages';
import { useAdapters } from '../platform/AdaptersContext';
import { useAppStore } from '../store/hooks';
import { updateSettings } from '../store/settings';
import { saveState } from '../store/store';

/** The new direction restarts the app, so the setting and the drafts are written first. */
export function useChangeLanguage(): (language: Language) => Promise<void> {
  const store = useAppStore();
  const draftServices = useOptionalDraftServices();
  const { keyValueStorage, layoutDirection } = useAdapters();
  return async language => {
    store.dispatch(updateSettings({ language }));
    await Promise.all([saveState(keyValueStorage, store.getState()), draftServices?.store.waitForWrites()]);
    layoutDirection.applyDirection(getDirection(language) === 'rtl');
  };
}
