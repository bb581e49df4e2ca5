import { setType, suggestItemKey, updateItem } from '../../../../domain/forms/editing/items';
import Button from '../../../components/Button';
import Chips from '../../../components/Chips';
import SelectField from '../../../components/SelectField';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { changeType } from '../state/commands';
import { useEditor, useProblemText, useSetting } from '../state/editorHooks';
import { MAIN_TYPES, typeName, wordedOptions } from '../wording';
import FlagInput from './FlagInput';
import Part from './Part';

const MOMENTS = {
  date: { type: 'date' },
  month: { type: 'date', precision: 'month' },
  year: { type: 'date', precision: 'year' },
  datetime: { type: 'datetime' },
  time: { type: 'time' },
};

/** A question's type, and then which kind of date or of photo it is. */
const TypePicker = ({ id }) => {
  const editor = useEditor();
  const wide = useIsWide();
  const [type, precision] = [useSetting(id, 'type'), useSetting(id, 'precision')];
  const wasPublishedOtherwise = Boolean(useProblemText(id, 'type'));
  const setMoment = (name) =>
    editor.edit((draft) =>
      updateItem(setType(draft, id, MOMENTS[name].type), id, {
        precision: MOMENTS[name].precision,
      }),
    );

  return (
    <>
      <Part id={id} part='type'>
        <Chips
          label={t('builder.type')}
          options={MAIN_TYPES.map((value) => ({ value, label: typeName(value) }))}
          value={MOMENTS[type] ? 'date' : type}
          onChange={(chosen) => changeType(editor, id, chosen, { moveCursor: wide })}
        />
      </Part>
      {wasPublishedOtherwise && (
        <Button
          kind='outlined'
          compact
          title={t('builder.useNewKey')}
          onPress={() => editor.edit((draft) => suggestItemKey(draft, id, editor.publishedKeys))}
        />
      )}
      {MOMENTS[type] && (
        <SelectField
          label={t('builder.moments.title')}
          options={wordedOptions('moments', Object.keys(MOMENTS))}
          value={(type === 'date' && precision) || type}
          onChange={setMoment}
        />
      )}
      {type === 'photo' && <FlagInput id={id} name='drawn' />}
    </>
  );
};

export default TypePicker;
