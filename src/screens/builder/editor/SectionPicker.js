import { isQuestion } from '../../../../domain/forms/editing/items';
import { itemsIn, moveToSection } from '../../../../domain/forms/editing/structure';
import SelectField from '../../../components/SelectField';
import { t } from '../../../i18n';
import { useEditor, useEditorState, useSetting } from '../state/editorHooks';
import { nameOf } from '../wording';

const SectionPicker = ({ id }) => {
  const editor = useEditor();
  const section = useSetting(id, 'section');
  const items = useEditorState(({ layout }) => layout);
  const own = new Set(itemsIn({ items }, id));
  const sections = items.filter((item) => !isQuestion(item) && !own.has(item));
  if (sections.length === 0) return null;
  return (
    <SelectField
      label={t('builder.section')}
      options={[
        { value: undefined, label: t('builder.noSection') },
        ...sections.map((item) => ({ value: item.id, label: nameOf(item) })),
      ]}
      value={section}
      onChange={(chosen) => editor.edit((draft) => moveToSection(draft, id, chosen))}
    />
  );
};

export default SectionPicker;
