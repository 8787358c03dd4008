import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DailyNotification, NotificationScheduler } from '../domain/notification-scheduler';
import { createExpoNotificationScheduler } from './expo-notification-scheduler';

// The real module cannot be loaded under the Android preset, so its enum values are repeated here.
// The mock has no push token function, so calling one fails the test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const removeListener = jest.fn();

const NOTIFICATION: DailyNotification = {
  id: 'reminder-1',
  horseId: 'horse-1',
  hour: 7,
  minute: 30,
  title: 'Bramble',
  body: 'Check the rug',
};

let scheduler: NotificationScheduler;
let lastResponse: Notifications.NotificationResponse | null;
let callOrder: string[];

function buildPermission(granted: boolean, iosStatus?: Notifications.IosAuthorizationStatus) {
  return {
    granted,
    status: granted ? 'granted' : 'denied',
    canAskAgain: false,
    ios: iosStatus === undefined ? undefined : { status: iosStatus },
  } as Notifications.NotificationPermissionsStatus;
}

/** Returns the request in the shape in which the current platform reads it back. */
function buildRequest(identifier: string | undefined, content: object) {
  const { hour, minute } = NOTIFICATION;
  const trigger = Platform.select<object>({
    ios: { type: 'calendar', repeats: true, dateComponents: { hour, minute } },
    android: { type: 'daily', hour, minute, channelId: 'reminders' },
  });
  return { identifier, content, trigger } as Notifications.NotificationRequest;
}

function buildResponse(data: object = { horseId: 'horse-1', hour: 7, minute: 30 }) {
  const request = buildRequest('reminder-1', { data });
  return { notification: { request } } as Notifications.NotificationResponse;
}

function emitTap(response: Notifications.NotificationResponse): void {
  lastResponse = response;
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.clearAllMocks();
  lastResponse = null;
  callOrder = [];
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  library.getPermissionsAsync.mockResolvedValue(buildPermission(false));
  library.setNotificationChannelAsync.mockImplementation(async (channelId, { name }) => {
    callOrder.push(`channel ${channelId} ${name}`);
    return null;
  });
  library.requestPermissionsAsync.mockImplementation(async () => {
    callOrder.push('prompt');
    return buildPermission(true);
  });
  library.scheduleNotificationAsync.mockImplementation(async () => {
    callOrder.push('schedule');
    return NOTIFICATION.id;
  });
  scheduler = createExpoNotificationScheduler({ channelName: 'Rug reminders' });
});

const EXPECTED_CHANNEL_CALLS = Platform.OS === 'android' ? ['channel reminders Rug reminders'] : [];

it('shows a notification that arrives in the foreground', async () => {
  const [handler] = library.setNotificationHandler.mock.lastCall ?? [];

  await expect(handler?.handleNotification(buildResponse().notification)).resolves.toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

describe('checkPermission', () => {
  it('never prompts', async () => {
    await expect(scheduler.checkPermission()).resolves.toBe(false);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('rereads the permission on every call', async () => {
    await scheduler.checkPermission();
    library.getPermissionsAsync.mockResolvedValue(buildPermission(true));

    await expect(scheduler.checkPermission()).resolves.toBe(true);
  });

  it('counts provisional authorization as allowed', async () => {
    library.getPermissionsAsync.mockResolvedValue(
      buildPermission(false, Notifications.IosAuthorizationStatus.PROVISIONAL),
    );

    await expect(scheduler.checkPermission()).resolves.toBe(true);
  });
});

describe('requestPermission', () => {
  it('prompts although the status is denied, as Android 13 reports before a prompt', async () => {
    await expect(scheduler.requestPermission()).resolves.toBe(true);
  });

  it('resolves to false after a refusal', async () => {
    library.requestPermissionsAsync.mockResolvedValue(buildPermission(false));

    await expect(scheduler.requestPermission()).resolves.toBe(false);
  });

  it('does not prompt when permission is granted', async () => {
    library.getPermissionsAsync.mockResolvedValue(buildPermission(true));

    await expect(scheduler.requestPermission()).resolves.toBe(true);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('creates the channel before the prompt, on Android only', async () => {
    await scheduler.requestPermission();

    expect(callOrder).toEqual([...EXPECTED_CHANNEL_CALLS, 'prompt']);
  });
});

describe('schedule', () => {
  it('passes a DAILY trigger and uses id as the identifier', async () => {
    await scheduler.schedule(NOTIFICATION);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        title: 'Bramble',
        body: 'Check the rug',
        data: { horseId: 'horse-1', hour: 7, minute: 30 },
      },
      trigger: { type: 'daily', hour: 7, minute: 30, channelId: 'reminders' },
    });
  });

  it('creates the channel first, on Android only', async () => {
    await scheduler.schedule(NOTIFICATION);

    expect(callOrder).toEqual([...EXPECTED_CHANNEL_CALLS, 'schedule']);
  });

  it('rejects when the library rejects', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Scheduling failure'));

    await expect(scheduler.schedule(NOTIFICATION)).rejects.toThrow('Scheduling failure');
  });
});

describe('cancel', () => {
  it('cancels by identifier', async () => {
    await scheduler.cancel('reminder-1');

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['reminder-1']]);
  });
});

describe('listScheduled', () => {
  it('returns what schedule was given', async () => {
    await scheduler.schedule(NOTIFICATION);
    library.getAllScheduledNotificationsAsync.mockResolvedValue(
      library.scheduleNotificationAsync.mock.calls.map(([{ identifier, content }]) =>
        buildRequest(identifier, content),
      ),
    );

    await expect(scheduler.listScheduled()).resolves.toEqual([NOTIFICATION]);
  });

  it('omits a notification without reminder data', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest('other', {})]);

    await expect(scheduler.listScheduled()).resolves.toEqual([]);
  });
});

describe('subscribeToTaps', () => {
  it('reports every tap on the same daily notification', () => {
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);

    emitTap(buildResponse());
    emitTap(buildResponse());

    expect(listener.mock.calls).toEqual([['horse-1'], ['horse-1']]);
  });

  it('reports the tap that launched the app once across subscriptions', () => {
    lastResponse = buildResponse();
    const listener = jest.fn();

    const unsubscribe = scheduler.subscribeToTaps(listener);
    unsubscribe();
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['horse-1']]);
  });

  it('clears the last response after a tap', () => {
    scheduler.subscribeToTaps(jest.fn());

    emitTap(buildResponse());

    expect(lastResponse).toBeNull();
  });

  it('ignores a tap without reminder data', () => {
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);

    emitTap(buildResponse({}));

    expect(listener).not.toHaveBeenCalled();
  });

  it('subscribes when getLastNotificationResponse is unavailable', () => {
    library.getLastNotificationResponse.mockImplementation(() => {
      throw new Error('getLastNotificationResponse is unavailable');
    });
    const listener = jest.fn();
    scheduler.subscribeToTaps(listener);

    emitTap(buildResponse());

    expect(listener).toHaveBeenCalledWith('horse-1');
  });

  it('removes the library listener on unsubscribe', () => {
    const unsubscribe = scheduler.subscribeToTaps(jest.fn());
    unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});
