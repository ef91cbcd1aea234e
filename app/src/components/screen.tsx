import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { Text } from './text';

export const screenStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** For the content of a virtualized list, whose rows space themselves. */
  listContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.xl },
  /** For fixed controls above a list. */
  controls: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});

/** Spread onto any scroll view that shares the screen with a text input. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  automaticallyAdjustKeyboardInsets: true,
} satisfies ScrollViewProps;

/** A scrolling column of cards. */
export function ScrollScreen({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={[screenStyles.listContent, styles.column, contentContainerStyle]}
      {...props}
    />
  );
}

interface TabScreenProps extends PropsWithChildren {
  title: string;
  accessory?: ReactNode;
}

/** The first screen of a tab, which has a large title in place of a navigation bar. */
export function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[screenStyles.fill, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        <Text variant="largeTitle" role="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, paddingTop: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
