// The library's JavaScript runs as itself, on mocked native modules.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const bridge = {
  requestPermissions: jest.fn(),
  postLocalNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  finishPresentingNotification: jest.fn(),
  finishHandlingAction: jest.fn(),
};
NativeModules.RNBridgeModule = bridge;
NativeModules.RNEventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
const { pushGateway } = require('./pushGateway');

const DATA = { notificationId: 'notification-1', applicationId: 'application-1', licenceId: null };
const PAYLOAD = { ...DATA, licenceId: '', identifier: '7' };
const listener = jest.fn();

afterEach(() => DeviceEventEmitter.removeAllListeners());

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])('converts the permission status %s to %s', async (status, expected) => {
  checkNotifications.mockResolvedValue({ status });
  requestNotifications.mockResolvedValue({ status });
  expect([await pushGateway.checkPermission(), await pushGateway.requestPermission()]).toEqual([
    expected,
    expected,
  ]);
});

it.each([
  ['remoteNotificationsRegistered', { platform: 'ios', token: 'apns-token' }],
  ['remoteNotificationsRegistrationDenied', null],
  ['remoteNotificationsRegistrationFailed', 'APNs registration failed with code=3000'],
])('settles a registration after %s, and with null on Android', async (eventName, expectedOnIos) => {
  bridge.requestPermissions.mockImplementation(() =>
    DeviceEventEmitter.emit(eventName, { deviceToken: 'apns-token', code: 3000 }),
  );
  expect(await pushGateway.register().catch(error => error.message)).toEqual(
    Platform.OS === 'ios' ? expectedOnIos : null,
  );
});

it('posts a plain payload with a nonzero int32 id', () => {
  pushGateway.showNotification({ title: 'Title', body: 'Body', data: DATA });
  const [payload, id] = bridge.postLocalNotification.mock.lastCall;
  expect(payload).toEqual({
    ...DATA,
    licenceId: '',
    title: 'Title',
    body: 'Body',
    android_channel_id: 'requests',
  });
  expect(id).toBeGreaterThan(0);
  expect(id).toBeLessThan(2 ** 31);
});

it('reports a foreground message, and lets iOS present it', () => {
  pushGateway.onMessage(listener);
  DeviceEventEmitter.emit('notificationReceived', PAYLOAD);
  expect(listener).toHaveBeenCalledWith(DATA);
  expect(bridge.finishPresentingNotification.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['7', { alert: true, sound: true, badge: false }]] : [],
  );
});

it('reports a tap, and completes it on iOS', () => {
  bridge.getInitialNotification.mockResolvedValue(undefined);
  pushGateway.onOpen(listener);
  DeviceEventEmitter.emit('notificationOpened', { notification: PAYLOAD });
  expect(listener).toHaveBeenCalledWith(DATA);
  expect(bridge.finishHandlingAction.mock.calls).toEqual(Platform.OS === 'ios' ? [['7']] : []);
});

it('reports the tap that started the app once', async () => {
  bridge.getInitialNotification.mockResolvedValue(PAYLOAD);
  pushGateway.onOpen(listener);
  await jest.runAllTimersAsync();
  expect(listener).toHaveBeenCalledWith(DATA);
  DeviceEventEmitter.emit('notificationOpened', { notification: PAYLOAD });
  expect(listener).toHaveBeenCalledTimes(1);
});

it('ignores a payload without a notification id', () => {
  pushGateway.onMessage(listener);
  DeviceEventEmitter.emit('notificationReceived', { identifier: '7' });
  expect(listener).not.toHaveBeenCalled();
});
