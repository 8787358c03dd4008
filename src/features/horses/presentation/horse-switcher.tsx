import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { contentStyles } from '@/components/screen/screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Icon } from '@/components/ui/icon';
import { RadioOption } from '@/components/ui/radio-option';
import { HorseAvatar } from '@/illustrations/horse';
import { useCatalog } from '@/localization/messages-context';
import { RADIUS, SPACING } from '@/theme/metrics';

import type { Horse } from '../domain/horse';

const ESTIMATED_CHIP_WIDTH = 130;

type HorseSwitcherProps = Readonly<{
  horses: readonly Horse[];
  selectedId: string | null;
  idsNeedingChange?: ReadonlySet<string>;
  /** A first chip that stands for no particular horse. It is selected when `selectedId` is null. */
  wildcard?: Readonly<{ label: string; onSelect: () => void }>;
  onSelect: (horseId: string) => void;
}>;

/** A row of chips that extends to the screen edges from padded content. */
export function HorseSwitcher(props: HorseSwitcherProps) {
  const { horses, selectedId, idsNeedingChange, wildcard, onSelect } = props;
  const { horses: text } = useCatalog();
  const listRef = useRef<FlatList<Horse>>(null);
  const selectedIndex = horses.findIndex(({ id }) => id === selectedId);

  function scrollToSelection() {
    if (selectedIndex < 0) return;
    listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }

  // The selection can also be changed on another tab or by a notification.
  useEffect(scrollToSelection, [selectedIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={text.switcherLabel}
      data={horses}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <HorseChip
          horse={item}
          isSelected={item.id === selectedId}
          needsChange={idsNeedingChange?.has(item.id) ?? false}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        wildcard && (
          <RadioOption
            label={wildcard.label}
            isSelected={selectedId === null}
            onSelect={wildcard.onSelect}
            style={[styles.chip, styles.wildcardChip]}
          >
            <ThemedText variant="labelStrong">{wildcard.label}</ThemedText>
          </RadioOption>
        )
      }
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        const offset = Math.max(0, index - 1) * (averageItemLength || ESTIMATED_CHIP_WIDTH);
        listRef.current?.scrollToOffset({ offset, animated: false });
      }}
      initialNumToRender={5}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[contentStyles.fullBleed, styles.list]}
      contentContainerStyle={styles.content}
    />
  );
}

type HorseChipProps = Readonly<{
  horse: Horse;
  isSelected: boolean;
  needsChange: boolean;
  onSelect: (horseId: string) => void;
}>;

function HorseChip({ horse, isSelected, needsChange, onSelect }: HorseChipProps) {
  const { horses: text } = useCatalog();
  return (
    <RadioOption
      label={needsChange ? `${horse.name}, ${text.needsChange}` : horse.name}
      isSelected={isSelected}
      onSelect={() => onSelect(horse.id)}
      style={styles.chip}
    >
      <HorseAvatar coatColor={horse.coatColor} size={34} />
      <ThemedText variant="labelStrong" numberOfLines={1} style={styles.name}>
        {horse.name}
      </ThemedText>
      {needsChange && <Icon name="swap" size={16} color="warningText" />}
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    marginRight: SPACING.sm,
    paddingLeft: 3,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.capsule,
  },
  wildcardChip: { paddingLeft: SPACING.lg, paddingRight: SPACING.lg },
  name: { maxWidth: 150 },
});
