import { deviceDate } from '../../../../domain/answers/deviceTime';
import { progressOf } from '../../../../domain/answers/overview';
import { pagesOf } from '../../../../domain/answers/pages';
import { assessAnswers } from '../../../../domain/answers/validateAnswers';
import { answerTo } from '../../../../domain/answers/values';
import { answerProblemText } from '../../../i18n/answerProblemText';
import { SUMMARY } from './fillState';

const isSameList = (one, other) =>
  one.length === other.length && one.every((item, index) => item === other[index]);

/**
 * Makes `viewOf(state)`, which adds what follows from a state: the `fields` and `pages` that show,
 * the current `page`, `values`, `progress` and problems. What has not changed stays the same object.
 */
export const viewOfFilling = (form, start) => {
  const allPages = pagesOf(form);
  const pageIndexes = new Map(
    allPages.flatMap(({ fields }, index) => fields.map(({ key }) => [key, index])),
  );
  let layout;
  let assessment;

  const layOut = (shown) => {
    const fields = shown.map(({ field }) => field);
    const pages = allPages.map((page, index) => ({ ...page, index, fields: [] }));
    fields.forEach((field) => pages[pageIndexes.get(field.key)].fields.push(field));
    return { shown, fields, pages: pages.filter((page) => page.fields.length > 0) };
  };

  const assess = (answers, today) => {
    const { shown, values, problems } = assessAnswers(form, answers, { capturedAt: today });
    if (!layout || !isSameList(shown, layout.shown)) layout = layOut(shown);
    const { fields, pages } = layout;
    const faulty = fields.filter(({ key }) => problems.has(key));
    const progress = progressOf(fields, values);
    return { answers, today, fields, pages, values, problems, faulty, progress };
  };

  /** The page that holds a place. If conditions have emptied it, the next one that shows. */
  const pageAt = (place, pages) =>
    pages.find(({ index }) => index >= (pageIndexes.get(place) ?? 0)) ?? pages.at(-1);

  return (state) => {
    const { answers, visit, left } = state;
    const today = start.capturedAt?.slice(0, 10) ?? deviceDate();
    if (answers !== assessment?.answers || today !== assessment.today) {
      assessment = assess(answers, today);
    }
    const { pages, problems, faulty } = assessment;
    const page = visit.place === SUMMARY ? undefined : pageAt(visit.place, pages);

    /** What the server said about an answer stands until that answer is changed. */
    const errorOf = (key) => {
      const isDue = problems.has(key) && (left.has(key) || !page);
      if (isDue) return answerProblemText(problems.get(key));
      const isUnchanged = answerTo(answers, key) === answerTo(start.answers, key);
      return isUnchanged ? answerTo(start.refusal?.fields ?? {}, key) : undefined;
    };

    const position = page ? pages.indexOf(page) : pages.length;
    const toFix = faulty.filter(({ key }) => left.has(key));
    return { ...state, ...assessment, page, position, toFix, errorOf };
  };
};
