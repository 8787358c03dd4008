import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedText } from '@/components/ui/themed-text';
import { Icon } from '@/components/ui/icon';
import { useSettings } from '@/features/preferences/application/use-settings';
import { useReminderTaps } from '@/features/reminders/application/use-reminder-taps';
import { useCatalog } from '@/localization/messages-context';
import { TAB_BAR_HEIGHT } from '@/theme/metrics';

import { PauseWhenUnfocused } from './pause-when-unfocused';

const TABS = [
  { route: 'index', name: 'today', icon: 'sun' },
  { route: 'forecast', name: 'forecast', icon: 'calendar' },
  { route: 'horses', name: 'horses', icon: 'horseshoe' },
  { route: 'log', name: 'log', icon: 'log' },
  { route: 'settings', name: 'settings', icon: 'settings' },
] as const;

/** Redirects instead of being a protected route, so that `/` leads somewhere before onboarding. */
export function TabLayout() {
  return useSettings().hasCompletedOnboarding ? <TabNavigator /> : <Redirect href="/welcome" />;
}

function TabNavigator() {
  const { tabs } = useCatalog();
  const insets = useSafeAreaInsets();
  useReminderTaps();

  return (
    <Tabs
      screenLayout={({ children }) => <PauseWhenUnfocused>{children}</PauseWhenUnfocused>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: tabs[name],
            tabBarAccessibilityLabel: tabs[name],
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'primary' : 'textSecondary'} />
            ),
            tabBarLabel: ({ focused }) => (
              <ThemedText
                variant={focused ? 'captionStrong' : 'caption'}
                color={focused ? 'primary' : 'textSecondary'}
                allowFontScaling={false}
                style={styles.label}
              >
                {tabs[name]}
              </ThemedText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({ label: { fontSize: 12, lineHeight: 16 } });
