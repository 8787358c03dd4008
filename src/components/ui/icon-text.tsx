import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { ThemedText } from './themed-text';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';

type IconTextProps = Readonly<{ icon: IconName; text: string; color?: ColorRole }>;

/** One line of supporting text after a small icon. */
export function IconText({ icon, text, color = 'textSecondary' }: IconTextProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={color} />
      <ThemedText variant="label" color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
}

type IconParagraphProps = Readonly<{ icon: IconName; title?: string; body: string }>;

export function IconParagraph({ icon, title, body }: IconParagraphProps) {
  return (
    <Row gap="md" style={styles.paragraph}>
      <Icon name={icon} size={24} color="primary" />
      <Column isFlexible>
        {title !== undefined && <ThemedText variant="bodyStrong">{title}</ThemedText>}
        <ThemedText variant={title ? 'label' : 'body'} color={title ? 'textSecondary' : 'text'}>
          {body}
        </ThemedText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xs + 2 },
  text: { flexShrink: 1 },
  paragraph: { alignItems: 'flex-start' },
});
