import { useState } from 'react';
import TextField from '../../../components/TextField';
import useCursor from '../../../hooks/useCursor';
import { t } from '../../../i18n';
import { typeIn } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';
import QuoteButton from './QuoteButton';

/** The input for the text called `name`. If it `quotes`, it has a button that inserts an answer. */
const TextSetting = ({ id, name, quotes, ...input }) => {
  const editor = useEditor();
  const value = useSetting(id, name) ?? '';
  // An input of one line would drop the breaks of an imported text.
  const [hasLines] = useState(name === 'guidance' || value.includes('\n'));
  const { cursor, inputProps } = useCursor(value);
  return (
    <TextField
      label={t(`builder.${name}`)}
      placeholder={t(`builder.${name}Placeholder`)}
      value={value}
      grows={hasLines}
      onChangeText={(text) => typeIn(editor, id, name, { [name]: text })}
      trailing={quotes && <QuoteButton {...{ id, name, cursor }} />}
      {...inputProps}
      {...input}
    />
  );
};

export default TextSetting;
