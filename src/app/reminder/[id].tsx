import { useLocalSearchParams } from 'expo-router';

import { ProModalGate } from '@/features/billing/presentation/upgrade-prompt';
import { ReminderEditorScreen } from '@/features/reminders/presentation/reminder-editor-screen';

export default function EditReminderRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProModalGate feature="reminders">
      <ReminderEditorScreen key={id} reminderId={id} />
    </ProModalGate>
  );
}
