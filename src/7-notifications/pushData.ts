import type { InboxEntry } from '../api/notifications';
import type { PushData } from '../platform/adapters';
import type { DeepLink } from '../platform/deepLinks';

export function getPushData({ id, applicationId, licenceId }: InboxEntry): PushData {
  return { notificationId: id, applicationId, licenceId };
}

/** An expiry reminder or a revocation opens its licence; any other notification opens its request. */
export function getNotificationLink({ applicationId, licenceId }: PushData): DeepLink | null {
  if (licenceId) {
    return { resource: 'licences', id: licenceId };
  }
  return applicationId ? { resource: 'requests', id: applicationId } : null;
}
