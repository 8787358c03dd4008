import { useLocalSearchParams } from 'expo-router';

import { ProModalGate } from '@/features/billing/presentation/upgrade-prompt';
import { RugEditorScreen } from '@/features/wardrobe/presentation/rug-editor-screen';

export default function EditRugRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ProModalGate feature="wardrobe">
      <RugEditorScreen key={id} rugId={id} />
    </ProModalGate>
  );
}
