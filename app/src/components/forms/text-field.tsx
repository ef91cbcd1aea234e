import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { fontFamilies } from '../../theme/typography';
import { Text } from '../text';
import { TextInput, type TextInputProps } from '../text-input';
import { FieldRow, useFieldFrameStyle } from './field-frame';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<TextInputProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** A labelled text input that is bound to a react-hook-form field, with its error below. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: inputRef, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({ hasError: error !== undefined, isFocused });
  return (
    <FieldRow error={error?.message}>
      <View style={frameStyle}>
        <Text variant="caption" color="textSecondary" aria-hidden>
          {label}
        </Text>
        <TextInput
          {...props}
          ref={inputRef}
          aria-label={label}
          value={value ?? ''}
          // The label is part of the touch target.
          hitSlop={{ top: 28, bottom: 8, left: 14, right: 14 }}
          onChangeText={(text) => {
            onChange(text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur();
            props.onBlur?.(event);
          }}
          style={[styles.input, Boolean(value) && styles.filledInput]}
        />
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 22 },
  filledInput: { fontFamily: fontFamilies.medium },
});
