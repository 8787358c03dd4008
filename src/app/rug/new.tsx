import { useLocalSearchParams } from 'expo-router';

import { ProModalGate } from '@/features/billing/presentation/upgrade-prompt';
import { RugEditorScreen } from '@/features/wardrobe/presentation/rug-editor-screen';

export default function NewRugRoute() {
  const { templateId } = useLocalSearchParams<{ templateId?: string }>();
  return (
    <ProModalGate feature="wardrobe">
      <RugEditorScreen templateId={templateId} />
    </ProModalGate>
  );
}
