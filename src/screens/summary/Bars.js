import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasValue } from '../../../domain/summary/conditions';
import { countOf, nameOfChoice } from '../../../domain/summary/table';
import Button from '../../components/Button';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import { colors, series, sizes, space } from '../../themes';
import { words, write, writeShare } from './words';

const CHOICES_AT_FIRST = 12;
const BARS_AT_FIRST = 40;
const BARS_AT_A_PRESS = 200;

const Bar = ({ title, name, cell: { value, share }, color, onPress }) => (
  <Touchable
    label={t('summary.bar', { name, value: write(value), share: writeShare(share) })}
    onPress={onPress}
    style={[styles.line, !useIsWide() && styles.touched]}
  >
    <Text variant='small' numberOfLines={3} style={styles.title}>
      {title}
    </Text>
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${(share ?? 0) * 100}%`, backgroundColor: color }]} />
    </View>
    <Text variant='small' color='muted' style={styles.count}>
      {write(value)}
    </Text>
    <Text variant='small' style={styles.share}>
      {writeShare(share)}
    </Text>
  </Touchable>
);

/** A bar for each choice or, in a split, for each group under each choice. A long list starts with the commonest. */
const Bars = ({ question, groups, onOpen }) => {
  const choicesIn = (bars) => Math.ceil(bars / (groups.length || 1));
  const [shown, setShown] = useState(Math.min(CHOICES_AT_FIRST, choicesIn(BARS_AT_FIRST)));
  const choices = question.choices.map((choice) => ({
    ...choice,
    cell: countOf(question, choice.value),
  }));
  if (choices.length > CHOICES_AT_FIRST)
    choices.sort((one, other) => other.cell.value - one.cell.value);

  const drawChoice = ({ value, label, cell }) => {
    const name = nameOfChoice(question, { value, label }, words());
    const open = (group) => onOpen(hasValue(question, value), group);
    if (groups.length === 0)
      return (
        <Bar
          key={value}
          title={name}
          {...{ name, cell }}
          color={series[0]}
          onPress={() => open()}
        />
      );
    return (
      <View key={value} style={styles.choice}>
        <Text variant='small' style={styles.heading}>
          {t('summary.bar', { name, value: write(cell.value), share: writeShare(cell.share) })}
        </Text>
        {groups.map((group) => (
          <Bar
            key={group.value}
            title={group.name}
            name={formatFacts(name, group.name)}
            cell={countOf(group, value)}
            color={group.color}
            onPress={() => open(group)}
          />
        ))}
      </View>
    );
  };

  return (
    <View>
      {choices.slice(0, shown).map(drawChoice)}
      {choices.length > shown && (
        <Button
          kind='plain'
          compact
          title={t('summary.more', { number: choices.length - shown })}
          onPress={() => setShown(shown + choicesIn(BARS_AT_A_PRESS))}
        />
      )}
    </View>
  );
};

const figure = { textAlign: 'right', fontVariant: ['tabular-nums'] };

const styles = StyleSheet.create({
  line: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  touched: { minHeight: sizes.target },
  title: { flex: 4 },
  track: { flex: 5, borderRadius: 3, backgroundColor: colors.quietTint },
  bar: { height: 16, borderRadius: 3 },
  share: { ...figure, minWidth: 52, fontWeight: '600' },
  count: { ...figure, minWidth: 48 },
  choice: { marginBottom: space.sm },
  heading: { fontWeight: '600' },
});

export default Bars;
