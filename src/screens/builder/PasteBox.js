import { useCallback } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import { onPasteOfLines } from '../../device/desk';
import { t } from '../../i18n';

// Laying out more than this in an input takes seconds, and nobody edits it there.
const MOST_LINES_SHOWN = 300;
const LINES_QUOTED = 3;

const isLong = (text) => text.split('\n', MOST_LINES_SHOWN + 1).length > MOST_LINES_SHOWN;

/** A box for many lines at once. `onChange` is a state's setter. Other props go to the TextField. */
const PasteBox = ({ value, onChange, ...input }) => {
  const watchPastes = useCallback(
    (box) => {
      const takeIfLong = (lines) => {
        if (isLong(lines)) onChange((before) => (before ? `${before}\n${lines}` : lines));
        return isLong(lines);
      };
      return box ? onPasteOfLines(box, takeIfLong) : undefined;
    },
    [onChange],
  );
  if (!isLong(value)) {
    return (
      <TextField
        ref={watchPastes}
        multiline
        numberOfLines={7}
        autoFocus
        spellCheck={false}
        {...input}
        value={value}
        onChangeText={onChange}
      />
    );
  }
  return (
    <>
      <Notice text={t('builder.longPaste', { start: value.split('\n', LINES_QUOTED).join('\n') })}>
        <Button kind='plain' compact title={t('common.clear')} onPress={() => onChange('')} />
      </Notice>
      {input.error ? <Notice tone='error' text={input.error} /> : null}
    </>
  );
};

export default PasteBox;
