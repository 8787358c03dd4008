import { useState } from 'react';

import { FormScreen } from '@/components/form/form-screen';
import { useEditedRecord } from '@/components/form/use-edited-record';
import { ModalScreen } from '@/components/screen/modal-screen';
import { RefusalScreen } from '@/components/screen/refusal-screen';
import { Section } from '@/components/ui/section';
import { useIsPro } from '@/features/billing/application/use-entitlement';
import { UpgradePrompt } from '@/features/billing/presentation/upgrade-prompt';
import { useSelectHorse } from '@/features/horses/application/horse-selection';
import {
  useActiveHorses,
  useSaveHorse,
  useStoredHorses,
} from '@/features/horses/application/use-horses';
import { canAddHorse } from '@/features/horses/domain/active-horses';
import type { Horse } from '@/features/horses/domain/horse';
import type { HorseProfile } from '@/features/horses/domain/horse-profile';
import { HorseFields } from '@/features/horses/presentation/horse-fields';
import { useHorseForm } from '@/features/horses/presentation/use-horse-form';
import { OffsetCard } from '@/features/log/presentation/offset-card';
import { useRugs, useWearersByRugId } from '@/features/wardrobe/application/use-rugs';
import { RugSelectionField } from '@/features/wardrobe/presentation/rug-selection-field';
import { useCatalog } from '@/localization/messages-context';

import { ReadOnlyHorseScreen } from './read-only-horse-screen';
import { useHorseDeletion } from './use-horse-deletion';

/** `horseId` is undefined for a new horse. */
export function HorseEditorScreen({ horseId }: Readonly<{ horseId?: string }>) {
  const { horseEditor } = useCatalog();
  const isPro = useIsPro();
  const horses = useStoredHorses();
  const { id, record, isMissing, initialRecordCount } = useEditedRecord(horses, horseId);
  const [wasActive] = useState(useActiveHorses().some((horse) => horse.id === horseId));

  if (isMissing) return <RefusalScreen />;
  if (!record && !canAddHorse(initialRecordCount, isPro)) {
    return (
      <ModalScreen title={horseEditor.newTitle}>
        <UpgradePrompt feature="horses" />
      </ModalScreen>
    );
  }

  // The stored horse reflects a reset made while the editor is open.
  const horse = record && (horses.find((stored) => stored.id === id) ?? record);
  if (horse && !wasActive) return <ReadOnlyHorseScreen horse={horse} />;
  return <HorseForm id={id} horse={horse} />;
}

function HorseForm({ id, horse }: Readonly<{ id: string; horse: Horse | undefined }>) {
  const { horseEditor: text, log } = useCatalog();
  const isPro = useIsPro();
  const wearersByRugId = useWearersByRugId();
  const rugs = useRugs().filter((rug) => (wearersByRugId.get(rug.id)?.id ?? id) === id);
  const saveHorse = useSaveHorse();
  const selectHorse = useSelectHorse();
  const getDeletion = useHorseDeletion();
  const form = useHorseForm(horse);

  async function saveProfile(profile: HorseProfile) {
    await saveHorse.mutateAsync({ id, profile });
    if (!horse) selectHorse(id);
  }

  return (
    <FormScreen
      title={horse ? text.editTitle : text.newTitle}
      form={form}
      onSave={saveProfile}
      submitLabel={horse ? undefined : text.submit}
      deletion={horse && getDeletion(horse)}
    >
      <HorseFields
        control={form.control}
        renderRugField={(fieldProps) => <RugSelectionField {...fieldProps} rugs={rugs} />}
      />
      {horse && (isPro || horse.comfortOffsetC !== 0 || horse.offsetResetCount > 0) && (
        <Section title={log.adjustmentHeading}>
          <OffsetCard horse={horse} hasResetButton />
        </Section>
      )}
    </FormScreen>
  );
}
