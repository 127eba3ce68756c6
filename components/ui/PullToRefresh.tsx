import { useState, type ReactElement } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';
import { palette } from '@/theme/palette';

interface PullToRefreshProps extends ViewProps {
  onRefresh: () => Promise<unknown>;
}

/** A list's `refreshControl`. Android hands it the list itself, so the other props pass through. */
export function PullToRefresh({ onRefresh, ...rest }: PullToRefreshProps): ReactElement {
  const [refreshing, setRefreshing] = useState(false);
  return (
    <RefreshControl
      {...rest}
      refreshing={refreshing}
      onRefresh={() => {
        setRefreshing(true);
        void onRefresh().finally(() => setRefreshing(false));
      }}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.raised}
    />
  );
}
