import { useEditorState, useSetting } from '../state/editorHooks';
import ConditionSetting from './ConditionSetting';

const isReadable = ({ type }) => Boolean(type) && type !== 'note';

/** When a question or section is shown. A new condition starts from the question just before. */
const ShowIfEditor = ({ id }) => {
  const isFirst = useEditorState(
    ({ layout }) => layout.find((item) => item.id === id || isReadable(item))?.id === id,
  );
  const [condition, type] = [useSetting(id, 'showIf'), useSetting(id, 'type')];
  if (isFirst && !condition) return null;
  return (
    <ConditionSetting id={id} name='showIf' wording={type === 'calculated' ? 'workIf' : 'showIf'} />
  );
};

export default ShowIfEditor;
