import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Text } from '../text';
import { Touchable } from '../touchable';
import { useFieldFrameStyle } from './field-frame';

interface PickerFieldProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  hasError?: boolean;
  onPress: () => void;
}

/** A field whose value is chosen in a picker. Like the fields built on it, it goes inside a `FieldRow`. */
export function PickerField({
  label,
  valueText,
  placeholder,
  hasError,
  onPress,
}: PickerFieldProps): ReactElement {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText ?? placeholder}
      onPress={openPicker}
      style={useFieldFrameStyle({ hasError })}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text
        variant="headline"
        weight={valueText ? 'medium' : 'regular'}
        color={valueText ? 'text' : 'textSecondary'}
      >
        {valueText ?? placeholder}
      </Text>
    </Touchable>
  );
}
