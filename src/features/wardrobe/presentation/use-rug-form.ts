import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { createNameField, createNumberField } from '@/localization/input-schemas';
import { useCatalog } from '@/localization/messages-context';

import { FILL_RANGE_G, rugSchema, type Rug } from '../domain/rug';

export const FILL_RULE = { ...FILL_RANGE_G, unit: 'g', isInteger: true };

const NEW_RUG: Omit<Rug, 'id'> = {
  name: '',
  fillG: 200,
  waterproof: true,
  neckCover: false,
  color: 'navy',
  horseId: null,
};

export function useRugForm(rug: Omit<Rug, 'id'> = NEW_RUG) {
  const messages = useCatalog();
  const schema = rugSchema
    .omit({ id: true })
    .extend({ name: createNameField(messages), fillG: createNumberField(FILL_RULE, messages) });
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...rug, fillG: String(rug.fillG) },
  });
}
