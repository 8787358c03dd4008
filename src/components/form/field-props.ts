import type {
  ControllerFieldState,
  ControllerRenderProps,
  FieldPath,
  FieldValues,
} from 'react-hook-form';

/** Maps the render arguments of a `Controller` to the props that the input primitives take. */
export function getFieldProps<Values extends FieldValues, Name extends FieldPath<Values>>(state: {
  field: ControllerRenderProps<Values, Name>;
  fieldState: ControllerFieldState;
}) {
  return {
    value: state.field.value,
    onChange: state.field.onChange,
    errorMessage: state.fieldState.error?.message,
  };
}
