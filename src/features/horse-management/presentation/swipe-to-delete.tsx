import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ThemedText } from '@/components/ui/themed-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

type SwipeToDeleteProps = Readonly<{
  accessibilityLabel: string;
  onDelete: () => void;
  children: ReactNode;
}>;

export function SwipeToDelete({ accessibilityLabel, onDelete, children }: SwipeToDeleteProps) {
  const { common } = useCatalog();
  const colors = useColors();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => {
            swipeable.close();
            onDelete();
          }}
          style={[styles.action, { backgroundColor: colors.dangerFill }]}
        >
          <Icon name="delete" color="dangerText" />
          <ThemedText variant="labelStrong" color="dangerText">
            {common.delete}
          </ThemedText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
