import { router, useNavigation } from 'expo-router';

/** Returns a function that leaves this screen. A second call, as from a double tap, does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}
