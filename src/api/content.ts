import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';

import { type ApiClient, useApiClient } from './ApiClient';
import { type PagedQuery, usePagedQuery } from './queries';
import type { Page, Schemas } from './types';

export const CONTENT_KEY = 'content';

export type NewsItem = Schemas['NewsResponse'];
export type EventItem = Schemas['EventResponse'];
export type ContentItems = { news: NewsItem; events: EventItem };
export type ContentKind = keyof ContentItems;
export type ContentItem = ContentItems[ContentKind];
export type HomeContent = Schemas['HomeResponse'];
export type Ministry = Schemas['MinistryResponse'];

/** `upcoming`, `past`, or a month as `YYYY-MM`. */
export type EventFilter = string;

export function useHomeQuery(): UseQueryResult<HomeContent> {
  const api = useApiClient();
  return useQuery({ queryKey: [CONTENT_KEY, 'home'], queryFn: () => api.request('get', '/home') });
}

export function useNewsQuery(): PagedQuery<NewsItem> {
  const api = useApiClient();
  return usePagedQuery([CONTENT_KEY, 'list', 'news'], cursor =>
    api.request('get', '/news', { query: { cursor } }),
  );
}

export function useEventsQuery(filter: EventFilter): PagedQuery<EventItem> {
  const api = useApiClient();
  return usePagedQuery([CONTENT_KEY, 'list', 'events', filter], cursor =>
    api.request('get', '/events', {
      query:
        filter === 'upcoming' || filter === 'past' ? { period: filter, cursor } : { month: filter, cursor },
    }),
  );
}

export function useEventMonthsQuery(): UseQueryResult<string[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: [CONTENT_KEY, 'eventMonths'],
    queryFn: async () => (await api.request('get', '/events', { query: { limit: 1 } })).months,
  });
}

export function useNewsItemQuery(id: string): UseQueryResult<NewsItem> {
  const api = useApiClient();
  return useItemQuery('news', id, () => fetchNewsItem(api, id));
}

export function useEventQuery(id: string): UseQueryResult<EventItem> {
  const api = useApiClient();
  return useItemQuery('events', id, () => fetchEvent(api, id));
}

export function fetchNewsItem(api: ApiClient, id: string): Promise<NewsItem> {
  return api.request('get', '/news/{news_id}', { path: { news_id: id } });
}

export function fetchEvent(api: ApiClient, id: string): Promise<EventItem> {
  return api.request('get', '/events/{event_id}', { path: { event_id: id } });
}

export function useMinistryQuery(): UseQueryResult<Ministry> {
  const api = useApiClient();
  return useQuery({ queryKey: ['ministry'], queryFn: () => api.request('get', '/ministry') });
}

/** Lists hold whole items, so a detail starts from the cached list, also offline. */
function useItemQuery<Kind extends ContentKind>(
  kind: Kind,
  id: string,
  fetchItem: () => Promise<ContentItems[Kind]>,
): UseQueryResult<ContentItems[Kind]> {
  const listEntry = findListEntry(useQueryClient(), kind, id);
  return useQuery({
    queryKey: [CONTENT_KEY, 'item', kind, id],
    queryFn: fetchItem,
    initialData: listEntry?.item,
    initialDataUpdatedAt: listEntry?.updatedAt,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

function findListEntry<Kind extends ContentKind>(
  queryClient: QueryClient,
  kind: Kind,
  id: string,
): { item: ContentItems[Kind]; updatedAt: number } | undefined {
  type Item = ContentItems[Kind];
  const homeKey = [CONTENT_KEY, 'home'];
  const homeItems = queryClient.getQueryData<{ [Key in ContentKind]: ContentItems[Key][] }>(homeKey)?.[kind];
  const lists = [
    { queryKey: homeKey, items: homeItems },
    ...queryClient
      .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: [CONTENT_KEY, 'list', kind] })
      .map(([queryKey, data]) => ({ queryKey, items: data?.pages.flatMap(page => page.items) })),
  ];
  const entries = lists.flatMap(({ queryKey, items = [] }) =>
    items
      .filter(item => item.id === id)
      .map(item => ({ item, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0 })),
  );
  return maxBy(entries, entry => entry.updatedAt);
}
