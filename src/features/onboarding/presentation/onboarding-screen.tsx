import { useStoredHorses } from '@/features/horses/application/use-horses';

import { LocationPromptScreen } from './location-prompt-screen';
import { WelcomeScreen } from './welcome-screen';

/** The step follows from what is stored, so an interrupted onboarding resumes where it stopped. */
export function OnboardingScreen() {
  const [horse] = useStoredHorses();
  return horse ? <LocationPromptScreen horse={horse} /> : <WelcomeScreen />;
}
