import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { ChoiceField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { useEditedRecord } from '@/components/form/use-edited-record';
import { RefusalScreen } from '@/components/screen/refusal-screen';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { TimePicker } from '@/components/ui/time-picker';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import { useStoredHorses } from '@/features/horses/application/use-horses';
import { HorseSwitcher } from '@/features/horses/presentation/horse-switcher';
import { useCatalog } from '@/localization/messages-context';

import { useRequestNotificationPermission } from '../application/use-notification-permission';
import { useDeleteReminder, useReminders, useSaveReminder } from '../application/use-reminders';
import { MAX_REMINDER_COUNT, REMINDER_TYPES, reminderSchema } from '../domain/reminder';
import { useNextOccurrenceText } from './use-next-occurrence-text';

const DEFAULT_TIME = '17:00';

const formSchema = reminderSchema.pick({ horseId: true, type: true, timeLocal: true });

type FormValues = z.infer<typeof formSchema>;

/** `reminderId` is undefined for a new reminder. */
export function ReminderEditorScreen({ reminderId }: Readonly<{ reminderId?: string }>) {
  const { horses: horseText, reminders: text } = useCatalog();
  const horses = useStoredHorses();
  const selectedHorse = useSelectedHorse();
  const saveReminder = useSaveReminder();
  const deleteReminder = useDeleteReminder();
  const permissionRequest = useRequestNotificationPermission();
  const edited = useEditedRecord(useReminders(), reminderId);
  const { id, record: reminder } = edited;

  const form = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: reminder ?? {
      horseId: selectedHorse?.id,
      type: 'flip',
      timeLocal: DEFAULT_TIME,
    },
  });
  const { control } = form;
  const timeLocal = useWatch({ control, name: 'timeLocal' });
  const nextOccurrence = useNextOccurrenceText(timeLocal);
  const enabled = reminder?.enabled ?? true;

  async function saveValues(values: FormValues) {
    await saveReminder.mutateAsync({ ...values, id, notificationId: id, enabled });
    if (enabled) permissionRequest.mutate();
  }

  if (edited.isMissing) return <RefusalScreen />;
  if (!selectedHorse)
    return <RefusalScreen title={horseText.emptyTitle} body={horseText.emptyBody} />;
  if (!reminder && edited.initialRecordCount >= MAX_REMINDER_COUNT) {
    return (
      <RefusalScreen title={text.limitTitle} body={text.formatLimitBody(MAX_REMINDER_COUNT)} />
    );
  }
  return (
    <FormScreen
      title={reminder ? text.editTitle : text.newTitle}
      form={form}
      onSave={saveValues}
      deletion={
        reminder && {
          label: text.deleteReminder,
          confirmation: { title: text.deleteTitle, message: text.deleteBody },
          onDelete: () => deleteReminder.mutateAsync(id),
        }
      }
    >
      <RowGroup>
        <Controller
          control={control}
          name="timeLocal"
          render={({ field: { value, onChange } }) => (
            <ListRow
              title={text.time}
              subtitle={enabled ? nextOccurrence : text.off}
              trailing={<TimePicker label={text.time} value={value} onChange={onChange} />}
            />
          )}
        />
      </RowGroup>
      <ChoiceField
        control={control}
        name="type"
        label={text.type}
        minTileWidth={260}
        options={REMINDER_TYPES.map((type) => ({
          value: type,
          label: text.types[type],
          description: text.typeDescriptions[type],
        }))}
      />
      <Section title={text.horse}>
        <Controller
          control={control}
          name="horseId"
          render={({ field: { value, onChange } }) => (
            <HorseSwitcher horses={horses} selectedId={value} onSelect={onChange} />
          )}
        />
      </Section>
    </FormScreen>
  );
}
