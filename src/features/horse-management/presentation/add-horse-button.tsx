import { router } from 'expo-router';

import { Button } from '@/components/ui/button';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { useStoredHorses } from '@/features/horses/application/use-horses';
import { canAddHorse } from '@/features/horses/domain/active-horses';
import { useCatalog } from '@/localization/messages-context';

export function AddHorseButton() {
  const { horses } = useCatalog();
  const isAllowed = canAddHorse(useStoredHorses().length, useIsPro());
  return (
    <Button
      isCompact
      icon="add"
      accessibilityLabel={horses.add}
      onPress={() => router.navigate(isAllowed ? '/horse/new' : '/paywall?intent=add-horse')}
    />
  );
}
