import { keepPreviousData, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClient';
import { type Mutation, type PagedQuery, useUserMutation, useUserPagedQuery, useUserQuery } from './queries';
import type { Review, Schemas } from './types';

export type QueueItem = Schemas['QueueItem'];
export type QueueFilter = Schemas['QueueFilter'];
export type QueueCounts = Schemas['QueueCounts'];
export type Decision = 'approve' | 'return' | 'reject';
export type DecisionRequest = Schemas['ApprovalRequest'] & Schemas['ReturnRequest'];
export type DecisionResult = Schemas['DecisionResponse'];
export type ReplyTemplate = Schemas['ReplyTemplateResponse'];

const MAX_SEARCH_LENGTH = 200;

/** Each search and each review adds a cache entry, so they stay in memory and expire. */
const TRANSIENT_QUERY_OPTIONS = { gcTime: 10 * 60_000, meta: { isPersisted: false } };
const SEARCH_QUERY_OPTIONS = { ...TRANSIENT_QUERY_OPTIONS, placeholderData: keepPreviousData };

function getReviewKey({ id }: { id: string }): QueryKey {
  return ['review', id];
}

/** While a search loads, `data` holds the previous results. */
export function useQueueQuery(filter: QueueFilter, search: string): PagedQuery<QueueItem> {
  const api = useApiClient();
  const query = { filter, search: [...search].slice(0, MAX_SEARCH_LENGTH).join('') };
  return useUserPagedQuery(
    ['queue', query],
    cursor => api.request('get', '/review/queue', { query: { ...query, cursor } }),
    search === '' ? {} : SEARCH_QUERY_OPTIONS,
  );
}

export function useQueueCountsQuery(): UseQueryResult<QueueCounts> {
  const api = useApiClient();
  return useUserQuery(['queueCounts'], () => api.request('get', '/review/queue/counts'));
}

export function useReviewQuery(id: string): UseQueryResult<Review> {
  const api = useApiClient();
  return useUserQuery(
    getReviewKey({ id }),
    () => api.request('get', '/review/applications/{application_id}', { path: { application_id: id } }),
    { staleTime: 0, ...TRANSIENT_QUERY_OPTIONS },
  );
}

export function useOpenReviewMutation(): Mutation<Review, string> {
  const api = useApiClient();
  return useUserMutation(
    id => api.request('post', '/review/applications/{application_id}/open', { path: { application_id: id } }),
    getReviewKey,
  );
}

export function useReassignMutation(): Mutation<Review, Review> {
  const api = useApiClient();
  return useUserMutation(
    ({ id, version }) =>
      api.request('post', '/review/applications/{application_id}/reassign', {
        path: { application_id: id },
        body: { version },
      }),
    getReviewKey,
  );
}

export function useDecisionMutation(
  id: string,
  decision: Decision,
): Mutation<DecisionResult, DecisionRequest> {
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

export function useReplyTemplatesQuery(): UseQueryResult<ReplyTemplate[]> {
  const api = useApiClient();
  return useUserQuery(['replyTemplates'], () => api.request('get', '/review/reply-templates'));
}

/** Creates a template if `id` is undefined. */
export function useSaveReplyTemplateMutation(
  id: string | undefined,
): Mutation<ReplyTemplate, Schemas['ReplyTemplateRequest']> {
  const api = useApiClient();
  return useUserMutation(body =>
    id === undefined
      ? api.request('post', '/review/reply-templates', { body })
      : api.request('put', '/review/reply-templates/{template_id}', { path: { template_id: id }, body }),
  );
}

export function useDeleteReplyTemplateMutation(): Mutation<void, string> {
  const api = useApiClient();
  return useUserMutation(id =>
    api.request('delete', '/review/reply-templates/{template_id}', { path: { template_id: id } }),
  );
}
