/* eslint-disable react/no-array-index-key -- a cell is known by its place */
import { ScrollView, StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import { colors, sizes, space } from '../../../themes';

const ROWS_SHOWN = 4;

/** The first rows of a table. `cellsOf(row)` gives the cells of a row that is not a list of them. */
const TablePreview = ({ columns, rows, cellsOf = (row) => row }) => (
  <ScrollView horizontal tabIndex={0} style={styles.frame} contentContainerStyle={styles.whole}>
    <View role='table' style={styles.whole}>
      {[columns, ...rows.slice(0, ROWS_SHOWN).map(cellsOf)].map((cells, line) => (
        <View key={line} role='row' style={[styles.row, line === 0 && styles.heading]}>
          {columns.map((_, at) => (
            <Text
              key={at}
              role={line === 0 ? 'columnheader' : 'cell'}
              variant='small'
              numberOfLines={1}
              style={styles.cell}
            >
              {cells[at]}
            </Text>
          ))}
        </View>
      ))}
    </View>
  </ScrollView>
);

const styles = StyleSheet.create({
  frame: { flexGrow: 0, borderWidth: 1, borderColor: colors.divider, borderRadius: sizes.corner },
  whole: { flexGrow: 1 },
  row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider },
  heading: { borderTopWidth: 0, backgroundColor: colors.card },
  cell: {
    flexGrow: 1,
    width: 104,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    textAlign: 'left',
  },
});

export default TablePreview;
