import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { publishedAs, renewOption, updateOption } from '../../../../domain/forms/editing/options';
import { optionsInTable } from '../../../../domain/forms/editing/pastedTable';
import Inline from '../../../components/Inline';
import TextField from '../../../components/TextField';
import { onPasteOfLines } from '../../../device/desk';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { sizes, space } from '../../../themes';
import { useEditor, useEditorState, useFocusTarget } from '../state/editorHooks';
import {
  backOutOfOption,
  pasteIntoOption,
  publishedOptionsOf,
  submitOption,
} from './optionCommands';
import OptionMenu from './OptionMenu';
import { readOptionsTable } from './PasteOptionsSheet';
import RewordingQuestion from './RewordingQuestion';

/** One option: what people read, and what is stored. Lines pasted into it become options. */
const OptionRow = ({
  id,
  row,
  number,
  isRepeat,
  mayExclude,
  showsValue,
  onFocusChange,
  onPasteTable,
}) => {
  const editor = useEditor();
  const labelInput = useFocusTarget('options', row.id);

  const wide = useIsWide();
  const published = useEditorState(
    (state) => publishedAs(row, publishedOptionsOf(state, id))?.label,
  );
  const opened = useEditorState(
    ({ draft }) =>
      published &&
      draft.opened.sources.get(id)?.item.options.find((one) => one.id === row.id)?.label,
  );

  useEffect(() => {
    const take = (text) => {
      const table = readOptionsTable(text);
      if (table[0].length > 1) onPasteTable(text);
      else pasteIntoOption(editor, id, row.id, optionsInTable(table));
      return true;
    };
    return onPasteOfLines(labelInput.current, take);
  }, [editor, id, row.id, labelInput, onPasteTable]);

  const typeIn = (name, text) => {
    const state = editor.getState();
    const changes = state.named.names.link({ [name]: text }, editor.item(id));
    editor.type(`${row.id} ${name}`, (draft) =>
      updateOption(draft, id, row.id, changes, publishedOptionsOf(state, id)),
    );
  };

  const inputFor = (name) => ({
    value: row[name],
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onChangeText: (text) => typeIn(name, text),
    onSubmitEditing: () => submitOption(editor, id, row.id),
    onFocus: () => onFocusChange(row.id),
    onBlur: () => onFocusChange(null),
  });

  const onKeyPress = (event) => {
    const { key, repeat } = event.nativeEvent;
    if (key === 'Backspace' && repeat === false && backOutOfOption(editor, id, row.id)) {
      event.preventDefault();
    }
  };

  const valueInput = (
    <TextField
      label={t('builder.options.value', { number })}
      error={isRepeat && t('builder.options.repeated')}
      autoCapitalize='none'
      autoCorrect={false}
      style={wide ? styles.value : styles.valueBelow}
      {...inputFor('value')}
    />
  );
  return (
    <>
      <Inline style={styles.row}>
        <TextField
          ref={labelInput}
          label={t('builder.options.label', { number })}
          hint={mayExclude && row.exclusive && t('builder.options.isExclusive')}
          onKeyPress={onKeyPress}
          style={styles.label}
          {...inputFor('label')}
        />
        {wide && valueInput}
        <OptionMenu {...{ id, row, number, mayExclude }} />
      </Inline>
      {!wide && (showsValue || isRepeat) && valueInput}
      <RewordingQuestion
        published={published}
        label={row.label}
        settled={[opened, row.sameAs]}
        onSame={() =>
          editor.edit((draft) => updateOption(draft, id, row.id, { sameAs: row.label }))
        }
        onNew={() =>
          editor.edit((draft) =>
            renewOption(draft, id, row.id, publishedOptionsOf(editor.getState(), id)),
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 3 },
  value: { flex: 2 },
  valueBelow: { marginLeft: space.xl, marginRight: sizes.target + space.sm },
});

export default memo(OptionRow);
