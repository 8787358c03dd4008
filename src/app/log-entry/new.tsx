import { ProModalGate } from '@/features/billing/presentation/upgrade-prompt';
import { LogEntryScreen } from '@/features/log/presentation/log-entry-screen';

export default function NewLogEntryRoute() {
  return (
    <ProModalGate feature="log">
      <LogEntryScreen />
    </ProModalGate>
  );
}
