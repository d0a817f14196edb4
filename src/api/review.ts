import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClient';
import { type Mutation, type PagedQuery, useUserMutation, useUserPagedQuery, useUserQuery } from './queries';
import type { Review, Schemas } from './types';

export type QueueItem = Schemas['QueueItem'];
export type Decision = 'approve' | 'return' | 'reject';

function getReviewKey({ id }: { id: string }): QueryKey {
  return ['review', id];
}

export function useQueueQuery(): PagedQuery<QueueItem> {
  const api = useApiClient();
  return useUserPagedQuery(['queue'], cursor => api.request('get', '/review/queue', { query: { cursor } }));
}

export function useReviewQuery(id: string): UseQueryResult<Review> {
  const api = useApiClient();
  return useUserQuery(
    getReviewKey({ id }),
    () => api.request('get', '/review/applications/{application_id}', { path: { application_id: id } }),
    { staleTime: 0 },
  );
}

export function useOpenReviewMutation(): Mutation<Review, string> {
  const api = useApiClient();
  return useUserMutation(
    id => api.request('post', '/review/applications/{application_id}/open', { path: { application_id: id } }),
    getReviewKey,
  );
}

export function useDecisionMutation(
  id: string,
  decision: Decision,
): Mutation<Review, Schemas['ApprovalRequest']> {
  const api = useApiClient();
  return useUserMutation(
    body =>
      api.request('post', `/review/applications/{application_id}/${decision}`, {
        path: { application_id: id },
        body,
      }),
    getReviewKey,
  );
}
