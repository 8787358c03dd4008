import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ChoiceField, NumberField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/form-screen';
import { useEditedRecord } from '@/components/form/use-edited-record';
import { ModalScreen } from '@/components/screen/modal-screen';
import { RefusalScreen } from '@/components/screen/refusal-screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Icon } from '@/components/ui/icon';
import { PastDatePicker } from '@/components/ui/past-date-picker';
import { SpreadRow } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useShowToast } from '@/components/ui/toast';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import type { Horse } from '@/features/horses/domain/horse';
import { useRugs } from '@/features/wardrobe/application/use-rugs';
import { RugSelectionField } from '@/features/wardrobe/presentation/rug-selection-field';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { useDeleteLogEntry, useLog, useSaveLogEntry } from '../application/use-log';
import { createLogEntry, type LogEntryValues } from '../domain/create-log-entry';
import { FEEDBACK_VALUES, MAX_LOG_ENTRY_COUNT, type LogEntry } from '../domain/log-entry';
import { FEEDBACK_ICONS } from './log-entry-row';
import { UnloadedLog } from './unloaded-log';
import { useDescribeOffset } from './use-describe-offset';
import { useLogEntryForm } from './use-log-entry-form';

/** `entryId` is undefined for a new entry. */
type LogEntryScreenProps = Readonly<{ entryId?: string }>;

export function LogEntryScreen({ entryId }: LogEntryScreenProps) {
  // Fixed while the form is open, because a notification tap can change the selection.
  const [horse] = useState(useSelectedHorse());
  return horse ? <LogEntryLoader horse={horse} entryId={entryId} /> : <RefusalScreen />;
}

function LogEntryLoader({ horse, entryId }: LogEntryScreenProps & Readonly<{ horse: Horse }>) {
  const { log: text } = useCatalog();
  const log = useLog(horse.id);
  if (log.entries) return <LogEntryForm horse={horse} entries={log.entries} entryId={entryId} />;
  return (
    <ModalScreen title={text.title}>
      <UnloadedLog log={log} />
    </ModalScreen>
  );
}

type LogEntryFormProps = LogEntryScreenProps &
  Readonly<{ horse: Horse; entries: readonly LogEntry[] }>;

function LogEntryForm({ horse, entries, entryId }: LogEntryFormProps) {
  const { log: text } = useCatalog();
  const rugs = useRugs();
  const saveEntry = useSaveLogEntry();
  const deleteEntry = useDeleteLogEntry();
  const showToast = useShowToast();
  const describeOffset = useDescribeOffset();
  const { id, record: entry, isMissing, initialRecordCount } = useEditedRecord(entries, entryId);
  const { form, feelsLikeRule } = useLogEntryForm(horse, entry);
  const { control } = form;

  function confirmChange(outcome: string, offsetC: number) {
    showToast({ message: `${outcome} ${describeOffset(horse.name, offsetC).summary}.` });
  }

  async function saveValues(values: LogEntryValues) {
    const nextEntry = createLogEntry(values, { id, horse, rugs, existing: entry });
    confirmChange(text.saved, await saveEntry.mutateAsync(nextEntry));
  }

  if (isMissing) return <RefusalScreen />;
  if (!entry && initialRecordCount >= MAX_LOG_ENTRY_COUNT) {
    return (
      <RefusalScreen title={text.limitTitle} body={text.formatLimitBody(MAX_LOG_ENTRY_COUNT)} />
    );
  }
  return (
    <FormScreen
      title={entry ? text.editTitle : text.newTitle}
      form={form}
      onSave={saveValues}
      deletion={
        entry && {
          label: text.deleteEntry,
          confirmation: { title: text.deleteTitle, message: text.deleteBody },
          onDelete: async () => confirmChange(text.deleted, await deleteEntry.mutateAsync(entry)),
        }
      }
    >
      <ChoiceField
        control={control}
        name="feedback"
        label={text.formatFeedbackQuestion(horse.name)}
        minTileWidth={94}
        options={FEEDBACK_VALUES.map((value) => ({
          value,
          label: text.feedbacks[value],
          picture: <Icon name={FEEDBACK_ICONS[value]} size={40} color="primary" />,
        }))}
      />
      <RowGroup>
        <SpreadRow style={styles.dateRow}>
          <ThemedText variant="bodyStrong">{text.date}</ThemedText>
          <Controller
            control={control}
            name="date"
            render={({ field: { value, onChange } }) => (
              <PastDatePicker value={value} onChange={onChange} label={text.date} />
            )}
          />
        </SpreadRow>
        <NumberField
          control={control}
          name="feelsLikeC"
          label={text.feelsLike}
          hint={text.feelsLikeHint}
          rule={feelsLikeRule}
        />
      </RowGroup>
      <Section title={text.rug}>
        <Controller
          control={control}
          name="rug"
          render={({ field: { value, onChange } }) => (
            <RugSelectionField value={value} onChange={onChange} rugs={rugs} />
          )}
        />
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  dateRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
