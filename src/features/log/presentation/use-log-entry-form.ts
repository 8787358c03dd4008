import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Horse } from '@/features/horses/domain/horse';
import { getCurrentSelection, rugSelectionSchema } from '@/features/horses/domain/rug-selection';
import { useUnits } from '@/features/preferences/application/use-units';
import { createMeasurementField } from '@/features/preferences/presentation/measurement-field';
import { computeFeelsLike } from '@/features/verdict/domain/feels-like';
import { useActiveWeather } from '@/features/weather/application/use-weather';
import { useNowMs } from '@/infrastructure/clock';
import { getDeviceDate } from '@/infrastructure/local-time';
import { useCatalog } from '@/localization/messages-context';

import type { LogEntryValues } from '../domain/create-log-entry';
import { FEEDBACK_VALUES, FEELS_LIKE_RANGE_C, type LogEntry } from '../domain/log-entry';

/** A new entry is prefilled with today, the rug that is on, and the current feels-like. */
export function useLogEntryForm(horse: Horse, entry: LogEntry | undefined) {
  const messages = useCatalog();
  const { tempUnit } = useUnits();
  const weather = useActiveWeather();
  const nowMs = useNowMs();

  const feelsLike = createMeasurementField(FEELS_LIKE_RANGE_C, tempUnit, messages);
  const schema = z.object({
    feedback: z.enum(FEEDBACK_VALUES, messages.log.feedbackRequired),
    date: z.iso.date(),
    feelsLikeC: feelsLike.schema,
    rug: rugSelectionSchema,
  });

  const feelsLikeC =
    entry?.feelsLikeC ?? (weather && computeFeelsLike(horse, weather.conditions).feelsLikeC);
  const form = useForm<z.input<typeof schema>, unknown, LogEntryValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      feedback: entry?.feedback,
      date: entry?.date ?? getDeviceDate(nowMs),
      feelsLikeC: feelsLikeC === null ? '' : feelsLike.formatInput(feelsLikeC),
      rug: entry ? { weightG: entry.rugWeightG, rugId: entry.rugId } : getCurrentSelection(horse),
    },
  });
  return { form, feelsLikeRule: feelsLike.rule };
}
