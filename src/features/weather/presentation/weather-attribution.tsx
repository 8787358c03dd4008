import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { useMessages } from '@/localization/messages-context';
import { TOUCH_SIZE } from '@/theme/metrics';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The provider's CC BY 4.0 licence requires this link wherever its data is shown. */
export function WeatherAttribution() {
  const { weather } = useMessages();
  return (
    <Touchable role="link" onPress={() => openURL(PROVIDER_URL)} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {weather.attribution}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_SIZE.minimum, justifyContent: 'center', alignSelf: 'flex-start' },
  text: { textDecorationLine: 'underline' },
});
