import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readSort } from '../../../domain/records/sorting';
import { HEADER_HEIGHT, ROW_HEIGHT } from '../../components/table/layout';
import Table from '../../components/table/Table';
import Text from '../../components/Text';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { formatAge, formatDate, formatDuration, formatNumber } from '../../i18n/format';
import { colors, space } from '../../themes';
import { writeShare } from '../summary/words';

const SCROLL_BAR = 20;
const SHORT_DAY = { day: 'numeric', month: 'short' };

/** What is told of each person, and of the whole team: how to get its value, and to write that. */
export const MEASURES = {
  total: { of: ({ total }) => total, write: formatNumber },
  duration: {
    of: ({ medianSeconds }) => medianSeconds ?? NaN,
    write: (value) => (value >= 0 ? formatDuration(value) : '–'),
  },
  rejected: { of: ({ rejected, total }) => rejected / total, write: writeShare },
  flagged: { of: ({ flagged, total }) => flagged / total, write: writeShare },
  dontKnow: { of: ({ dontKnow, answered }) => dontKnow / answered, write: writeShare },
};

const LAST_SYNC = {
  of: ({ lastSyncedAt }) => Date.parse(lastSyncedAt),
  write: (instant) => (instant ? formatAge(instant) : t('quality.neverSynced')),
};

const COLUMNS = { ...MEASURES, lastSync: LAST_SYNC };

const dayColumn = (day, today, busiest) => ({
  id: day,
  title:
    day === today
      ? t('quality.today')
      : formatDate(day, day.startsWith(today.slice(0, 4)) ? SHORT_DAY : undefined),
  width: 76,
  isNumeric: true,
  render: ({ days: { [day]: count = 0 } }) => (
    <>
      <View style={[styles.heat, { opacity: count && 0.2 + (0.8 * count) / busiest }]} />
      <Text variant='small' color={count ? 'ink' : 'muted'} style={styles.count}>
        {count || '–'}
      </Text>
    </>
  ),
});

/** Each person's figures, then their records on each day that anyone worked, the latest first. */
const CollectorTable = ({ progress: { people, days, today }, showsToday, onOpen }) => {
  const [sort, setSort] = useState();
  const wide = useIsWide();
  const columns = useMemo(() => {
    const busiest = people.reduce((most, one) => Math.max(most, ...Object.values(one.days)), 1);
    const shown = [...new Set([...Object.keys(days), ...(showsToday ? [today] : [])])];
    return [
      {
        id: 'name',
        title: t('quality.collector'),
        width: wide ? 190 : 130,
        text: ({ name }) => name,
      },
      ...Object.entries(COLUMNS).map(([id, { of, write }]) => ({
        ...{ id, sortKey: id, title: t(`quality.measures.${id}`), isNumeric: true },
        width: id === 'lastSync' ? 140 : 104,
        text: (person) => write(of(person)),
      })),
      ...shown
        .sort()
        .reverse()
        .map((day) => dayColumn(day, today, busiest)),
    ];
  }, [people, days, today, showsToday, wide]);

  const { key, sign } = readSort(sort ?? '');
  const valueOf = (person) => COLUMNS[key].of(person) || 0;
  const rows = sort
    ? [...people].sort((one, other) => sign * (valueOf(one) - valueOf(other)))
    : people;
  return (
    <View style={{ height: HEADER_HEIGHT + rows.length * ROW_HEIGHT + SCROLL_BAR }}>
      <Table
        label={t('quality.byDay')}
        rowKey={({ id }) => id}
        {...{ rows, columns, sort }}
        onSort={setSort}
        onPressRow={onOpen}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heat: { position: 'absolute', inset: 2, borderRadius: space.xs, backgroundColor: colors.band },
  count: { position: 'relative', textAlign: 'right' },
});

export default CollectorTable;
