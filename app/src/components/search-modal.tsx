import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { GroupedRow } from './card';
import { KEYBOARD_SCROLL_PROPS, screenStyles } from './screen';
import { SearchField } from './search-field';
import { SectionHeader } from './section-header';
import { StateView } from './state-view';
import { Text } from './text';
import { TextButton } from './text-button';

interface SearchModalProps<Row> {
  title: string;
  placeholder: string;
  /** Returns the rows for the typed text; for blank text, the suggestions. */
  searchRows: (searchText: string) => Row[];
  getRowKey: (row: Row) => string;
  /** Usually a pressable `ListRow`. */
  renderRow: (row: Row) => ReactElement;
  /** Rows with the same consecutive title form a section. */
  getSectionTitle?: (row: Row, searchText: string) => string | undefined;
  noMatchMessage: string;
  onClose: () => void;
}

/** Picks one row from a bundled table. It is shown while mounted. */
export function SearchModal<Row>(props: SearchModalProps<Row>): ReactElement {
  const { title, placeholder, searchRows, getRowKey, renderRow, getSectionTitle, noMatchMessage, onClose } =
    props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlatList<Row>>(null);
  const rows = searchRows(searchText);
  const sectionTitles = rows.map((row) => getSectionTitle?.(row, searchText) ?? '');
  // An iOS page sheet starts below the status bar; elsewhere the modal fills the screen.
  const paddingTop = (Platform.OS === 'ios' ? 0 : insets.top) + spacing.sm;

  function changeSearchText(text: string): void {
    setSearchText(text);
    // The best match is first, and the list would otherwise keep its scroll offset.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderItem(row: Row, index: number): ReactElement {
    const sectionTitle = sectionTitles[index];
    const isFirst = sectionTitle !== sectionTitles[index - 1];
    return (
      <>
        {isFirst && sectionTitle ? (
          <View style={[styles.sectionHeader, index > 0 && styles.laterSectionHeader]}>
            <SectionHeader title={sectionTitle} />
          </View>
        ) : null}
        <GroupedRow isFirst={isFirst} isLast={sectionTitle !== sectionTitles[index + 1]}>
          {renderRow(row)}
        </GroupedRow>
      </>
    );
  }

  return (
    <Modal
      animationType="slide"
      presentationStyle="pageSheet"
      allowSwipeDismissal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.modal, { paddingTop }]}>
        <View style={styles.titleRow}>
          <Text variant="title" role="heading" style={screenStyles.fill}>
            {title}
          </Text>
          <TextButton label="Cancel" variant="headline" weight="regular" onPress={onClose} />
        </View>
        <View style={screenStyles.controls}>
          <SearchField
            autoFocus
            placeholder={placeholder}
            value={searchText}
            onChangeText={changeSearchText}
          />
        </View>
        <FlatList
          ref={listRef}
          data={rows}
          keyExtractor={getRowKey}
          renderItem={({ item, index }) => renderItem(item, index)}
          initialNumToRender={12}
          ListEmptyComponent={
            <View>
              <StateView icon={SearchX} title="No matches" message={noMatchMessage} />
            </View>
          }
          contentContainerStyle={[screenStyles.listContent, { paddingBottom: insets.bottom + spacing.lg }]}
          {...KEYBOARD_SCROLL_PROPS}
        />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({
  modal: { flex: 1, backgroundColor: colors.background },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: spacing.xs,
  },
  sectionHeader: { paddingBottom: spacing.sm },
  laterSectionHeader: { paddingTop: spacing.md },
}));
