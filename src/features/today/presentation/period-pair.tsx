import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row, SpreadRow } from '@/components/ui/layout';
import type { Horse } from '@/features/horses/domain/horse';
import { useUnits } from '@/features/preferences/application/use-units';
import type { Verdict } from '@/features/verdict/domain/compute-verdict';
import { omitRepeatedWarnings, type Warning } from '@/features/verdict/domain/warnings';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import { formatFill, formatWeightClass } from '@/features/wardrobe/presentation/rug-labels';
import type { ActiveWeather } from '@/features/weather/domain/active-weather';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';
import { useIsNarrow } from '@/theme/use-is-narrow';

import { usePeriodVerdicts } from '../application/use-outlook';

type PeriodPairProps = Readonly<{
  horse: Horse;
  weather: ActiveWeather;
  nowWarnings: readonly Warning[];
}>;

export function PeriodPair({ horse, weather, nowWarnings }: PeriodPairProps) {
  const { today, verdict: verdictText } = useCatalog();
  const isNarrow = useIsNarrow();
  const periods = usePeriodVerdicts(weather).flatMap(({ name, verdicts }) => {
    const verdict = verdicts.get(horse.id);
    return verdict ? { title: today.periods[name], verdict } : [];
  });
  const warningLines = periods.flatMap(({ title, verdict }) =>
    omitRepeatedWarnings(verdict.warnings, nowWarnings).map((warning) =>
      today.formatPeriodWarning(title, verdictText.warnings[warning]),
    ),
  );

  if (periods.length === 0) return null;
  return (
    <>
      <Column gap="md" style={!isNarrow && styles.pair}>
        {periods.map((period) => (
          <View key={period.title} style={!isNarrow && styles.half}>
            <PeriodCard {...period} />
          </View>
        ))}
      </Column>
      {warningLines.map((line) => (
        <IconText key={line} icon="warning" color="warningText" text={line} />
      ))}
      {weather.source === 'manual' && <IconText icon="edit" text={today.periodsFromManual} />}
    </>
  );
}

function PeriodCard({ title, verdict }: Readonly<{ title: string; verdict: Verdict }>) {
  const messages = useCatalog();
  const { formatWholeDegrees } = useUnits();
  const { advised } = verdict;
  const details = [
    ...(advised.weightG === null ? [] : [formatFill(advised, messages)]),
    messages.today.formatFeelsLike(formatWholeDegrees(verdict.feelsLikeC)),
  ];

  return (
    <Card accessible style={styles.card}>
      <SpreadRow>
        <Row gap="xs">
          <Icon name={verdict.period === 'day' ? 'sun' : 'moon'} size={18} color="textSecondary" />
          <ThemedText variant="labelStrong" color="textSecondary">
            {title}
          </ThemedText>
        </Row>
        <ChoiceIcon choice={advised} height={24} />
      </SpreadRow>
      <Column>
        <ThemedText variant="bodyStrong">
          {advised.rug?.name ?? formatWeightClass(advised, messages)}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </ThemedText>
      </Column>
      {verdict.requiresWaterproof && <IconText icon="rain" text={messages.wardrobe.waterproof} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  card: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
});
