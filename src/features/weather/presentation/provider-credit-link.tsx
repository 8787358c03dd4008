import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/ui/themed-text';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/localization/messages-context';
import { TOUCH_SIZE } from '@/theme/metrics';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The provider's CC BY 4.0 licence requires this link wherever its data is shown. */
export function ProviderCreditLink() {
  const { weather } = useCatalog();
  return (
    <Touchable role="link" onPress={() => openURL(PROVIDER_URL)} style={styles.link}>
      <ThemedText variant="caption" color="textSecondary" style={styles.text}>
        {weather.attribution}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_SIZE.minimum, justifyContent: 'center', alignSelf: 'flex-start' },
  text: { textDecorationLine: 'underline' },
});
