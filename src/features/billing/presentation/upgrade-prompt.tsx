import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ModalScreen } from '@/components/screen/modal-screen';
import { ScrollContent } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { SceneCardProps } from '@/illustrations/scene-card';
import type { Messages } from '@/localization/british-messages';
import { useCatalog } from '@/localization/messages-context';

import { useIsPro } from '../application/use-entitlement';

type ProFeature = keyof Messages['billing']['promptTitles'];

const SCENES: Record<ProFeature, SceneCardProps> = {
  horses: { sky: 'sun', coatColor: 'dun', rug: { color: 'green', weightClass: 'light' } },
  forecast: { sky: 'rain', coatColor: 'chestnut', rug: { color: 'navy', weightClass: 'medium' } },
  wardrobe: { coatColor: 'grey', rug: { color: 'red', weightClass: 'heavy', hasNeckCover: true } },
  log: { sky: 'sun', coatColor: 'black', rug: { color: 'teal', weightClass: 'light' } },
  reminders: {
    sky: 'night',
    coatColor: 'palomino',
    rug: { color: 'purple', weightClass: 'medium' },
  },
};

export function UpgradePrompt({ feature }: Readonly<{ feature: ProFeature }>) {
  const { billing } = useCatalog();
  return (
    <ScrollContent>
      <EmptyState
        scene={SCENES[feature]}
        title={billing.promptTitles[feature]}
        body={billing.promptBodies[feature]}
      >
        <Button label={billing.seePro} onPress={() => router.navigate('/paywall')} />
      </EmptyState>
    </ScrollContent>
  );
}

type ProModalGateProps = Readonly<{ feature: ProFeature; children: ReactNode }>;

/** Replaces a Pro modal with its upgrade prompt for a free user, who can reach it by a link. */
export function ProModalGate({ feature, children }: ProModalGateProps) {
  const { billing } = useCatalog();
  if (useIsPro()) return children;
  return (
    <ModalScreen title={billing.title}>
      <UpgradePrompt feature={feature} />
    </ModalScreen>
  );
}
