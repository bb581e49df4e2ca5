import { memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import Answer from '../../../components/answers/Answer';
import { answerEntries } from '../../../components/answers/answerEntries';
import RowNumber from '../../../components/answers/RowNumber';
import { describeAnswer } from '../../../components/answers/wording';
import ProblemLine from '../../../components/fields/ProblemLine';
import Icon from '../../../components/Icon';
import ListDivider from '../../../components/ListDivider';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, space, widths } from '../../../themes';
import ProblemList from './ProblemList';
import useWatched from './useWatched';
import { problemTextAt } from './wording';

/** A row's answers follow its title, one step further in. */
const withRowsOpen = (source, rowPath) =>
  answerEntries(source, rowPath).flatMap((entry) => {
    const own = { ...entry, depth: rowPath.length / 2 };
    if (entry.kind !== 'row') return own;
    const inner = withRowsOpen(source, parsePath(entry.place));
    return inner.length > 0 ? [own, ...inner] : [];
  });

const entriesOf = (interview) => withRowsOpen(interview.source(), []);
const progressOf = ({ filling }) => filling.progress();

const aboutAnswer = (interview, place) => {
  const { filling, trail } = interview;
  const path = parsePath(place);
  const problem = filling.problemAt(path);
  return {
    answer: describeAnswer(
      interview.source(),
      path,
      filling.valueAt(path) ?? filling.typedAt(path),
    ),
    error: problem ? problemTextAt(interview, path, problem) : trail.refusalAt(path),
  };
};

const LiveAnswer = memo(({ interview, place }) => {
  const { answer, error } = useWatched(aboutAnswer, interview, place);
  return (
    <Stack gap='xs' style={styles.wide}>
      <Answer {...answer} inert />
      <ProblemLine text={error} />
    </Stack>
  );
});

/** Every answer, as it will be sent, below whatever still blocks Submit. */
const SummaryPage = ({ interview, notices, actions }) => {
  const entries = useWatched(entriesOf, interview);
  const progress = useWatched(progressOf, interview);

  const renderEntry = ({ item: { kind, place, title, depth } }) => (
    <View style={depth > 0 && [styles.inRow, { borderStartWidth: depth * space.sm }]}>
      {kind === 'heading' ? (
        <ListDivider title={title} />
      ) : (
        <Touchable
          onPress={() => actions.go(parsePath(place))}
          style={[styles.line, kind === 'row' && styles.rowTitle]}
        >
          {kind === 'row' && <RowNumber path={parsePath(place)} />}
          {kind === 'answer' ? (
            <LiveAnswer {...{ interview, place }} />
          ) : (
            <Text
              {...(kind === 'row' ? { variant: 'heading' } : { color: 'muted' })}
              style={styles.wide}
            >
              {title}
            </Text>
          )}
          <Icon name={kind === 'row' ? 'chevron-right' : 'edit'} size={20} color={colors.muted} />
        </Touchable>
      )}
    </View>
  );

  return (
    <FlatList
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={15}
      windowSize={7}
      contentContainerStyle={styles.column}
      ListHeaderComponent={
        <Stack gap='md' style={styles.top}>
          {notices}
          <View>
            <Text variant='title' role='heading' aria-level={2} aria-live='polite'>
              {t('fill.checkAnswers')}
            </Text>
            <Text variant='small' color='muted'>
              {`${t('fill.answeredOf', progress)}. ${t('fill.tapToChange')}`}
            </Text>
          </View>
          <ProblemList interview={interview} onGo={actions.go} listsAll />
        </Stack>
      }
    />
  );
};

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: widths.reading, alignSelf: 'center' },
  top: { padding: space.lg },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  rowTitle: { backgroundColor: colors.quietTint },
  inRow: { borderStartColor: colors.quietTint },
  wide: { flex: 1 },
});

export default SummaryPage;
