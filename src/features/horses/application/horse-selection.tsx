import { createContext, use, useState, type ReactNode } from 'react';

import type { Horse } from '../domain/horse';
import { useActiveHorses } from './use-horses';

export const SelectedHorseIdContext = createContext<string | null>(null);
const SelectHorseContext = createContext<((horseId: string) => void) | null>(null);

/** Holds the one selection that Today, Forecast and Log share. */
export function HorseSelectionProvider({ children }: Readonly<{ children: ReactNode }>) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  return (
    <SelectHorseContext value={setSelectedId}>
      <SelectedHorseIdContext value={selectedId}>{children}</SelectedHorseIdContext>
    </SelectHorseContext>
  );
}

export function useSelectHorse(): (horseId: string) => void {
  const selectHorse = use(SelectHorseContext);
  if (!selectHorse) throw new Error('useSelectHorse was called outside a HorseSelectionProvider.');
  return selectHorse;
}

/** Falls back to the first active horse when the selected one is deleted or read-only. */
export function useSelectedHorse(): Horse | undefined {
  const selectedId = use(SelectedHorseIdContext);
  const horses = useActiveHorses();
  return horses.find(({ id }) => id === selectedId) ?? horses[0];
}
