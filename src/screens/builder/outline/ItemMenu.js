import { memo, useState } from 'react';
import { placeAfter, ungroupSection } from '../../../../domain/forms/editing/structure';
import MenuButton from '../../../components/MenuButton';
import { t } from '../../../i18n';
import { add, addAt, duplicate, remove, step } from '../state/commands';
import { useEditor } from '../state/editorHooks';
import MoveSheet from './MoveSheet';

const SECTION = { kind: 'section' };

/** What can be done to a question or section. All of it can be undone. */
const ItemMenu = ({ id, name, isSection }) => {
  const editor = useEditor();
  const [moving, setMoving] = useState(false);
  const action = (icon, key, onPress) => ({ icon, label: t(`builder.${key}`), onPress });
  const after = () => placeAfter(editor.getState().draft, id);
  const items = [
    isSection && action('add', 'item.addInside', () => add(editor, id)),
    action('add', 'item.addAfter', () => addAt(editor, after(), {})),
    isSection &&
      action('subdirectory-arrow-right', 'item.sectionInside', () =>
        addAt(editor, { ...after(), section: id }, SECTION),
      ),
    action('playlist-add', 'item.sectionAfter', () => add(editor, id, SECTION)),
    action('content-copy', 'duplicate', () => duplicate(editor, id)),
    action('arrow-upward', 'moveUp', () => step(editor, id, -1)),
    action('arrow-downward', 'moveDown', () => step(editor, id, 1)),
    action('low-priority', 'moveTo', () => setMoving(true)),
    isSection && action('layers-clear', 'item.ungroup', () => remove(editor, id, ungroupSection)),
    {
      ...action('delete', `item.${isSection ? 'deleteSection' : 'delete'}`, () =>
        remove(editor, id),
      ),
      danger: true,
    },
  ];
  return (
    <>
      <MenuButton name={name} items={items} />
      {moving && <MoveSheet id={id} onClose={() => setMoving(false)} />}
    </>
  );
};

export default memo(ItemMenu);
