import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row, SpreadRow } from '@/components/ui/layout';
import type { Horse } from '@/features/horses/domain/horse';
import { useUnits } from '@/features/preferences/application/use-units';
import { useYard } from '@/features/verdict/application/use-yard';
import type { Verdict } from '@/features/verdict/domain/compute-verdict';
import { computeYardVerdicts } from '@/features/verdict/domain/compute-yard-verdicts';
import { WarningLines } from '@/features/verdict/presentation/advice-notes';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import { formatFill, formatWeightClass } from '@/features/wardrobe/presentation/rug-labels';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import type { ActiveWeather } from '@/features/weather/domain/active-weather';
import { listUpcomingPeriods } from '@/features/weather/domain/upcoming-periods';
import { useMessages } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';
import { useIsNarrow } from '@/theme/use-is-narrow';

export function PeriodPair({ horse, weather }: Readonly<{ horse: Horse; weather: ActiveWeather }>) {
  const { today } = useMessages();
  const isNarrow = useIsNarrow();
  const yard = useYard();
  const periods = listUpcomingPeriods(weather, useWeatherContext()).map(({ name, conditions }) => ({
    name,
    verdicts: computeYardVerdicts(yard, conditions),
  }));

  if (periods.length === 0) return null;
  return (
    <>
      <Column gap="md" style={!isNarrow && styles.pair}>
        {periods.map(({ name, verdicts }) => {
          const verdict = verdicts.get(horse.id);
          return (
            <View key={name} style={!isNarrow && styles.half}>
              {verdict && <PeriodCard title={today.periods[name]} verdict={verdict} />}
            </View>
          );
        })}
      </Column>
      {weather.source === 'manual' && <IconText icon="edit" text={today.periodsFromManual} />}
    </>
  );
}

function PeriodCard({ title, verdict }: Readonly<{ title: string; verdict: Verdict }>) {
  const messages = useMessages();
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
          <AppText variant="labelStrong" color="textSecondary">
            {title}
          </AppText>
        </Row>
        <ChoiceIcon choice={advised} height={24} />
      </SpreadRow>
      <Column>
        <AppText variant="bodyStrong">
          {advised.rug?.name ?? formatWeightClass(advised, messages)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </Column>
      {verdict.requiresWaterproof && <IconText icon="rain" text={messages.wardrobe.waterproof} />}
      <WarningLines warnings={verdict.warnings.filter((warning) => warning !== 'young_foal')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
  card: { flexGrow: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
});
