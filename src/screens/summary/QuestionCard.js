import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { namedGroups } from '../../../domain/summary/table';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Inline from '../../components/Inline';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import { colors, series, sizes, space } from '../../themes';
import Bars from './Bars';
import Histogram from './Histogram';
import { baseOf, words, write, writeRange } from './words';

const Measure = ({ label, text }) => (
  <View>
    <Text variant='caption' color='muted'>
      {label}
    </Text>
    <Text variant='strong'>{text}</Text>
  </View>
);

/** The chart of a question that has no choices, for everyone or for one group. */
const Spread = ({ figures, ...histogram }) => {
  const { answered, mean, median, min, max, bins, samples = [] } = figures;
  if (answered === 0) return null;
  return (
    <>
      {mean !== undefined && (
        <Inline wrap style={styles.measures}>
          <Measure label={words().mean} text={write(mean)} />
          <Measure label={words().median} text={write(median)} />
          <Measure label={t('summary.range')} text={writeRange(min, max)} />
        </Inline>
      )}
      {bins && <Histogram figures={figures} {...histogram} />}
      {samples.map((text) => (
        <Text key={text} variant='small' numberOfLines={3} style={styles.sample}>
          {text}
        </Text>
      ))}
    </>
  );
};

/** One question's chart and base. `onOpen(question, condition, group)` asks for the records behind a bar. */
const QuestionCard = ({ question, by, onOpen, onOpenMap }) => {
  const { key, label, type, section, repeats, choices, answered } = question;
  const colorOf = ({ value }) =>
    series[by.groups.findIndex((one) => one.value === value) % series.length];
  const groups = (key === by?.key ? [] : namedGroups(question, by, words())).map((group) => ({
    ...group,
    color: colorOf(group),
  }));
  const open = (condition, group) => onOpen(question, condition, group);
  const about = formatFacts(
    section,
    repeats.length > 0 && t('summary.perRow'),
    type === 'multiselect' && t('summary.several'),
  );
  return (
    <Card outlined role='group' aria-label={label} style={styles.card}>
      <View>
        <Text variant='heading' role='heading' aria-level={2}>
          {label}
        </Text>
        {about ? (
          <Text variant='caption' color='muted'>
            {about}
          </Text>
        ) : null}
      </View>
      {type === 'gps' && (
        <Button kind='plain' compact icon='place' title={t('map.showMap')} onPress={onOpenMap} />
      )}
      {choices && answered > 0 && <Bars {...{ question, groups }} onOpen={open} />}
      {!choices && (
        <Spread
          question={question}
          figures={question}
          color={series[0]}
          height={96}
          onOpen={open}
        />
      )}
      {!choices &&
        groups.map((group) => (
          <Stack
            key={group.value}
            gap='xs'
            role='group'
            aria-label={group.name}
            style={styles.group}
          >
            <Text variant='small' style={styles.name}>
              {group.name}
            </Text>
            <Spread
              question={question}
              figures={group}
              color={group.color}
              height={48}
              onOpen={(condition) => open(condition, group)}
            />
            <Text variant='caption' color='muted'>
              {baseOf(group)}
            </Text>
          </Stack>
        ))}
      <Text variant='caption' color='muted' style={styles.base}>
        {baseOf(question)}
      </Text>
      {choices && groups.length > 0 && (
        <Text variant='caption' color='muted'>
          {formatFacts(
            ...groups.map((one) =>
              t('summary.fact', { label: one.name, value: write(one.answered) }),
            ),
          )}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  measures: { columnGap: space.xl },
  sample: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: sizes.corner,
    backgroundColor: colors.quietTint,
  },
  group: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  name: { fontWeight: '600' },
  base: { marginTop: 'auto', paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
});

export default memo(QuestionCard);
