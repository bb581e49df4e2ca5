import { memo, useState } from 'react';
import { readPastedOptions } from '../../../../domain/forms/editing/pastedText';
import { hasOptions } from '../../../../domain/forms/fieldTypes';
import Button from '../../../components/Button';
import ChoiceSheet from '../../../components/ChoiceSheet';
import Inline from '../../../components/Inline';
import { t } from '../../../i18n';
import PasteSheet from '../PasteSheet';
import { useEditor, useEditorState } from '../state/editorHooks';
import { numberedName, numberQuestions, optionName } from '../wording';
import { addOption, addOther, pasteOptions } from './optionCommands';

const OPTIONS_NAMED = 5;

/** The ways to add options: one, many pasted, those of another question, or "Other, specify". */
const OptionActions = ({ id }) => {
  const editor = useEditor();
  const [sheet, setSheet] = useState(null);
  const layout = useEditorState((state) => state.layout);
  const sources = layout.filter(
    (item) => item.id !== id && hasOptions(item) && item.options[0]?.value,
  );
  const close = () => setSheet(null);

  const sourceChoices = () => {
    const numbers = numberQuestions(layout);
    return sources.map((item) => ({
      value: item.id,
      label: numberedName(item, numbers.get(item.id)),
      hint: item.options.slice(0, OPTIONS_NAMED).map(optionName).join(', '),
    }));
  };
  const copyFrom = (sourceId) => {
    const problem = pasteOptions(editor, id, editor.item(sourceId).options);
    if (problem) editor.refuse(problem);
  };
  const button = (icon, key, onPress) => (
    <Button kind='plain' compact icon={icon} title={t(`builder.${key}`)} onPress={onPress} />
  );

  return (
    <Inline wrap gap='xs'>
      {button('add', 'options.add', () => addOption(editor, id))}
      {button('content-paste', 'pasteOptions.title', () => setSheet('paste'))}
      {button('edit-note', 'options.addOther', () => addOther(editor, id))}
      {sources.length > 0 && button('content-copy', 'options.copy', () => setSheet('copy'))}
      {sheet === 'paste' && (
        <PasteSheet
          wording='pasteOptions'
          read={readPastedOptions}
          onAdd={(entries) => pasteOptions(editor, id, entries)}
          onClose={close}
        />
      )}
      {sheet === 'copy' && (
        <ChoiceSheet
          title={t('builder.options.copy')}
          options={sourceChoices()}
          onChange={copyFrom}
          onClose={close}
        />
      )}
    </Inline>
  );
};

export default memo(OptionActions);
