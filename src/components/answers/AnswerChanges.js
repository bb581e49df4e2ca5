import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import { colors, sizes, space } from '../../themes';
import Inline from '../Inline';
import Stack from '../Stack';
import Text from '../Text';
import { AnswerValue } from './Answer';
import useRecordSource from './useRecordSource';
import { describeAnswer, labelAt, rowNamesAround } from './wording';

const RowChange = ({ source, path, wording }) => (
  <Stack gap='xs'>
    <Text variant='small' color='muted'>
      {labelAt(source, path.slice(0, -1))}
    </Text>
    <Text variant='strong'>{t(wording, { name: rowNamesAround(source, path) })}</Text>
  </Stack>
);

const Side = ({ title, answer, style }) => (
  <View style={[styles.side, style]}>
    <Text variant='caption' color='muted'>
      {title}
    </Text>
    <AnswerValue {...answer} />
  </View>
);

const Change = ({ change: { field, before, after }, was, now }) => {
  if (!before) return <RowChange source={now} path={after} wording='fill.rows.added' />;
  if (!after) return <RowChange source={was} path={before} wording='fill.rows.removed' />;
  // A calculation with no label is one of the form's working steps, such as a row's position.
  if (field.type === 'calculated' && !field.label) return null;

  const answer = describeAnswer(now, after);
  return (
    <Stack gap='xs'>
      <Text variant='small' color='muted'>
        {formatFacts(rowNamesAround(now, after), answer.label)}
      </Text>
      <Inline style={styles.sides}>
        <Side title={t('data.before')} answer={describeAnswer(was, before)} style={styles.before} />
        <Side title={t('data.after')} answer={answer} style={styles.after} />
      </Inline>
    </Stack>
  );
};

/** Shows the `changes` that `changedAnswers` found between a record's answers `before` and `after`. */
const AnswerChanges = ({ form, record, language, before, after, changes }) => {
  const was = useRecordSource(form, before, record, language);
  const now = useRecordSource(form, after, record, language);
  return changes.map((change) => (
    <Change key={`${change.before} ${change.after}`} {...{ change, was, now }} />
  ));
};

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  side: { flex: 1, padding: space.sm, borderRadius: sizes.corner },
  before: { backgroundColor: colors.quietTint },
  after: { backgroundColor: colors.goodTint },
});

export default AnswerChanges;
