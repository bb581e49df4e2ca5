import {
  changeItem,
  dependantsOf,
  indexOfItem,
  isQuestion,
  newIdIn,
  setType,
} from '../../../../domain/forms/editing/items';
import {
  addItemAt,
  addItems,
  duplicateItem,
  itemsIn,
  placeAfter,
  removeItem,
  spanOf,
  stepItem,
  ungroupSection,
} from '../../../../domain/forms/editing/structure';
import { isBlank } from '../../../../domain/forms/values';
import { confirm } from '../../../components/confirm';
import { t } from '../../../i18n';
import { listItemNames, nameOf } from '../wording';

const AT_LABEL = { part: 'label' };

/** Whether an item was added and nothing has been written in it. */
export const isUntouched = (item) =>
  item.suggested &&
  !item.showIf &&
  !item.formula &&
  !item.recipe?.kind &&
  !item.list &&
  !item.checks?.length &&
  [item.label, item.hint, ...(item.options ?? []).map(({ label }) => label)].every(isBlank);

const openingNew = (editor) => ({
  select: newIdIn(editor.getState().draft),
  focus: AT_LABEL,
  isItemOpen: true,
  view: 'questions',
});

/** Adds a question or section at a place, as `placeAfter` gives one, and opens it. */
export const addAt = (editor, place, entry) =>
  editor.edit((draft) => addItemAt(draft, place, entry, editor.publishedKeys), openingNew(editor));

/** Adds a blank question or section after an item, or at the end, and opens it. */
export const add = (editor, afterId, entry = { kind: 'question' }) => {
  // A heading straight after another would leave that one empty.
  if (entry.kind === 'section' && editor.item(afterId)?.kind === 'section') {
    addAt(editor, placeAfter(editor.getState().draft, afterId), entry);
  } else {
    editor.edit(
      (draft) => addItems(draft, afterId, [entry], editor.publishedKeys),
      openingNew(editor),
    );
  }
};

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

/** Runs `act`, which deletes what is called `name`. If other items read that, it names them and asks. */
export const deleteAfterAsking = async (editor, name, dependants, act) => {
  const isWanted =
    dependants.length === 0 ||
    (await confirm({
      title: t('builder.dependants.title', { name }),
      message: t('builder.dependants.message', {
        names: listItemNames(editor.getState().draft.items, dependants),
      }),
      action: t('common.delete'),
    }));
  if (isWanted) act();
};

/** Deletes an item with all that it holds or, given another `change`, its heading alone. */
export const remove = (editor, id, change = removeItem) => {
  const { draft } = editor.getState();
  const ids = change === removeItem ? itemsIn(draft, id).map((item) => item.id) : [id];
  deleteAfterAsking(editor, nameOf(editor.item(id)), dependantsOf(draft, ids), () =>
    removeWith(editor, id, change),
  );
};

/** Takes back a question that was added by mistake, and returns the cursor to the one before. */
export const backOut = (editor, id) =>
  removeWith(editor, id, isQuestion(editor.item(id)) ? removeItem : ungroupSection, {
    focus: AT_LABEL,
    isItemOpen: true,
  });

export const step = (editor, id, direction) =>
  editor.edit((draft) => stepItem(draft, id, direction));

export const selectNeighbour = (editor, id, direction) => {
  const { draft } = editor.getState();
  const neighbour = draft.items[indexOfItem(draft, id) + direction];
  if (neighbour) editor.select(neighbour.id, AT_LABEL);
};

const changing = (editor, id, changes) => (draft) =>
  changeItem(draft, id, changes, editor.getState().named.names);

/** Changes settings as one step of the history. */
export const change = (editor, id, changes) => editor.edit(changing(editor, id, changes));

/** Changes settings as a keystroke in `input` or, with none named, as a step of its own. */
export const typeIn = (editor, id, input, changes) =>
  input ? editor.type(input, changing(editor, id, changes)) : change(editor, id, changes);

/** Changes the type, and leaves the cursor where the next words go. */
export const changeType = (editor, id, type, { moveCursor }) => {
  if (editor.item(id).type === type) return;
  const focus = moveCursor ? AT_LABEL : null;
  editor.edit((draft) => setType(draft, id, type), { focus });
};
