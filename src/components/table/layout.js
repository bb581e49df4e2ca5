import { StyleSheet } from 'react-native';
import { colors, space } from '../../themes';

export const ROW_HEIGHT = 36;
export const HEADER_HEIGHT = 56;
export const TICK_WIDTH = 36;

/** What the header and the rows of a table share. */
export const shared = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  fixed: { flexDirection: 'row', borderRightWidth: 2, borderColor: colors.divider },
  cell: {
    height: ROW_HEIGHT - 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    overflow: 'hidden',
  },
  tick: { width: TICK_WIDTH, height: '100%' },
  numeric: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  // A name in Arabic would otherwise stand against the next column.
  words: { textAlign: 'left' },
});
