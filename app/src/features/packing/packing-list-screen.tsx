import { formatItemCount, type PackingItem } from '@airport/domain/packing';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../components/button';
import type { RowInteractionProps } from '../../components/reorderable-row';
import { ReorderableRows } from '../../components/reorderable-rows';
import { screenStyles, ScrollScreen } from '../../components/screen';
import { StateView } from '../../components/state-view';
import { Text } from '../../components/text';
import { showToast } from '../../components/toast';
import { useDatabaseQuery } from '../../database/database-hooks';
import { findPackingList, listPackingItems } from '../../database/packing-repository';
import type { ScreenProps } from '../../navigation/route-types';
import { spacing } from '../../theme/metrics';
import { ADD_FIELD_CLEARANCE, AddItemField } from './add-item-field';
import { PackingItemRow } from './packing-item-row';
import { PackingListMenu } from './packing-list-menu';
import { PackingSummaryCard } from './packing-summary-card';
import { useDraftProtection } from './use-draft-protection';
import { usePackingItemActions } from './use-packing-item-actions';
import { useScrollToEnd } from './use-scroll-to-end';

export function PackingListScreen({ navigation, route }: ScreenProps<'PackingList'>): ReactElement {
  const { listId } = route.params;
  const { list, items } = useDatabaseQuery(['packingList', listId], (database) => ({
    list: findPackingList(database, listId),
    items: listPackingItems(database, listId),
  }));
  const { addItems, toggleItem, moveItem, deleteItem, uncheckAllItems } = usePackingItemActions(listId);
  const { listProps, requestScrollToEnd } = useScrollToEnd();
  const { setHasDraft, deleteListAndGoBack } = useDraftProtection(list);

  const renderItem = useCallback(
    (item: PackingItem, interactionProps: RowInteractionProps) => (
      <PackingItemRow item={item} onToggle={toggleItem} {...interactionProps} />
    ),
    [toggleItem],
  );
  const editItem = useCallback(
    ({ id, text }: PackingItem) => navigation.navigate('PackingItemEditor', { itemId: id, text }),
    [navigation],
  );

  function appendItems(texts: string[]): boolean {
    if (!addItems(texts)) return false;
    if (!requestScrollToEnd(items.length + texts.length)) {
      showToast({
        message: `Added ${formatItemCount(texts.length)} at the end`,
        bottomClearance: ADD_FIELD_CLEARANCE,
      });
    }
    return true;
  }

  if (!list) {
    return (
      <ScrollScreen>
        <StateView icon={ListX} title="This list was deleted" message="Your other lists are under Tools.">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </StateView>
      </ScrollScreen>
    );
  }

  const hasItems = items.length > 0;
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={screenStyles.fill}>
      <ReorderableRows
        {...listProps}
        rows={items}
        getRowTitle={(item) => item.text}
        renderContent={renderItem}
        onMove={moveItem}
        onDelete={deleteItem}
        onEdit={editItem}
        ListHeaderComponent={
          hasItems ? <PackingSummaryCard list={list} onUncheckAll={uncheckAllItems} /> : null
        }
        ListEmptyComponent={
          <StateView
            icon={ListChecks}
            title="Nothing to pack yet"
            message="Type an item below, or paste a whole list with one item per line."
          />
        }
        ListFooterComponent={
          hasItems ? (
            <Text variant="caption" color="textSecondary" align="center" aria-hidden style={styles.footer}>
              Hold to move, swipe to delete, tap&nbsp;the&nbsp;dots&nbsp;to&nbsp;edit.
            </Text>
          ) : null
        }
      />
      <AddItemField itemCount={items.length} onAdd={appendItems} onHasDraftChange={setHasDraft} />
      <PackingListMenu list={list} onDelete={deleteListAndGoBack} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
