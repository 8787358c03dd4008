import { router } from 'expo-router';

import { useConfirm } from '@/components/form/use-confirm';
import { Screen, ScrollContent } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconText } from '@/components/ui/icon-text';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useShowToast } from '@/components/ui/toast';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { ProStatusGroup } from '@/features/billing/presentation/pro-status-group';
import { useReminders } from '@/features/reminders/application/use-reminders';
import { useRugs } from '@/features/wardrobe/application/use-rugs';
import { usePlaceLabel } from '@/features/weather/presentation/use-place-label';
import { useCatalog } from '@/localization/messages-context';

import { useDeleteAllData } from '../application/use-delete-all-data';
import { RegionalPreferencesCard } from './regional-preferences-card';

export function SettingsScreen() {
  const {
    comfortGuide,
    common,
    place,
    privacy,
    reminders,
    settings: text,
    wardrobe,
  } = useCatalog();
  const isPro = useIsPro();
  const placeLabel = usePlaceLabel();
  const rugCount = useRugs().length;
  const reminderCount = useReminders().length;

  return (
    <Screen title={text.title}>
      <ScrollContent>
        <ProStatusGroup />
        <Section title={text.yardHeading}>
          <RowGroup>
            <ListRow
              leading={<Icon name="pin" color="primary" />}
              title={place.title}
              subtitle={placeLabel}
              onPress={() => router.navigate('/place')}
            />
            <ListRow
              leading={<Icon name="rug" color="primary" />}
              title={wardrobe.title}
              subtitle={isPro ? text.formatRugCount(rugCount) : text.requiresPro}
              onPress={() => router.navigate('/settings/wardrobe')}
            />
            <ListRow
              leading={<Icon name="bell" color="primary" />}
              title={reminders.title}
              subtitle={isPro ? text.formatReminderCount(reminderCount) : text.requiresPro}
              onPress={() => router.navigate('/settings/reminders')}
            />
          </RowGroup>
        </Section>
        <Section title={text.unitsHeading}>
          <RegionalPreferencesCard />
        </Section>
        <Section title={text.aboutHeading}>
          <RowGroup>
            <ListRow
              leading={<Icon name="hand" color="primary" />}
              title={comfortGuide.title}
              onPress={() => router.navigate('/comfort-guide')}
            />
            <ListRow
              leading={<Icon name="lock" color="primary" />}
              title={privacy.title}
              onPress={() => router.navigate('/settings/privacy')}
            />
          </RowGroup>
        </Section>
        <IconText icon="info" text={common.disclaimer} />
        <DeleteAllDataButton />
      </ScrollContent>
    </Screen>
  );
}

function DeleteAllDataButton() {
  const { settings: text } = useCatalog();
  const askConfirmation = useConfirm();
  const deleteAllData = useDeleteAllData();
  const showToast = useShowToast();

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: text.deleteAllTitle,
      message: text.deleteAllBody,
      confirmLabel: text.deleteAllConfirm,
    });
    if (!isConfirmed) return;
    deleteAllData.mutate(undefined, {
      onError: () => showToast({ message: text.deleteAllFailed }),
    });
  }

  return (
    <Button
      variant="danger"
      icon="delete"
      label={text.deleteAll}
      isBusy={deleteAllData.isPending}
      onPress={confirmDeletion}
    />
  );
}
