import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { HEADER_HEIGHT, shared } from './layout';
import { StuckLeft } from './Scroller';
import { TickBox } from './TableRow';

const ARROWS = { ascending: 'arrow-upward', descending: 'arrow-downward' };

const Heading = ({ column, sort, actions }) => {
  const { title, note, box, isNumeric, sortKey, onFilter } = column;
  const direction = sortKey && { [sortKey]: 'ascending', [`-${sortKey}`]: 'descending' }[sort];
  const next = direction ? { ascending: `-${sortKey}` }[direction] : sortKey;
  const side = isNumeric ? shared.numeric : shared.words;
  const label = t('data.sortBy', { title: note ? `${title}, ${note}` : title });
  const Title = sortKey ? Touchable : View;
  return (
    <View role='columnheader' aria-sort={direction} style={[styles.heading, box]}>
      <Title style={styles.title} {...(sortKey && { label, onPress: () => actions.sort(next) })}>
        <View style={styles.words}>
          <Text variant='caption' numberOfLines={2} style={[styles.strong, side]}>
            {title}
          </Text>
          {note ? (
            <Text variant='caption' color='muted' numberOfLines={1} style={side}>
              {note}
            </Text>
          ) : null}
        </View>
        {direction && <Icon name={ARROWS[direction]} size={16} />}
      </Title>
      {onFilter && (
        <Touchable label={t('data.filterBy', { title })} onPress={onFilter} style={styles.filter}>
          <Icon name='filter-list' size={16} color={colors.muted} />
        </Touchable>
      )}
    </View>
  );
};

const TableHeader = ({ first, shown, isTicked, ...heading }) => (
  <View role='row' aria-rowindex={1} style={[shared.row, styles.header]}>
    <StuckLeft style={[shared.fixed, styles.ground]}>
      {isTicked !== undefined && (
        <View role='columnheader'>
          <TickBox
            label={t('data.selectShown')}
            isTicked={isTicked}
            onPress={heading.actions.toggleAll}
          />
        </View>
      )}
      <Heading column={first} {...heading} />
    </StuckLeft>
    {shown.map((column) => (
      <Heading key={column.id} column={column} {...heading} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, backgroundColor: colors.quietTint, borderTopWidth: 1 },
  ground: { backgroundColor: colors.quietTint },
  heading: {
    height: '100%',
    flexDirection: 'row',
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
  strong: { fontWeight: '600' },
  filter: { width: space.xl, alignItems: 'center', justifyContent: 'center' },
});

export default memo(TableHeader);
