import {
  type keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useCallback } from 'react';

import { useUser } from '../store/hooks';

import type { Page } from './types';

export type QueryOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> & { enabled?: boolean };
type PagedQueryOptions = Pick<QueryOptions<unknown>, 'gcTime' | 'meta'> & {
  enabled?: boolean;
  placeholderData?: typeof keepPreviousData;
};
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
export type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

/** Private data is cached under its user's id, so that another user of the phone never reads it. */
export function getUserQueryKey(userId: string | undefined, ...key: QueryKey): QueryKey {
  return ['user', userId, ...key];
}

export function useUserQuery<Data>(
  key: QueryKey,
  fetchData: () => Promise<Data>,
  options: QueryOptions<Data> = {},
): UseQueryResult<Data> {
  const userId = useUser()?.id;
  return useQuery({
    ...options,
    queryKey: getUserQueryKey(userId, ...key),
    queryFn: fetchData,
    enabled: userId !== undefined && options.enabled !== false,
  });
}

/** A cursor-paged list. Its `data` holds the items of every loaded page. */
export function usePagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  options: PagedQueryOptions = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages<Item>,
  });
}

export function useUserPagedQuery<Item extends { id: string }>(
  key: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  options?: PagedQueryOptions,
): PagedQuery<Item> {
  const userId = useUser()?.id;
  return usePagedQuery(getUserQueryKey(userId, ...key), fetchPage, {
    ...options,
    enabled: userId !== undefined,
  });
}

/** Returns a function that refetches the user's data in the background. */
export function useInvalidateUserQueries(): () => void {
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  return useCallback(() => {
    void queryClient.invalidateQueries({ queryKey: getUserQueryKey(userId) });
  }, [queryClient, userId]);
}

/**
 * Refetches the user's data afterwards, also after a failure, since a conflict means that it is stale.
 * With `getResultKey`, the result is cached under that key first.
 */
export function useUserMutation<Result, Variables = void>(
  mutate: (variables: Variables) => Promise<Result>,
  getResultKey?: (result: Result) => QueryKey,
): Mutation<Result, Variables> {
  const queryClient = useQueryClient();
  const userId = useUser()?.id;
  return useMutation({
    mutationFn: mutate,
    onSuccess: result => {
      if (getResultKey) {
        queryClient.setQueryData(getUserQueryKey(userId, ...getResultKey(result)), result);
      }
    },
    onSettled: useInvalidateUserQueries(),
  });
}

function flattenPages<Item extends { id: string }>(data: { pages: Page<Item>[] }): Item[] {
  // An item that changes between two page requests can appear in both.
  return uniqBy(
    data.pages.flatMap(page => page.items),
    item => item.id,
  );
}
