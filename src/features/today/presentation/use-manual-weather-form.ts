import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useUnits } from '@/features/preferences/application/use-units';
import { createMeasurementField } from '@/features/preferences/presentation/measurement-field';
import { useActiveWeather } from '@/features/weather/application/use-weather';
import { isWetWeather, SUN_LEVELS } from '@/features/weather/domain/weather-conditions';
import { TEMPERATURE_RANGE_C, WIND_RANGE_KMH } from '@/features/weather/domain/weather-reading';
import { useCatalog } from '@/localization/messages-context';

/** The starting point of the steppers when there has never been a reading. */
const INITIAL_WEATHER = { tempC: 5, overnightLowC: 0, windKmh: 0 };

/** A form prefilled from the weather that Today shows. */
export function useManualWeatherForm() {
  const messages = useCatalog();
  const { tempUnit, windUnit } = useUnits();
  const weather = useActiveWeather();
  const conditions = weather?.conditions;

  const temperature = createMeasurementField(TEMPERATURE_RANGE_C, tempUnit, messages);
  const wind = createMeasurementField(WIND_RANGE_KMH, windUnit, messages);
  const schema = z.object({
    tempC: temperature.schema,
    overnightLowC: temperature.schema,
    windKmh: wind.schema,
    raining: z.boolean(),
    sun: z.enum(SUN_LEVELS),
  });

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      tempC: temperature.formatInput(conditions?.tempC ?? INITIAL_WEATHER.tempC),
      overnightLowC: temperature.formatInput(
        weather?.overnightLowC ?? INITIAL_WEATHER.overnightLowC,
      ),
      windKmh: wind.formatInput(conditions?.windKmh ?? INITIAL_WEATHER.windKmh),
      raining: conditions ? isWetWeather(conditions) : false,
      sun: conditions?.sun ?? 'none',
    },
  });
  return { form, schema, temperature, wind };
}
