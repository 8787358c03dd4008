import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { FullPage } from '@/components/screen/full-page';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useCatalog } from '@/localization/messages-context';

export function NotFoundScreen() {
  const { errors } = useCatalog();
  return (
    <FullPage>
      <EmptyState
        scene={{ coatColor: 'dun' }}
        title={errors.notFoundTitle}
        body={errors.notFoundBody}
      >
        <Button label={errors.goToToday} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </FullPage>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { common, errors } = useCatalog();
  useEffect(() => hideSplashScreen(), []);
  return (
    <FullPage>
      <EmptyState scene={{ sky: 'rain' }} title={errors.crashTitle} body={errors.crashBody}>
        <Button label={common.retry} onPress={retry} />
      </EmptyState>
    </FullPage>
  );
}
