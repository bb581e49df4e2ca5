import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../themes';
import Text from '../Text';
import { arcsOf, RING_SIZE, shortCount } from './clusters';

export const Dot = ({ color }) => <View style={[styles.dot, { backgroundColor: color }]} />;

/** A cluster: its count, in a ring that shows each colour's share. */
export const Ring = memo(({ count, colorCounts }) => (
  <View style={styles.ring}>
    <Svg width={RING_SIZE} height={RING_SIZE} style={styles.arcs}>
      {arcsOf(colorCounts, count).map((arc) => (
        <Circle key={arc.stroke} fill='none' {...arc} />
      ))}
    </Svg>
    <Text variant='caption' allowFontScaling={false} style={styles.count}>
      {shortCount(count)}
    </Text>
  </View>
));

const styles = StyleSheet.create({
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2, borderColor: colors.page },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  arcs: { position: 'absolute' },
  count: { fontWeight: '700' },
});
