import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import { labelAt, rowNameAt } from '../../../components/answers/wording';
import RowNumber from '../../../components/answers/RowNumber';
import Badge from '../../../components/Badge';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import RemoveRowButton from './RemoveRowButton';
import useWatched from './useWatched';

const MAX_NAMED = 3;

const badgeOf = ({ answered, total }, problems, wasOpened) => {
  const count = problems.length;
  if (answered === 0 && total > 0 && !(wasOpened && count > 0)) {
    return { tone: 'quiet', text: t('fill.rows.notStarted') };
  }
  if (count === 0) return { tone: 'good', text: t('fill.rows.done') };
  return problems.every(({ isBlank }) => isBlank)
    ? { tone: 'warning', text: t('fill.rows.missing', { count }) }
    : { tone: 'error', text: t('fill.toFix', { count }) };
};

const stateOf = (interview, row) => {
  const { filling, trail, places } = interview;
  const path = parsePath(row);
  const source = interview.source();
  const progress = filling.progress(path);
  const problems = filling.problems(path).map((problem) => ({
    path: problem.path,
    isBlank: filling.typedAt(problem.path) === undefined,
  }));
  const badge = badgeOf(progress, problems, trail.hasPassed(path));
  const labels = problems.slice(0, MAX_NAMED).map((problem) => labelAt(source, problem.path));
  const share = progress.answered < progress.total ? t('fill.answeredOf', progress) : '';
  return {
    badge,
    name: rowNameAt(source, path),
    detail: badge.tone === 'quiet' ? '' : labels.join(' · ').replace(/\s+/g, ' ') || share,
    canOpen: places.hasQuestions(path),
  };
};

/** A row in its repeat's list: its title, and whether it is done or what it lacks. */
const RepeatRow = ({ interview, row, actions }) => {
  const { name, badge, detail, canOpen } = useWatched(stateOf, interview, row);
  const path = parsePath(row);
  const open = () => {
    const [first] = interview.filling.problems(path);
    actions.go(first && interview.trail.hasPassed(first.path) ? first.path : path);
  };
  return (
    <View style={styles.row}>
      <Touchable onPress={open} disabled={!canOpen} style={styles.main}>
        <RowNumber path={path} />
        <Stack gap='xs' style={styles.words}>
          <Text variant='strong' numberOfLines={2}>
            {name}
          </Text>
          <Badge {...badge} />
          {detail ? (
            <Text variant='small' color='muted' numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      <RemoveRowButton {...{ interview, row, name }} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingEnd: space.sm,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});

export default memo(RepeatRow);
