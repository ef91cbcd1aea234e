import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useCompactLayout } from '../../hooks/use-compact-layout';
import { radii, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';
import { Icon } from '../icon';
import { Text } from '../text';

export function useFieldFrameStyle({
  hasError,
  isFocused,
}: {
  hasError?: boolean;
  isFocused?: boolean;
}): StyleProp<ViewStyle> {
  const styles = useStyles();
  const { isStacked } = useCompactLayout();
  return [
    styles.frame,
    isStacked && styles.stackedFrame,
    isFocused && styles.focusedFrame,
    hasError && styles.invalidFrame,
  ];
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon icon={CircleAlert} color="danger" size={16} />
      <Text variant="caption" weight="medium" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** One field, or two side by side, with their error below. */
export function FieldRow({ error, children }: PropsWithChildren<{ error?: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fieldRow}>
      <View style={styles.fields}>{children}</View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '45%',
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stackedFrame: { flexBasis: '100%' },
  focusedFrame: { borderColor: colors.accent },
  invalidFrame: { borderColor: colors.danger },
  fieldRow: { gap: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 2 },
  errorText: { flex: 1 },
}));
