import { listAnswers, parsePath, pathText } from '../../../../domain/answers/paths.js';
import { pathAfterRemoval, SUMMARY } from './places.js';

/**
 * Where the user is in a form, and where they have been. A problem shows only once its question
 * has been passed, so that nobody is told off while typing. It may go on from an `earlier` trail.
 */
export const createTrail = (form, filling, { answers = {}, place = '', refusal }, earlier) => {
  let passed = new Map(
    earlier?.passed() ?? listAnswers(form, answers).map(({ path }) => [pathText(path), true]),
  );
  let refusals = new Map(Object.entries(refusal?.fields ?? {}));
  // The maps change in place, since a copy would cost more the longer the form.
  const edition = filling.state(1);
  const noteChange = () => {
    edition.value += 1;
  };
  const lookUp = (map, path) => edition.value && map.get(pathText(path));

  return {
    /** The place that the user was last taken to, and whether it should take the focus. */
    visit: filling.state(earlier?.visit.value ?? { path: parsePath(place), number: 0 }),
    hasSeenSummary: filling.state(earlier?.hasSeenSummary.value ?? place === SUMMARY),

    passed: () => passed,
    hasPassed: (path) => Boolean(lookUp(passed, path)),
    pass: (paths) => {
      const { size } = passed;
      paths.forEach((path) => passed.set(pathText(path), true));
      if (passed.size > size) noteChange();
    },
    forget: (path) => passed.delete(pathText(path)) && noteChange(),

    /** What the server said about an answer. It stands until that answer is changed. */
    refusalAt: (path) => (refusals.size > 0 ? lookUp(refusals, path) : undefined),
    dropRefusal: (path) => refusals.delete(pathText(path)) && noteChange(),

    /** Keeps each mark with its row, when the rows after this one move up. */
    followRemoval: (rowPath) => {
      const moved = ([text, mark]) => {
        const path = pathAfterRemoval(parsePath(text), rowPath);
        return path ? [[pathText(path), mark]] : [];
      };
      [passed, refusals] = [passed, refusals].map((map) => new Map([...map].flatMap(moved)));
      noteChange();
    },
  };
};
