import { record, redo, startHistory, undo } from '../../../../domain/forms/editing/history';
import { itemOf, settleItem } from '../../../../domain/forms/editing/items';
import { namesIn } from '../../../../domain/forms/editing/names';
import { openDraft } from '../../../../domain/forms/editing/openDraft';
import { toForm } from '../../../../domain/forms/editing/toForm';
import { findDraftProblem } from '../../../../domain/forms/findDraftProblem';
import { oncePerObject } from '../../../../domain/memoize';
import { createSignal } from '../../../services/signal';
import { reviewDraft } from './reviewDraft';

const REVIEW_AFTER_EDIT_MS = 150;
// Longer than the gap between two keystrokes, so that a review seldom delays one.
const REVIEW_AFTER_TYPING_MS = 400;

/**
 * The state of one editing session, kept outside React so that a keystroke redraws only the inputs
 * and the row that show it. Two slower copies of the draft serve everything else: `layout`, its
 * items as of the last edit that was not typing, and `review`, redone shortly after each.
 *
 * Inputs show and take settings as the format spells them, with keys in the place of links. `named`
 * has the `names` for that and the `form` that goes with them, as of the newer of those two copies.
 */
export const createEditor = (form, { onRefusal }) => {
  const publishedTypes = form.publishedTypes ?? {};
  const changed = createSignal();
  const opened = openDraft(form);
  let history = startHistory({ draft: opened, selectedId: opened.items[0]?.id });
  let reviewTimer;
  const name = oncePerObject((draft) => ({
    draft,
    names: namesIn(draft.items),
    form: { ...toForm(draft), id: form.id },
  }));
  let state = {
    ...history.present,
    layout: opened.items,
    named: name(opened),
    review: reviewDraft(name(opened), publishedTypes),
    canUndo: false,
    canRedo: false,
    isItemOpen: false,
    focus: null,
    // Which of 'questions', 'lists', 'languages' and 'settings' is in view, and the list that is open.
    view: 'questions',
    listName: undefined,
    // The language that is being translated into.
    language: undefined,
    // The last published version, once it has been read, and the preview's `{ filling, pathOf }`.
    published: undefined,
    trial: undefined,
    isPreviewing: false,
  };

  const set = (changes) => {
    state = { ...state, ...changes };
    changed.emit();
  };

  const putOffReview = () => {
    clearTimeout(reviewTimer);
    reviewTimer = undefined;
  };

  const reviewNow = () => {
    putOffReview();
    if (state.review.draft !== state.draft)
      set({ review: reviewDraft(name(state.draft), publishedTypes), named: name(state.draft) });
    return state.review;
  };

  const moveTo = (next, changes, isTyping) => {
    history = next;
    reviewTimer ??= setTimeout(reviewNow, isTyping ? REVIEW_AFTER_TYPING_MS : REVIEW_AFTER_EDIT_MS);
    const { past, present, future } = history;
    const slower = isTyping ? {} : { layout: present.draft.items, named: name(present.draft) };
    set({
      ...present,
      canUndo: past.length > 0,
      canRedo: future.length > 0,
      ...slower,
      ...changes,
    });
  };

  const leaving = (draft, selectedId) =>
    selectedId === state.selectedId ? draft : settleItem(draft, state.selectedId);

  const tryEdit = (change, { select = state.selectedId, ...view } = {}) => {
    const draft = change(state.draft);
    if (draft === state.draft) return null;
    const problem = findDraftProblem(toForm(draft));
    // A form that typing has taken past a limit must still be able to shrink.
    if (problem && !findDraftProblem(toForm(state.draft))) return problem;
    moveTo(record(history, { draft: leaving(draft, select), selectedId: select }), view);
    return null;
  };

  /** Whatever comes next, such as the preview or publishing, sees the finished item. */
  const closeItem = () => {
    const present = { ...history.present, draft: settleItem(state.draft, state.selectedId) };
    moveTo({ ...history, present, tag: undefined }, { isItemOpen: false });
    reviewNow();
  };

  return {
    publishedKeys: Object.keys(publishedTypes),
    getState: () => state,
    subscribe: changed.subscribe,
    item: (id) => itemOf(state.draft, id),
    /** The form with every edit so far, for a tap that reads it and then changes it. */
    formNow: () => {
      set({ named: name(state.draft) });
      return state.named.form;
    },
    refuse: onRefusal,
    reviewNow,
    stop: putOffReview,

    /** Applies `change(draft)` as one step, or returns the limit that it would pass. */
    tryEdit,
    /** The same, but tells the user of a refusal. `view` may `select` an item and `focus` an input. */
    edit: (change, view) => {
      const problem = tryEdit(change, view);
      if (problem) onRefusal(problem);
    },

    /** Applies a keystroke's `change(draft)`. Those in the same `input` are undone together. */
    type: (input, change) => {
      const present = { draft: change(state.draft), selectedId: state.selectedId };
      const tag = `${state.selectedId} ${input}`;
      if (tag === history.tag) putOffReview();
      moveTo(record(history, present, tag), {}, true);
    },

    /** Opens an item. `focus` is `{ part, option? }`: the input to bring into view. */
    select: (selectedId, focus = null) => {
      const present = { draft: leaving(state.draft, selectedId), selectedId };
      moveTo(
        { ...history, present, tag: undefined },
        { focus, isItemOpen: true, view: 'questions' },
      );
    },
    closeItem,
    requestFocus: (focus) => set({ focus }),
    /** Brings a `view` forward: for 'lists', with the one called `listName` open. */
    show: (view, listName) => {
      closeItem();
      set({ view, listName });
    },
    /** Changes what is no part of the draft, such as the preview's `trial`. */
    set,
    undo: () => {
      // Inputs that follow the review must see what was typed, and then see it go.
      if (state.view !== 'questions') reviewNow();
      moveTo(undo(history));
    },
    redo: () => moveTo(redo(history)),
  };
};
