import { useLocalSearchParams } from 'expo-router';

import { PlaceScreen } from '@/features/weather/presentation/place-screen';

export default function PlaceRoute() {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  return <PlaceScreen startsWithFixedPlace={mode === 'manual'} />;
}
