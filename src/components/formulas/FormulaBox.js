import { createContext, useContext, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findFormulaProblem } from '../../../domain/forms/formulaProblems';
import { completionsAt } from '../../../domain/forms/editing/completions';
import useCursor from '../../hooks/useCursor';
import { hasText, t } from '../../i18n';
import { colors, sizes, space } from '../../themes';
import Card from '../Card';
import { pickerOption } from '../conditions/wording';
import Stack from '../Stack';
import Text from '../Text';
import TextField from '../TextField';
import Touchable from '../Touchable';
import { describeFormula } from './describeFormula';
import FormulaProblem from './FormulaProblem';

/** Gives a function that draws the present value of `{ formula, owner, isCondition }`, if there is one. */
export const LiveValueContext = createContext(null);

const wordingOf = ({ name, node }) => {
  if (node) return { title: pickerOption(node).label, detail: node.key };
  const help = `builder.formula.functions.${name}`;
  return { title: `${name}()`, detail: hasText(help) ? t(help) : '' };
};

const Completion = ({ completion, isChosen, onTake }) => {
  const { title, detail } = wordingOf(completion);
  return (
    <Touchable
      label={title}
      onPress={() => onTake(completion)}
      style={[styles.completion, isChosen && styles.chosen]}
    >
      <Text variant='small' numberOfLines={1}>
        {title}
      </Text>
      {detail ? (
        <Text variant='caption' color='muted' numberOfLines={2}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
};

/**
 * A box for a formula, which completes questions and functions, and shows the error or else a
 * reading in words. `owner` is the key of its question; with `readsList`, bare names are columns.
 */
const FormulaBox = ({ form, owner, isCondition, readsList, label, value = '', onChange }) => {
  const renderLiveValue = useContext(LiveValueContext);
  const { cursor, moveCursor, inputProps } = useCursor(value);
  // The position of the completion that Enter takes. It is null unless a word is being typed.
  const [chosen, setChosen] = useState(null);
  const isTyping = chosen !== null;
  const completions = useMemo(
    () => (isTyping ? completionsAt(value, cursor, form) : []),
    [isTyping, value, cursor, form],
  );
  const formula = useDeferredValue(value);
  const problem = useMemo(
    () => formula.trim() && findFormulaProblem(form, formula),
    [form, formula],
  );

  const take = (completion) => {
    setChosen(null);
    onChange(completion.text);
    moveCursor(completion.cursor);
  };
  const step = (by) => () => setChosen((chosen + by + completions.length) % completions.length);
  const onKeyPress = (event) => {
    const takeChosen = () => take(completions[chosen] ?? completions[0]);
    const act = {
      Enter: takeChosen,
      Tab: takeChosen,
      ArrowDown: step(1),
      ArrowUp: step(-1),
      Escape: () => setChosen(null),
    }[event.nativeEvent.key];
    // Only a browser reports Shift, and only there can a key be kept from the text.
    if (!act || completions.length === 0 || event.nativeEvent.shiftKey !== false) return;
    event.preventDefault();
    act();
  };

  return (
    <Stack gap='sm'>
      <TextField
        {...inputProps}
        label={label ?? t('builder.formula.title')}
        hint={value === '' && t('builder.formula.hint')}
        value={value}
        grows
        autoCapitalize='none'
        autoCorrect={false}
        spellCheck={false}
        onChangeText={(text) => {
          setChosen(0);
          onChange(text);
        }}
        onKeyPress={onKeyPress}
      />
      {completions.length > 0 && (
        <View role='group' aria-label={t('builder.formula.suggestions')} style={styles.completions}>
          {completions.map((completion, at) => (
            <Completion
              key={completion.text}
              completion={completion}
              isChosen={at === chosen}
              onTake={take}
            />
          ))}
        </View>
      )}
      {problem && completions.length === 0 ? (
        <FormulaProblem formula={formula} problem={problem} />
      ) : null}
      {!problem && formula.trim() !== '' && (
        <Card>
          <Text>{describeFormula(formula, form, owner, readsList)}</Text>
          {!readsList && renderLiveValue?.({ formula, owner, isCondition })}
        </Card>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  completions: { borderWidth: 1, borderColor: colors.divider, borderRadius: sizes.corner },
  completion: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: space.md },
  chosen: { backgroundColor: colors.quietTint },
});

export default FormulaBox;
