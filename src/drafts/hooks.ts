import { onlineManager, useMutation } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useSyncExternalStore } from 'react';

import { useApiClient } from '../api/ApiClient';
import { getApplicationKey } from '../api/applications';
import { type Mutation, useUserMutation } from '../api/queries';
import type { Application, ApplicationDocument } from '../api/types';

import { getSlotId, type Slot, type Upload } from './DocumentUploader';
import type { Draft } from './draft';
import { useDraftServices } from './DraftsProvider';

/** Re-renders only when the selected value changes, so that a keystroke does not render the whole form. */
export function useDraftSelector<Value>(draftId: string, select: (draft?: Draft) => Value): Value {
  const { drafts } = useDraftServices().store;
  return useSyncExternalStore(drafts.subscribe, () => select(drafts.get(draftId)));
}

export function useSynchronizationError(draftId: string): unknown {
  const { errors } = useDraftServices().synchronizer;
  return useSyncExternalStore(errors.subscribe, () => errors.get(draftId));
}

export function useUpload(slot: Slot): Upload | undefined {
  const { uploads } = useDraftServices().uploader;
  return useSyncExternalStore(uploads.subscribe, () => uploads.get(getSlotId(slot)));
}

export function useHasFailedUpload(draftId: string): boolean {
  const { store, uploader } = useDraftServices();
  return useSyncExternalStore(uploader.uploads.subscribe, () =>
    Object.keys(store.drafts.get(draftId)?.attachments ?? {}).some(
      docKey => uploader.uploads.get(getSlotId({ draftId, docKey }))?.state === 'failed',
    ),
  );
}

export function useReuseDocumentMutation(draftId: string): Mutation<void, ApplicationDocument> {
  const { uploader } = useDraftServices();
  return useUserMutation(source => uploader.reuseDocument({ draftId, docKey: source.docKey }, source.id));
}

export function useSubmitDraftMutation(): Mutation<Application, string> {
  const { synchronizer } = useDraftServices();
  return useUserMutation(draftId => synchronizer.submitDraft(draftId), getApplicationKey);
}

/** Saves to the device first, then to the server if it can. Resolves to whether the server has the draft. */
export function useSaveDraftMutation(draftId: string): Mutation<boolean> {
  const { store, synchronizer } = useDraftServices();
  return useMutation({
    mutationFn: async () => {
      await store.updateDraft(draftId, draft => ({
        hasUnsentValues: draft.hasUnsentValues || draft.baseVersion === null,
      }));
      if (onlineManager.isOnline()) {
        await synchronizer.synchronizeDraft(draftId).catch(noop);
      }
      return store.drafts.get(draftId)?.hasUnsentValues === false;
    },
  });
}

/** Withdraws the given version and deletes the working copy. Without a version, the server has nothing. */
export function useWithdrawMutation(applicationId: string): Mutation<void, number | undefined> {
  const api = useApiClient();
  const { store } = useDraftServices();
  return useUserMutation(async version => {
    if (version !== undefined) {
      await api.request('post', '/applications/{application_id}/withdraw', {
        path: { application_id: applicationId },
        body: { version },
      });
    }
    await store.removeDraft(applicationId);
  });
}
