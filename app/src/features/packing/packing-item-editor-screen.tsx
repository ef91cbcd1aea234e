import { packingItemSchema } from '@airport/domain/packing';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { createFormResolver } from '../../components/forms/create-form-resolver';
import { EditorScreen } from '../../components/forms/editor-screen';
import { TextField } from '../../components/forms/text-field';
import { useDatabaseWrite } from '../../database/database-hooks';
import { updatePackingItems } from '../../database/packing-repository';
import type { ScreenProps } from '../../navigation/route-types';

const itemFormSchema = packingItemSchema.pick({ text: true });

export function PackingItemEditorScreen({ route }: ScreenProps<'PackingItemEditor'>): ReactElement {
  const { itemId, text } = route.params;
  const write = useDatabaseWrite();
  const form = useForm({ resolver: createFormResolver(itemFormSchema), defaultValues: { text } });
  return (
    <EditorScreen
      title="Edit item"
      form={form}
      onSave={(changes) => write((database) => updatePackingItems(database, [itemId], changes))}
    >
      <TextField
        control={form.control}
        name="text"
        label="Item"
        autoFocus
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
      />
    </EditorScreen>
  );
}
