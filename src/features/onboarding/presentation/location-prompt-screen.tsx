import { useCommit } from '@/components/form/use-commit';
import { IntroScreen } from '@/components/screen/intro-screen';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconParagraph } from '@/components/ui/icon-text';
import { ErrorNotice } from '@/components/ui/notice';
import type { Horse } from '@/features/horses/domain/horse';
import { useUpdateSettings } from '@/features/preferences/application/use-settings';
import { useMessages } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import { OnboardingHero } from './onboarding-hero';

export function LocationPromptScreen({ horse }: Readonly<{ horse: Horse }>) {
  const { common, onboarding: text } = useMessages();
  const { locationProvider } = useServices();
  const updateSettings = useUpdateSettings();
  const { commit, hasFailed } = useCommit();

  function completeOnboarding() {
    return updateSettings.mutateAsync({ hasCompletedOnboarding: true });
  }

  /** Today handles a refusal, so the result is not needed here. */
  async function requestLocation() {
    await locationProvider.requestPermission();
    await completeOnboarding();
  }

  return (
    <IntroScreen
      hero={<OnboardingHero sky="rain" coatColor={horse.coatColor} clip={horse.clip} rug={null} />}
      footer={
        <>
          {hasFailed && <ErrorNotice message={common.writeFailed} />}
          <Button
            icon="locate"
            label={text.allowLocation}
            onPress={() => commit(requestLocation)}
          />
          <Button
            variant="plain"
            isCompact
            label={text.skipLocation}
            onPress={() => commit(completeOnboarding)}
          />
        </>
      }
    >
      <AppText role="heading" variant="headline">
        {text.locationHeadline}
      </AppText>
      <IconParagraph icon="pin" body={text.locationPurpose} />
      <IconParagraph icon="lock" body={text.locationPrecision} />
      <IconParagraph icon="edit" body={text.locationAlternative} />
    </IntroScreen>
  );
}
