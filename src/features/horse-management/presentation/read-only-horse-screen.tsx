import { useCommit } from '@/components/form/use-commit';
import { useConfirm } from '@/components/form/use-confirm';
import { ModalScreen } from '@/components/screen/modal-screen';
import { ScrollContent } from '@/components/screen/screen';
import { useCloseScreen } from '@/components/screen/use-close-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useShowToast } from '@/components/ui/toast';
import { advanceAge, type Horse } from '@/features/horses/domain/horse';
import { useUpdateSettings } from '@/features/preferences/application/use-settings';
import { chooseWeight } from '@/features/wardrobe/domain/rug-choice';
import { getRugAppearance } from '@/features/wardrobe/presentation/rug-appearance';
import { useNowMs } from '@/infrastructure/clock';
import { useCatalog } from '@/localization/messages-context';

import { useHorseDeletion } from './use-horse-deletion';

/** A horse beyond the free tier's one, after Pro has lapsed. */
export function ReadOnlyHorseScreen({ horse }: Readonly<{ horse: Horse }>) {
  const { common, horseEditor: text } = useCatalog();
  const askConfirmation = useConfirm();
  const nowMs = useNowMs();
  const updateSettings = useUpdateSettings();
  const deletion = useHorseDeletion()(horse);
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const { commitWrite, hasFailed } = useCommit();

  async function activateHorse() {
    await updateSettings.mutateAsync({ freeTierHorseId: horse.id });
    showToast({ message: text.formatNowActive(horse.name) });
  }

  async function confirmDeletion() {
    if (await askConfirmation(deletion.confirmation))
      await commitWrite(deletion.onDelete, closeScreen);
  }

  const { coatColor, clip } = horse;
  return (
    <ModalScreen title={horse.name} errorMessage={hasFailed ? common.writeFailed : undefined}>
      <ScrollContent>
        <EmptyState
          scene={{ coatColor, clip, rug: getRugAppearance(chooseWeight(horse.currentRugWeightG)) }}
          title={text.readOnlyTitle}
          body={text.formatReadOnlyBody(horse.name)}
        >
          <Button label={text.makeActive} onPress={() => commitWrite(activateHorse, closeScreen)} />
        </EmptyState>
        <RowGroup>
          <ListRow title={text.clip} subtitle={text.clips[clip]} />
          <ListRow title={text.breed} subtitle={text.breeds[horse.breed]} />
          <ListRow title={text.age} subtitle={String(advanceAge(horse, nowMs).ageYears)} />
          <ListRow title={text.condition} subtitle={text.conditionDescriptions[horse.bcs - 1]} />
          <ListRow title={text.shelter} subtitle={text.shelters[horse.shelter]} />
        </RowGroup>
        <Button variant="danger" icon="delete" label={deletion.label} onPress={confirmDeletion} />
      </ScrollContent>
    </ModalScreen>
  );
}
