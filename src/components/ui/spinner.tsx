import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useMessages } from '@/localization/messages-context';
import { useColors } from '@/theme/use-colors';

export function Spinner({ style }: Pick<ActivityIndicatorProps, 'style'>) {
  const { common } = useMessages();
  const colors = useColors();
  return (
    <ActivityIndicator accessibilityLabel={common.loading} color={colors.primary} style={style} />
  );
}
