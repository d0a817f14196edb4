import type { UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClient';
import { useUserQuery } from './queries';
import type { ReusableDocument } from './types';

/** The user's documents of other applications that fit the service's slots, newest first. */
export function useReusableDocumentsQuery(
  serviceId: string,
  applicationId: string,
): UseQueryResult<ReusableDocument[]> {
  const api = useApiClient();
  return useUserQuery(
    ['reusableDocuments', applicationId],
    () => api.request('get', '/documents/reusable', { query: { serviceId, applicationId } }),
    { staleTime: 0, gcTime: 0, meta: { isPersisted: false } },
  );
}
