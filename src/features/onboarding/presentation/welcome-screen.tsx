import { router } from 'expo-router';

import { IntroScreen } from '@/components/screen/intro-screen';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconParagraph } from '@/components/ui/icon-text';
import { Column } from '@/components/ui/layout';
import { useMessages } from '@/localization/messages-context';

import { OnboardingHero } from './onboarding-hero';

export function WelcomeScreen() {
  const { common, onboarding: text } = useMessages();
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
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {common.disclaimer}
          </AppText>
          <Button label={text.addHorse} onPress={() => router.navigate('/horse/new')} />
        </>
      }
    >
      <Column>
        <AppText variant="labelStrong" color="primary">
          {common.appName}
        </AppText>
        <AppText role="heading" variant="headline">
          {text.headline}
        </AppText>
      </Column>
      <IconParagraph icon="partlyCloudy" body={text.answerBenefit} />
      <IconParagraph icon="offline" body={text.offlineBenefit} />
      <IconParagraph icon="lock" body={text.privacyBenefit} />
    </IntroScreen>
  );
}
