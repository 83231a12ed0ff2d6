import * as Notifications from 'expo-notifications';

import { createFakeAlertPlayer } from '@dev/fakes/fakeAlertPlayer';
import { createFakeLogger } from '@dev/fakes/fakeSystem';
import { describePlatform } from '@dev/testing/device/describePlatform';
import {
  createNotification,
  getScheduledRequests,
  mockNotificationPermission,
} from '@dev/testing/device/expoNotifications';

import { createNotifier } from './notifier';

jest.mock('expo-notifications');

const CONTENT = { title: 'Off route · 85 m', body: 'Head north-east', routeId: 'route-1' };
const ALL_SIGNALS = { sound: true, vibration: true };
const VIBRATION_ONLY = { sound: false, vibration: true };
const notifications = jest.mocked(Notifications);

function createContext() {
  const services = { alertPlayer: createFakeAlertPlayer(), logger: createFakeLogger() };
  return { ...services, notifier: createNotifier(services) };
}

/** Returns the settings with which the channel of the first request was created. */
function getRequestChannel() {
  const [{ trigger }] = getScheduledRequests();
  return new Map(notifications.setNotificationChannelAsync.mock.calls).get(
    trigger?.channelId ?? '',
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('an off-route alert', () => {
  test('is time sensitive and carries its text and route', async () => {
    await createContext().notifier.presentOffRouteAlert(CONTENT, ALL_SIGNALS);

    expect(getScheduledRequests()[0].content).toMatchObject({
      title: 'Off route · 85 m',
      body: 'Head north-east',
      data: { routeId: 'route-1' },
      interruptionLevel: 'timeSensitive',
    });
  });

  test('has a mute action that does not open the app', async () => {
    await createContext().notifier.presentOffRouteAlert(CONTENT, ALL_SIGNALS);

    const { categoryIdentifier } = getScheduledRequests()[0].content;
    const muteAction = { buttonTitle: 'Mute for 5 min', options: { opensAppToForeground: false } };
    expect(notifications.setNotificationCategoryAsync.mock.calls).toMatchObject([
      [categoryIdentifier, [muteAction]],
    ]);
  });

  test('replaces the previous one', async () => {
    const { notifier } = createContext();

    await notifier.presentOffRouteAlert(CONTENT, ALL_SIGNALS);
    await notifier.presentOffRouteAlert({ ...CONTENT, title: 'Off route · 140 m' }, ALL_SIGNALS);

    const identifiers = getScheduledRequests().map((request) => request.identifier);
    expect(identifiers).toEqual(['offRoute', 'offRoute']);
  });

  describePlatform('android', () => {
    const pattern = [0, 400, 250, 400, 250, 400];

    test.each([
      [ALL_SIGNALS, 'off_route.wav', pattern],
      [{ sound: true, vibration: false }, 'off_route.wav', null],
      [VIBRATION_ONLY, null, pattern],
      [{ sound: false, vibration: false }, null, null],
    ])(
      'with %j uses a channel that has those signals',
      async (signals, sound, vibrationPattern) => {
        await createContext().notifier.presentOffRouteAlert(CONTENT, signals);

        expect(getRequestChannel()).toMatchObject({
          sound,
          vibrationPattern,
          enableVibrate: signals.vibration,
        });
      },
    );

    test('uses a high-importance channel on the alarm stream', async () => {
      await createContext().notifier.presentOffRouteAlert(CONTENT, ALL_SIGNALS);

      expect(getRequestChannel()).toMatchObject({
        importance: Notifications.AndroidImportance.HIGH,
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      });
    });

    test('leaves both signals to the notification', async () => {
      const { notifier, alertPlayer } = createContext();

      await notifier.presentOffRouteAlert(CONTENT, ALL_SIGNALS);

      const [{ content }] = getScheduledRequests();
      expect(content).toMatchObject({ sound: 'off_route.wav', vibrate: pattern });
      expect(alertPlayer.playedAlerts).toEqual([]);
    });
  });

  describePlatform('ios', () => {
    test('sounds through the audio player and not through the notification', async () => {
      const { notifier, alertPlayer } = createContext();

      await notifier.presentOffRouteAlert(CONTENT, ALL_SIGNALS);

      expect(alertPlayer.playedAlerts).toEqual([ALL_SIGNALS]);
      expect(getScheduledRequests()[0].content.sound).toBe(false);
    });

    test('falls back to the notification sound when playback fails', async () => {
      const { notifier, alertPlayer } = createContext();
      jest.spyOn(alertPlayer, 'playOffRouteAlert').mockRejectedValue(new Error('Session is busy'));

      await notifier.presentOffRouteAlert(CONTENT, ALL_SIGNALS);

      expect(getScheduledRequests()[0].content.sound).toBe('off_route.wav');
    });

    test('with vibration only has a silent sound, which makes the system vibrate', async () => {
      await createContext().notifier.presentOffRouteAlert(CONTENT, VIBRATION_ONLY);

      expect(getScheduledRequests()[0].content.sound).toBe('silence.wav');
    });
  });
});

describe('the arrival notification', () => {
  test('has no sound and no vibration', async () => {
    await createContext().notifier.presentArrival(CONTENT);

    const [{ content }] = getScheduledRequests();
    expect(content.sound).toBe(false);
    expect(content).not.toHaveProperty('vibrate');
  });

  describePlatform('android', () => {
    test('uses a low-importance channel', async () => {
      await createContext().notifier.presentArrival(CONTENT);

      expect(getRequestChannel()?.importance).toBe(Notifications.AndroidImportance.LOW);
    });
  });
});

describe('the watchdog', () => {
  test('is scheduled with the system, with its own sound', async () => {
    await createContext().notifier.scheduleWatchdog(CONTENT, ALL_SIGNALS, 180_000);

    expect(getScheduledRequests()).toMatchObject([
      { content: { sound: 'off_route.wav' }, trigger: { type: 'timeInterval', seconds: 180 } },
    ]);
  });

  test('is removed by a cancellation whether scheduled or presented', async () => {
    const { notifier } = createContext();
    await notifier.scheduleWatchdog(CONTENT, ALL_SIGNALS, 180_000);

    await notifier.cancelNotification('watchdog');

    const [{ identifier }] = getScheduledRequests();
    expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(identifier);
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier);
  });

  test('is not scheduled after a cancellation that follows immediately', async () => {
    const { notifier } = createContext();

    await Promise.all([
      notifier.scheduleWatchdog(CONTENT, ALL_SIGNALS, 180_000),
      notifier.cancelNotification('watchdog'),
    ]);

    const [scheduleOrder] = notifications.scheduleNotificationAsync.mock.invocationCallOrder;
    const [cancelOrder] = notifications.cancelScheduledNotificationAsync.mock.invocationCallOrder;
    expect(scheduleOrder).toBeLessThan(cancelOrder);
  });

  test('is presented with sound in the foreground too', async () => {
    createContext();
    const [handler] = notifications.setNotificationHandler.mock.calls[0];

    const behavior = await handler?.handleNotification(createNotification({}));

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describePlatform('android', () => {
  test('creates the channels before it requests permission', async () => {
    mockNotificationPermission('undetermined');

    await createContext().notifier.requestAccess();

    const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(requestOrder);
  });
});
