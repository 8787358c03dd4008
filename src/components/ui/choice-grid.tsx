import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { ThemedText } from './themed-text';
import { RadioOption } from './radio-option';

type ChoiceOption<Value> = Readonly<{
  value: Value;
  label: string;
  description?: string;
  /** Shown above the text, which is then centered. */
  picture?: ReactNode;
}>;

type ChoiceGridProps<Value> = Readonly<{
  label: string;
  options: readonly ChoiceOption<Value>[];
  /** At the default text size. Determines the column count. */
  minTileWidth: number;
  value: Value | undefined;
  onChange: (value: Value) => void;
}>;

export function ChoiceGrid<Value>(props: ChoiceGridProps<Value>) {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * SPACING.lg;
  const columnCount = Math.max(
    1,
    Math.floor(contentWidth / (props.minTileWidth * Math.max(1, fontScale))),
  );

  return (
    <View role="radiogroup" aria-label={props.label} style={styles.grid}>
      {props.options.map((option) => (
        <View key={option.label} style={[styles.cell, { width: `${99.9 / columnCount}%` }]}>
          <OptionTile
            option={option}
            isSelected={option.value === props.value}
            onSelect={() => props.onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

type OptionTileProps = Readonly<{
  option: ChoiceOption<unknown>;
  isSelected: boolean;
  onSelect: () => void;
}>;

export function OptionTile({ option, isSelected, onSelect }: OptionTileProps) {
  const { label, description, picture } = option;
  const textStyle = picture ? styles.centeredText : undefined;
  return (
    <RadioOption
      label={description ? `${label}, ${description}` : label}
      isSelected={isSelected}
      onSelect={onSelect}
      style={[styles.tile, picture ? styles.pictureTile : styles.textTile]}
    >
      {picture}
      <ThemedText
        variant={picture ? 'captionStrong' : 'labelStrong'}
        style={textStyle}
        numberOfLines={2}
      >
        {label}
      </ThemedText>
      {description !== undefined && (
        <ThemedText variant="caption" color="textSecondary" style={textStyle}>
          {description}
        </ThemedText>
      )}
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: { flexGrow: 1, paddingVertical: SPACING.sm },
  textTile: { paddingHorizontal: SPACING.sm + 2 },
  pictureTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs + 1,
  },
  centeredText: { textAlign: 'center' },
});
