import { keysIn } from '../../formulas/references.js';
import { isWithin, outlineOf } from '../outline.js';
import { nameOf } from '../texts.js';
import { isQuestion } from './items.js';

/**
 * What is wrong with the recipes of a draft, whose form is given. The server cannot tell: to it, an
 * unfinished recipe is a setting with no formula, and a formula may well read a repeat's first row.
 */
export const findRecipeProblems = ({ items }, form) => {
  const { fields, nodeOf, sectionOf } = outlineOf(form);
  const problemsOf = (formula, { parent }, unfinished, place) => {
    if (!formula) return { code: unfinished, ...place };
    return keysIn(formula)
      .map(nodeOf)
      .filter((node) => node?.field && node.repeat && !isWithin(parent, node.repeat))
      .map(({ field }) => ({
        code: 'recipeInRows',
        params: { question: nameOf(field) },
        ...place,
      }));
  };
  return [
    ...items.filter(isQuestion).flatMap(({ type, recipe }, index) =>
      type === 'calculated' && recipe
        ? problemsOf(form.fields[index].formula, fields[index], 'recipeUnfinished', {
            part: 'formula',
            index,
          })
        : [],
    ),
    ...items
      .filter((item) => !isQuestion(item))
      .flatMap(({ rowCount }, index) => {
        const { key, repeat } = form.sections[index];
        return rowCount && repeat
          ? problemsOf(repeat.count, sectionOf(key), 'rowCountMissing', {
              part: 'repeat',
              section: key,
            })
          : [];
      }),
  ];
};
