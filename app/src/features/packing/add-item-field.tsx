import {
  MAX_PACKING_ITEM_COUNT,
  PACKING_LIMIT_MESSAGE,
  parsePackingDraft,
  splitPackingDraft,
} from '@airport/domain/packing';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useRef, useState } from 'react';
import { AccessibilityInfo, type TextInput as NativeTextInput, View } from 'react-native';

import { FieldError } from '../../components/forms/field-frame';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { TextInput } from '../../components/text-input';
import { Touchable } from '../../components/touchable';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/theme';

const FIELD_HEIGHT = 48;

/** Keeps a toast above the field. */
export const ADD_FIELD_CLEARANCE = FIELD_HEIGHT + spacing.sm;

interface AddItemFieldProps {
  itemCount: number;
  /** Returns whether the items were saved. After a failure the draft stays as it is. */
  onAdd: (texts: string[]) => boolean;
  onHasDraftChange: (hasDraft: boolean) => void;
}

export function AddItemField({ itemCount, onAdd, onHasDraftChange }: AddItemFieldProps): ReactElement {
  const styles = useStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [draftText, setDraftText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const lineCount = splitPackingDraft(draftText).length;
  const hint = getHint(itemCount, lineCount);

  function updateDraft(text: string): void {
    setDraftText(text);
    onHasDraftChange(splitPackingDraft(text).length > 0);
  }

  function submitDraft(): void {
    inputRef.current?.focus();
    const draft = parsePackingDraft(draftText, itemCount);
    if (draft.acceptedTexts.length > 0 && !onAdd(draft.acceptedTexts)) return;
    updateDraft(draft.rejectedText);
    setErrorMessage(draft.errorMessage);
    if (lineCount === 0) return;
    AccessibilityInfo.announceForAccessibility(
      draft.errorMessage ?? `Added ${draft.acceptedTexts.join(', ')}`,
    );
  }

  function changeDraft(text: string): void {
    // Some keyboards insert a line break for Return instead of submitting.
    if (text === `${draftText}\n`) {
      submitDraft();
    } else {
      updateDraft(text);
      setErrorMessage(undefined);
    }
  }

  return (
    <View style={styles.container}>
      <FieldError message={errorMessage} />
      {hint && !errorMessage && (
        <Text variant="caption" weight="medium" color="textSecondary" aria-live="polite" style={styles.hint}>
          {hint}
        </Text>
      )}
      <View style={styles.controls}>
        <TextInput
          ref={inputRef}
          aria-label="Add an item"
          placeholder="Add an item"
          // A single-line input would strip the line breaks of pasted text.
          multiline
          submitBehavior="submit"
          returnKeyType="next"
          value={draftText}
          onChangeText={changeDraft}
          onSubmitEditing={submitDraft}
          style={[styles.input, errorMessage !== undefined && styles.invalidInput]}
        />
        <Touchable aria-label="Add to list" onPress={submitDraft} style={styles.button}>
          <Icon icon={Plus} color="onAccent" size={22} />
        </Touchable>
      </View>
    </View>
  );
}

function getHint(itemCount: number, lineCount: number): string | undefined {
  if (itemCount >= MAX_PACKING_ITEM_COUNT) return PACKING_LIMIT_MESSAGE;
  return lineCount > 1 ? `${lineCount} items, one per line` : undefined;
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing.sm },
  hint: { paddingHorizontal: spacing.xs },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    maxHeight: 132,
    paddingHorizontal: 14,
    // iOS ignores `paddingVertical` on a multiline input.
    paddingTop: 13,
    paddingBottom: 12,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidInput: { borderColor: colors.danger },
  button: {
    width: FIELD_HEIGHT,
    height: FIELD_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.accent,
  },
}));
