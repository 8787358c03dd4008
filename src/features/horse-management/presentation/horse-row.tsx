import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { listRowStyles, RowChevron } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { WarningLines } from '@/features/verdict/presentation/advice-notes';
import { useChosenUntilText } from '@/features/verdict/presentation/use-chosen-until-text';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import {
  formatChoice,
  formatChoiceName,
  formatWearing,
} from '@/features/wardrobe/presentation/rug-labels';
import type { RugChange } from '@/features/wardrobe/presentation/use-record-rug-change';
import { HorseAvatar } from '@/illustrations/horse';
import { useNowMs } from '@/infrastructure/clock';
import type { Messages } from '@/localization/british-messages';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';
import { useIsNarrow } from '@/theme/use-is-narrow';

import type { YardEntry } from '../domain/yard-jobs';

function formatSummary({ current, change }: YardEntry, messages: Messages): string {
  const text = messages.yardList;
  if (!change) return formatChoice(current, messages);
  if (change.action === 'take_off') return text.takeOff;
  const formatAction = change.action === 'put_on' ? text.formatPutOn : text.formatSwapTo;
  return formatAction(formatChoiceName(change.advised, messages));
}

type HorseRowProps = Readonly<{ entry: YardEntry; onDone: (change: RugChange) => void }>;

export function HorseRow({ entry, onDone }: HorseRowProps) {
  const { horse, current, change } = entry;
  const messages = useCatalog();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const detail = useDetailText(entry);

  return (
    <Column style={[!isNarrow && styles.inline, { backgroundColor: colors.surface }]}>
      <Touchable
        onPress={() => router.navigate(`/horse/${horse.id}`)}
        style={[
          listRowStyles.row,
          !isNarrow && styles.details,
          change && !isNarrow && styles.detailsBesideButton,
        ]}
      >
        <HorseAvatar coatColor={horse.coatColor} size={48} />
        <Column isFlexible>
          <ThemedText variant="bodyStrong">{horse.name}</ThemedText>
          <Row gap="xs">
            <ChoiceIcon choice={change?.advised ?? current} height={15} />
            <ThemedText variant="label" style={styles.summary}>
              {formatSummary(entry, messages)}
            </ThemedText>
          </Row>
          <ThemedText variant="caption" color="textSecondary">
            {detail}
          </ThemedText>
          {change?.requiresWaterproof && (
            <ThemedText variant="caption" color="textSecondary">
              {messages.verdict.requiresWaterproof}
            </ThemedText>
          )}
          {change && <WarningLines warnings={change.warnings} />}
        </Column>
        {!change && <RowChevron />}
      </Touchable>
      {change && (
        <Button
          variant="tonal"
          isCompact
          icon="check"
          label={messages.yardList.done}
          accessibilityLabel={messages.yardList.formatDone(horse.name)}
          onPress={() => onDone({ horse, choice: change.advised })}
          style={isNarrow ? styles.stackedButton : styles.inlineButton}
        />
      )}
    </Column>
  );
}

function useDetailText({ horse, current, change }: YardEntry): string {
  const messages = useCatalog();
  const { formatTimestamp } = useDateFormats();
  const nowMs = useNowMs();
  const chosenUntil = useChosenUntilText(horse);

  if (change) return formatWearing(current, null, messages);
  if (chosenUntil !== null) return chosenUntil;
  return horse.rugChangedAt === null
    ? messages.horseEditor.breeds[horse.breed]
    : messages.yardList.formatSince(formatTimestamp(horse.rugChangedAt, nowMs));
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1 },
  detailsBesideButton: { paddingRight: SPACING.xs },
  summary: { flex: 1 },
  inlineButton: { marginRight: SPACING.md, paddingHorizontal: SPACING.md, gap: SPACING.xs },
  stackedButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
