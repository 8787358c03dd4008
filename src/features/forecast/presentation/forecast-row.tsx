import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { listRowStyles } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { useUnits } from '@/features/preferences/application/use-units';
import type { Verdict } from '@/features/verdict/domain/compute-verdict';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import { formatChoice, formatShortFill } from '@/features/wardrobe/presentation/rug-labels';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';
import { useIsNarrow } from '@/theme/use-is-narrow';

import type { DayOutlook } from '../domain/compute-week';

const PERIOD_COLUMN_WIDTH = 96;

/** Narrow rows have no columns; each period then carries its own icon. */
export function PeriodColumnHeadings() {
  const { forecast } = useCatalog();
  if (useIsNarrow()) return null;
  return (
    <Row aria-hidden gap="xs" style={styles.headings}>
      {[forecast.day, forecast.night].map((heading) => (
        <ThemedText
          key={heading}
          variant="caption"
          color="textSecondary"
          style={styles.periodColumn}
        >
          {heading}
        </ThemedText>
      ))}
    </Row>
  );
}

type ForecastRowProps = Readonly<{ heading: string; outlook: DayOutlook; horseId: string }>;

export function ForecastRow({ heading, outlook, horseId }: ForecastRowProps) {
  const { forecast: text } = useCatalog();
  const { formatWholeDegrees } = useUnits();
  const isNarrow = useIsNarrow();
  const day = outlook.day.verdicts.get(horseId);
  const night = outlook.night.verdicts.get(horseId);
  if (!day || !night) return null;

  const range = text.formatRange(
    formatWholeDegrees(outlook.minC),
    formatWholeDegrees(outlook.maxC),
  );
  return (
    <Touchable
      onPress={() =>
        router.navigate({ pathname: '/forecast-day', params: { date: outlook.date, horseId } })
      }
      style={[listRowStyles.row, styles.row]}
    >
      <Column isFlexible>
        <Row gap="xs">
          <ThemedText variant="bodyStrong" numberOfLines={2} style={styles.heading}>
            {heading}
          </ThemedText>
          {outlook.isWet && (
            <View role="img" aria-label={text.rain}>
              <Icon name="rain" size={18} color="rain" />
            </View>
          )}
        </Row>
        <ThemedText variant="label" color="textSecondary" isTabular>
          {range}
        </ThemedText>
      </Column>
      <Column gap="xs" style={!isNarrow && styles.periodColumns}>
        <PeriodCell verdict={day} isNarrow={isNarrow} />
        <PeriodCell verdict={night} isNarrow={isNarrow} />
      </Column>
    </Touchable>
  );
}

function PeriodCell({ verdict, isNarrow }: Readonly<{ verdict: Verdict; isNarrow: boolean }>) {
  const messages = useCatalog();
  return (
    <Row
      role="img"
      aria-label={`${messages.forecast[verdict.period]}: ${formatChoice(verdict.advised, messages)}`}
      gap="xs"
      style={isNarrow ? styles.stackedPeriod : styles.periodColumn}
    >
      {isNarrow && (
        <Icon name={verdict.period === 'day' ? 'sun' : 'moon'} size={16} color="textSecondary" />
      )}
      <ChoiceIcon choice={verdict.advised} height={20} />
      <ThemedText variant="labelStrong">{formatShortFill(verdict.advised, messages)}</ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: 'flex-end', paddingRight: SPACING.sm },
  row: { gap: SPACING.xs, paddingRight: SPACING.sm, paddingVertical: SPACING.sm + 2 },
  heading: { flexShrink: 1 },
  periodColumns: { flexDirection: 'row' },
  periodColumn: { width: PERIOD_COLUMN_WIDTH },
  stackedPeriod: { minWidth: 120 },
});
