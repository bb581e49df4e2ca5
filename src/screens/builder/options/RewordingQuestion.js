import { publishedAs, renewOption, updateOption } from '../../../../domain/forms/editing/options';
import { sameWording } from '../../../../domain/forms/editing/optionValues';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import { t } from '../../../i18n';
import { useEditor, useEditorState } from '../state/editorHooks';
import { publishedOptionsOf } from './optionCommands';

/** Asks, once a published option has been reworded here, whether it is still the same answer. */
const RewordingQuestion = ({ id, row }) => {
  const editor = useEditor();
  const old = useEditorState((state) => publishedAs(row, publishedOptionsOf(state, id))?.label);
  const opened = useEditorState(
    ({ draft }) =>
      old && draft.opened.sources.get(id)?.item.options.find((one) => one.id === row.id)?.label,
  );
  const isSettled = ['', old, opened, row.sameAs].some(
    (label) => sameWording(label ?? '') === sameWording(row.label),
  );
  if (!old || isSettled) return null;

  const answer = (name, change) => (
    <Button
      kind='tinted'
      compact
      title={t(`builder.options.${name}`)}
      onPress={() => editor.edit(change)}
    />
  );
  return (
    <Notice
      tone='warning'
      icon='help-outline'
      text={t('builder.options.reworded', { old, label: row.label.trim() })}
    >
      <Inline wrap>
        {answer('sameAnswer', (draft) => updateOption(draft, id, row.id, { sameAs: row.label }))}
        {answer('newAnswer', (draft) =>
          renewOption(draft, id, row.id, publishedOptionsOf(editor.getState(), id)),
        )}
      </Inline>
    </Notice>
  );
};

export default RewordingQuestion;
