import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useColorScheme } from 'react-native';

import { useSettings } from '@/features/preferences/application/use-settings';
import { useColors } from '@/theme/use-colors';

const MODAL_OPTIONS = { presentation: 'modal' } as const;

const MODAL_ROUTES = [
  'change-rug',
  'comfort-guide',
  'forecast-day',
  'horse/[id]',
  'log-entry/[id]',
  'log-entry/new',
  'manual-weather',
  'paywall',
  'place',
  'reminder/[id]',
  'reminder/new',
  'rug/[id]',
  'rug/new',
];

export function RootStack() {
  const { hasCompletedOnboarding } = useSettings();
  const { background, surface, text, primary, divider } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background, card: surface, text, primary, border: divider };

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={hasCompletedOnboarding}>
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Screen name="horse/new" options={MODAL_OPTIONS} />
      </Stack>
    </ThemeProvider>
  );
}
