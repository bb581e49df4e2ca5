import { useMemo } from 'react';
import { isQuestion } from '../../../../domain/forms/editing/items';
import { itemsIn, moveTo, placeAfter } from '../../../../domain/forms/editing/structure';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { t } from '../../../i18n';
import { useEditor } from '../state/editorHooks';
import { numberedName, numberQuestions } from '../wording';

/** The places that an item can go, each with its `{ index, section }` as its value. */
const placesFor = (draft, moved) => {
  const numbers = numberQuestions(draft.items);
  const own = new Set(itemsIn(draft, moved.id));
  const places = draft.items.flatMap((item, at) => {
    if (own.has(item)) return [];
    const place = (words, value) => ({
      value,
      label: t(`builder.place.${words}`, { name: numberedName(item, numbers.get(item.id)) }),
    });
    if (isQuestion(item)) return place('after', { index: at + 1, section: item.section });
    return [
      place('startOf', { index: at + 1, section: item.id }),
      place('afterSection', placeAfter(draft, item.id)),
    ];
  });
  return [{ value: { index: 0 }, label: t('builder.place.start') }, ...places];
};

const MoveSheet = ({ id, onClose }) => {
  const editor = useEditor();
  const places = useMemo(() => placesFor(editor.getState().draft, editor.item(id)), [editor, id]);
  return (
    <ChoiceSheet
      title={t('builder.moveTo')}
      options={places}
      onChange={(place) => editor.edit((draft) => moveTo(draft, id, place), { select: id })}
      onClose={onClose}
    />
  );
};

export default MoveSheet;
