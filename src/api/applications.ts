import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useApiClient } from './ApiClient';
import {
  type Mutation,
  type PagedQuery,
  type QueryOptions,
  useUserMutation,
  useUserPagedQuery,
  useUserQuery,
} from './queries';
import type {
  Application,
  ApplicationFilter,
  ApplicationSummary,
  FormValues,
  Schemas,
  ServiceDefinition,
} from './types';

export const APPLICATION_LISTS_KEY = 'applications';

export function getApplicationKey({ id }: { id: string }): QueryKey {
  return ['application', id];
}

/** The answer that tells applications of one service apart, such as a shop's or a member's name. */
export function getSubject({ subjectKey }: ServiceDefinition, values: FormValues): string | null {
  const value = subjectKey && values[subjectKey];
  return typeof value === 'string' ? value.trim() : null;
}

export function useApplicationsQuery(filter: ApplicationFilter): PagedQuery<ApplicationSummary> {
  const api = useApiClient();
  return useUserPagedQuery([APPLICATION_LISTS_KEY, filter], cursor =>
    api.request('get', '/applications', { query: { filter, cursor } }),
  );
}

export function useApplicationQuery(
  id: string,
  options?: QueryOptions<Application>,
): UseQueryResult<Application> {
  const api = useApiClient();
  return useUserQuery(
    getApplicationKey({ id }),
    () => api.request('get', '/applications/{application_id}', { path: { application_id: id } }),
    { staleTime: 0, ...options },
  );
}

/** Starts a draft from a rejected or withdrawn application. A retry yields the same draft. */
export function useCopyApplicationMutation(id: string): Mutation<Application> {
  const api = useApiClient();
  const [draftId] = useState(() => createUuid());
  return useUserMutation(
    () =>
      api.request('post', '/applications/{application_id}/copy', {
        path: { application_id: id },
        body: { id: draftId },
      }),
    getApplicationKey,
  );
}

export function useActionCountsQuery(): UseQueryResult<Schemas['ActionCounts']> {
  const api = useApiClient();
  return useUserQuery(['actionCounts'], () => api.request('get', '/me/action-counts'));
}
