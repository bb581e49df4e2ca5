import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parsePath } from '../../../domain/answers/paths';
import { isRightToLeft } from '../../../domain/forms/languages';
import { colors, sizes, space } from '../../themes';
import Direction from '../Direction';
import Icon from '../Icon';
import ListDivider from '../ListDivider';
import Stack from '../Stack';
import Text from '../Text';
import Touchable from '../Touchable';
import Answer from './Answer';
import { answerEntries } from './answerEntries';
import RowNumber from './RowNumber';
import useRecordSource from './useRecordSource';
import { describeAnswer } from './wording';

/** More rows than this would bury what follows them, so they start closed. */
const MAX_OPEN_ROWS = 8;

const RowCard = ({ source, place, title }) => {
  const path = parsePath(place);
  const [open, setOpen] = useState(
    () => source.reading.rowsAt(path.slice(0, -1)).length <= MAX_OPEN_ROWS,
  );
  return (
    <View role='group' aria-label={title} style={styles.card}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.top}>
        <RowNumber path={path} />
        <Text variant='strong' style={styles.title}>
          {title}
        </Text>
        <Icon name={open ? 'expand-less' : 'expand-more'} color={colors.muted} />
      </Touchable>
      {open && <Entries source={source} row={place} style={styles.answers} />}
    </View>
  );
};

const Entries = ({ source, row, style }) => {
  const entries = useMemo(
    () => answerEntries(source, parsePath(row), { isStored: true }),
    [source, row],
  );
  return (
    <Stack style={style}>
      {entries.map(({ kind, key, place, title }) => {
        if (kind === 'heading') return <ListDivider key={key} title={title} />;
        if (kind === 'row') return <RowCard key={key} {...{ source, place, title }} />;
        if (kind === 'answer')
          return <Answer key={key} {...describeAnswer(source, parsePath(place))} />;
        return (
          <Text key={key} color='muted'>
            {title}
          </Text>
        );
      })}
    </Stack>
  );
};

/** A stored record's `answers`, to read, by section and row, with its calculations. */
const AnswerList = ({ form, answers, record, language }) => {
  const source = useRecordSource(form, answers, record, language);
  return (
    <Direction isRightToLeft={isRightToLeft(source.language)}>
      <Entries source={source} row='' />
    </Direction>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.divider, borderRadius: sizes.corner },
  top: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    backgroundColor: colors.quietTint,
  },
  title: { flex: 1 },
  answers: { padding: space.md },
});

export default AnswerList;
