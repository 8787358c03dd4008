import { router } from 'expo-router';

import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useStoredHorses } from '@/features/horses/application/use-horses';
import { NoHorseState } from '@/features/horses/presentation/no-horse-state';
import { useYard } from '@/features/verdict/application/use-yard';
import { getCurrentChoice } from '@/features/wardrobe/domain/rug-choice';
import { getRugAppearance } from '@/features/wardrobe/presentation/rug-appearance';
import { SceneCard } from '@/illustrations/scene-card';
import { useCatalog } from '@/localization/messages-context';

import { listEntries } from '../domain/yard-jobs';
import { AddHorseButton } from './add-horse-button';
import { HorseList } from './horse-list';
import { YardListScreen } from './yard-list-screen';

export function HorsesScreen() {
  const { tabs, yardList: text } = useCatalog();
  const storedHorses = useStoredHorses();
  const yard = useYard();
  const [activeHorse] = yard.horses;

  if (yard.horses.length > 1) return <YardListScreen />;
  if (!activeHorse) {
    return (
      <Screen title={tabs.horses}>
        <NoHorseState />
      </Screen>
    );
  }

  const readOnlyHorses = storedHorses.filter(({ id }) => id !== activeHorse.id);
  const hasLapsed = readOnlyHorses.length > 0;
  return (
    <Screen title={tabs.horses} actions={<AddHorseButton />}>
      <HorseList
        header={
          hasLapsed ? (
            <LapseNotice />
          ) : (
            <SceneCard
              coatColor={activeHorse.coatColor}
              clip={activeHorse.clip}
              rug={getRugAppearance(getCurrentChoice(activeHorse, yard.rugs))}
            />
          )
        }
        sections={[
          { key: 'active', title: hasLapsed ? text.active : undefined, data: listEntries(yard) },
          {
            key: 'read-only',
            title: text.formatReadOnly(readOnlyHorses.length),
            data: listEntries({ ...yard, horses: readOnlyHorses }),
          },
        ]}
      />
    </Screen>
  );
}

function LapseNotice() {
  const { billing, yardList: text } = useCatalog();
  return (
    <Notice tone="warning" icon="lock" title={text.readOnlyTitle} body={text.readOnlyBody}>
      <Button
        variant="surface"
        isCompact
        label={billing.seePro}
        onPress={() => router.navigate('/paywall')}
      />
    </Notice>
  );
}
