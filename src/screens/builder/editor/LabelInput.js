import { useState } from 'react';
import { isQuestion, newIdIn, setLabel } from '../../../../domain/forms/editing/items';
import { hasOwnOptions } from '../../../../domain/forms/editing/names';
import { addBlankOption } from '../../../../domain/forms/editing/options';
import { isBlank } from '../../../../domain/forms/values';
import TextField from '../../../components/TextField';
import useCursor from '../../../hooks/useCursor';
import { t } from '../../../i18n';
import { addQuestion, backOut, isUntouched } from '../state/commands';
import { useEditor, useFocusTarget, useProblemText, useSetting } from '../state/editorHooks';
import QuoteButton from './QuoteButton';

/** Enter goes on to a choice's options while it has none, and otherwise to a new question. */
const goOn = (editor, item) => {
  if (isBlank(item.label)) return;
  if (!hasOwnOptions(item) || item.options.some(({ label }) => !isBlank(label))) {
    addQuestion(editor, item.id);
  } else if (item.options.length > 0) {
    editor.requestFocus({ part: 'options', option: item.options[0].id });
  } else {
    const focus = { part: 'options', option: newIdIn(editor.getState().draft) };
    editor.edit((draft) => addBlankOption(draft, item.id), { focus });
  }
};

/** A question's label or a section's title. */
const LabelInput = ({ id }) => {
  const editor = useEditor();
  const label = useSetting(id, 'label') ?? '';
  const asks = isQuestion({ kind: useSetting(id, 'kind') });
  const { cursor, inputProps } = useCursor(label);
  const input = useFocusTarget('label');
  const [hasLeft, setHasLeft] = useState(false);
  const isNew = useSetting(id, 'suggested') && !hasLeft;
  const problem = useProblemText(id, 'label', (isNew || !isBlank(label)) && 'blankLabel');

  const onKeyPress = (event) => {
    const { key, repeat, shiftKey, isComposing } = event.nativeEvent;
    const item = editor.item(id);
    // Only a browser reports Shift, and only it would take Enter here for a line break.
    if (key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      goOn(editor, item);
    } else if (key === 'Backspace' && repeat === false && label === '' && isUntouched(item)) {
      event.preventDefault();
      backOut(editor, id);
    }
  };

  return (
    <TextField
      ref={input}
      label={t(asks ? 'builder.label' : 'builder.sectionTitle')}
      value={label}
      error={problem}
      onSelectionChange={inputProps.onSelectionChange}
      trailing={<QuoteButton id={id} name='label' cursor={cursor} />}
      placeholder={t('builder.enterHint')}
      multiline
      enterKeyHint='next'
      submitBehavior='submit'
      onChangeText={(text) =>
        editor.type('label', (draft) =>
          setLabel(draft, id, text, editor.publishedKeys, editor.getState().named.names),
        )
      }
      onKeyPress={onKeyPress}
      onSubmitEditing={() => goOn(editor, editor.item(id))}
      onBlur={() => setHasLeft(true)}
    />
  );
};

export default LabelInput;
