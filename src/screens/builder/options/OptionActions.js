import { memo, useState } from 'react';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import { t } from '../../../i18n';
import { useEditor } from '../state/editorHooks';
import { addOption, addOther } from './optionCommands';
import SourceSheet from './SourceSheet';

/** The ways to get options: one, many pasted, "Other, specify", or those of a list, a repeat or a question. */
const OptionActions = ({ id, onPaste }) => {
  const editor = useEditor();
  const [isChoosing, setChoosing] = useState(false);
  const button = (icon, key, onPress) => (
    <Button kind='plain' compact icon={icon} title={t(`builder.${key}`)} onPress={onPress} />
  );
  return (
    <Inline wrap gap='xs'>
      {button('add', 'options.add', () => addOption(editor, id))}
      {button('content-paste', 'pasteOptions.title', () => onPaste(''))}
      {button('edit-note', 'options.addOther', () => addOther(editor, id))}
      {button('content-copy', 'source.open', () => setChoosing(true))}
      {isChoosing && <SourceSheet id={id} onClose={() => setChoosing(false)} />}
    </Inline>
  );
};

export default memo(OptionActions);
