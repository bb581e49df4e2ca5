import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Text from '../../../components/Text';
import useIsWide from '../../../hooks/useIsWide';
import { colors, sizes, space } from '../../../themes';

/** A line of a grid: about 36 px high at a desk, and as high as a thumb needs on a phone. */
export const GridRow = ({ style, ...rest }) => (
  <View role='row' style={[styles.row, !useIsWide() && styles.forThumb, style]} {...rest} />
);

/**
 * A cell of some `width`, with its children or a `text`, which is a number unless it `isText`. The
 * `isFirst` one takes any spare room, and one that `startsGroup` has a line before it.
 */
export const GridCell = ({
  width,
  isFirst,
  startsGroup,
  isText = isFirst,
  text,
  color,
  style,
  children,
  ...rest
}) => {
  const isTitle = rest.role === 'columnheader';
  return (
    <View
      role={isFirst ? 'rowheader' : 'cell'}
      style={[
        styles.cell,
        { width },
        isFirst && styles.first,
        startsGroup && styles.startsGroup,
        isTitle && styles.title,
        style,
      ]}
      {...rest}
    >
      {text ? (
        <Text
          variant={isTitle ? 'caption' : 'small'}
          color={color}
          style={[styles.text, !isText && styles.number, isTitle && styles.bold]}
        >
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
};

/** A line across the grid that stays in view: a pale heading for the rows below, unless it `isNote`. */
export const GridBand = ({ maxWidth, isNote, children }) => (
  <GridRow style={!isNote && styles.band}>
    <View role={isNote ? 'cell' : 'rowheader'} style={[styles.bandText, { maxWidth }]}>
      {children}
    </View>
  </GridRow>
);

/** A table that is at least `width` wide. Its `header` stays in view and, in a browser, its first column. */
const Grid = ({ label, width, header, children }) => {
  if (Platform.OS === 'web') {
    return (
      <ScrollView style={styles.bothWays} tabIndex={0}>
        <View role='table' aria-label={label} style={{ minWidth: width }}>
          <View role='rowgroup' style={styles.header}>
            {header}
          </View>
          {children}
        </View>
      </ScrollView>
    );
  }
  return (
    <ScrollView horizontal contentContainerStyle={styles.fill} keyboardShouldPersistTaps='handled'>
      <ScrollView style={{ width }} stickyHeaderIndices={[0]} keyboardShouldPersistTaps='handled'>
        <View>{header}</View>
        {children}
      </ScrollView>
    </ScrollView>
  );
};

const sticky = (place) => Platform.select({ web: { position: 'sticky', ...place } });

const styles = StyleSheet.create({
  bothWays: { ...Platform.select({ web: { overflowX: 'auto' } }) },
  fill: { flexGrow: 1 },
  header: { ...sticky({ top: 0, zIndex: 2 }) },
  row: {
    flexDirection: 'row',
    minHeight: 36,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  forThumb: { minHeight: sizes.target },
  cell: { justifyContent: 'center' },
  first: { flexGrow: 1, backgroundColor: colors.page, ...sticky({ left: 0, zIndex: 1 }) },
  startsGroup: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  title: { backgroundColor: colors.quietTint },
  text: { paddingHorizontal: 6 },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'], paddingLeft: 0 },
  bold: { fontWeight: '600' },
  band: { backgroundColor: colors.card },
  bandText: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    ...sticky({ left: 0 }),
  },
});

export default Grid;
