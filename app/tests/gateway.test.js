import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { defineBackgroundSync, scheduleBackgroundSync } from '../platform/backgroundTask';
import gateway from '../platform/notificationGateway';

jest.mock('expo-notifications', () => require('./support/systemNotifications'));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const { system } = jest.requireMock('expo-notifications');
const onAndroid = Platform.OS === 'android' ? describe : () => {};
const alert = (id) => ({
  id,
  machineId: 'BL-42',
  message: 'Store #1234: 1 flavor just expired',
  body: 'Mocha\nCorner Mart · 12 Main St · BL-42',
});
const trayIds = async () => (await gateway.showing()).map(({ id }) => id);

/** Lets time pass until the gateway has its answer. */
async function outcomeOf(call) {
  const settled = Promise.allSettled([call]);
  await jest.advanceTimersByTimeAsync(10_000);
  return (await settled)[0].status;
}

beforeEach(() => {
  jest.useFakeTimers();
  system.reset();
  AppState.currentState = 'active';
});

test("a notification has the alert's ID, its place and its tone, and shows in the foreground", async () => {
  await gateway.deliver(alert('7'), 'critical');

  expect(system.rung).toMatchObject([
    {
      identifier: '7',
      content: {
        title: 'Store #1234: 1 flavor just expired',
        body: 'Mocha\nCorner Mart · 12 Main St · BL-42',
        sound: 'critical.wav',
      },
    },
  ]);
});

test('critical alerts are time-sensitive, and routine ones are not', async () => {
  await gateway.deliver(alert('1'), 'critical');
  await gateway.deliver(alert('2'), 'routine');
  const levels = system.rung.map(({ content }) => content.interruptionLevel);
  expect(levels).toEqual(['timeSensitive', 'active']);
});

test.each(['active', 'background'])('%s: 60 unread alerts all ring', async (state) => {
  AppState.currentState = state;
  await gateway.deliver(alert('critical'), 'critical');
  for (let id = 1; id < 60; id++) await gateway.deliver(alert(`${id}`), 'routine');

  expect(system.rung).toHaveLength(60);
  expect(await trayIds()).toEqual(expect.arrayContaining(['critical', '59']));
  expect(await trayIds()).not.toContain('1');
});

test('one that the busy app let the system drop is posted again, and rings once', async () => {
  system.lateAnswers = 1;
  expect(await outcomeOf(gateway.deliver(alert('1'), 'critical'))).toBe('fulfilled');
  expect(system.rung).toHaveLength(1);
});

test('one that the system keeps dropping is not called delivered', async () => {
  system.lateAnswers = Infinity;
  expect(await outcomeOf(gateway.deliver(alert('1'), 'critical'))).toBe('rejected');
  expect(system.rung).toEqual([]);
});

test('one that is posted as the app leaves the screen rings once', async () => {
  system.beforePosting = () => (AppState.currentState = 'background');
  expect(await outcomeOf(gateway.deliver(alert('1'), 'critical'))).toBe('fulfilled');
  expect(system.rung).toHaveLength(1);
});

test('the sound test is a real notification, and says why it cannot ring', async () => {
  await gateway.playTone('critical');
  expect(system.rung).toMatchObject([{ content: { title: 'Sound test', sound: 'critical.wav' } }]);

  system.permissions = { status: 'denied' };
  await expect(gateway.playTone('routine')).rejects.toThrow('Turn on notifications first.');
});

test.each([
  [{}, []],
  [{ android: { interruptionFilter: 1 }, ios: { allowsSound: true, allowsAlert: true } }, []],
  [{ android: { interruptionFilter: 2 } }, [/^Do Not Disturb/]],
  [{ ios: { allowsSound: false, allowsAlert: false } }, [/^Sounds/, /^Banners/]],
])('the settings %j are told as obstacles', async (settings, expected) => {
  system.permissions = { status: 'granted', ...settings };
  expect(await gateway.obstacles()).toEqual(expected.map((text) => expect.stringMatching(text)));
});

onAndroid('on Android', () => {
  const { NONE, LOW } = Notifications.AndroidImportance;

  test('field fault: a critical alert, then a warning, use two channels and two sounds', async () => {
    await gateway.deliver(alert('1'), 'critical');
    await gateway.deliver(alert('2'), 'routine');

    const sounds = system.rung.map(({ trigger }) => system.channels.get(trigger.channelId).sound);
    expect(sounds).toEqual(['critical.wav', 'routine.wav']);
  });

  test('a channel that the user switched off is a refusal, and a silent one is told', async () => {
    await gateway.requestPermission();
    system.channels.get('routine-v1').importance = NONE;
    system.channels.get('critical-v1').importance = LOW;

    await expect(gateway.deliver(alert('1'), 'routine')).rejects.toThrow(/switched off/);
    expect(system.rung).toEqual([]);
    expect(await gateway.obstacles()).toEqual([
      "Critical alerts are set to silent in the system's settings.",
      "Routine alerts are switched off in the system's settings.",
    ]);
  });

  test('what ntfy has rung is shown without a sound', async () => {
    await gateway.deliver({ ...alert('1'), toldBy: 'ntfy' }, 'critical');
    const channel = system.channels.get(system.rung[0].trigger.channelId);
    expect(channel).toMatchObject({ importance: LOW, sound: null });
  });

  test('the channels exist before permission is asked for', async () => {
    await gateway.requestPermission();
    expect(system.channelsWhenAsked).toBe(2);
  });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the permission %j is %s', async (reply, expected) => {
  system.permissions = reply;
  expect(await gateway.permission()).toBe(expected);
});

test('the tap that started the app is reported once, with its summary', async () => {
  await gateway.deliver({ ...alert('7'), summaryId: 'n7' }, 'critical');
  system.lastResponse = { notification: system.tray.get('7') };
  const listener = jest.fn();

  gateway.onTap(listener)();
  gateway.onTap(listener)();

  expect(listener.mock.calls).toMatchObject([[{ id: '7', machineId: 'BL-42', summaryId: 'n7' }]]);
});

test('the background task asks for every 15 minutes, and tells the system how it went', async () => {
  defineBackgroundSync(jest.fn().mockResolvedValueOnce(true).mockResolvedValueOnce(false));
  await scheduleBackgroundSync();

  const [name, task] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect([await task(), await task()]).toEqual([1, 2]);
});
