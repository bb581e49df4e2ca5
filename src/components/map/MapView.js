import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { colors, series, space } from '../../themes';
import Button from '../Button';
import Direction from '../Direction';
import Inline from '../Inline';
import Text from '../Text';
import { addColorCounts } from './clusters';
import LazyPointMap from './LazyPointMap';
import { Dot } from './Marks';
import PlotMap from './PlotMap';
import useMapState from './useMapState';

/**
 * @typedef {object} MapPoint
 * @property {number} lat With `lng`, where it is.
 * @property {string} [id] What a tap opens. A point without one stands for `count` others.
 * @property {string} [name] What screen readers call it, unless the map is given `nameOf(point)`.
 * @property {string} [group] The `value` of its entry in the legend.
 * @property {{ [group: string]: number }} [groups] The same for one that stands for many.
 */

const NONE = [];

const ownName = ({ name }) => name;

const withColors = (points, legend) => {
  const rest = legend.length > 0 ? colors.other : colors.ink;
  const colorOf = (group) => legend.find(({ value }) => value === group)?.color ?? rest;
  return points.map((point) => {
    if (point.id) return { ...point, color: colorOf(point.group) };
    const groups = Object.entries(point.groups ?? {});
    const others = groups.reduce((left, [, count]) => left - count, point.count);
    const parts = groups.map(([group, count]) => ({ [colorOf(group)]: count }));
    return {
      ...point,
      colorCounts: parts.reduce(addColorCounts, others > 0 ? { [rest]: others } : {}),
    };
  });
};

const Legend = ({ entries }) => {
  const wide = useIsWide();
  const line = (
    <Inline
      role='list'
      aria-label={t('map.legend')}
      wrap={wide}
      style={[styles.entries, wide && styles.rest]}
    >
      {entries.map(({ label, count, color }) => (
        <Inline key={color} role='listitem' gap='xs'>
          <Dot color={color} />
          <Text variant='small'>{count ? `${label} (${formatNumber(count)})` : label}</Text>
        </Inline>
      ))}
    </Inline>
  );
  return wide ? (
    line
  ) : (
    <ScrollView horizontal tabIndex={0}>
      {line}
    </ScrollView>
  );
};

/**
 * `MapPoint`s and named sites, on Google's map where there is a key and its tiles load, and else on
 * our own plot. A `legend`, `[{ value, label, count?, color? }]`, colours them. Children stand before it.
 */
const MapView = ({
  points,
  sites = NONE,
  legend = NONE,
  nameOf = ownName,
  children,
  ...events
}) => {
  const google = useMapState(useIsFocused());
  const entries = useMemo(
    () => legend.map((entry, at) => ({ color: series[at], ...entry })),
    [legend],
  );
  const colored = useMemo(() => withColors(points, entries), [points, entries]);
  const hasOthers = colored.some(
    (one) => one.color === colors.other || one.colorCounts?.[colors.other],
  );
  const shared = { points: colored, sites, nameOf, ...events };
  return (
    <View style={styles.rest}>
      <Inline style={styles.bar}>
        {children}
        {entries.length > 0 && (
          <Legend
            entries={
              hasOthers ? [...entries, { label: t('map.others'), color: colors.other }] : entries
            }
          />
        )}
      </Inline>
      {google.hasFailed && (
        <Inline role='status' style={[styles.bar, styles.warning]}>
          <Text variant='small' style={styles.rest}>
            {t('map.noTiles')}
          </Text>
          <Button kind='plain' compact title={t('common.retry')} onPress={google.retry} />
        </Inline>
      )}
      <Direction isLeftToRight style={styles.rest}>
        {google.isAvailable ? (
          <LazyPointMap {...shared} {...google.mapProps} />
        ) : (
          <PlotMap {...shared} />
        )}
      </Direction>
    </View>
  );
};

const styles = StyleSheet.create({
  rest: { flex: 1 },
  bar: { paddingHorizontal: space.sm },
  entries: { columnGap: space.md, rowGap: 0, paddingVertical: space.sm },
  warning: { backgroundColor: colors.warningTint },
});

export default MapView;
