import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBlank } from '../../../domain/answers/values';
import { colors, sizes, space } from '../../themes';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { afterChoosing, choiceIcon, roleOfChoices } from './choices';
import ProblemLine from './ProblemLine';
import QuestionFrame from './QuestionFrame';
import { Aids, ClearButton, Wording } from './QuestionHeading';

/** The labels above a grid's columns. Each cell names itself to screen readers. */
export const GridHead = ({ choices }) => (
  <View aria-hidden style={[styles.line, styles.head]}>
    <View style={styles.words} />
    <View style={[styles.cells, { flex: choices.length }]}>
      {choices.map(({ value, label }) => (
        <Text key={String(value)} variant='small' style={styles.label}>
          {label}
        </Text>
      ))}
    </View>
    <ClearButton />
  </View>
);

/** A question as one line of a grid, on a wide screen. It takes Question's props. */
const GridRow = ({
  field,
  path,
  wording,
  choices,
  shown,
  value = shown?.value,
  error,
  actions,
}) => {
  const { role, groupRole } = roleOfChoices(field);
  const choose = (choice) => {
    actions.answer(path, afterChoosing(field, choices, value, choice));
    if (role === 'radio') actions.leave(path);
  };
  return (
    <QuestionFrame field={field} name={wording.name} isWrong={Boolean(error)} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.words}>
          <Wording wording={wording} variant='body' />
          <ProblemLine text={error} />
        </View>
        <View
          role={groupRole}
          aria-label={wording.name}
          style={[styles.cells, { flex: choices.length }]}
        >
          {choices.map((choice) => {
            const checked = [value].flat().includes(choice.value);
            return (
              <Touchable
                key={String(choice.value)}
                role={role}
                label={choice.label}
                aria-checked={checked}
                disabled={Boolean(shown)}
                onPress={() => choose(choice.value)}
                style={styles.cell}
              >
                <Icon
                  name={choiceIcon(role, checked)}
                  color={checked ? colors.ink : colors.muted}
                />
              </Touchable>
            );
          })}
        </View>
        <ClearButton
          name={wording.name}
          onClear={!shown && !isBlank(value) && (() => actions.answer(path, null))}
        />
      </View>
      <Aids wording={wording} />
    </QuestionFrame>
  );
};

const styles = StyleSheet.create({
  head: { marginTop: space.md, paddingHorizontal: space.lg, backgroundColor: colors.card },
  row: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 2.5, paddingVertical: space.sm, paddingEnd: space.sm },
  cells: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1, height: sizes.target, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1, padding: 2, textAlign: 'center' },
});

export default memo(GridRow);
