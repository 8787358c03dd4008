import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useNowMs } from '@/infrastructure/clock';
import { createNameField, createNumberField } from '@/localization/input-schemas';
import { useCatalog } from '@/localization/messages-context';

import {
  advanceAge,
  AGE_RANGE_YEARS,
  BCS_RANGE,
  BREEDS,
  CLIPS,
  COAT_COLORS,
  SHELTERS,
  type Horse,
} from '../domain/horse';
import type { HorseProfile } from '../domain/horse-profile';
import { getCurrentSelection, NO_RUG_SELECTION, rugSelectionSchema } from '../domain/rug-selection';

const DEFAULT_AGE_YEARS = 10;
const DEFAULT_BCS = 5;

export const AGE_RULE = { ...AGE_RANGE_YEARS, isInteger: true };
export const BCS_RULE = { ...BCS_RANGE, isInteger: true };

export type HorseForm = ReturnType<typeof useHorseForm>;

/** `horse` is undefined for a new horse, whose clip, breed and shelter have no default. */
export function useHorseForm(horse: Horse | undefined) {
  const messages = useCatalog();
  const { horseEditor } = messages;
  const nowMs = useNowMs();

  const schema = z.object({
    name: createNameField(messages),
    clip: z.enum(CLIPS, horseEditor.clipRequired),
    breed: z.enum(BREEDS, horseEditor.breedRequired),
    ageYears: createNumberField(AGE_RULE, messages),
    bcs: createNumberField(BCS_RULE, messages),
    shelter: z.enum(SHELTERS, horseEditor.shelterRequired),
    isStabledAtNight: z.boolean(),
    coatColor: z.enum(COAT_COLORS),
    currentRug: rugSelectionSchema,
  });

  return useForm<z.input<typeof schema>, unknown, HorseProfile>({
    resolver: zodResolver(schema),
    defaultValues: {
      name: horse?.name ?? '',
      clip: horse?.clip,
      breed: horse?.breed,
      ageYears: String(horse ? advanceAge(horse, nowMs).ageYears : DEFAULT_AGE_YEARS),
      bcs: String(horse?.bcs ?? DEFAULT_BCS),
      shelter: horse?.shelter,
      isStabledAtNight: horse?.isStabledAtNight ?? false,
      coatColor: horse?.coatColor ?? 'bay',
      currentRug: horse ? getCurrentSelection(horse) : NO_RUG_SELECTION,
    },
  });
}
