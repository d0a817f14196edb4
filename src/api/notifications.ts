import { useApiClient } from './ApiClient';
import { type Mutation, type PagedQuery, useUserMutation, useUserPagedQuery } from './queries';
import type { Schemas } from './types';

export type InboxEntry = Schemas['NotificationResponse'];

export function useNotificationsQuery(): PagedQuery<InboxEntry> {
  const api = useApiClient();
  return useUserPagedQuery(['notifications'], cursor =>
    api.request('get', '/notifications', { query: { cursor } }),
  );
}

export function useMarkReadMutation(): Mutation<void, string> {
  const api = useApiClient();
  return useUserMutation(id =>
    api.request('post', '/notifications/{notification_id}/read', { path: { notification_id: id } }),
  );
}
