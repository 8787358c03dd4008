import { useLocalSearchParams } from 'expo-router';

import { ProModalGate } from '@/features/billing/presentation/upgrade-prompt';
import { ForecastDayScreen } from '@/features/forecast/presentation/forecast-day-screen';

export default function ForecastDayRoute() {
  const { date, horseId } = useLocalSearchParams<{ date?: string; horseId?: string }>();
  return (
    <ProModalGate feature="forecast">
      <ForecastDayScreen date={date} horseId={horseId} />
    </ProModalGate>
  );
}
