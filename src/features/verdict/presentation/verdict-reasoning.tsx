import { ThemedText } from '@/components/ui/themed-text';
import { Gauge } from '@/components/ui/gauge';
import { Column, SpreadRow } from '@/components/ui/layout';
import { useUnits } from '@/features/preferences/application/use-units';
import { useCatalog } from '@/localization/messages-context';

import type { Verdict } from '../domain/compute-verdict';
import { DEFICIT_THRESHOLD_C } from '../domain/target-weight';
import { formatReason, isFeelsLikeTerm } from './reason-text';

const GAUGE_MAX_DEFICIT_C = 18;

type VerdictReasoningProps = Readonly<{ horseName: string; verdict: Verdict }>;

/** Feels-like, its position among the weight bands, and the reasons. */
export function VerdictReasoning({ horseName, verdict }: VerdictReasoningProps) {
  const messages = useCatalog();
  const units = useUnits();
  const { lowC, highC } = verdict.comfortRange;
  const { light, medium, heavy } = DEFICIT_THRESHOLD_C;

  const reasons = verdict.reasons.map((reason) => ({
    isTerm: isFeelsLikeTerm(reason),
    text: formatReason(reason, horseName, messages, units),
  }));
  const terms = reasons.filter(({ isTerm }) => isTerm).map(({ text }) => text);

  return (
    <Column gap="sm">
      <SpreadRow>
        <ThemedText variant="title" isTabular>
          {messages.verdict.formatFeelsLike(units.formatTemperature(verdict.feelsLikeC))}
        </ThemedText>
        {terms.length > 0 && (
          <ThemedText variant="label" color="textSecondary">
            {terms.join(', ')}
          </ThemedText>
        )}
      </SpreadRow>
      <Gauge
        range={{ min: lowC - GAUGE_MAX_DEFICIT_C, max: highC }}
        value={verdict.feelsLikeC}
        bands={[
          { min: -Infinity, max: lowC - heavy, color: 'weightHeavy' },
          { min: lowC - heavy, max: lowC - medium, color: 'weightMedium' },
          { min: lowC - medium, max: lowC - light, color: 'weightLight' },
          { min: lowC - light, max: lowC, color: 'weightSheet' },
          { min: lowC, max: highC, color: 'tonal' },
        ]}
        startLabel={messages.verdict.colder}
        endLabel={messages.verdict.formatComfortRange(
          units.formatDegrees(lowC),
          units.formatDegrees(highC),
        )}
      />
      <Column>
        {reasons
          .filter(({ isTerm }) => !isTerm)
          .map(({ text }) => (
            <ThemedText key={text} variant="label">
              {text}
            </ThemedText>
          ))}
      </Column>
    </Column>
  );
}
