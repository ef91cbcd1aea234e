import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { createStyleHook, useTheme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
