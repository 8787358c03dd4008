import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_SIZE } from '@/theme/metrics';

import { ThemedText } from './themed-text';
import { CardSegment } from './card';
import { Icon } from './icon';
import { Column } from './layout';
import { Touchable } from './touchable';

type ListRowProps = Readonly<{
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. null shows nothing. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}>;

export function ListRow({ title, subtitle, leading, trailing, isDisabled, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <ThemedText variant="bodyStrong" color={isDisabled ? 'textSecondary' : 'text'}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {subtitle}
          </ThemedText>
        )}
      </Column>
      {trailing === undefined && onPress ? <RowChevron /> : trailing}
    </>
  );

  if (!onPress) return <View style={listRowStyles.row}>{content}</View>;
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={listRowStyles.row}>
      {content}
    </Touchable>
  );
}

export function RowChevron() {
  return <Icon name="chevronRight" size={18} color="textSecondary" />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: Readonly<{ children: ReactNode }>) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={index} index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_SIZE.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
