import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { defineBackgroundSync, scheduleBackgroundSync } from '../platform/backgroundTask';
import gateway from '../platform/notificationGateway';

// The phone's side of expo-notifications, built from its types. It shows what the app asks for,
// not what a phone then does.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (id, channel) => channel),
  scheduleNotificationAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-audio', () => ({}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;
const onAndroid = Platform.OS === 'android' ? describe : () => {};
const alert = (id) => ({
  id,
  machineId: 'BL-42',
  message: 'Store #1234: 1 flavor just expired',
  accountName: 'Corner Mart',
  siteName: '12 Main St',
  conditions: [{ flavorName: 'Mocha' }],
});
const scheduled = () => Notifications.scheduleNotificationAsync.mock.calls.map(([call]) => call);

beforeEach(() => jest.clearAllMocks());

test("a notification has the alert's ID, its place and its tone, and shows in the foreground", async () => {
  await gateway.deliver(alert('7'), 'critical');

  expect(scheduled()).toMatchObject([
    {
      identifier: '7',
      content: {
        title: 'Store #1234: 1 flavor just expired',
        body: 'Mocha\nCorner Mart · 12 Main St · BL-42',
        sound: 'critical.wav',
      },
    },
  ]);
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

onAndroid('on Android', () => {
  test('field fault: a critical alert, then a warning, use two channels and two sounds', async () => {
    await gateway.deliver(alert('1'), 'critical');
    await gateway.deliver(alert('2'), 'routine');

    const soundOf = Object.fromEntries(
      Notifications.setNotificationChannelAsync.mock.calls.map(([id, { sound }]) => [id, sound]),
    );
    expect(scheduled().map(({ trigger }) => soundOf[trigger.channelId])).toEqual([
      'critical.wav',
      'routine.wav',
    ]);
  });

  test('a channel that the user switched off is a refusal', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValueOnce({ importance: 2 });
    await expect(gateway.deliver(alert('1'), 'routine')).rejects.toThrow(/switched off/);
    expect(scheduled()).toEqual([]);
  });

  test('the channels exist before permission is asked for', async () => {
    await gateway.requestPermission();
    const { invocationCallOrder } = Notifications.setNotificationChannelAsync.mock;
    const [asked] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(invocationCallOrder.filter((order) => order < asked)).toHaveLength(2);
  });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission %j is %s', async (reply, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(reply);
  expect(await gateway.permission()).toBe(expected);
});

test('the tap that started the app is reported once', () => {
  const request = { identifier: '7', content: { data: { machineId: 'BL-42' } } };
  let last = { notification: { request } };
  Notifications.getLastNotificationResponse.mockImplementation(() => last);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (last = null));
  const listener = jest.fn();

  gateway.onTap(listener)();
  gateway.onTap(listener)();

  expect(listener.mock.calls).toEqual([[{ alertId: '7', machineId: 'BL-42' }]]);
});

test('the background task asks for every 15 minutes, and tells the system how it went', async () => {
  defineBackgroundSync(jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false));
  await scheduleBackgroundSync();

  const [name, task] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await task(), await task()]).toEqual([1, 2]);
});
