import { findDraftProblem } from '../../../../domain/forms/findDraftProblem';
import { createSignal } from '../../../services/signal';

const PAUSE_MS = 700;
const LONGEST_WAIT_MS = 10_000;

/**
 * Saves an editor's form through `write(form)` whenever edits pause. Its status has a `stage` of
 * `saved`, `saving` or `failed`; a failure has the `error` thrown, or the `problem` with a limit.
 */
export const createAutosave = (editor, write) => {
  const changed = createSignal();
  let { draft } = editor.getState();
  let savedText = JSON.stringify(editor.reviewNow().form);
  let status = { stage: 'saved' };
  let timer = null;
  let waitingSince;
  let latest;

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
    const attempt = write(form, options);
    latest = attempt;
    const finish = (next) => {
      if (latest !== attempt) return;
      latest = undefined;
      if (next.error) savedText = undefined;
      if (!timer) report(next);
    };
    attempt.then(
      () => finish({ stage: 'saved' }),
      (error) => finish({ stage: 'failed', error }),
    );
    return attempt;
  };

  const flush = () => {
    cancel();
    const { form } = editor.reviewNow();
    const text = JSON.stringify(form);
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
      return () => {
        stopWatching();
        if (timer) flush();
      };
    },
    flush,
    /** Drops the edits that wait to be saved. */
    cancel,
    /** Saves even an unchanged form, and resolves as the write does. */
    saveNow: (options) => {
      cancel();
      const { form } = editor.reviewNow();
      return send(form, JSON.stringify(form), options);
    },
  };
};
