import { isQuestion } from '../../../../domain/forms/editing/items';
import { toForm } from '../../../../domain/forms/editing/toForm';
import { findFormProblems } from '../../../../domain/forms/findFormProblems';

/** The form that a draft stands for, and its problems, each with the `item` it is about. */
export const reviewDraft = (draft, publishedTypes) => {
  const form = toForm(draft);
  const questions = draft.items.filter(isQuestion);
  const sections = new Map(
    draft.items.filter((item) => !isQuestion(item)).map((item) => [item.key, item]),
  );

  const problems = findFormProblems(form, { publishedTypes })
    .map((problem) => ({
      ...problem,
      item: questions[problem.index] ?? sections.get(problem.section),
    }))
    // Such a key arrives with the label, so one problem is enough.
    .filter(({ code, item }) => !(code === 'invalidKey' && item.suggested && item.key === ''));

  const problemsById = new Map();
  problems.forEach((problem) => {
    const id = problem.item?.id;
    problemsById.set(id, [...(problemsById.get(id) ?? []), problem]);
  });
  return { draft, form, problems, problemsById };
};
