import { deviceDate, deviceTimestamp } from '../../../../domain/answers/deviceTime.js';
import { pathText } from '../../../../domain/answers/paths.js';
import { startFilling } from '../../../../domain/engine/index.js';
import { createSignal } from '../../../services/signal.js';
import { createPhotoTaker } from './createPhotoTaker.js';
import { createTrail } from './createTrail.js';
import { pageHolds, placesIn, rowsAround, SUMMARY, topOf } from './places.js';

/**
 * @typedef {object} InterviewStart
 * @property {object} [answers] Those of a draft or a stored record. With none, defaults are filled in.
 * @property {object} [record] `{ id, startedAt, capturedAt, username }`, as formulas read them.
 * @property {object} [lastSaved] The answers of the last record of this form.
 * @property {string} [language] A name or code. The form's default stands in for one that it lacks.
 * @property {string} [place] Where to open, as a path's text.
 * @property {object} [refusal] The server's, with its message for each path in `fields`.
 * @property {boolean} [wasInterrupted] Whether the app was closed behind the camera at `place`.
 */

/**
 * One person's way through a form: the engine's `filling`, the page that they are on, and the
 * problems that they have met. It stores nothing. A component follows just what it reads of it,
 * with `useWatched`. When a preview's form changes, the new interview gets the `earlier` one's trail.
 */
export const createInterview = (form, start, earlier) => {
  const { answers, record = {}, lastSaved, language } = start;
  const filling = startFilling(form, { answers, record, lastSaved, language });
  const trail = createTrail(form, filling, start, earlier?.trail);
  const { visit, hasSeenSummary } = trail;
  const places = placesIn(form, filling);
  const position = filling.derived(() => places.locate(visit.value.path));
  const changed = createSignal();
  // `editing` is the question last answered on this page, and `lastAnswered` the last anywhere.
  let editing;
  let lastAnswered = earlier?.lastAnswered();

  /** Makes an action that tells subscribers when it is done. */
  const step =
    (action) =>
    (...given) => {
      action(...given);
      changed.emit();
    };

  const go = (path, { focuses = true } = {}) => {
    if (path[0] === SUMMARY) {
      hasSeenSummary.value = true;
      trail.pass(filling.problems().map((problem) => problem.path));
    }
    trail.pass([...rowsAround(path), ...(editing ? [editing] : [])]);
    editing = undefined;
    visit.value = { path, focuses, number: visit.value.number + 1 };
  };

  const answer = step((path, value) => {
    // A tap on a choice does not take the focus from a phone's text box, yet the user has left it.
    if (editing && pathText(editing) !== pathText(path)) trail.pass([editing]);
    if (value === null) trail.forget(path);
    trail.dropRefusal(path);
    [editing, lastAnswered] = [path, path];
    filling.answer(path, value);
  });

  const awaitsVisit = ({ path }) => {
    if (trail.hasPassed(path) || !places.hasQuestions(path)) return false;
    const { answered, problems } = filling.progress(path);
    return answered === 0 || problems > 0;
  };

  /** Where Next leads: to a `page`, into a `row`, back to the `list` of rows, or to the `summary`. */
  const nextStop = () => {
    const { rowPath, pages, page } = position.value;
    const waiting = page?.repeat && filling.rowsAt([...rowPath, page.repeat.key]).find(awaitsVisit);
    if (waiting) return { kind: 'row', path: waiting.path };
    const following = page && pages[pages.indexOf(page) + 1];
    if (following) return { kind: 'page', path: topOf(following, rowPath) };
    if (rowPath.length === 0) return { kind: 'summary', path: [SUMMARY] };
    const row = places.rowAfter(rowPath);
    return row ? { kind: 'row', path: row } : { kind: 'list', path: rowPath.slice(0, -1) };
  };

  const passPage = () => {
    const { rowPath, page } = position.value;
    const paths = filling.problems(rowPath).map(({ path }) => path);
    trail.pass(paths.filter((path) => page && pageHolds(page, rowPath, path)));
  };

  const photos = createPhotoTaker({ filling, start, answer, go: step(go) });

  return {
    ...{ form, filling, places, trail, position, photos, answer },
    /** Calls its listener after each change of an answer, a row, the place or the language. */
    subscribe: changed.subscribe,
    /** What names and labels are read from. */
    source: () => ({ form, reading: filling, language: filling.language() }),
    place: () => editing ?? visit.value.path,
    lastAnswered: () => lastAnswered,
    today: () => record.capturedAt?.slice(0, 10) ?? deviceDate(),
    /** The problems that the user has gone past. */
    toFix: filling.derived(() => filling.problems().filter(({ path }) => trail.hasPassed(path))),

    go: step(go),
    next: step(() => {
      const { kind, path } = nextStop();
      if (kind !== 'row' || path.length === position.value.rowPath.length) passPage();
      go(path);
    }),
    previous: step(() => {
      const { rowPath, pages, page } = position.value;
      const before = page ? pages[pages.indexOf(page) - 1] : pages.at(-1);
      go(before ? topOf(before, rowPath) : rowPath.slice(0, -1));
    }),
    nextStop,

    addRow: step((repeatPath) => {
      if (position.value.rowPath.length > repeatPath.length) passPage();
      go(filling.addRow(repeatPath) ?? repeatPath);
    }),
    removeRow: async (rowPath) => {
      await photos.settled();
      step(() => {
        go(rowPath.slice(0, -1));
        filling.removeRow(rowPath);
        trail.followRemoval(rowPath);
        photos.notice.value = undefined;
        lastAnswered &&= rowPath.slice(0, -1);
      })();
    },

    setLanguage: step(filling.setLanguage),

    /** Gives `{ answers, capturedAt }` to submit, or else goes to what stands in the way. */
    finish: async () => {
      if (!(await photos.settled())) return undefined;
      const capturedAt = record.capturedAt ?? deviceTimestamp();
      filling.setCapturedAt(capturedAt);
      const paths = filling.problems().map(({ path }) => path);
      const result = { answers: filling.answers(), capturedAt };
      // If Submit fails, the interview goes on by the device's clock.
      filling.setCapturedAt(record.capturedAt);
      if (paths.length === 0) return result;
      trail.pass(paths);
      return step(go)(paths[0]);
    },
  };
};
