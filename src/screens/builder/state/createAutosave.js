import { textOfContent } from '../../../../domain/forms/editing/patches';
import { toForm } from '../../../../domain/forms/editing/toForm';
import { findDraftProblem } from '../../../../domain/forms/findDraftProblem';
import { createSignal } from '../../../services/signal';

const PAUSE_MS = 700;
const LONGEST_WAIT_MS = 10_000;

/**
 * Saves an editor's form through `write(form)` whenever edits pause. Its status has a `stage` of
 * `saved`, `saving` or `failed`; a failure has the `error` thrown, or the `problem` with a limit.
 * `saved` is the form as it was last saved. Until the next save, each edit goes to the `journal`.
 */
export const createAutosave = (editor, { saved, write, journal }) => {
  const changed = createSignal();
  let { draft } = editor.getState();
  let savedText = textOfContent(saved);
  let status = { stage: 'saved' };
  let timer = null;
  let waitingSince;
  let latest;
  let isOnServer = !saved.unsent;
  const formNow = () => toForm(editor.getState().draft);
  journal.noteSave(saved, savedText);

  const report = (next) => {
    if (next.stage === status.stage && next.stage !== 'failed') return;
    status = next;
    changed.emit();
  };

  const cancel = () => {
    clearTimeout(timer);
    timer = null;
  };

  const send = async (form, text, options) => {
    savedText = text;
    report({ stage: 'saving' });
    const noteStored = journal.noteSave(form, text);
    const attempt = write(form, options);
    latest = attempt;
    isOnServer = false;
    const finish = (next) => {
      if (latest !== attempt) return;
      latest = undefined;
      if (next.error) savedText = undefined;
      if (!timer) report(next);
    };
    attempt.then(
      ({ data }) => {
        noteStored();
        if (latest === attempt) isOnServer = Boolean(data);
        finish({ stage: 'saved' });
      },
      (error) => finish({ stage: 'failed', error }),
    );
    return attempt;
  };

  const flush = () => {
    cancel();
    const form = formNow();
    const text = textOfContent(form);
    if (text === savedText) {
      if (!latest) report({ stage: 'saved' });
      return;
    }
    const problem = findDraftProblem(form);
    if (problem) report({ stage: 'failed', problem });
    // The status reports a failure.
    else send(form, text).catch(() => {});
  };

  const schedule = () => {
    const state = editor.getState();
    if (state.draft === draft) return;
    ({ draft } = state);
    journal.noteEdit(formNow);
    if (!timer) waitingSince = Date.now();
    if (Date.now() - waitingSince > LONGEST_WAIT_MS) return;
    cancel();
    timer = setTimeout(flush, PAUSE_MS);
    report({ stage: 'saving' });
  };

  return {
    getStatus: () => status,
    subscribe: changed.subscribe,
    /** Starts watching the editor. The function returned saves what is waiting, and stops. */
    start: () => {
      const stopWatching = editor.subscribe(schedule);
      if (journal.hasRecovered) {
        journal.noteEdit(formNow);
        flush();
      }
      return () => {
        stopWatching();
        if (timer) flush();
      };
    },
    flush,
    /** Drops the edits that wait to be saved. */
    cancel: () => {
      cancel();
      journal.clear();
      isOnServer = false;
    },
    /** Whether the server is known to have the last save. */
    isOnServer: () => isOnServer,
    /** Saves even an unchanged form, and resolves as the write does. */
    saveNow: (options) => {
      cancel();
      return send(formNow(), textOfContent(formNow()), options);
    },
  };
};
