import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelectHorse } from '@/features/horses/application/horse-selection';
import { useActiveHorses } from '@/features/horses/application/use-horses';
import { HorseSwitcher } from '@/features/horses/presentation/horse-switcher';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import { SPACING } from '@/theme/metrics';

import { useNowVerdicts } from '../application/use-yard';
import { needsChangeNow } from '../domain/needs-change';

type YardSwitcherProps = Pick<ComponentProps<typeof HorseSwitcher>, 'selectedId' | 'wildcard'> &
  Readonly<{
    /** For use between a screen's title and its list, outside the padded content. */
    isPinned?: boolean;
    onSelect?: () => void;
  }>;

/** Changes the shared selection and marks horses that need a change. Hidden with one horse. */
export function YardSwitcher({ selectedId, wildcard, isPinned, onSelect }: YardSwitcherProps) {
  const horses = useActiveHorses();
  const verdicts = useNowVerdicts();
  const { clock } = useWeatherContext();
  const selectHorse = useSelectHorse();

  const horsesNeedingChange = horses.filter((horse) => {
    const verdict = verdicts?.get(horse.id);
    return verdict && needsChangeNow(horse, verdict, clock);
  });

  if (horses.length < 2) return null;
  return (
    <View style={isPinned && styles.pinned}>
      <HorseSwitcher
        horses={horses}
        selectedId={selectedId}
        idsNeedingChange={new Set(horsesNeedingChange.map(({ id }) => id))}
        wildcard={wildcard}
        onSelect={(horseId) => {
          selectHorse(horseId);
          onSelect?.();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
