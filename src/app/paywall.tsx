import { useLocalSearchParams } from 'expo-router';

import { PaywallScreen } from '@/features/billing/presentation/paywall-screen';

export default function PaywallRoute() {
  const { intent } = useLocalSearchParams<{ intent?: string }>();
  return <PaywallScreen intent={intent} />;
}
