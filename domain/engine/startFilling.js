import { languageFor } from '../forms/languages.js';
import { MAX_REPEAT_ROWS } from '../limits.js';
import { answersIn, draftOf } from './collect.js';
import Interview from './Interview.js';
import { problemOf, problemsIn } from './problems.js';
import { progressCell, recount, shareOf } from './progress.js';
import {
  applyDefaults,
  dropChoices,
  isCascading,
  setAnswer,
  withdrawnChoices,
} from './reactions.js';
import { viewsOf } from './views.js';

// A count that follows its own rows may never come to rest.
const MAX_RECOUNTS = 2 * MAX_REPEAT_ROWS;

const computeRequired = (question) => question.isRequired?.();
const computeReadOnly = (question) => question.isReadOnly?.();

/**
 * Opens a form for filling. With no `answers` it is a new record, and gets its defaults. An answer
 * works out again only what depends on it. docs/architecture.md lists what the result can do.
 */
export const startFilling = (form, { answers, record, lastSaved, language } = {}) => {
  // What waits after a change, in the order that it is done: answers come to rest before they are
  // counted, and are counted before anyone is told.
  const [newRows, corrections, counts, watchers] = [[], [], [], []];
  const listeners = new Set();
  const interview = new Interview(form, {
    mode: 'filling',
    answers,
    lastSaved,
    record: { ...record, language: languageFor(form, language ?? record?.language) },
    onRow: (row) => newRows.push(row),
  });
  let justAnswered;
  let recounts = 0;

  /** Calls `react(value, earlier)` after each change to what `read(owner)` gives. */
  const follow = (queue, read, owner, react) => {
    const cell = Object.assign(interview.cell(read, owner), { queue, react });
    queue.push(cell);
    return cell;
  };

  const startRow = (row) => {
    if (row.isNew) applyDefaults(row);
    row.members().forEach((slot) => {
      follow(counts, shareOf, slot, (share, earlier) => recount(slot, share, earlier));
      if (isCascading(slot)) {
        follow(corrections, withdrawnChoices, slot, (withdrawn) => {
          if (withdrawn && slot !== justAnswered) dropChoices(slot, withdrawn);
        });
      }
      if (slot.rules.count?.followsOwnRows) {
        follow(
          corrections,
          () => slot.count.get(),
          slot,
          (count = 0) => {
            recounts += 1;
            if (recounts < MAX_RECOUNTS) slot.length.set(count);
          },
        );
      }
    });
  };

  const catchUp = (cell) => {
    const { told } = cell;
    if (!cell.queue) return;
    cell.told = cell.get();
    if (!Object.is(cell.told, told)) cell.react(cell.told, told);
  };

  const settle = () => {
    for (;;) {
      const queue = [newRows, corrections, counts, watchers].find(({ length }) => length > 0);
      if (!queue) return;
      queue.splice(0).forEach(queue === newRows ? startRow : catchUp);
    }
  };

  const action =
    (change) =>
    (...args) => {
      interview.renewSteps();
      interview.setClock(interview.capturedAt.value);
      justAnswered = undefined;
      recounts = 0;
      const result = change(...args);
      settle();
      listeners.forEach((listener) => listener());
      return result;
    };

  const at = (path = []) => interview.at(path);
  const boundsAt = (path) =>
    at(path)?.rows && !at(path).rules.count ? at(path).node.section.repeat : undefined;
  const canAddRow = (path) =>
    Boolean(boundsAt(path)) &&
    at(path).wanted() < Math.min(boundsAt(path).max ?? Infinity, MAX_REPEAT_ROWS);

  newRows.push(interview.root);
  settle();

  return {
    ...viewsOf(interview),
    answer: action((path, value) => {
      justAnswered = at(path);
      // Under a formula, an emptied box stays empty until the user has typed again.
      const blank = justAnswered?.rules.holdsResult ? '' : undefined;
      if (justAnswered?.field) setAnswer(justAnswered, value ?? blank);
    }),
    addRow: action((path) => {
      if (!canAddRow(path)) return undefined;
      const { length } = at(path);
      length.set(length.value + 1);
      return [...path, length.value - 1];
    }),
    removeRow: action((path) => {
      if (at(path) && boundsAt(path.slice(0, -1))) at(path).repeat.remove(at(path));
    }),
    setLanguage: action((name) => interview.language.set(languageFor(form, name))),
    setCapturedAt: action((timestamp) => interview.setClock(timestamp)),

    language: () => interview.language.get(),
    typedAt: (path) => at(path)?.held?.(),
    isRequired: (path) => at(path)?.cellFor(computeRequired).get() === true,
    isReadOnly: (path) => at(path)?.cellFor(computeReadOnly).get() === true,
    canAddRow,
    canRemoveRow: (path) =>
      Boolean(boundsAt(path)) && at(path).wanted() > (boundsAt(path).min ?? 0),
    problemAt: (path) => at(path)?.rules && problemOf(at(path)),
    problems: (rowPath) => (at(rowPath) ? problemsIn(at(rowPath)) : []),
    progress: (rowPath) => progressCell(at(rowPath) ?? { interview }).get(),
    answers: () => answersIn(interview.root),
    draft: () => draftOf(interview.root),

    /** A `{ value }` of the caller's own, which `watch` follows as it does an answer. */
    state: (initial) => {
      const cell = interview.source(initial);
      return {
        get value() {
          return cell.get();
        },
        set value(next) {
          cell.set(next);
          settle();
        },
      };
    },
    /** Keeps what `read()` gives as `{ value }`, for several watchers to share. */
    derived: (read) => {
      const cell = interview.cell(read);
      return {
        get value() {
          return cell.get();
        },
      };
    },
    /** Calls `listener(value)` whenever what `read()` gives has changed. It returns a way to stop. */
    watch: (read, listener) => {
      const cell = Object.assign(interview.cell(read), { queue: watchers, react: listener });
      cell.told = cell.get();
      return () => {
        cell.queue = undefined;
        cell.forgetSources();
      };
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
};
