import { isQuestion } from '../../../../domain/forms/editing/items';
import { findFormProblems } from '../../../../domain/forms/findFormProblems';

/** To the server, an unfinished recipe is just a setting that has no formula. */
const unfinishedRecipes = ({ items }, { fields, sections }) => [
  ...items
    .filter(isQuestion)
    .flatMap(({ type, recipe }, index) =>
      type === 'calculated' && recipe && !fields[index].formula
        ? { code: 'recipeUnfinished', part: 'formula', index }
        : [],
    ),
  ...items
    .filter((item) => !isQuestion(item))
    .flatMap(({ rowCount }, index) => {
      const { key, repeat } = sections[index];
      return rowCount && repeat && !repeat.count
        ? { code: 'rowCountMissing', part: 'repeat', section: key }
        : [];
    }),
];

/** A draft and the form that it stands for, with its problems, each with the `item` it is about. */
export const reviewDraft = ({ draft, form }, publishedTypes) => {
  const questions = draft.items.filter(isQuestion);
  const sections = new Map(
    draft.items.filter((item) => !isQuestion(item)).map((item) => [item.key.trim(), item]),
  );

  const problems = [
    ...findFormProblems(form, { publishedTypes }),
    ...unfinishedRecipes(draft, form),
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
