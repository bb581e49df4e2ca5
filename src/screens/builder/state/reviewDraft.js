import { isQuestion } from '../../../../domain/forms/editing/items';
import { findRecipeProblems } from '../../../../domain/forms/editing/recipeProblems';
import { findFormProblems } from '../../../../domain/forms/findFormProblems';

/** A draft and the form that it stands for, with its problems, each with the `item` it is about. */
export const reviewDraft = ({ draft, form }, publishedTypes) => {
  const questions = draft.items.filter(isQuestion);
  const sections = new Map(
    draft.items.filter((item) => !isQuestion(item)).map((item) => [item.key.trim(), item]),
  );

  const problems = [
    ...findFormProblems(form, { publishedTypes }),
    ...findRecipeProblems(draft, form),
  ]
    .map((problem) => ({
      ...problem,
      item: questions[problem.index] ?? sections.get(problem.section),
    }))
    // Such a key arrives with the label, so one problem is enough.
    .filter(
      ({ code, item }) =>
        !(code === 'invalidKey' && item.suggested && item.key === '' && item.type !== 'calculated'),
    );

  const problemsById = new Map();
  problems.forEach((problem) => {
    const id = problem.item?.id;
    problemsById.set(id, [...(problemsById.get(id) ?? []), problem]);
  });
  return { draft, form, problems, problemsById };
};
