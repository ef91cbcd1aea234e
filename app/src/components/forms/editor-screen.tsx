import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useEffect, useLayoutEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { playHaptic } from '../../platform/haptics';
import { spacing } from '../../theme/metrics';
import { screenStyles } from '../screen';
import { TextButton } from '../text-button';
import { showToast } from '../toast';

const KEYBOARD_CLEARANCE = 48;

interface EditorScreenProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Writes valid values, and returns whether that succeeded. After a failure the form stays as it is. */
  onSave: (values: Output) => boolean;
  /** Leaves the editor after a successful save. Defaults to going back. */
  onSaved?: (values: Output) => void;
}

/** The content of a modal route: Cancel and Save, a confirmation before discarding edits, and keyboard avoidance. */
export function EditorScreen<Values extends FieldValues, Output>(
  props: EditorScreenProps<Values, Output>,
): ReactElement {
  const { title, form, onSave, onSaved, children } = props;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // A ref, because a second tap on Save arrives before the next render.
  const isSavedRef = useRef(false);

  useDiscardConfirmation(form.formState.isDirty, { isSkippedRef: isSavedRef });

  function saveValues(values: Output): void {
    if (isSavedRef.current || !onSave(values)) return;
    isSavedRef.current = true;
    playHaptic('success');
    Keyboard.dismiss();
    if (onSaved) onSaved(values);
    else navigation.goBack();
  }

  function submitForm(): void {
    // The invalid field can be scrolled out of view.
    void form.handleSubmit(saveValues, () =>
      showToast({ message: 'Check the fields marked in red', isError: true }),
    )();
  }

  // The header is configured once, and reads the current handler through this ref.
  const submitFormRef = useRef(submitForm);
  useEffect(() => {
    submitFormRef.current = submitForm;
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: () => (
        <TextButton label="Cancel" variant="headline" weight="regular" onPress={() => navigation.goBack()} />
      ),
      headerRight: () => (
        <TextButton label="Save" variant="headline" onPress={() => submitFormRef.current()} />
      ),
    });
  }, [navigation, title]);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[
        screenStyles.listContent,
        styles.content,
        { paddingBottom: insets.bottom + spacing.xl },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingTop: spacing.sm } });
