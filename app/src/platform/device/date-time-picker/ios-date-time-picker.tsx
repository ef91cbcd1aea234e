import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../../theme/theme';
import type { DateTimePickerProps } from '../../platform-components';
import { formatPickerValue, getNativePickerOptions } from './picker-value';

const MAX_FONT_SCALE = 1.4;

function SheetButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.buttonLabel, { color: colors.accent }]}>
        {label}
      </Text>
    </Pressable>
  );
}

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, use24h, onConfirm, onCancel } = props;
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  // UIDatePicker shows an earlier value as the minimum without reporting a change.
  const [draftValue, setDraftValue] = useState(
    mode === 'date' && minimumDate && value < minimumDate ? minimumDate : value,
  );
  // UIDatePicker has no clock format option: the format follows its locale.
  const timeLocale = use24h ? 'en_GB' : 'en_US';

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
      <Animated.View
        entering={SlideInDown}
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom + 8 }]}
      >
        <View style={styles.header}>
          <SheetButton label="Cancel" onPress={onCancel} />
          <Text
            role="heading"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.title, { color: colors.text }]}
          >
            {title}
          </Text>
          <SheetButton label="Done" onPress={() => onConfirm(draftValue)} />
        </View>
        <NativeDateTimePicker
          {...getNativePickerOptions(mode, draftValue, minimumDate)}
          testID="date-time-input"
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={mode === 'time' ? timeLocale : undefined}
          themeVariant={colorScheme}
          accentColor={colors.accent}
          style={styles.picker}
          onValueChange={(_event, date) => setDraftValue(formatPickerValue(mode, date))}
        />
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  sheet: { marginTop: 'auto', borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  title: { flex: 1, fontSize: 17, fontWeight: '600', textAlign: 'center' },
  button: { minWidth: 80, minHeight: 44, alignItems: 'center', justifyContent: 'center' },
  buttonLabel: { fontSize: 17 },
  pressed: { opacity: 0.5 },
  picker: { alignSelf: 'center' },
});
