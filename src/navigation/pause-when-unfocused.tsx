import { useIsFocused } from 'expo-router';
import { use, useState, type Context, type ReactNode } from 'react';

import { SelectedHorseIdContext } from '@/features/horses/application/horse-selection';
import { ClockContext } from '@/infrastructure/clock';
import { StoredValuesContext } from '@/infrastructure/storage/use-stored-value';

/**
 * Keeps an unfocused tab on the state that it last showed, so that a write or a clock tick
 * recomputes one screen instead of five. The navigator's `freezeOnBlur` option is not used, because
 * with it React's test renderer enters an infinite render loop.
 */
export function PauseWhenUnfocused({ children }: Readonly<{ children: ReactNode }>) {
  const isPaused = !useIsFocused();
  return (
    <PausableProvider context={StoredValuesContext} isPaused={isPaused}>
      <PausableProvider context={ClockContext} isPaused={isPaused}>
        <PausableProvider context={SelectedHorseIdContext} isPaused={isPaused}>
          {children}
        </PausableProvider>
      </PausableProvider>
    </PausableProvider>
  );
}

type PausableProviderProps<T> = Readonly<{
  context: Context<T>;
  isPaused: boolean;
  children: ReactNode;
}>;

function PausableProvider<T>({ context: Provider, isPaused, children }: PausableProviderProps<T>) {
  const currentValue = use(Provider);
  const [value, setValue] = useState(currentValue);
  if (!isPaused && value !== currentValue) setValue(currentValue);
  return <Provider value={value}>{children}</Provider>;
}
