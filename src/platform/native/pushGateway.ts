import random from 'lodash/random';
import { type EmitterSubscription, Platform } from 'react-native';
import { type Notification, Notifications } from 'react-native-notifications';
import { checkNotifications, requestNotifications, RESULTS } from 'react-native-permissions';

import type { PushData, PushGateway } from '../adapters';

/** `MainApplication` creates this channel. */
const ANDROID_CHANNEL_ID = 'requests';
const MAX_INT32 = 2 ** 31 - 1;

export const pushGateway: PushGateway = {
  checkPermission: async () => (await checkNotifications()).status === RESULTS.GRANTED,

  requestPermission: async () => (await requestNotifications(['alert', 'sound'])).status === RESULTS.GRANTED,

  // Without a Firebase project, Android emits neither a token nor a failure.
  register: async () => (Platform.OS === 'ios' ? requestApnsDevice() : null),

  showNotification({ title, body, data }) {
    const payload = {
      title,
      body,
      android_channel_id: ANDROID_CHANNEL_ID,
      notificationId: data.notificationId,
      // iOS stores the payload as a property list, which has no null.
      applicationId: data.applicationId ?? '',
      licenceId: data.licenceId ?? '',
    };
    // The native side reads a plain payload and an int32 id, whatever the library's types declare.
    Notifications.postLocalNotification(payload as unknown as Notification, random(1, MAX_INT32));
  },

  onMessage(listener) {
    const subscription = Notifications.events().registerNotificationReceivedForeground(
      (notification, complete) => {
        complete({ alert: true, sound: true, badge: false });
        const data = readPushData(notification);
        if (data) {
          listener(data);
        }
      },
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    // A tap that starts the app can arrive both as the initial notification and as an event.
    const openedIds = new Set<string>();
    function reportOpened(notification?: Notification): void {
      const data = readPushData(notification);
      if (data && !openedIds.has(data.notificationId)) {
        openedIds.add(data.notificationId);
        listener(data);
      }
    }
    const subscription = Notifications.events().registerNotificationOpened((notification, complete) => {
      complete();
      reportOpened(notification);
    });
    void Notifications.getInitialNotification().then(reportOpened);
    return () => subscription.remove();
  },
};

async function requestApnsDevice(): ReturnType<PushGateway['register']> {
  const events = Notifications.events();
  const subscriptions: EmitterSubscription[] = [];
  try {
    return await new Promise((resolve, reject) => {
      subscriptions.push(
        events.registerRemoteNotificationsRegistered(({ deviceToken }) =>
          resolve({ platform: 'ios', token: deviceToken }),
        ),
        events.registerRemoteNotificationsRegistrationDenied(() => resolve(null)),
        events.registerRemoteNotificationsRegistrationFailed(({ code }) =>
          reject(new Error(`APNs registration failed with code=${code}`)),
        ),
      );
      Notifications.registerRemoteNotifications();
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

function readPushData(notification?: Notification): PushData | null {
  const { notificationId, applicationId, licenceId }: Partial<PushData> = notification?.payload ?? {};
  return notificationId
    ? { notificationId, applicationId: applicationId || null, licenceId: licenceId || null }
    : null;
}
