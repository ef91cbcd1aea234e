import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { usePlatformComponents } from '../platform/platform-context';
import { spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

/**
 * The last child of a screen, below its scroll view. It has no height until an ad has loaded, and then shortens
 * the scroll view from the bottom, so no content moves.
 */
export function AdSlot(): ReactElement {
  const styles = useStyles();
  const { AdBanner } = usePlatformComponents();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View testID="ad-slot" aria-hidden={!isLoaded} style={isLoaded ? styles.loaded : styles.collapsed}>
      <AdBanner onLoad={() => setIsLoaded(true)} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  collapsed: { height: 0, overflow: 'hidden' },
  loaded: {
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
