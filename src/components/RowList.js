import { FlatList, StyleSheet, View } from 'react-native';
import { space, widths } from '../themes';
import EmptyState from './EmptyState';
import ReadState from './ReadState';

const idOf = (item) => item.id;

/**
 * A virtualised list for a `<Page scroll={false}>`, with the states of the `read` that its `items`
 * come from. `empty` holds EmptyState's props. With `columns`, rows are laid out as spaced cards.
 */
const RowList = ({ read, items, renderRow, keyOf = idOf, empty, header, footer, ...rest }) => {
  const { columns, ...list } = rest;
  const ready = !read || read.data !== undefined;
  const cell = columns && [styles.cell, { width: `${100 / columns}%` }];
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={ready ? items : []}
      keyExtractor={keyOf}
      renderItem={({ item, index }) =>
        cell ? <View style={cell}>{renderRow(item, index)}</View> : renderRow(item, index)
      }
      ListHeaderComponent={
        <>
          {header}
          {read && <ReadState read={read} />}
        </>
      }
      ListEmptyComponent={ready && empty ? <EmptyState {...empty} /> : null}
      ListFooterComponent={footer || null}
      initialNumToRender={15}
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={[styles.content, columns && styles.cards]}
      {...list}
    />
  );
};

const styles = StyleSheet.create({
  // The padding lets the last row scroll clear of the floating button.
  content: { width: '100%', maxWidth: widths.list, alignSelf: 'center', paddingBottom: 88 },
  cards: { padding: space.sm },
  cell: { padding: space.sm },
});

export default RowList;
