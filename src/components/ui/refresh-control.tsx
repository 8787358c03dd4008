import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useColors } from '@/theme/use-colors';

type PullToRefreshProps = Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> &
  Readonly<{ onRefresh: () => Promise<unknown> }>;

/** Spins only after a pull. On Android the scroll view passes itself in as `children`. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
