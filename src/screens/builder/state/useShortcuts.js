import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { isQuestion } from '../../../../domain/forms/editing/items';
import { onShortcut } from '../../../device/desk';
import { MAIN_TYPES } from '../wording';
import { addQuestion, change, changeType, duplicate, selectNeighbour, step } from './commands';

const actionsFor = (editor) => {
  const selected = () => editor.item(editor.getState().selectedId);
  const onItem = (act) => () =>
    editor.getState().view === 'questions' && selected() && act(selected());
  const onQuestion = (act) => onItem((item) => isQuestion(item) && act(item));
  return {
    'Ctrl+Enter': () => addQuestion(editor, selected()?.id),
    'Ctrl+Z': editor.undo,
    'Ctrl+Shift+Z': editor.redo,
    'Ctrl+Y': editor.redo,
    'Ctrl+D': onItem(({ id }) => duplicate(editor, id)),
    'Ctrl+B': onQuestion(({ id, required }) => change(editor, id, { required: !required })),
    'Alt+ArrowUp': onItem(({ id }) => selectNeighbour(editor, id, -1)),
    'Alt+ArrowDown': onItem(({ id }) => selectNeighbour(editor, id, 1)),
    'Alt+Shift+ArrowUp': onItem(({ id }) => step(editor, id, -1)),
    'Alt+Shift+ArrowDown': onItem(({ id }) => step(editor, id, 1)),
    ...Object.fromEntries(
      MAIN_TYPES.map((type, index) => [
        `Ctrl+Shift+${(index + 1) % 10}`,
        onQuestion(({ id }) => changeType(editor, id, type, { moveCursor: true })),
      ]),
    ),
  };
};

/** Listens for the builder's keys while its screen is in front. */
const useShortcuts = (editor) => {
  const isInFront = useIsFocused();
  // A key can come between the first paint and an ordinary effect.
  useLayoutEffect(
    () => (isInFront ? onShortcut(actionsFor(editor)) : undefined),
    [editor, isInFront],
  );
};

export default useShortcuts;
