import FormulaBox from '../../../components/formulas/FormulaBox';
import { typeIn } from '../state/commands';
import { useEditor, useForm, useKey, useSetting } from '../state/editorHooks';

/** The box for the formula called `name`. */
const FormulaSetting = ({ id, name, ...box }) => {
  const editor = useEditor();
  return (
    <FormulaBox
      form={useForm()}
      owner={useKey(id)}
      value={useSetting(id, name)}
      onChange={(formula) => typeIn(editor, id, name, { [name]: formula })}
      {...box}
    />
  );
};

export default FormulaSetting;
