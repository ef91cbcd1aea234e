import type { ReactElement } from 'react';
import {
  RefreshControl as NativeRefreshControl,
  type RefreshControlProps as NativeRefreshControlProps,
} from 'react-native';

import { usePendingAction } from '../hooks/use-pending-action';
import { useTheme } from '../theme/theme';

interface RefreshControlProps extends Pick<NativeRefreshControlProps, 'children' | 'style'> {
  onRefresh: () => Promise<void>;
}

/** On Android, ScrollView passes its content and style to this element, so both are forwarded. */
export function RefreshControl({ onRefresh, ...props }: RefreshControlProps): ReactElement {
  const { colors } = useTheme();
  const { isPending, startAction } = usePendingAction(onRefresh);
  return (
    <NativeRefreshControl
      refreshing={isPending}
      onRefresh={startAction}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
