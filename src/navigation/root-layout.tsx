import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/ui/toast';
import { HorseSelectionProvider } from '@/features/horses/application/horse-selection';
import { useRegionalPreferences } from '@/features/preferences/application/use-settings';
import { ClockProvider } from '@/infrastructure/clock';
import { createQueryClient, subscribeToAppState } from '@/infrastructure/query-client';
import { createDateFormats } from '@/localization/date-formats';
import { DateFormatsContext } from '@/localization/date-formats-context';
import { MESSAGES_BY_WORDING, MessagesContext } from '@/localization/messages-context';
import { useServices } from '@/services/services-context';

import { BackgroundTasks } from './background-tasks';
import { RootStack } from './root-stack';
import { StartupGate } from './startup-gate';

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => subscribeToAppState(), []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <StartupGate>
            <ClockProvider>
              <LocalizationProvider>
                <HorseSelectionProvider>
                  <ToastProvider>
                    <RootStack />
                    <BackgroundTasks />
                  </ToastProvider>
                </HorseSelectionProvider>
              </LocalizationProvider>
            </ClockProvider>
          </StartupGate>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function LocalizationProvider({ children }: Readonly<{ children: ReactNode }>) {
  const { locale } = useServices();
  const { wording } = useRegionalPreferences();
  const dateFormats = useMemo(() => createDateFormats(locale), [locale]);
  return (
    <MessagesContext value={MESSAGES_BY_WORDING[wording]}>
      <DateFormatsContext value={dateFormats}>{children}</DateFormatsContext>
    </MessagesContext>
  );
}
