import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Screen, ScrollContent } from '@/components/screen/screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { PullToRefresh } from '@/components/ui/refresh-control';
import { Touchable } from '@/components/ui/touchable';
import { useSelectedHorse } from '@/features/horses/application/horse-selection';
import { NoHorseState } from '@/features/horses/presentation/no-horse-state';
import { useNowVerdicts } from '@/features/verdict/application/use-yard';
import { YardSwitcher } from '@/features/verdict/presentation/yard-switcher';
import { useActiveWeather, useYardDate } from '@/features/weather/application/use-weather';
import { useWeatherRefresh } from '@/features/weather/application/use-weather-refresh';
import { usePlaceLabel } from '@/features/weather/presentation/use-place-label';
import { useDateFormats } from '@/localization/date-formats-context';
import { useCatalog } from '@/localization/messages-context';
import { SPACING, TOUCH_SIZE } from '@/theme/metrics';

import { NoWeatherState } from './no-weather-state';
import { NowSection } from './now-section';
import { OutlookSection } from './outlook-section';

export function TodayScreen() {
  const { today } = useCatalog();
  const horse = useSelectedHorse();
  const weather = useActiveWeather();
  const verdicts = useNowVerdicts();
  const { refreshWeather } = useWeatherRefresh();

  if (!horse) {
    return (
      <Screen>
        <PlaceAndDate />
        <NoHorseState />
      </Screen>
    );
  }

  const verdict = verdicts?.get(horse.id);
  return (
    <Screen>
      <PlaceAndDate />
      <ScrollContent
        refreshControl={<PullToRefresh onRefresh={refreshWeather} />}
        contentContainerStyle={styles.content}
      >
        <YardSwitcher selectedId={horse.id} />
        {weather && verdict ? (
          <>
            <NowSection horse={horse} weather={weather} verdict={verdict} />
            <OutlookSection horse={horse} weather={weather} nowWarnings={verdict.warnings} />
          </>
        ) : (
          <NoWeatherState horse={horse} />
        )}
        <ThemedText variant="caption" color="textSecondary" style={styles.disclaimer}>
          {today.disclaimer}
        </ThemedText>
      </ScrollContent>
    </Screen>
  );
}

function PlaceAndDate() {
  const { place } = useCatalog();
  const { formatDate } = useDateFormats();
  const today = useYardDate();
  const placeLabel = usePlaceLabel();
  return (
    <Row style={styles.header}>
      <Touchable
        aria-label={place.formatChange(placeLabel)}
        onPress={() => router.navigate('/place')}
        style={styles.place}
      >
        <Icon name="pin" size={18} />
        <ThemedText
          variant="labelStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.placeLabel}
        >
          {placeLabel}
        </ThemedText>
      </Touchable>
      <ThemedText variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {formatDate(today)}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    minHeight: TOUCH_SIZE.minimum,
  },
  placeLabel: { flexShrink: 1 },
  content: { paddingTop: 0 },
  disclaimer: { textAlign: 'center' },
});
