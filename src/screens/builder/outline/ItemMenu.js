import { memo, useState } from 'react';
import { ungroupSection } from '../../../../domain/forms/editing/structure';
import MenuButton from '../../../components/MenuButton';
import { t } from '../../../i18n';
import { add, duplicate, remove, removeWith, step } from '../state/commands';
import { useEditor } from '../state/editorHooks';
import MoveSheet from './MoveSheet';

/** What can be done to a question or section. Nothing here asks first, since all can be undone. */
const ItemMenu = ({ id, name, isSection }) => {
  const editor = useEditor();
  const [moving, setMoving] = useState(false);
  const action = (icon, key, onPress) => ({ icon, label: t(`builder.${key}`), onPress });
  const items = [
    action('add', 'item.addAfter', () => add(editor, id)),
    !isSection && action('playlist-add', 'item.sectionAfter', () => add(editor, id, 'section')),
    action('content-copy', 'duplicate', () => duplicate(editor, id)),
    action('arrow-upward', 'moveUp', () => step(editor, id, -1)),
    action('arrow-downward', 'moveDown', () => step(editor, id, 1)),
    action('low-priority', 'moveTo', () => setMoving(true)),
    isSection &&
      action('layers-clear', 'item.ungroup', () => removeWith(editor, id, ungroupSection)),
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
