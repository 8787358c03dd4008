import { useYard } from '@/features/verdict/application/use-yard';
import { useForecast, useYardDate } from '@/features/weather/application/use-weather';

import { computeWeek, type DayOutlook } from '../domain/compute-week';

export function useWeek(): readonly DayOutlook[] {
  const yard = useYard();
  const forecast = useForecast();
  const today = useYardDate();
  return forecast ? computeWeek(yard, forecast, today) : [];
}
