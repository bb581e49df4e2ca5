import { StyleSheet, View } from 'react-native';
import { parsePath, pathText } from '../../../../domain/answers/paths';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, sizes, space } from '../../../themes';
import useWatched from './useWatched';
import { describePlace, problemTextAt } from './wording';

/** More would bury the rest of the page. Fixing one brings in the next. */
const MAX_LISTED = 8;

const problemsOf = (interview, listsAll) => {
  const problems = listsAll ? interview.filling.problems() : interview.toFix.value;
  const describe = (problem) => ({
    ...describePlace(interview, problem.path),
    place: pathText(problem.path),
    text: problemTextAt(interview, problem.path, problem),
  });
  return { count: problems.length, listed: problems.slice(0, MAX_LISTED).map(describe) };
};

/** The problems that the user has gone past, or all that block Submit, each leading to its question. */
const ProblemList = ({ interview, listsAll, onGo, style }) => {
  const { count, listed } = useWatched(problemsOf, interview, listsAll);
  if (count === 0) return null;
  return (
    <View style={[styles.box, style]}>
      <Text variant='heading' color='error' role='heading' aria-level={3} style={styles.heading}>
        {t('fill.toFix', { count })}
      </Text>
      {listed.map(({ place, rows, label, text }) => (
        <Touchable key={place} onPress={() => onGo(parsePath(place))} style={styles.row}>
          <View style={styles.words}>
            {rows ? (
              <Text variant='small' numberOfLines={1}>
                {rows}
              </Text>
            ) : null}
            <Text variant='strong' numberOfLines={2}>
              {label}
            </Text>
            <Text variant='small' color='error'>
              {text}
            </Text>
          </View>
          <Icon name='chevron-right' color={colors.error} />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: sizes.corner, backgroundColor: colors.errorTint },
  heading: { paddingBottom: space.xs },
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});

export default ProblemList;
