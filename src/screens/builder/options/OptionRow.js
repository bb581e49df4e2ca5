import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { updateOption } from '../../../../domain/forms/editing/options';
import Inline from '../../../components/Inline';
import TextField from '../../../components/TextField';
import { onPasteOfLines } from '../../../device/desk';
import { t } from '../../../i18n';
import { useEditor, useFocusTarget } from '../state/editorHooks';
import { backOutOfOption, pasteIntoOption, submitOption } from './optionCommands';
import OptionMenu from './OptionMenu';

/** One option: what people read, and what is stored. Lines pasted into it become options. */
const OptionRow = ({ id, row, number, isRepeat, mayExclude, onFocusChange }) => {
  const editor = useEditor();
  const labelInput = useFocusTarget('options', row.id);

  useEffect(
    () => onPasteOfLines(labelInput.current, (text) => pasteIntoOption(editor, id, row.id, text)),
    [editor, id, row.id, labelInput],
  );

  const inputFor = (name) => ({
    value: row[name],
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onChangeText: (text) =>
      editor.type(`${row.id} ${name}`, (draft) =>
        updateOption(draft, id, row.id, { [name]: text }),
      ),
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

  return (
    <Inline style={styles.row}>
      <TextField
        ref={labelInput}
        label={t('builder.options.label', { number })}
        hint={mayExclude && row.exclusive && t('builder.options.isExclusive')}
        onKeyPress={onKeyPress}
        style={styles.label}
        {...inputFor('label')}
      />
      <TextField
        label={t('builder.options.value', { number })}
        error={isRepeat && t('builder.options.repeated')}
        autoCapitalize='none'
        autoCorrect={false}
        style={styles.value}
        {...inputFor('value')}
      />
      <OptionMenu {...{ id, row, number, mayExclude }} />
    </Inline>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  label: { flex: 3 },
  value: { flex: 2 },
});

export default memo(OptionRow);
