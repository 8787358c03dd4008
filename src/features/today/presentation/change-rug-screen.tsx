import { useCommit } from '@/components/form/use-commit';
import { ModalScreen } from '@/components/screen/modal-screen';
import { RefusalScreen } from '@/components/screen/refusal-screen';
import { useCloseScreen } from '@/components/screen/use-close-screen';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import { useNowVerdicts } from '@/features/verdict/application/use-yard';
import { RugPicker } from '@/features/wardrobe/presentation/rug-picker';
import { useRecordRugChange } from '@/features/wardrobe/presentation/use-record-rug-change';
import { useCatalog } from '@/localization/messages-context';

export function ChangeRugScreen() {
  const { common, rugs } = useCatalog();
  const horse = useSelectedHorse();
  const verdicts = useNowVerdicts();
  const recordRugChange = useRecordRugChange();
  const closeScreen = useCloseScreen();
  const { commitWrite, hasFailed } = useCommit();

  if (!horse) return <RefusalScreen />;
  return (
    <ModalScreen title={rugs.pickerTitle} errorMessage={hasFailed ? common.writeFailed : undefined}>
      <RugPicker
        horse={horse}
        advised={verdicts?.get(horse.id)?.advised}
        onPick={(choice) => commitWrite(() => recordRugChange({ horse, choice }), closeScreen)}
      />
    </ModalScreen>
  );
}
