import { useLocalSearchParams } from 'expo-router';

import { HorseEditorScreen } from '@/features/horse-management/presentation/horse-editor-screen';

export default function EditHorseRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HorseEditorScreen key={id} horseId={id} />;
}
