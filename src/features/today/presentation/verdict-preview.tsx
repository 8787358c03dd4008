import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import { useUnits } from '@/features/preferences/application/use-units';
import { useYard } from '@/features/verdict/application/use-yard';
import { computeYardVerdicts } from '@/features/verdict/domain/compute-yard-verdicts';
import { chooseWeight } from '@/features/wardrobe/domain/rug-choice';
import { ChoiceIcon } from '@/features/wardrobe/presentation/rug-appearance';
import { formatChoice } from '@/features/wardrobe/presentation/rug-labels';
import { useWeatherContext } from '@/features/weather/application/use-weather';
import { createReadingConditions } from '@/features/weather/domain/active-weather';
import { createManualReading, type ManualWeather } from '@/features/weather/domain/weather-reading';
import { useCatalog } from '@/localization/messages-context';

/** The answer that saving `weather` would give. `weather` is undefined while the form is invalid. */
export function VerdictPreview({ weather }: Readonly<{ weather: ManualWeather | undefined }>) {
  const messages = useCatalog();
  const { formatTemperature } = useUnits();
  const horse = useSelectedHorse();
  const yard = useYard();
  const context = useWeatherContext();
  if (!horse) return null;

  const reading = weather && createManualReading(weather, { id: 'preview', ...context.clock });
  const verdict =
    reading && computeYardVerdicts(yard, createReadingConditions(reading, context)).get(horse.id);
  return (
    <RowGroup>
      <ListRow
        leading={<ChoiceIcon choice={verdict?.advised ?? chooseWeight(null)} height={34} />}
        title={verdict ? `${horse.name}: ${formatChoice(verdict.advised, messages)}` : horse.name}
        subtitle={
          verdict
            ? messages.verdict.formatFeelsLike(formatTemperature(verdict.feelsLikeC))
            : messages.manualWeather.previewUnavailable
        }
      />
    </RowGroup>
  );
}
