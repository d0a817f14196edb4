import { useEffect, useEffectEvent } from 'react';

import { useMarkReadMutation, useRegisterDeviceMutation } from '../api/notifications';
import { useInvalidateUserQueries } from '../api/queries';
import { useIsOnline } from '../api/useIsOnline';
import type { PushData } from '../platform/adapters';
import { useAdapters } from '../platform/AdaptersContext';
import { parseDeepLink } from '../platform/deepLinks';
import { useUser } from '../store/hooks';

import { getNotificationLink } from './pushData';
import { usePushPermissionQuery } from './pushPermission';
import { useLiveUpdates } from './useLiveUpdates';
import { useOpenDeepLink } from './useOpenDeepLink';

/** Runs live updates, push and deep links. It needs a mounted navigator. */
export function BackgroundServices(): null {
  useLiveUpdates();
  useDeviceRegistration();
  useIncomingLinks();
  return null;
}

function useDeviceRegistration(): void {
  const userId = useUser()?.id;
  const isOnline = useIsOnline();
  const isPermitted = usePushPermissionQuery().data;
  const { mutate: registerDevice } = useRegisterDeviceMutation();
  // A failure leaves the other channels working, and the next start or reconnection retries.
  useEffect(() => {
    if (userId && isOnline && isPermitted) {
      registerDevice();
    }
  }, [isOnline, isPermitted, registerDevice, userId]);
}

function useIncomingLinks(): void {
  const { links, pushGateway } = useAdapters();
  const user = useUser();
  const openDeepLink = useOpenDeepLink();
  const markRead = useMarkReadMutation();
  const invalidateUserQueries = useInvalidateUserQueries();

  const handleUrl = useEffectEvent((url: string) => openDeepLink(parseDeepLink(url)));
  const handleOpenedPush = useEffectEvent((data: PushData) => {
    if (user) {
      markRead.mutate(data.notificationId);
    }
    openDeepLink(getNotificationLink(data));
  });

  useEffect(() => links.onOpen(url => handleUrl(url)), [links]);
  useEffect(() => pushGateway.onOpen(data => handleOpenedPush(data)), [pushGateway]);
  useEffect(() => pushGateway.onMessage(invalidateUserQueries), [invalidateUserQueries, pushGateway]);
}
