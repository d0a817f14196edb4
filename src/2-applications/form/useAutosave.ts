import { t } from 'i18next';
import cloneDeep from 'lodash/cloneDeep';
import debounce from 'lodash/debounce';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import type { Form } from '../../components/form/useConfiguredForm';
import { showToast } from '../../components/toast';
import { useDraftServices } from '../../drafts/DraftsProvider';

const SYNCHRONIZATION_DELAY_MS = 1500;

/** Writes each change to the device at once, and to the server when typing pauses or the form closes. */
export function useAutosave(form: Form, draftId: string): void {
  const { store, synchronizer } = useDraftServices();

  useEffect(() => {
    // A failure is recorded in the synchronizer's errors, which the form's header shows.
    const synchronize = debounce(
      () => synchronizer.synchronizeDraft(draftId).catch(noop),
      SYNCHRONIZATION_DELAY_MS,
    );
    const subscription = form.watch((_data, { type }) => {
      if (type === 'change') {
        // react-hook-form mutates its values in place.
        const values = cloneDeep(form.getValues('values'));
        store
          .updateDraft(draftId, () => ({ values, hasUnsentValues: true, savedAt: new Date().toISOString() }))
          .catch(() => showToast(t('applications.deviceSaveFailed'), 'error'));
        synchronize();
      }
    });
    return () => {
      subscription.unsubscribe();
      synchronize.flush();
    };
  }, [draftId, form, store, synchronizer]);
}
