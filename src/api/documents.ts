import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';

import { useSignedInUser } from '../store/hooks';

import { useApiClient } from './ApiClient';
import { getApplicationKey } from './applications';
import { getUserQueryKey, type Mutation, useUserMutation, useUserQuery } from './queries';
import type { Application, ApplicationDocument } from './types';

/** The user's documents of other applications that fit the service's slots, newest first. */
export function useReusableDocumentsQuery(
  serviceId: string,
  applicationId: string,
): UseQueryResult<ApplicationDocument[]> {
  const api = useApiClient();
  return useUserQuery(
    ['reusableDocuments', applicationId],
    () => api.request('get', '/documents/reusable', { query: { serviceId, applicationId } }),
    { staleTime: 0, gcTime: 0, meta: { isPersisted: false } },
  );
}

/** Attaches an earlier document, after `synchronizeDraft` has made sure that the server has the draft. */
export function useReuseDocumentMutation(
  applicationId: string,
  synchronizeDraft: () => Promise<unknown>,
): Mutation<void, ApplicationDocument> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  const queryKey = getUserQueryKey(useSignedInUser().id, ...getApplicationKey({ id: applicationId }));
  return useUserMutation(async source => {
    await synchronizeDraft();
    const copy = await api.request('put', '/applications/{application_id}/documents/{doc_key}', {
      path: { application_id: applicationId, doc_key: source.docKey },
      body: { sourceDocumentId: source.id },
    });
    queryClient.setQueryData<Application>(
      queryKey,
      cached => cached && { ...cached, documents: unionBy([copy], cached.documents, 'docKey') },
    );
  });
}
