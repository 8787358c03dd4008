import { useDateFormats } from '@/localization/date-formats-context';

import { useWeatherContext } from '../application/use-weather';

/** Returns a formatter for forecast times, which are local to the forecast location. */
export function useFormatYardTime(): (timeMs: number) => string {
  const { formatTime } = useDateFormats();
  const { utcOffsetSeconds } = useWeatherContext().clock;
  return (timeMs) => formatTime(timeMs, utcOffsetSeconds);
}
