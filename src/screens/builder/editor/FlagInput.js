import Choice from '../../../components/Choice';
import { t } from '../../../i18n';
import { change } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';

/** A tick box for the setting called `name`. */
const FlagInput = ({ id, name, label = t(`builder.${name}`), hint }) => {
  const editor = useEditor();
  return (
    <Choice
      label={label}
      hint={hint}
      checked={useSetting(id, name)}
      onChange={(checked) => change(editor, id, { [name]: checked })}
    />
  );
};

export default FlagInput;
