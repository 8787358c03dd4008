import { useCommit } from '@/components/form/use-commit';
import { IntroScreen } from '@/components/screen/intro-screen';
import { ThemedText } from '@/components/ui/themed-text';
import { Button } from '@/components/ui/button';
import { IconParagraph } from '@/components/ui/icon-text';
import { ErrorNotice } from '@/components/ui/notice';
import type { Horse } from '@/features/horses/domain/horse';
import { useUpdateSettings } from '@/features/preferences/application/use-settings';
import { useCatalog } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import { OnboardingHero } from './onboarding-hero';

export function LocationPromptScreen({ horse }: Readonly<{ horse: Horse }>) {
  const { common, onboarding: text } = useCatalog();
  const { locationProvider } = useServices();
  const updateSettings = useUpdateSettings();
  const { commitWrite, hasFailed } = useCommit();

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
            onPress={() => commitWrite(requestLocation)}
          />
          <Button
            variant="plain"
            isCompact
            label={text.skipLocation}
            onPress={() => commitWrite(completeOnboarding)}
          />
        </>
      }
    >
      <ThemedText role="heading" variant="headline">
        {text.locationHeadline}
      </ThemedText>
      <IconParagraph icon="pin" body={text.locationPurpose} />
      <IconParagraph icon="lock" body={text.locationPrecision} />
      <IconParagraph icon="edit" body={text.locationAlternative} />
    </IntroScreen>
  );
}
