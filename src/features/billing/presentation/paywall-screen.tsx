import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IntroScreen } from '@/components/screen/intro-screen';
import { useModalTopInset } from '@/components/screen/modal-screen';
import { useCloseScreen } from '@/components/screen/use-close-screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Button } from '@/components/ui/button';
import { playSuccessHaptic } from '@/components/ui/haptics';
import type { IconName } from '@/components/ui/icon';
import { IconParagraph } from '@/components/ui/icon-text';
import { useShowToast } from '@/components/ui/toast';
import { HerdScene } from '@/illustrations/herd-scene';
import { useCatalog } from '@/localization/messages-context';
import { SPACING } from '@/theme/metrics';

import { PaywallActions } from './paywall-actions';

const FEATURES = [
  { name: 'horses', icon: 'horseshoe' },
  { name: 'forecast', icon: 'calendar' },
  { name: 'periods', icon: 'moon' },
  { name: 'wardrobe', icon: 'rug' },
  { name: 'log', icon: 'log' },
  { name: 'reminders', icon: 'bell' },
] as const satisfies readonly { name: string; icon: IconName }[];

type PaywallScreenProps = Readonly<{
  /** `add-horse` continues to the horse editor. Otherwise the screen underneath is now unlocked. */
  intent?: string;
}>;

export function PaywallScreen({ intent }: PaywallScreenProps) {
  const { billing, common } = useCatalog();
  const { height, fontScale } = useWindowDimensions();
  const topInset = useModalTopInset();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();

  function continueWithPro() {
    playSuccessHaptic();
    showToast({ message: billing.unlocked });
    if (intent === 'add-horse') router.replace('/horse/new');
    else closeScreen();
  }

  return (
    <IntroScreen
      hero={
        <View>
          <HerdScene height={topInset + (height * 0.24) / Math.max(1, fontScale)} />
          <Button
            variant="surface"
            isCompact
            icon="close"
            accessibilityLabel={common.close}
            onPress={closeScreen}
            style={[styles.close, { top: topInset + SPACING.md }]}
          />
        </View>
      }
      footer={<PaywallActions onUnlocked={continueWithPro} />}
    >
      <ThemedText role="heading" variant="headline">
        {billing.title}
      </ThemedText>
      {FEATURES.map(({ name, icon }) => (
        <IconParagraph
          key={name}
          icon={icon}
          title={billing.features[name]}
          body={billing.featureSummaries[name]}
        />
      ))}
    </IntroScreen>
  );
}

const styles = StyleSheet.create({ close: { position: 'absolute', right: SPACING.md } });
