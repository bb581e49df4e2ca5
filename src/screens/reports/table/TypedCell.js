import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { toastError } from '../../../components/toast';
import { onPasteOfLines } from '../../../device/desk';
import { colors, type } from '../../../themes';

/**
 * A cell that is typed into, as in a spreadsheet. It shows `shown`, and `toEdit` while it has the
 * focus. Leaving it calls `onSave(text)`; if that fails, the text stays, marked. `place` names it
 * among the table's `inputs`, so that Enter and the arrow keys can move up and down.
 */
const TypedCell = ({ label, shown, toEdit, unsent, place, inputs, onSave, onPaste }) => {
  const input = useRef();
  const [editing, setEditing] = useState(null);
  const { column, row } = place;
  useEffect(() => inputs.add({ column, row }, input.current), [inputs, column, row]);

  const paste = useEffectEvent((text) => {
    onPaste?.(text);
    return Boolean(onPaste);
  });
  useEffect(() => onPasteOfLines(input.current, (text) => paste(text)), []);

  // It saves onto what it showed when typing began, so a colleague's later change is asked about.
  const begin = () => setEditing((now) => now ?? { text: toEdit, began: toEdit, onSave });
  const leave = async () => {
    if (!editing) return;
    const done = () => setEditing((now) => (now === editing ? null : now));
    if (editing.text === editing.began) done();
    else {
      await editing.onSave(editing.text).then(done, (error) => {
        setEditing({ ...editing, isRefused: true });
        toastError(error);
      });
    }
  };
  const pressKey = ({ nativeEvent: { key } }) => {
    if (key === 'Escape') setEditing({ ...editing, text: editing.began, isRefused: false });
    if (key === 'ArrowDown' || key === 'ArrowUp')
      inputs.focusNext(place, key === 'ArrowUp' ? -1 : 1);
  };
  // Selecting on focus would select the text as it was shown, which the text to edit then replaces.
  const isEditing = Boolean(editing);
  useEffect(() => {
    if (isEditing) input.current.select?.();
  }, [isEditing]);

  return (
    <TextInput
      ref={input}
      aria-label={label}
      aria-invalid={Boolean(editing?.isRefused)}
      value={editing?.text ?? shown}
      keyboardType='numbers-and-punctuation'
      selectTextOnFocus
      onFocus={begin}
      onChangeText={(text) => setEditing((now) => ({ began: toEdit, onSave, ...now, text }))}
      onKeyPress={pressKey}
      onSubmitEditing={() => inputs.focusNext(place, 1)}
      onBlur={leave}
      style={[styles.input, unsent && styles.unsent, editing?.isRefused && styles.refused]}
    />
  );
};

/** Keeps track of a table's typed cells by their `column` and `row`. */
export const createInputs = () => {
  const places = new Map();
  return {
    add: (place, input) => {
      places.set(input, place);
      return () => {
        places.delete(input);
      };
    },
    focusNext: ({ column, row }, step) => {
      const distanceTo = ([, place]) => (place.row - row) * step;
      const [nearest] = [...places]
        .filter((one) => one[1].column === column && distanceTo(one) > 0)
        .sort((a, b) => distanceTo(a) - distanceTo(b));
      nearest?.[0].focus();
    },
  };
};

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    maxHeight: 44,
    minWidth: 0,
    margin: 2,
    paddingHorizontal: 3,
    paddingVertical: 0,
    borderWidth: 1,
    borderColor: colors.divider,
    borderBottomColor: colors.muted,
    borderRadius: 3,
    fontSize: type.small.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    color: colors.ink,
  },
  unsent: { fontStyle: 'italic', backgroundColor: colors.warningTint },
  refused: {
    borderColor: colors.error,
    borderBottomColor: colors.error,
    backgroundColor: colors.errorTint,
  },
});

export default TypedCell;
