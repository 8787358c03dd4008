import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useCatalog } from '@/localization/messages-context';
import { useColors } from '@/theme/use-colors';

export function Spinner({ style }: Pick<ActivityIndicatorProps, 'style'>) {
  const { common } = useCatalog();
  const colors = useColors();
  return (
    <ActivityIndicator accessibilityLabel={common.loading} color={colors.primary} style={style} />
  );
}
