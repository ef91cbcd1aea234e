import Trash2 from 'lucide-react-native/icons/trash-2';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook } from '../theme/theme';
import { Icon } from './icon';

const ACTION_WIDTH = 96;
const DELETE_THRESHOLD = 72;

/** Returns the props that give a row's accessible element the same actions as its gestures, keyed by label. */
export function createAccessibilityActions(handlersByLabel: Record<string, () => void>): AccessibilityProps {
  return {
    accessibilityActions: Object.keys(handlersByLabel).map((label) => ({ name: label, label })),
    onAccessibilityAction: (event) => handlersByLabel[event.nativeEvent.actionName]?.(),
  };
}

/** Deletes when the row is released past the threshold. The caller offers Undo and a "Delete" accessibility action. */
export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function deleteRow(): void {
    onDelete();
    // The row stays mounted when the deletion fails.
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID="swipe-to-delete"
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      // A rightward drag belongs to the back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableOpen={deleteRow}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon icon={Trash2} color="surface" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.danger,
  },
}));
