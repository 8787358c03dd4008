import { ModalScreen } from '@/components/screen/modal-screen';
import { RefusalScreen } from '@/components/screen/refusal-screen';
import { ScrollContent } from '@/components/screen/screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Card, Divider } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import type { Horse } from '@/features/horses/domain/horse';
import { useUnits } from '@/features/preferences/application/use-units';
import { useYard } from '@/features/verdict/application/use-yard';
import { AdviceNotes, WarningLines } from '@/features/verdict/presentation/advice-notes';
import { VerdictReasoning } from '@/features/verdict/presentation/verdict-reasoning';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import { formatChoice } from '@/features/wardrobe/presentation/rug-labels';
import { useForecast } from '@/features/weather/application/use-weather';
import { ProviderCreditLink } from '@/features/weather/presentation/provider-credit-link';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';

import { computeDayOutlook, type PeriodOutlook } from '../domain/compute-week';

type ForecastDayScreenProps = Readonly<{ date?: string; horseId?: string }>;

export function ForecastDayScreen({ date, horseId }: ForecastDayScreenProps) {
  const { formatDate } = useDateFormats();
  const yard = useYard();
  const forecast = useForecast();
  const horse = yard.horses.find(({ id }) => id === horseId);
  const day = forecast?.days.find((forecastDay) => forecastDay.date === date);
  const outlook = forecast && day && computeDayOutlook(yard, forecast, day.date);

  if (!horse || !outlook) return <RefusalScreen />;
  return (
    <ModalScreen title={formatDate(outlook.date)}>
      <ScrollContent>
        <PeriodReasoning horse={horse} outlook={outlook.day} />
        <PeriodReasoning horse={horse} outlook={outlook.night} />
        <ProviderCreditLink />
      </ScrollContent>
    </ModalScreen>
  );
}

function PeriodReasoning({ horse, outlook }: Readonly<{ horse: Horse; outlook: PeriodOutlook }>) {
  const messages = useCatalog();
  const text = messages.forecast;
  const { formatDegrees, formatWind } = useUnits();
  const { period, tempC, windKmh } = outlook.conditions;
  const verdict = outlook.verdicts.get(horse.id);
  if (!verdict) return null;

  const formatConditions = period === 'day' ? text.formatDayConditions : text.formatNightConditions;
  return (
    <Section title={`${text[period]} · ${horse.name}`}>
      <Card>
        <Row gap="md">
          <ChoiceIcon choice={verdict.advised} height={40} />
          <Column isFlexible>
            <ThemedText variant="bodyStrong">{formatChoice(verdict.advised, messages)}</ThemedText>
            <ThemedText variant="caption" color="textSecondary">
              {formatConditions(formatDegrees(tempC), formatWind(windKmh))}
            </ThemedText>
          </Column>
        </Row>
        <AdviceNotes advice={verdict} />
        <WarningLines warnings={verdict.warnings} />
        <Divider />
        <VerdictReasoning horseName={horse.name} verdict={verdict} />
      </Card>
    </Section>
  );
}
