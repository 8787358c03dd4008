import { ProModalGate } from '@/features/billing/presentation/upgrade-prompt';
import { ReminderEditorScreen } from '@/features/reminders/presentation/reminder-editor-screen';

export default function NewReminderRoute() {
  return (
    <ProModalGate feature="reminders">
      <ReminderEditorScreen />
    </ProModalGate>
  );
}
