import { useLocalSearchParams } from 'expo-router';

import { ProModalGate } from '@/features/billing/presentation/upgrade-prompt';
import { LogEntryScreen } from '@/features/log/presentation/log-entry-screen';

export default function EditLogEntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProModalGate feature="log">
      <LogEntryScreen key={id} entryId={id} />
    </ProModalGate>
  );
}
