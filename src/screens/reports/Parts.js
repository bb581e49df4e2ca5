import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { partOf } from '../../../domain/indicators/figures';
import Button from '../../components/Button';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../themes';
import { sizeOf } from './explain';
import { labels } from './labels';

const GROUPS_AT_FIRST = 6;
const GROUPS_AT_A_PRESS = 100;

const Breakdown = ({ indicator, figure, breakdown: { key, title, groups }, onOpen }) => {
  const [shown, setShown] = useState(GROUPS_AT_FIRST);
  const isTouched = !useIsWide() && onOpen;
  const parts = groups.map((one) => ({ ...one, ...partOf(indicator, figure, key, one.group) }));
  const whole = indicator.aggregation === 'percent' ? 100 : 0;
  const longest = parts.reduce((most, { value }) => Math.max(most, value ?? 0), whole);
  const Line = onOpen ? Touchable : View;
  return (
    <View role='group' aria-label={title}>
      <Text variant='caption' color='muted'>
        {title}
      </Text>
      {parts.slice(0, shown).map(({ group, label, ...part }) => (
        <Line
          key={group}
          style={[styles.line, isTouched && styles.touched]}
          {...(onOpen && { onPress: () => onOpen({ key, group, label }) })}
        >
          <Text variant='small' style={styles.label}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${part.value > 0 ? (part.value * 100) / longest : 0}%` },
              ]}
            />
          </View>
          <Text variant='small' style={styles.value}>
            {labels().value(indicator, part.value)}
          </Text>
          {sizeOf(indicator, part) ? (
            <Text variant='caption' color='muted' style={styles.size}>
              {sizeOf(indicator, part)}
            </Text>
          ) : null}
        </Line>
      ))}
      {parts.length > shown && (
        <Button
          kind='plain'
          compact
          title={t('reports.moreGroups', { number: parts.length - shown })}
          onPress={() => setShown(shown + GROUPS_AT_A_PRESS)}
        />
      )}
    </View>
  );
};

/** A figure's breakdowns, as bars. `onOpen({ key, group, label })` makes each part a button. */
const Parts = ({ indicator, form, figure, onOpen }) =>
  labels()
    .breakdowns(indicator, form, [figure])
    .filter(({ groups }) => groups.length > 0)
    .map((breakdown) => (
      <Breakdown key={breakdown.key} {...{ indicator, figure, breakdown, onOpen }} />
    ));

const styles = StyleSheet.create({
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  touched: { minHeight: sizes.target },
  label: { flex: 3 },
  track: { flex: 2, height: 8, borderRadius: 4, backgroundColor: colors.divider },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.muted },
  value: { minWidth: 48, textAlign: 'right', fontWeight: '600' },
  size: { minWidth: 64, textAlign: 'right' },
});

export default Parts;
