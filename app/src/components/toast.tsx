import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radii, SCREEN_MARGIN, shadows, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';

const MESSAGE_DURATION_MS = 2500;
const ACTION_DURATION_MS = 6000;
/** Clears the tab bar. */
const BOTTOM_OFFSET = 68;

interface ToastContent {
  message: string;
  isError?: boolean;
  /** Points to stay clear of, above the tab bar or the keyboard. */
  bottomClearance?: number;
  action?: { label: string; onPress: () => void };
}

let lastMessage: string | undefined;

export function showToast(content: ToastContent): void {
  lastMessage = content.message;
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

/** Hides the toast only if it still shows `message`. */
export function hideToast(message: string): void {
  if (message === lastMessage) Toast.hide();
}

function ToastBar({ message, isError, action, bottomClearance = 0 }: ToastContent): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window does not resize for it.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const marginBottom = Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + spacing.md) + bottomClearance;

  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="alert" style={[styles.bar, { marginBottom }]}>
      <Icon icon={isError ? CircleAlert : CircleCheck} color="onInverseSurface" size={18} />
      <Text weight="medium" color="onInverseSurface" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} color="inverseAccent" onPress={runAction} />}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted off screen, where a screen reader could still reach it.
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible ? <ToastBar {...props} /> : null,
};

/** Mounted at the root and in each modal, because a native modal covers the root's host. */
export function ToastHost(): ReactElement {
  return (
    <Toast config={TOAST_CONFIG} type="message" position="bottom" avoidKeyboard={false} bottomOffset={0} />
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 50,
    marginHorizontal: SCREEN_MARGIN,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
}));
