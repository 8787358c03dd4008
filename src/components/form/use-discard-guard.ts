import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useCatalog } from '@/localization/messages-context';

import { useConfirm } from './use-confirm';

/** Asks before Cancel, Android back or a sheet swipe closes a form with unsaved input. */
export function useDiscardGuard(isDirty: boolean, hasCommitted: () => boolean): void {
  const { forms } = useCatalog();
  const askConfirmation = useConfirm();
  const navigation = useNavigation();
  const isAskingRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (isAskingRef.current) return false;
    isAskingRef.current = true;
    const isConfirmed = await askConfirmation({
      title: forms.discardTitle,
      message: forms.discardBody,
      confirmLabel: forms.discard,
      cancelLabel: forms.keepEditing,
    });
    isAskingRef.current = false;
    return isConfirmed;
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (hasCommitted() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
