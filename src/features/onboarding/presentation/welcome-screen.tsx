import { router } from 'expo-router';

import { IntroScreen } from '@/components/screen/intro-screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Button } from '@/components/ui/button';
import { IconParagraph } from '@/components/ui/icon-text';
import { Column } from '@/components/ui/layout';
import { useCatalog } from '@/localization/messages-context';

import { OnboardingHero } from './onboarding-hero';

export function WelcomeScreen() {
  const { common, onboarding: text } = useCatalog();
  return (
    <IntroScreen
      hero={
        <OnboardingHero
          sky="sun"
          coatColor="chestnut"
          rug={{ color: 'navy', weightClass: 'medium' }}
        />
      }
      footer={
        <>
          <ThemedText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {common.disclaimer}
          </ThemedText>
          <Button label={text.addHorse} onPress={() => router.navigate('/horse/new')} />
        </>
      }
    >
      <Column>
        <ThemedText variant="labelStrong" color="primary">
          {common.appName}
        </ThemedText>
        <ThemedText role="heading" variant="headline">
          {text.headline}
        </ThemedText>
      </Column>
      <IconParagraph icon="partlyCloudy" body={text.answerBenefit} />
      <IconParagraph icon="offline" body={text.offlineBenefit} />
      <IconParagraph icon="lock" body={text.privacyBenefit} />
    </IntroScreen>
  );
}
