import { openSettings } from 'expo-linking';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useCatalog } from '@/localization/messages-context';

import {
  useHasNotificationPermission,
  useRequestNotificationPermission,
} from '../application/use-notification-permission';
import { useHasSyncFailed, useSyncNotifications } from '../application/use-notification-sync';

/** Explains whatever is keeping reminders from being delivered. */
export function NotificationNotice({ hasReminders }: Readonly<{ hasReminders: boolean }>) {
  const { common, reminders: text } = useCatalog();
  const hasPermission = useHasNotificationPermission();
  const permissionRequest = useRequestNotificationPermission();
  const hasSyncFailed = useHasSyncFailed();
  const syncNotifications = useSyncNotifications();

  if (hasPermission === false) {
    // Saving a reminder requests permission, so having one without it implies a refusal.
    const wasRefused = hasReminders || permissionRequest.data === false;
    return wasRefused ? (
      <Notice tone="warning" icon="bellOff" title={text.deniedTitle} body={text.deniedBody}>
        <Button variant="surface" isCompact label={common.openSettings} onPress={openSettings} />
      </Notice>
    ) : (
      <Notice tone="neutral" icon="bell" body={text.permissionPrompt}>
        <Button
          variant="surface"
          isCompact
          label={text.allowNotifications}
          onPress={permissionRequest.mutate}
        />
      </Notice>
    );
  }

  if (!hasSyncFailed) return null;
  return (
    <Notice tone="danger" icon="error" body={text.scheduleFailed}>
      <Button variant="surface" isCompact label={common.retry} onPress={syncNotifications} />
    </Notice>
  );
}
