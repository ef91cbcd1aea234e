import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';

import { TextField } from '../../../components/forms/text-field';

export function ConfirmationField<Values extends { confirmation: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  return (
    <TextField
      control={control}
      name={'confirmation' as FieldPath<Values>}
      label="Confirmation number (optional)"
      placeholder="From your booking email"
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
