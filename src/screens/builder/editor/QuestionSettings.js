import { BOUNDS_FOR_TYPE, FIELD_TYPES, hasOptions } from '../../../../domain/forms/fieldTypes';
import Chips from '../../../components/Chips';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import ChecksEditor from '../conditions/ChecksEditor';
import ShowIfEditor from '../conditions/ShowIfEditor';
import OptionsEditor from '../options/OptionsEditor';
import { changeType } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';
import { typeName } from '../wording';
import BoundsEditor from './BoundsEditor';
import FlagInput from './FlagInput';
import HintInput from './HintInput';
import KeyInput from './KeyInput';
import NewKeyButton from './NewKeyButton';
import Part from './Part';
import SectionPicker from './SectionPicker';
import SpecialValuesEditor from './SpecialValuesEditor';

/** The settings below a question's label, the most used first. */
const QuestionSettings = ({ id }) => {
  const editor = useEditor();
  const wide = useIsWide();
  const type = useSetting(id, 'type');
  const takesAnswer = type !== 'note';
  return (
    <>
      <Part id={id} part='type'>
        <Chips
          label={t('builder.type')}
          options={FIELD_TYPES.map((value) => ({ value, label: typeName(value) }))}
          value={type}
          onChange={(chosen) => changeType(editor, id, chosen, { moveCursor: wide })}
        />
      </Part>
      <NewKeyButton id={id} />
      {takesAnswer && (
        <Part id={id} part='required'>
          <FlagInput id={id} name='required' />
        </Part>
      )}
      {hasOptions({ type }) && <OptionsEditor id={id} />}
      {BOUNDS_FOR_TYPE[type] && <BoundsEditor id={id} type={type} />}
      {type === 'number' && <SpecialValuesEditor id={id} />}
      <HintInput id={id} />
      <ShowIfEditor id={id} />
      {takesAnswer && <ChecksEditor id={id} />}
      <KeyInput id={id} />
      <SectionPicker id={id} />
    </>
  );
};

export default QuestionSettings;
