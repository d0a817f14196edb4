import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/ApiClient';
import { APPLICATION_LISTS_KEY, getApplicationKey } from '../api/applications';
import { getUserQueryKey } from '../api/queries';
import type { Application } from '../api/types';
import type { FileStorage } from '../platform/adapters';

import { DocumentUploader } from './DocumentUploader';
import { DraftStore } from './DraftStore';
import { DraftSynchronizer } from './DraftSynchronizer';

export interface DraftServices {
  userId: string;
  store: DraftStore;
  synchronizer: DraftSynchronizer;
  uploader: DocumentUploader;
}

/** Loads one user's drafts, and connects their synchronization to the query cache. */
export async function createDraftServices(
  api: ApiClient,
  queryClient: QueryClient,
  fileStorage: FileStorage,
  userId: string,
): Promise<DraftServices> {
  function updateCache(id: string, update: (cached?: Application) => Application | undefined): void {
    const queryKey = getUserQueryKey(userId, ...getApplicationKey({ id }));
    // A read that started earlier would overwrite this newer state.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, update);
    void queryClient.invalidateQueries({ queryKey: getUserQueryKey(userId, APPLICATION_LISTS_KEY) });
  }

  const store = new DraftStore(fileStorage, userId);
  const synchronizer = new DraftSynchronizer(api, store, application =>
    // An upload may have finished after the server built this response.
    updateCache(application.id, cached => ({
      ...application,
      documents: cached?.documents ?? application.documents,
    })),
  );
  const uploader = new DocumentUploader(api, fileStorage, store, synchronizer, (slot, document) =>
    updateCache(slot.draftId, cached => {
      const otherDocuments = cached?.documents.filter(({ docKey }) => docKey !== slot.docKey) ?? [];
      return cached && { ...cached, documents: document ? [...otherDocuments, document] : otherDocuments };
    }),
  );
  await store.loadDrafts();
  return { userId, store, synchronizer, uploader };
}

/** Sends every unsent value and attachment. It never submits. Failures are recorded per draft and slot. */
export async function sendUnsentChanges({ store, synchronizer, uploader }: DraftServices): Promise<void> {
  await Promise.allSettled(
    Object.values(store.drafts.getEntries()).flatMap(({ id, hasUnsentValues, attachments }) => [
      hasUnsentValues ? synchronizer.synchronizeDraft(id) : null,
      ...Object.keys(attachments).map(docKey => uploader.uploadAttachment({ draftId: id, docKey })),
    ]),
  );
}
