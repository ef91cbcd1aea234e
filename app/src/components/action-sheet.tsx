import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useRef } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { Button } from './button';
import { IconBadge } from './icon-badge';
import { ListRow } from './list-row';
import { Text } from './text';

export interface SheetAction {
  /** Needed only when labels can repeat. */
  id?: string;
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu at the bottom of the screen. Keep it mounted, and toggle `isVisible`. */
export function ActionSheet({ isVisible, title, actions, onClose }: ActionSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const selectedActionRef = useRef<SheetAction>(undefined);

  function runSelectedAction(): void {
    const action = selectedActionRef.current;
    selectedActionRef.current = undefined;
    action?.onPress();
  }

  // iOS cannot present a share sheet or an editor until this modal is gone. Android has no `onDismiss`.
  function selectAction(action: SheetAction): void {
    selectedActionRef.current = action;
    onClose();
    if (Platform.OS === 'android') runSelectedAction();
  }

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={runSelectedAction}
    >
      <View onAccessibilityEscape={onClose} style={styles.scrim}>
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
          <Text variant="title" role="heading" numberOfLines={2} style={styles.inset}>
            {title}
          </Text>
          <ScrollView alwaysBounceVertical={false}>
            {actions.map((action) => (
              <ListRow
                key={action.id ?? action.label}
                title={action.label}
                subtitle={action.description}
                leading={<IconBadge icon={action.icon} tone={action.tone} />}
                trailing={null}
                onPress={() => selectAction(action)}
              />
            ))}
          </ScrollView>
          <Button label="Cancel" variant="secondary" onPress={onClose} style={styles.inset} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '85%',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  inset: { marginHorizontal: spacing.lg },
}));
