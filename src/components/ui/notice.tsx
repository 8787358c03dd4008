import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { ThemedText } from './themed-text';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { useAnnouncement } from './use-announcement';

const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', content: 'text' },
  warning: { fill: 'warningFill', content: 'warningText' },
  danger: { fill: 'dangerFill', content: 'dangerText' },
} as const satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

type NoticeProps = Readonly<{
  tone: keyof typeof TONE_COLORS;
  icon: IconName;
  /** Set in bold before `body`. */
  title?: string;
  body?: string;
  /** Starts `body` on a new line. */
  isStacked?: boolean;
  /** Actions below the text. */
  children?: ReactNode;
}>;

export function Notice({ tone, icon, title, body, isStacked, children }: NoticeProps) {
  const colors = useColors();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Row gap="md" style={styles.message}>
        <Icon name={icon} size={20} color={content} />
        <ThemedText variant="label" color={content} style={styles.text}>
          {title !== undefined && (
            <ThemedText variant="labelStrong" color={content}>
              {title}
            </ThemedText>
          )}
          {title && body && (isStacked ? '\n' : ' ')}
          {body}
        </ThemedText>
      </Row>
      {children}
    </View>
  );
}

/** The result of the user's last action, which a screen reader announces when it appears. */
export function ErrorNotice({ message }: Readonly<{ message: string }>) {
  useAnnouncement(message);
  return <Notice tone="danger" icon="error" body={message} />;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, padding: SPACING.md, gap: SPACING.md },
  message: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
