import throttle from 'lodash/throttle';
import { useEffect } from 'react';

import { useApiClient } from '../api/ApiClient';
import { LiveConnection } from '../api/LiveConnection';
import { useInvalidateUserQueries } from '../api/queries';
import { useForegroundCount } from '../api/useForegroundCount';
import { useIsOnline } from '../api/useIsOnline';
import { localize } from '../i18n';
import { useAdapters } from '../platform/AdaptersContext';
import { useUser } from '../store/hooks';

import { getPushData } from './pushData';

// One transition sends several messages, which share one refetch.
const REFETCH_DELAY_MS = 150;

/** Refetches the user's data, including the account, whenever the server reports a change or a gap. */
export function useLiveUpdates(): void {
  const adapters = useAdapters();
  const api = useApiClient();
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  // The system can end a background app's socket without an event, so each return opens a new one.
  const foregroundCount = useForegroundCount();
  const invalidateUserQueries = useInvalidateUserQueries();

  useEffect(() => {
    if (userId === undefined || !isOnline) {
      return;
    }
    const scheduleRefetch = throttle(invalidateUserQueries, REFETCH_DELAY_MS, { leading: false });
    const connection = new LiveConnection(adapters, api.tokenManager, message => {
      if (message.type !== 'heartbeat') {
        scheduleRefetch();
      }
      if (message.type === 'notificationCreated' && message.shouldAlert) {
        adapters.pushGateway.showNotification({
          title: localize(message.notification, 'title'),
          body: localize(message.notification, 'body'),
          data: getPushData(message.notification),
        });
      }
    });
    void connection.start();
    return () => {
      connection.stop();
      scheduleRefetch.cancel();
    };
  }, [adapters, api, foregroundCount, invalidateUserQueries, isOnline, userId]);
}
