import { record, redo, startHistory, undo } from '../../../../domain/forms/editing/history';
import { itemOf, settleItem } from '../../../../domain/forms/editing/items';
import { openDraft } from '../../../../domain/forms/editing/openDraft';
import { toForm } from '../../../../domain/forms/editing/toForm';
import { findDraftProblem } from '../../../../domain/forms/findDraftProblem';
import { createSignal } from '../../../services/signal';
import { reviewDraft } from './reviewDraft';

const REVIEW_AFTER_EDIT_MS = 150;
// Longer than the gap between two keystrokes, so that a review seldom delays one.
const REVIEW_AFTER_TYPING_MS = 400;

/**
 * The state of one editing session, kept outside React so that a keystroke redraws only the inputs
 * and the row that show it. Two slower copies of the draft serve everything else: `layout`, its
 * items as of the last edit that was not typing, and `review`, redone shortly after each.
 */
export const createEditor = (form, { onRefusal }) => {
  const publishedTypes = form.publishedTypes ?? {};
  const changed = createSignal();
  const opened = openDraft(form);
  let history = startHistory({ draft: opened, selectedId: opened.items[0]?.id });
  let reviewTimer;
  let state = {
    ...history.present,
    layout: opened.items,
    review: reviewDraft(opened, publishedTypes),
    canUndo: false,
    canRedo: false,
    isItemOpen: false,
    focus: null,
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
      set({ review: reviewDraft(state.draft, publishedTypes) });
    return state.review;
  };

  const show = (next, changes, reviewDelay = REVIEW_AFTER_EDIT_MS) => {
    history = next;
    reviewTimer ??= setTimeout(reviewNow, reviewDelay);
    const { past, present, future } = history;
    const layout = present.draft.items;
    set({ ...present, canUndo: past.length > 0, canRedo: future.length > 0, layout, ...changes });
  };

  const leaving = (draft, selectedId) =>
    selectedId === state.selectedId ? draft : settleItem(draft, state.selectedId);

  const tryEdit = (change, { select = state.selectedId, ...view } = {}) => {
    const draft = change(state.draft);
    if (draft === state.draft) return null;
    const problem = findDraftProblem(toForm(draft));
    // A form that typing has taken past a limit must still be able to shrink.
    if (problem && !findDraftProblem(toForm(state.draft))) return problem;
    show(record(history, { draft: leaving(draft, select), selectedId: select }), view);
    return null;
  };

  return {
    publishedKeys: Object.keys(publishedTypes),
    getState: () => state,
    subscribe: changed.subscribe,
    item: (id) => itemOf(state.draft, id),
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
      show(record(history, present, tag), { layout: state.layout }, REVIEW_AFTER_TYPING_MS);
    },

    /** Opens an item. `focus` is `{ part, option? }`: the input to bring into view. */
    select: (selectedId, focus = null) => {
      const present = { draft: leaving(state.draft, selectedId), selectedId };
      show({ ...history, present, tag: undefined }, { focus, isItemOpen: true });
    },
    /** Whatever comes next, such as the preview or publishing, sees the finished item. */
    closeItem: () => {
      const present = { ...history.present, draft: settleItem(state.draft, state.selectedId) };
      show({ ...history, present, tag: undefined }, { isItemOpen: false });
      reviewNow();
    },
    requestFocus: (focus) => set({ focus }),
    undo: () => show(undo(history)),
    redo: () => show(redo(history)),
  };
};
