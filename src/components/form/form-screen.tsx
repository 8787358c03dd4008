import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ModalScreen } from '@/components/screen/modal-screen';
import { contentStyles } from '@/components/screen/screen';
import { useCloseScreen } from '@/components/screen/use-close-screen';
import { Button } from '@/components/ui/button';
import { useCatalog } from '@/localization/messages-context';

import { useCommit } from './use-commit';
import { useConfirm, type Confirmation } from './use-confirm';
import { useDiscardGuard } from './use-discard-guard';

/** The space for a field's error message between the field and the keyboard. */
const KEYBOARD_CLEARANCE = 72;

export type Deletion = Readonly<{
  label: string;
  confirmation: Confirmation;
  onDelete: () => Promise<unknown>;
}>;

type FormScreenProps<Input extends FieldValues, Output> = Readonly<{
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** If this rejects, the form stays open with its input. */
  onSave: (values: Output) => Promise<unknown>;
  /** The label of a second save button below the fields. */
  submitLabel?: string;
  deletion?: Deletion;
  children: ReactNode;
}>;

/** A modal form that validates, saves once, reports failures and guards unsaved input. */
export function FormScreen<Input extends FieldValues, Output>(
  props: FormScreenProps<Input, Output>,
) {
  const { title, form, onSave, submitLabel, deletion, children } = props;
  const { common, forms } = useCatalog();
  const askConfirmation = useConfirm();
  const closeScreen = useCloseScreen();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { commitWrite, hasFailed, hasCommitted } = useCommit();
  useDiscardGuard(isDirty, hasCommitted);

  function submitForm() {
    Keyboard.dismiss();
    void form.handleSubmit((values) => commitWrite(() => onSave(values), closeScreen))();
  }

  async function confirmDeletion({ confirmation, onDelete }: Deletion) {
    if (await askConfirmation(confirmation)) await commitWrite(onDelete, closeScreen);
  }

  const writeError = hasFailed ? common.writeFailed : undefined;
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <ModalScreen
      title={title}
      onSave={submitForm}
      errorMessage={hasErrors ? forms.checkFields : writeError}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyles.list, contentStyles.spaced]}
      >
        {children}
        {submitLabel !== undefined && <Button label={submitLabel} onPress={submitForm} />}
        {deletion && (
          <Button
            variant="danger"
            icon="delete"
            label={deletion.label}
            onPress={() => confirmDeletion(deletion)}
          />
        )}
      </KeyboardAwareScrollView>
    </ModalScreen>
  );
}
