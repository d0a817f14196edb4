import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '../platform/AdaptersContext';

import { useApiClient } from './ApiClient';
import { type Mutation, type PagedQuery, useUserMutation, useUserPagedQuery, useUserQuery } from './queries';
import type { Schemas } from './types';

const PREFERENCES_KEY = ['notificationPreferences'];

export type InboxEntry = Schemas['NotificationResponse'];
export type NotificationPreferences = Schemas['NotificationPreferences'];

export function useNotificationsQuery(): PagedQuery<InboxEntry> {
  const api = useApiClient();
  return useUserPagedQuery(['notifications'], cursor =>
    api.request('get', '/notifications', { query: { cursor } }),
  );
}

/** Returns 0 for a visitor, and until the count is known. */
export function useUnreadCount(): number {
  const api = useApiClient();
  const query = useUserQuery(['unreadCount'], () => api.request('get', '/notifications/unread-count'));
  return query.data?.unreadCount ?? 0;
}

export function useMarkReadMutation(): Mutation<void, string> {
  const api = useApiClient();
  return useUserMutation(id =>
    api.request('post', '/notifications/{notification_id}/read', { path: { notification_id: id } }),
  );
}

export function useMarkAllReadMutation(): Mutation<void> {
  const api = useApiClient();
  return useUserMutation(() => api.request('post', '/notifications/read'));
}

export function usePreferencesQuery(): UseQueryResult<NotificationPreferences> {
  const api = useApiClient();
  return useUserQuery(PREFERENCES_KEY, () => api.request('get', '/me/notification-preferences'));
}

export function useUpdatePreferencesMutation(): Mutation<NotificationPreferences, NotificationPreferences> {
  const api = useApiClient();
  return useUserMutation(
    body => api.request('put', '/me/notification-preferences', { body }),
    () => PREFERENCES_KEY,
  );
}

/** Binds the device's push token to the session, if the device has one. */
export function useRegisterDeviceMutation(): Mutation<void> {
  const api = useApiClient();
  const { pushGateway } = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const device = await pushGateway.register();
      if (device) {
        await api.request('post', '/devices', { body: device });
      }
    },
  });
}
