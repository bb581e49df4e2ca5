import { sortedBands } from '../../../../domain/forms/editing/recipes';
import { outlineOf } from '../../../../domain/forms/outline';
import { isSet } from '../../../../domain/forms/values';
import { describeCondition } from '../../../components/conditions/describeCondition';
import { quoted, quotedName, UNFINISHED, valueName } from '../../../components/conditions/wording';
import { t } from '../../../i18n';

const say = (name, params) => t(`builder.recipes.${name}`, params);
const constant = (value) => valueName(undefined, undefined, value);
const listed = (texts, separator) => texts.join(separator) || UNFINISHED;

const answerOrText = (part, form) => {
  if ('field' in part) return quotedName(form, part.field);
  return part.text || t('builder.formula.words.blank');
};

const SENTENCES = {
  sum: ({ terms }, form) => {
    const termText = ({ field, weight = 1 }) =>
      quotedName(form, field) + (weight === 1 ? '' : ` × ${constant(weight)}`);
    return say('sum.sentence', { terms: listed(terms.map(termText), ' + ') });
  },
  points: ({ terms }, form) => {
    const termText = ({ field, scores }) => {
      const question = outlineOf(form).nodeOf(field)?.field;
      const points = scores.map(
        (score) => `${valueName(form, question, score.value)} = ${constant(score.points)}`,
      );
      return `${quotedName(form, field)} (${listed(points, ', ')})`;
    };
    return say('points.sentence', { terms: listed(terms.map(termText), ' + ') });
  },
  arithmetic: ({ left, op, right }, form) =>
    [left, right]
      .map((side) => ('field' in side ? quotedName(form, side.field) : constant(side.number)))
      .join(` ${say(`arithmetic.ops.${op}`)} `),
  dates: (recipe, form) => {
    const [from, to] = [recipe.from, recipe.to].map(({ today, field }) =>
      today ? say('dates.today') : quotedName(form, field),
    );
    return say('dates.sentence', { unit: say(`dates.units.${recipe.unit}`), from, to });
  },
  bands: ({ field, bands, otherwise }, form) =>
    say('bands.sentence', {
      name: quotedName(form, field),
      bands: listed(
        sortedBands(bands).map(({ op, limit, result }) =>
          say(`bands.${op}`, { limit: constant(limit), result: constant(result) }),
        ),
        ', ',
      ),
      otherwise: constant(otherwise),
    }),
  cases: ({ cases, otherwise }, form) =>
    [
      ...cases.map(({ when, result }, at) =>
        say('cases.sentence', {
          opening: say(at === 0 ? 'cases.first' : 'cases.next'),
          when: describeCondition(when, form),
          result: answerOrText(result, form),
        }),
      ),
      say('cases.lastSentence', { result: answerOrText(otherwise, form) }),
    ].join('\n'),
  rows: ({ rows, measure, field, where }, form) => {
    const text = say(measure === 'count' ? 'rows.countSentence' : 'rows.sentence', {
      measure: say(`rows.measures.${measure}`),
      name: quotedName(form, field),
      rows: quotedName(form, rows),
    });
    return where
      ? say('rows.whereSentence', { text, where: describeCondition(where, form) })
      : text;
  },
  join: ({ parts }, form) =>
    say('join.sentence', {
      parts: listed(
        parts.map((part) => answerOrText(part, form)),
        ' + ',
      ),
    }),
  lookup: ({ list, column, keyColumn, field }, form) => {
    const named = Object.entries({ list, column, keyColumn }).map(([part, name]) => [
      part,
      name ? quoted(name) : UNFINISHED,
    ]);
    return say('lookup.sentence', { ...Object.fromEntries(named), name: quotedName(form, field) });
  },
};

/** A recipe, finished or not, as a sentence. */
export const describeRecipe = (recipe, form) => {
  const text = SENTENCES[recipe.kind](recipe, form);
  if (!isSet(recipe.decimals)) return text;
  const { decimals: count } = recipe;
  return say('rounding.sentence', {
    text,
    rounding: say(count === 0 ? 'rounding.whole' : 'rounding.decimals', { count }).toLowerCase(),
  });
};
