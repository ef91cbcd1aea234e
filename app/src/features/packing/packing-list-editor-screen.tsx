import { packingListSchema } from '@airport/domain/packing';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { RowGroup } from '../../components/card';
import { createFormResolver } from '../../components/forms/create-form-resolver';
import { EditorScreen } from '../../components/forms/editor-screen';
import { TextField } from '../../components/forms/text-field';
import { Icon } from '../../components/icon';
import { IconBadge } from '../../components/icon-badge';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { createId } from '../../database/create-id';
import { useDatabaseQuery, useDatabaseWrite } from '../../database/database-hooks';
import { addPackingItems, listPackingLists, savePackingList } from '../../database/packing-repository';
import { useOpenInCurrentTab } from '../../hooks/use-open-in-current-tab';
import type { ScreenProps } from '../../navigation/route-types';
import { createCopySource, EMPTY_SOURCE, type ListSource, TEMPLATE_SOURCES } from './list-sources';
import { TripField } from './trip-field';

const listFormSchema = packingListSchema.pick({ name: true, tripId: true });

export function PackingListEditorScreen({ route }: ScreenProps<'PackingListEditor'>): ReactElement {
  const { listId: editedListId, tripId: initialTripId, sourceId } = route.params ?? {};
  const write = useDatabaseWrite();
  const openInCurrentTab = useOpenInCurrentTab();
  const lists = useDatabaseQuery(['packingLists'], listPackingLists);
  const editedList = lists.find((list) => list.id === editedListId);
  const [listId] = useState(() => editedListId ?? createId());

  const copyableLists = lists.filter((list) => list.itemCount > 0 && list.id !== listId);
  const sources = [EMPTY_SOURCE, ...TEMPLATE_SOURCES, ...copyableLists.map(createCopySource)];
  const [source, setSource] = useState(sources.find(({ id }) => id === sourceId) ?? EMPTY_SOURCE);

  const form = useForm({
    resolver: createFormResolver(listFormSchema),
    defaultValues: {
      name: editedList?.name ?? source.suggestedName,
      tripId: editedList?.tripId ?? initialTripId ?? null,
    },
  });
  const tripId = useWatch({ control: form.control, name: 'tripId' });

  function selectSource(newSource: ListSource): void {
    const hasCustomName = !['', source.suggestedName].includes(form.getValues('name').trim());
    if (!hasCustomName)
      form.setValue('name', newSource.suggestedName, { shouldValidate: form.formState.isSubmitted });
    setSource(newSource);
  }

  function saveList(values: z.infer<typeof listFormSchema>): boolean {
    return write((database) => {
      savePackingList(database, { ...values, id: listId, createdAt: new Date().toISOString() });
      addPackingItems(database, listId, source.getItemTexts(database));
    });
  }

  return (
    <EditorScreen
      title={editedList ? 'Edit list' : 'New list'}
      form={form}
      onSave={saveList}
      onSaved={editedList ? undefined : () => openInCurrentTab('PackingList', { listId })}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Carry-on"
        returnKeyType="done"
      />
      <TripField
        tripId={tripId}
        onChange={(value) => form.setValue('tripId', value, { shouldDirty: true })}
      />
      {!editedList && (
        <>
          <SectionHeader title="Start with" />
          <RowGroup>
            {sources.map((option) => (
              <ListRow
                key={option.id}
                role="radio"
                aria-checked={option.id === source.id}
                title={option.title}
                subtitle={option.subtitle}
                leading={
                  <IconBadge icon={option.icon} tone={option.id === source.id ? 'accent' : 'neutral'} />
                }
                trailing={option.id === source.id ? <Icon icon={Check} color="accent" /> : null}
                onPress={() => selectSource(option)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </EditorScreen>
  );
}
