import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { Card, Divider } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, SpreadRow } from '@/components/ui/layout';
import { useUnits } from '@/features/preferences/application/use-units';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { useWeatherContext } from '../application/use-weather';
import type { ActiveWeather } from '../domain/active-weather';
import { isWetWeather } from '../domain/weather-conditions';
import { RefreshButton } from './weather-actions';
import { ProviderCreditLink } from './provider-credit-link';

export function WeatherStrip({ weather }: Readonly<{ weather: ActiveWeather }>) {
  const { common, weather: text } = useCatalog();
  const { formatDegrees, formatWind } = useUnits();
  const { formatTimestamp } = useDateFormats();
  const { clock, deviceUtcOffsetSeconds } = useWeatherContext();

  const { conditions, overnightLowC, source } = weather;
  const formatSource = {
    live: text.formatLiveSource,
    manual: text.formatManualSource,
    saved_forecast: text.formatSavedForecastSource,
  }[source];

  return (
    <Card style={styles.card}>
      <View style={styles.measurements}>
        <Measurement icon="thermometer" label={text.air} value={formatDegrees(conditions.tempC)} />
        <Measurement icon="wind" label={text.wind} value={formatWind(conditions.windKmh)} />
        <Measurement
          icon="rain"
          label={text.rain}
          value={isWetWeather(conditions) ? common.yes : common.no}
        />
        <Measurement icon="sun" label={text.sun} value={text.sunLevels[conditions.sun]} />
        <Measurement
          icon="moon"
          label={text.low}
          value={overnightLowC === null ? text.unknownValue : formatDegrees(overnightLowC)}
        />
      </View>
      <Divider />
      <SpreadRow>
        <Column>
          <ThemedText variant="caption" color="textSecondary">
            {formatSource(formatTimestamp(weather.fetchedAt, clock.nowMs))}
          </ThemedText>
          {clock.utcOffsetSeconds !== deviceUtcOffsetSeconds && (
            <ThemedText variant="caption" color="textSecondary">
              {text.otherTimeZone}
            </ThemedText>
          )}
          {source !== 'manual' && <ProviderCreditLink />}
        </Column>
        <RefreshButton label={source === 'manual' ? text.useLive : undefined} />
      </SpreadRow>
    </Card>
  );
}

type MeasurementProps = Readonly<{ icon: IconName; label: string; value: string }>;

function Measurement({ icon, label, value }: MeasurementProps) {
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.measurement}>
      <Icon name={icon} color="textSecondary" />
      <ThemedText variant="labelStrong" isTabular style={styles.value}>
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="textSecondary">
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  measurements: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  measurement: { alignItems: 'center' },
  value: { marginTop: SPACING.xs },
});
