import { isEmptyOption, itemOf, newIdIn } from '../../../../domain/forms/editing/items';
import {
  addBlankOption,
  addOptions,
  addOtherSpecify,
  removeOption,
} from '../../../../domain/forms/editing/options';
import { choicesOf } from '../../../../domain/forms/lists';
import { outlineOf } from '../../../../domain/forms/outline';
import { MAX_OPTIONS } from '../../../../domain/limits';
import { oncePerObject } from '../../../../domain/memoize';
import { toast } from '../../../components/toast';
import { t } from '../../../i18n';
import { addQuestion } from '../state/commands';

const NONE = [];
const choicesIn = oncePerObject((form) =>
  oncePerObject((field) => choicesOf(form, { ...field, richText: false })),
);

const atOption = (option) => ({ part: 'options', option });

/** The `{ value, label }` options of a question that stored answers may hold. */
export const publishedOptionsOf = ({ published, draft }, id) => {
  const item = itemOf(draft, id);
  if (!item?.published) return NONE;
  // Until the published version has been read, all that the draft was opened with are taken to be in it.
  if (!published) return draft.opened.sources.get(id)?.item.options ?? NONE;
  const field = outlineOf(published).nodeOf(item.key)?.field;
  return field ? choicesIn(published)(field) : NONE;
};

const rowsAround = (editor, id, optionId) => {
  const { options } = editor.item(id);
  const index = options.findIndex((row) => row.id === optionId);
  return { previous: options[index - 1], row: options[index], next: options[index + 1] };
};

/** Puts the cursor in an empty row after the given option, or at the end. */
export const addOption = (editor, id, afterOptionId) => {
  const { options } = editor.item(id);
  const spare = afterOptionId ? rowsAround(editor, id, afterOptionId).next : options.at(-1);
  if (spare && isEmptyOption(spare)) {
    editor.requestFocus(atOption(spare.id));
  } else {
    const focus = atOption(newIdIn(editor.getState().draft));
    editor.edit((draft) => addBlankOption(draft, id, afterOptionId), { focus });
  }
};

/** Enter adds the next option. In an empty row it ends the list, and starts the next question. */
export const submitOption = (editor, id, optionId) => {
  const { previous, row } = rowsAround(editor, id, optionId);
  if (!isEmptyOption(row)) {
    addOption(editor, id, optionId);
  } else if (previous) {
    editor.edit((draft) => removeOption(draft, id, optionId));
    addQuestion(editor, id);
  }
};

/** Removes an empty row and returns the cursor to the one before. It tells whether it did. */
export const backOutOfOption = (editor, id, optionId) => {
  const { previous, row } = rowsAround(editor, id, optionId);
  if (!previous || !isEmptyOption(row)) return false;
  editor.edit((draft) => removeOption(draft, id, optionId), { focus: atOption(previous.id) });
  return true;
};

/** Adds many options, or returns the limit that they would pass. */
export const pasteOptions = (editor, id, entries, afterOptionId, view) =>
  entries.length > MAX_OPTIONS
    ? { code: 'tooManyOptions', params: { limit: MAX_OPTIONS } }
    : editor.tryEdit((draft) => addOptions(draft, id, entries, afterOptionId), view);

/** Takes pasted lines as options after this one, and leaves the cursor in the last of them. */
export const pasteIntoOption = (editor, id, optionId, entries) => {
  const focus = atOption(newIdIn(editor.getState().draft, entries.length - 1));
  const problem = pasteOptions(editor, id, entries, optionId, { focus });
  if (problem) editor.refuse(problem);
};

export const addOther = (editor, id) => {
  const wording = { option: t('builder.options.other'), question: t('builder.options.specify') };
  const problem = editor.tryEdit((draft) =>
    addOtherSpecify(draft, id, wording, editor.publishedKeys),
  );
  if (problem) editor.refuse(problem);
  else toast(t('builder.options.otherAdded'));
};
