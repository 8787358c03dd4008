import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import { ChoiceGrid } from '@/components/ui/choice-grid';
import { Section } from '@/components/ui/section';
import { Stepper } from '@/components/ui/stepper';
import { SwatchPicker } from '@/components/ui/swatch-picker';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextInputCard } from '@/components/ui/text-input-card';

// Each component here binds an input primitive to one field of a form.

type FieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
  InputProps,
> = Readonly<{
  control: Control<Values, unknown, Output>;
  name: Name;
}> &
  Omit<InputProps, 'value' | 'onChange' | 'errorMessage'>;

export function TextField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Name, Output, ComponentProps<typeof TextInputCard>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextInputCard
      {...props}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function NumberField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Name, Output, ComponentProps<typeof Stepper>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stepper
      {...props}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

export function SwitchField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FieldProps<Values, Name, Output, ComponentProps<typeof SwitchRow>>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}

export function SwatchField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FieldProps<
  Values,
  Name,
  Output,
  ComponentProps<typeof SwatchPicker<FieldPathValue<Values, Name>>>
>) {
  const { field } = useController({ control, name });
  return <SwatchPicker {...props} value={field.value} onChange={field.onChange} />;
}

export function ChoiceField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...props
}: FieldProps<
  Values,
  Name,
  Output,
  ComponentProps<typeof ChoiceGrid<FieldPathValue<Values, Name>>>
>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Section title={props.label} errorMessage={fieldState.error?.message}>
      <ChoiceGrid {...props} value={field.value} onChange={field.onChange} />
    </Section>
  );
}
