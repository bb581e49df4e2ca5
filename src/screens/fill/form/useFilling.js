import { useMemo, useReducer } from 'react';
import { pagesOf } from '../../../../domain/answers/pages';
import { assessAnswers } from '../../../../domain/answers/validateAnswers';
import { fillReducer, startFilling, SUMMARY } from './fillState';

/** The page that holds a place. If conditions have emptied it, the next one that shows. */
const pageAt = (place, allPages, pages) => {
  const wanted = allPages.findIndex(({ fields }) => fields.some(({ key }) => key === place));
  return pages.find(({ index }) => index >= wanted) ?? pages.at(-1);
};

/** A form being filled: its state, the `pages` that show, the current `page`, and its `problems`. */
const useFilling = ({ form, start, today }) => {
  const [state, dispatch] = useReducer(fillReducer, start, startFilling);
  const { answers, visit } = state;
  const allPages = useMemo(() => pagesOf(form), [form]);

  const assessment = useMemo(() => {
    const { shown, values, problems } = assessAnswers(form, answers, { capturedAt: today });
    const shownKeys = new Set(shown.map(({ key }) => key));
    const pages = allPages
      .map((page, index) => ({
        ...page,
        index,
        fields: page.fields.filter(({ key }) => shownKeys.has(key)),
      }))
      .filter(({ fields }) => fields.length > 0);
    const fields = shown.map(({ field }) => field);
    const faulty = fields.filter(({ key }) => problems.has(key));
    return { fields, shownKeys, values, problems, faulty, pages };
  }, [form, allPages, answers, today]);

  const page =
    visit.place === SUMMARY ? undefined : pageAt(visit.place, allPages, assessment.pages);
  return { ...state, ...assessment, page, dispatch };
};

export default useFilling;
