import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useScrollContentStyle } from '../../hooks/useScrollContentStyle';
import { CARD_GAP } from '../../theme/metrics';
import { RowGroupItem } from '../RowGroup/RowGroupItem';

interface RowListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list that looks like one card of rows. */
export function RowList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
}: RowListProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <RowGroupItem index={index} rowCount={items.length}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={useScrollContentStyle(0)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP, marginBottom: CARD_GAP },
});
