import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import type { z } from 'zod';

import { createFormResolver } from '../../../components/forms/create-form-resolver';

export interface EditorForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  values: Values;
  /** Returns the first error among the fields. */
  getError: (...names: (keyof Values)[]) => string | undefined;
  /** After a refused save it validates the whole form again, because one field can fix another's error. */
  setValues: (changes: Partial<Values>) => void;
}

/** A form whose pickers are controlled by the screen. */
export function useEditorForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  initialValues: Values,
  /** With `followsStoredValues`, fields that the user has not edited follow later changes of `initialValues`. */
  { followsStoredValues = false } = {},
): EditorForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: createFormResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
    values: followsStoredValues ? initialValues : undefined,
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isSubmitted } = form.formState;

  function getError(...names: (keyof Values)[]): string | undefined {
    return names.map((name) => errors[name]?.message).find((message) => typeof message === 'string');
  }

  function setValues(changes: Partial<Values>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as FieldPath<Values>, value, { shouldDirty: true });
    }
    if (isSubmitted) void form.trigger();
  }

  return { form, values, getError, setValues };
}
