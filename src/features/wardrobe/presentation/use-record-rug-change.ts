import { useReportWriteFailure } from '@/components/form/use-report-write-failure';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useShowToast } from '@/components/ui/toast';
import { updateHorses } from '@/features/horses/application/use-horses';
import type { Horse } from '@/features/horses/domain/horse';
import { getCurrentSelection, isSameSelection } from '@/features/horses/domain/rug-selection';
import { applyRugState, getRugState, type RugState } from '@/features/horses/domain/rug-state';
import { useStorageMutation } from '@/infrastructure/storage/use-storage-mutation';
import { useCatalog } from '@/localization/messages-context';

import type { RugChoice } from '../domain/rug-choice';
import { formatChoiceName } from './rug-labels';

export type RugChange = Readonly<{
  horse: Horse;
  choice: RugChoice;
  /** The time until which the rug was chosen to last. */
  untilMs?: number;
}>;

function createRugState({ horse, choice, untilMs }: RugChange): RugState {
  const currentRugId = choice.rug?.id ?? null;
  const isSameRug = isSameSelection(
    { weightG: choice.weightG, rugId: currentRugId },
    getCurrentSelection(horse),
  );
  return {
    currentRugWeightG: choice.weightG,
    currentRugId,
    rugChangedAt: isSameRug ? horse.rugChangedAt : new Date().toISOString(),
    rugChosenUntil: untilMs === undefined ? null : new Date(untilMs).toISOString(),
  };
}

/** Returns a function that records a change and offers to undo it. It rejects if the write fails. */
export function useRecordRugChange(): (change: RugChange) => Promise<void> {
  const messages = useCatalog();
  const showToast = useShowToast();
  const reportWriteFailure = useReportWriteFailure();
  const { mutateAsync: writeRugState } = useStorageMutation(
    (storage, { horseId, state }: { horseId: string; state: RugState }) =>
      updateHorses(storage, (horses) => applyRugState(horses, horseId, state)),
  );

  return async (change) => {
    const { horse, choice } = change;
    await writeRugState({ horseId: horse.id, state: createRugState(change) });
    showToast({
      message:
        choice.weightG === null
          ? messages.rugs.formatNoRugRecorded(horse.name)
          : messages.rugs.formatRugRecorded(horse.name, formatChoiceName(choice, messages)),
      action: {
        label: messages.common.undo,
        onPress: () => {
          writeRugState({ horseId: horse.id, state: getRugState(horse) }).catch(reportWriteFailure);
        },
      },
    });
  };
}

/** The same for a button outside a modal, where a toast reports a failed write. */
export function useOneTapRugChange(): (change: RugChange) => void {
  const recordRugChange = useRecordRugChange();
  const reportWriteFailure = useReportWriteFailure();
  return (change) => {
    recordRugChange(change).then(playSuccessHaptic, reportWriteFailure);
  };
}
