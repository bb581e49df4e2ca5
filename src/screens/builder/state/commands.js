import {
  indexOfItem,
  isQuestion,
  newIdIn,
  setType,
  updateItem,
} from '../../../../domain/forms/editing/items';
import {
  addItems,
  duplicateItem,
  removeItem,
  spanOf,
  stepItem,
} from '../../../../domain/forms/editing/structure';
import { isBlank } from '../../../../domain/forms/values';

const AT_LABEL = { part: 'label' };

/** Whether an item was added and nothing has been written in it. */
export const isUntouched = (item) =>
  item.suggested &&
  !item.showIf &&
  !item.checks?.length &&
  [item.label, item.hint, ...(item.options ?? []).map(({ label }) => label)].every(isBlank);

const openingNew = (editor) => ({
  select: newIdIn(editor.getState().draft),
  focus: AT_LABEL,
  isItemOpen: true,
});

/** Adds a blank question or section after an item, or at the end, and opens it. */
export const add = (editor, afterId, kind = 'question') =>
  editor.edit(
    (draft) => addItems(draft, afterId, [{ kind }], editor.publishedKeys),
    openingNew(editor),
  );

/** Adds a question after the item, unless that is itself a question still to be written. */
export const addQuestion = (editor, afterId) => {
  const item = editor.item(afterId ?? editor.getState().draft.items.at(-1)?.id);
  if (item && isQuestion(item) && isUntouched(item)) editor.select(item.id, AT_LABEL);
  else add(editor, item?.id);
};

export const duplicate = (editor, id) =>
  editor.edit((draft) => duplicateItem(draft, id, editor.publishedKeys), openingNew(editor));

/** Applies an edit that takes an item away. If the selection goes too, a neighbour gets it. */
export const removeWith = (editor, id, change, view) => {
  const { draft, selectedId } = editor.getState();
  const after = change(draft, id);
  const neighbour = after.items[Math.max(0, spanOf(draft, id).start - 1)];
  const select = indexOfItem(after, selectedId) >= 0 ? selectedId : (neighbour?.id ?? null);
  editor.edit(() => after, { select, isItemOpen: false, ...view });
};

export const remove = (editor, id) => removeWith(editor, id, removeItem);

/** Takes back a question that was added by mistake, and returns the cursor to the one before. */
export const backOut = (editor, id) =>
  removeWith(editor, id, removeItem, { focus: AT_LABEL, isItemOpen: true });

export const step = (editor, id, direction) =>
  editor.edit((draft) => stepItem(draft, id, direction));

export const selectNeighbour = (editor, id, direction) => {
  const { draft } = editor.getState();
  const neighbour = draft.items[indexOfItem(draft, id) + direction];
  if (neighbour) editor.select(neighbour.id, AT_LABEL);
};

/** Changes settings as one step of the history. */
export const change = (editor, id, changes) =>
  editor.edit((draft) => updateItem(draft, id, changes));

/** Changes settings as a keystroke in `input`. */
export const typeIn = (editor, id, input, changes) =>
  editor.type(input, (draft) => updateItem(draft, id, changes));

/** Changes the type, and leaves the cursor where the next words go. */
export const changeType = (editor, id, type, { moveCursor }) => {
  if (editor.item(id).type === type) return;
  const focus = moveCursor ? AT_LABEL : null;
  editor.edit((draft) => setType(draft, id, type), { focus });
};
