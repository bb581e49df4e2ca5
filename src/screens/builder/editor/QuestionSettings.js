import { BOUNDS_FOR_TYPE, hasOptions } from '../../../../domain/forms/fieldTypes';
import CalculationEditor from '../calculations/CalculationEditor';
import ChecksEditor from '../conditions/ChecksEditor';
import ShowIfEditor from '../conditions/ShowIfEditor';
import ChoiceSourceEditor from '../options/ChoiceSourceEditor';
import OptionsEditor from '../options/OptionsEditor';
import { addQuestion } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';
import BoundsEditor from './BoundsEditor';
import FlagInput from './FlagInput';
import KeyInput from './KeyInput';
import Part from './Part';
import SpecialValuesEditor from './SpecialValuesEditor';
import TextSetting from './TextSetting';
import TypePicker from './TypePicker';

/** The settings below a question's label, the most used first. */
const QuestionSettings = ({ id }) => {
  const editor = useEditor();
  const [type, richText] = [useSetting(id, 'type'), useSetting(id, 'richText')];
  const hasSource = [useSetting(id, 'list'), useSetting(id, 'choicesFrom')].some(
    (source) => source !== undefined,
  );
  const isCalculated = type === 'calculated';
  const takesAnswer = type !== 'note' && !isCalculated;
  return (
    <>
      <TypePicker id={id} />
      {isCalculated && <CalculationEditor id={id} />}
      {takesAnswer && (
        <Part id={id} part='required'>
          <FlagInput id={id} name='required' />
        </Part>
      )}
      {hasOptions({ type }) &&
        (hasSource ? <ChoiceSourceEditor id={id} /> : <OptionsEditor id={id} />)}
      {BOUNDS_FOR_TYPE[type] && <BoundsEditor id={id} type={type} />}
      {type === 'number' && <SpecialValuesEditor id={id} />}
      {!isCalculated && (
        <TextSetting
          id={id}
          name='hint'
          quotes={richText}
          onSubmitEditing={() => addQuestion(editor, id)}
        />
      )}
      <ShowIfEditor id={id} />
      {takesAnswer && <ChecksEditor id={id} />}
      <KeyInput id={id} />
    </>
  );
};

export default QuestionSettings;
