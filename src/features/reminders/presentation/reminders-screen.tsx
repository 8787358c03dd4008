import { router } from 'expo-router';
import { Platform } from 'react-native';

import { CardSectionList } from '@/components/screen/card-section-list';
import { Screen, ScrollContent } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconText } from '@/components/ui/icon-text';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { UpgradePrompt } from '@/features/billing/presentation/upgrade-prompt';
import { useStoredHorses } from '@/features/horses/application/use-horses';
import { NoHorseState } from '@/features/horses/presentation/no-horse-state';
import { useCatalog } from '@/localization/messages-context';

import { useReminders } from '../application/use-reminders';
import { NotificationNotice } from './notification-notice';
import { ReminderRow } from './reminder-row';

function openNewReminder() {
  router.navigate('/reminder/new');
}

export function RemindersScreen() {
  const { tabs, reminders: text } = useCatalog();
  const isPro = useIsPro();
  const hasReminders = useReminders().length > 0;

  return (
    <Screen
      title={text.title}
      backLabel={tabs.settings}
      actions={
        isPro &&
        hasReminders && (
          <Button isCompact icon="add" accessibilityLabel={text.add} onPress={openNewReminder} />
        )
      }
    >
      {isPro ? <ReminderList /> : <UpgradePrompt feature="reminders" />}
    </Screen>
  );
}

function ReminderList() {
  const { reminders: text } = useCatalog();
  const reminders = useReminders();
  const horses = useStoredHorses();

  if (horses.length === 0) return <NoHorseState />;
  if (reminders.length === 0) {
    return (
      <ScrollContent>
        <NotificationNotice hasReminders={false} />
        <EmptyState
          scene={{ sky: 'night', coatColor: 'dun' }}
          title={text.emptyTitle}
          body={text.emptyBody}
        >
          <Button icon="add" label={text.add} onPress={openNewReminder} />
        </EmptyState>
      </ScrollContent>
    );
  }

  const rows = horses
    .flatMap((horse) =>
      reminders
        .filter(({ horseId }) => horseId === horse.id)
        .map((reminder) => ({ reminder, horse })),
    )
    .sort((first, second) => first.reminder.timeLocal.localeCompare(second.reminder.timeLocal));
  return (
    <CardSectionList
      header={<NotificationNotice hasReminders />}
      sections={[{ key: 'reminders', title: text.repeatsDaily, data: rows }]}
      getKey={({ reminder }) => reminder.id}
      renderRow={(row) => <ReminderRow {...row} />}
      footer={
        Platform.OS === 'android' ? <IconText icon="clock" text={text.exactAlarmHint} /> : undefined
      }
    />
  );
}
