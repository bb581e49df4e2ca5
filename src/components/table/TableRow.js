import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { ROW_HEIGHT, shared } from './layout';
import { StuckLeft } from './Scroller';

export const TickBox = ({ isTicked, ...rest }) => (
  <Touchable
    role='checkbox'
    aria-checked={isTicked}
    style={[shared.tick, styles.centred]}
    {...rest}
  >
    <Icon
      name={isTicked ? 'check-box' : 'check-box-outline-blank'}
      size={20}
      color={isTicked ? colors.ink : colors.muted}
    />
  </Touchable>
);

// A cell of text is a single element, since hundreds are in view.
const Cell = memo(({ column: { box, isNumeric, text, render }, row, role }) =>
  render ? (
    <View role={role} style={[shared.cell, box]}>
      {render(row)}
    </View>
  ) : (
    <Text
      role={role}
      variant='small'
      numberOfLines={1}
      style={[styles.text, isNumeric ? shared.numeric : shared.words, box]}
    >
      {text(row)}
    </Text>
  ),
);

// Apart, so that it is not drawn again as the other cells come and go.
const FixedCells = memo(({ row, first, ground, isTicked, opens, actions }) => (
  <StuckLeft style={[shared.fixed, ground]}>
    {isTicked !== undefined && (
      <View role='cell'>
        <TickBox
          label={t('review.select', { name: first.text(row) })}
          isTicked={isTicked}
          onPress={() => actions.toggle(row)}
        />
      </View>
    )}
    <View role='rowheader'>
      {opens ? (
        <Touchable label={first.text(row)} onPress={() => actions.open(row)}>
          <Cell column={first} row={row} />
        </Touchable>
      ) : (
        <Cell column={first} row={row} />
      )}
    </View>
  </StuckLeft>
));

const TableRow = ({ row, index, first, shown, isCurrent, isTicked, opens, actions }) => {
  const ground = isCurrent ? styles.current : (isTicked && styles.ticked) || styles.plain;
  const Line = opens ? Pressable : View;
  return (
    <Line
      role='row'
      aria-rowindex={index + 2}
      aria-current={isCurrent}
      style={[shared.row, styles.row, ground, { top: index * ROW_HEIGHT }]}
      {...(opens && { onPress: () => actions.open(row), tabIndex: -1, accessible: false })}
    >
      <FixedCells {...{ row, first, ground, isTicked, opens, actions }} />
      {shown.map((column) => (
        <Cell key={column.id} role='cell' column={column} row={row} />
      ))}
    </Line>
  );
};

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT },
  plain: { backgroundColor: colors.page },
  ticked: { backgroundColor: colors.quietTint },
  current: { backgroundColor: colors.card },
  centred: { alignItems: 'center', justifyContent: 'center' },
  text: { paddingHorizontal: space.md, lineHeight: ROW_HEIGHT - 1, flexShrink: 0 },
});

export default memo(TableRow);
