import { z } from 'zod';

import type { Messages } from '@/localization/british-messages';
import { createNameField } from '@/localization/input-schemas';

import type { LocationChange } from '../application/use-weather-mutations';
import { parseCoordinates } from '../domain/parse-coordinates';

export function createPlaceFormSchema(messages: Messages) {
  const coordinatesField = z.string().transform((text, context) => {
    const result = parseCoordinates(text);
    if (result.kind === 'parsed') return result.coordinates;
    context.addIssue(messages.place.coordinateErrors[result.kind]);
    return z.NEVER;
  });

  return z
    .discriminatedUnion('mode', [
      z.object({ mode: z.literal('gps'), label: z.string(), coordinates: z.string() }),
      z.object({
        mode: z.literal('manual'),
        label: createNameField(messages),
        coordinates: coordinatesField,
      }),
    ])
    .transform((values): LocationChange => {
      if (values.mode === 'gps') return { locationMode: 'gps' };
      return {
        locationMode: 'manual',
        placeLabel: values.label,
        manualLat: values.coordinates.lat,
        manualLon: values.coordinates.lon,
      };
    });
}
