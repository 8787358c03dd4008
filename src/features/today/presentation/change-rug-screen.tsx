import { useCommit } from '@/components/form/use-commit';
import { ModalScreen, RefusalScreen } from '@/components/screen/modal-screen';
import { useCloseScreen } from '@/components/screen/use-close-screen';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import { useNowVerdicts } from '@/features/verdict/application/use-yard';
import { RugPicker } from '@/features/wardrobe/presentation/rug-picker';
import { useRecordRugChange } from '@/features/wardrobe/presentation/use-record-rug-change';
import { useMessages } from '@/localization/messages-context';

export function ChangeRugScreen() {
  const { common, rugs } = useMessages();
  const horse = useSelectedHorse();
  const verdicts = useNowVerdicts();
  const recordRugChange = useRecordRugChange();
  const closeScreen = useCloseScreen();
  const { commit, hasFailed } = useCommit();

  if (!horse) return <RefusalScreen />;
  return (
    <ModalScreen title={rugs.pickerTitle} errorMessage={hasFailed ? common.writeFailed : undefined}>
      <RugPicker
        horse={horse}
        advised={verdicts?.get(horse.id)?.advised}
        onPick={(choice) => commit(() => recordRugChange({ horse, choice }), closeScreen)}
      />
    </ModalScreen>
  );
}
