import type { Horse } from '@/features/horses/domain/horse';
import type { RugSelection } from '@/features/horses/domain/rug-selection';
import type { Rug } from '@/features/wardrobe/domain/rug';

import type { LogEntry } from './log-entry';

export type LogEntryValues = Pick<LogEntry, 'date' | 'feelsLikeC' | 'feedback'> &
  Readonly<{ rug: RugSelection }>;

type EntryContext = Readonly<{
  id: string;
  horse: Horse;
  rugs: readonly Rug[];
  existing: LogEntry | undefined;
}>;

/** An edit keeps the entry's reset count, and its copy of the rug unless another is selected. */
export function createLogEntry(values: LogEntryValues, context: EntryContext): LogEntry {
  const { rug: selection, ...observation } = values;
  const { id, horse, rugs, existing } = context;
  const isSameRug =
    selection.rugId === existing?.rugId && selection.weightG === existing.rugWeightG;
  if (isSameRug) return { ...existing, ...observation };

  const rug = rugs.find((candidate) => candidate.id === selection.rugId);
  return {
    ...observation,
    id,
    horseId: horse.id,
    rugId: rug?.id ?? null,
    rugName: rug?.name ?? null,
    rugColor: rug?.color ?? null,
    rugWeightG: rug?.fillG ?? selection.weightG,
    offsetResetCount: (existing ?? horse).offsetResetCount,
  };
}
