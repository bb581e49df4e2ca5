import ConditionEditor from '../../../components/conditions/ConditionEditor';
import { t } from '../../../i18n';
import Part from '../editor/Part';
import { typeIn } from '../state/commands';
import { useEditor, useForm, usePlace, useSetting } from '../state/editorHooks';

/** The condition called `name`. `wording` names its group of texts. */
const ConditionSetting = ({ id, name, wording = name }) => {
  const editor = useEditor();
  const condition = useSetting(id, name);
  const words = (part, params) => t(`builder.when.${wording}.${part}`, params);
  return (
    <Part id={id} part={name} title={condition && words('title')}>
      <ConditionEditor
        form={useForm()}
        scope={{ ...usePlace(id), earlierOnly: name === 'showIf' }}
        value={condition}
        startTitle={words('start')}
        sentence={(text) => words('sentence', { text })}
        onChange={(next, input) =>
          typeIn(editor, id, input && `${name} ${input}`, { [name]: next })
        }
      />
    </Part>
  );
};

export default ConditionSetting;
