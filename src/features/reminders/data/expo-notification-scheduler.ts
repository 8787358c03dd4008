import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { DailyNotification, NotificationScheduler } from '../domain/notification-scheduler';

const CHANNEL_ID = 'reminders';

/** Repeats the time because iOS and Android return a daily trigger in different shapes. */
const notificationDataSchema = z.object({ horseId: z.string(), hour: z.int(), minute: z.int() });

/** `channelName` is shown in Android's notification settings. */
export function createExpoNotificationScheduler({
  channelName,
}: {
  channelName: string;
}): NotificationScheduler {
  // Without a handler, nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    checkPermission,
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createAndroidChannel(channelName);
      if (await checkPermission()) return true;
      return isAllowed(await Notifications.requestPermissionsAsync());
    },
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(parseRequest).filter((notification) => notification !== null);
    },
    async schedule({ id, horseId, hour, minute, title, body }) {
      await createAndroidChannel(channelName);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { horseId, hour, minute } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          hour,
          minute,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    subscribeToTaps,
  };
}

async function checkPermission(): Promise<boolean> {
  return isAllowed(await Notifications.getPermissionsAsync());
}

function isAllowed({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean {
  return granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

async function createAndroidChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function parseRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): DailyNotification | null {
  const { data } = notificationDataSchema.safeParse(content.data);
  if (!data) return null;
  return { id: identifier, ...data, title: content.title ?? '', body: content.body ?? '' };
}

function subscribeToTaps(listener: (horseId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // The library keeps the last response, so the next subscriber would receive it again.
    Notifications.clearLastNotificationResponse();
    const notification = parseRequest(response.notification.request);
    if (notification) listener(notification.horseId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = findLaunchResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** The library throws where the call is unavailable, which must not stop the app from starting. */
function findLaunchResponse(): Notifications.NotificationResponse | null {
  try {
    return Notifications.getLastNotificationResponse();
  } catch {
    return null;
  }
}
