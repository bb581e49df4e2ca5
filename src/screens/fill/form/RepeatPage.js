import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { parsePath, pathText } from '../../../../domain/answers/paths';
import Button from '../../../components/Button';
import ProblemLine from '../../../components/fields/ProblemLine';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { colors, space, widths } from '../../../themes';
import AddNextRow from './AddNextRow';
import Blocks from './Blocks';
import PageTop from './PageTop';
import RepeatRow from './RepeatRow';
import useWatched from './useWatched';
import { problemTextAt } from './wording';

const listOf = (interview, repeat, row) => {
  const { filling, places, trail } = interview;
  const path = [...parsePath(row), repeat.key];
  const problem = trail.hasPassed(path) && filling.problemAt(path);
  const isShown = filling.isShown(path);
  return {
    path,
    rows: places.listedRows(path).map(({ id, path: own }) => ({ id, place: pathText(own) })),
    canAdd: isShown && filling.canAddRow(path),
    isFull: isShown && !repeat.section.repeat.count && !filling.canAddRow(path),
    error: problem ? problemTextAt(interview, path, problem) : trail.refusalAt(path),
  };
};

const idOf = ({ id }) => String(id);

/** The rows of a repeat. The button that adds one follows them, and stays in view when they are many. */
const RepeatPage = ({ interview, page, row, visit, actions, notices }) => {
  const { path, rows, canAdd, isFull, error } = useWatched(listOf, interview, page.repeat, row);
  const heading = useRef();
  useEffect(() => {
    if (visit.focuses) heading.current?.focus({ preventScroll: true });
  }, [visit]);

  return (
    <View style={styles.page}>
      <FlatList
        data={rows}
        keyExtractor={idOf}
        renderItem={({ item }) => <RepeatRow row={item.place} {...{ interview, actions }} />}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={styles.column}
        ListHeaderComponent={
          <View style={[styles.top, rows.length > 0 && styles.ruled]}>
            <PageTop ref={heading} {...{ interview, page, row, notices }} />
            <Blocks {...{ interview, page, row, visit, actions }} />
          </View>
        }
      />
      <View style={styles.column}>
        <Stack gap='sm' style={styles.below}>
          {(isFull || (canAdd && rows.length === 0)) && (
            <Text variant='small' color='muted'>
              {t(isFull ? 'fill.rows.full' : 'fill.rows.none')}
            </Text>
          )}
          <ProblemLine text={error} />
          {canAdd && (
            <Button
              kind='tinted'
              icon='add'
              title={t(rows.length > 0 ? 'fill.rows.addAnother' : 'fill.rows.addFirst')}
              onPress={() => actions.addRow(path)}
            />
          )}
        </Stack>
        {row ? <AddNextRow {...{ interview, actions }} namesList /> : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  list: { flexGrow: 0 },
  column: { width: '100%', maxWidth: widths.reading, alignSelf: 'center' },
  top: { paddingBottom: space.sm },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  below: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default RepeatPage;
