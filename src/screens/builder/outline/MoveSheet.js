import { useMemo } from 'react';
import { isQuestion } from '../../../../domain/forms/editing/items';
import { moveItem, spanOf } from '../../../../domain/forms/editing/structure';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { t } from '../../../i18n';
import { useEditor } from '../state/editorHooks';
import { numberedName, numberQuestions } from '../wording';

/** The places that an item can go, each with its index in the list as its value. */
const placesFor = (draft, moved) => {
  const numbers = numberQuestions(draft.items);
  const places = draft.items.flatMap((item, index) => {
    // A section cannot go inside another.
    if (item.id === moved.id || (item.section && !isQuestion(moved))) return [];
    const name = numberedName(item, numbers.get(item.id));
    if (isQuestion(item)) return { value: index + 1, label: t('builder.place.after', { name }) };
    return isQuestion(moved)
      ? { value: index + 1, label: t('builder.place.startOf', { name }) }
      : { value: spanOf(draft, item.id).end, label: t('builder.place.after', { name }) };
  });
  return [{ value: 0, label: t('builder.place.start') }, ...places];
};

const MoveSheet = ({ id, onClose }) => {
  const editor = useEditor();
  const places = useMemo(() => placesFor(editor.getState().draft, editor.item(id)), [editor, id]);
  return (
    <ChoiceSheet
      title={t('builder.moveTo')}
      options={places}
      onChange={(index) => editor.edit((draft) => moveItem(draft, id, index), { select: id })}
      onClose={onClose}
    />
  );
};

export default MoveSheet;
