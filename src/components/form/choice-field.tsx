import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { ChoiceGrid, type ChoiceOption } from '@/components/ui/choice-grid';
import { Section } from '@/components/ui/section';

type ChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> = Readonly<{
  control: Control<Values, unknown, Output>;
  name: Name;
  label: string;
  minTileWidth: number;
  options: readonly ChoiceOption<FieldPathValue<Values, Name>>[];
}>;

/** A titled grid of options, bound to one form field. */
export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...gridProps
}: ChoiceFieldProps<Values, Name, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Section title={gridProps.label} errorMessage={fieldState.error?.message}>
      <ChoiceGrid {...gridProps} value={field.value} onChange={field.onChange} />
    </Section>
  );
}
