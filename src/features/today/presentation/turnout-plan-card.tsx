import { useState } from 'react';

import { ThemedText } from '@/components/ui/themed-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row, SpreadRow } from '@/components/ui/layout';
import { TimePicker } from '@/components/ui/time-picker';
import type { Horse } from '@/features/horses/domain/horse';
import { getChosenUntilMs } from '@/features/horses/domain/rug-state';
import {
  getDefaultReturnTime,
  type MismatchInterval,
  type TurnoutAdvice,
  type TurnoutWindow,
} from '@/features/verdict/domain/turnout-advice';
import { omitRepeatedWarnings, type Warning } from '@/features/verdict/domain/warnings';
import { AdviceNotes, WarningLines } from '@/features/verdict/presentation/advice-notes';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import { formatChoice } from '@/features/wardrobe/presentation/rug-labels';
import { useOneTapRugChange } from '@/features/wardrobe/presentation/use-record-rug-change';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import type { UpcomingHour } from '@/features/weather/domain/upcoming-hours';
import { useFormatYardTime } from '@/features/weather/presentation/use-format-yard-time';
import { getNextOccurrenceMs, type TimeOfDay } from '@/infrastructure/local-time';
import { useCatalog } from '@/localization/messages-context';

import { useTurnoutPlans } from '../application/use-outlook';

type TurnoutPlanCardProps = Readonly<{
  horse: Horse;
  upcomingHours: readonly UpcomingHour[];
  nowWarnings: readonly Warning[];
}>;

export function TurnoutPlanCard({ horse, upcomingHours, nowWarnings }: TurnoutPlanCardProps) {
  const { turnoutPlan: text } = useCatalog();
  const { clock } = useWeatherContext();
  const [pick, setPick] = useState<{ time: TimeOfDay; expiryMs: number } | null>(null);

  const returnTime = pick && pick.expiryMs > clock.nowMs ? pick.time : getDefaultReturnTime(clock);
  const plans = useTurnoutPlans(upcomingHours, getNextOccurrenceMs(returnTime, clock));
  const advice = plans?.adviceByHorseId.get(horse.id);

  return (
    <Card>
      <SpreadRow>
        <ThemedText role="heading" variant="bodyStrong">
          {text.question}
        </ThemedText>
        <Row gap="xs">
          <TimePicker
            label={text.timeLabel}
            value={returnTime}
            onChange={(time) => setPick({ time, expiryMs: getNextOccurrenceMs(time, clock) })}
          />
          <ThemedText aria-hidden variant="bodyStrong">
            ?
          </ThemedText>
        </Row>
      </SpreadRow>
      {plans && advice ? (
        <PlanDetails
          horse={horse}
          window={plans.window}
          advice={{ ...advice, warnings: omitRepeatedWarnings(advice.warnings, nowWarnings) }}
        />
      ) : (
        <IconText icon="info" text={text.incompleteForecast} />
      )}
    </Card>
  );
}

type PlanDetailsProps = Readonly<{ horse: Horse; window: TurnoutWindow; advice: TurnoutAdvice }>;

function PlanDetails({ horse, window, advice }: PlanDetailsProps) {
  const messages = useCatalog();
  const text = messages.turnoutPlan;
  const { nowMs } = useWeatherContext().clock;
  const formatTime = useFormatYardTime();
  const recordRugChange = useOneTapRugChange();
  const { action, advised, mismatches } = advice;
  const isRecorded = action === 'leave' && getChosenUntilMs(horse, nowMs) === window.endMs;

  function formatMismatch({ kind, isSlight, startMs, endMs }: MismatchInterval): string {
    const mismatch = text.mismatches[isSlight ? (`slightly_${kind}` as const) : kind];
    return startMs === window.startMs
      ? text.formatMismatchUntil(mismatch, formatTime(endMs))
      : text.formatMismatchBetween(mismatch, formatTime(startMs), formatTime(endMs));
  }

  const fitLines = mismatches.length > 0 ? mismatches.map(formatMismatch) : [text.suitsThroughout];
  return (
    <>
      <Row gap="md">
        <ChoiceIcon choice={advised} height={36} />
        <Column isFlexible>
          <ThemedText variant="bodyStrong">{formatChoice(advised, messages)}</ThemedText>
          {fitLines.map((line) => (
            <ThemedText key={line} variant="caption" color="textSecondary">
              {line}
            </ThemedText>
          ))}
        </Column>
      </Row>
      <AdviceNotes advice={advice} />
      <WarningLines warnings={advice.warnings} />
      {isRecorded ? (
        <IconText icon="check" color="primary" text={text.recorded} />
      ) : (
        <Button
          variant="tonal"
          isCompact
          label={text.recordActions[action]}
          onPress={() => recordRugChange({ horse, choice: advised, untilMs: window.endMs })}
        />
      )}
    </>
  );
}
