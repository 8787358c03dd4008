import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useReportWriteFailure } from '@/components/form/use-report-write-failure';
import { ThemedText } from '@/components/ui/themed-text';
import { Column, Row } from '@/components/ui/layout';
import { listRowStyles } from '@/components/ui/list-row';
import { Toggle } from '@/components/ui/switch-row';
import { Touchable } from '@/components/ui/touchable';
import type { Horse } from '@/features/horses/domain/horse';
import { HorseAvatar } from '@/illustrations/horse';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { useRequestNotificationPermission } from '../application/use-notification-permission';
import { useSaveReminder } from '../application/use-reminders';
import type { Reminder } from '../domain/reminder';
import { useNextOccurrenceText } from './use-next-occurrence-text';

export function ReminderRow({ reminder, horse }: Readonly<{ reminder: Reminder; horse: Horse }>) {
  const { reminders: text } = useCatalog();
  const { formatTimeOfDay } = useDateFormats();
  const saveReminder = useSaveReminder();
  const permissionRequest = useRequestNotificationPermission();
  const reportWriteFailure = useReportWriteFailure();
  const nextOccurrence = useNextOccurrenceText(reminder.timeLocal);
  const time = formatTimeOfDay(reminder.timeLocal);
  const task = `${text.types[reminder.type]} · ${horse.name}`;

  function setEnabled(enabled: boolean) {
    saveReminder.mutate({ ...reminder, enabled }, { onError: reportWriteFailure });
    if (enabled) permissionRequest.mutate();
  }

  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => router.navigate(`/reminder/${reminder.id}`)}
        style={[listRowStyles.row, styles.details]}
      >
        <HorseAvatar coatColor={horse.coatColor} size={48} />
        <Column isFlexible>
          <ThemedText variant="title" color={reminder.enabled ? 'text' : 'textSecondary'}>
            {time}
          </ThemedText>
          <ThemedText variant="label">{task}</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {reminder.enabled ? nextOccurrence : text.off}
          </ThemedText>
        </Column>
      </Touchable>
      <Toggle
        label={text.formatSwitchLabel(`${time}, ${task}`)}
        // A switch is controlled, so it would revert while the write is pending.
        value={saveReminder.isPending ? saveReminder.variables.enabled : reminder.enabled}
        onChange={setEnabled}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.lg },
  details: { flex: 1, paddingRight: 0 },
});
