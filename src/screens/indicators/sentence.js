import { nameOf } from '../../../domain/forms/texts';
import { describeCondition } from '../../components/conditions/describeCondition';
import { t } from '../../i18n';

const say = (key, params) => t(`indicators.sentence.${key}`, params);

/**
 * What an indicator counts, as one sentence: Percentage of “Household members” where “Age” is at
 * most 59, for which “MUAC” is less than 125, by “Sex”. `form` may be a report's excerpt.
 */
export const sentenceOf = (indicator, form) => {
  const { aggregation, repeat, fieldKey, where, numerator, oncePer, dateKey, breakdowns } =
    indicator;
  const entryOf = (key) =>
    [...form.fields, ...(form.sections ?? [])].find((one) => one.key === key);
  const named = (key) =>
    key ? say('quoted', { text: entryOf(key) ? nameOf(entryOf(key)) : key }) : '…';
  const isShare = aggregation === 'average' && entryOf(fieldKey)?.type === 'yesno';
  const kind =
    (isShare && 'share') || (aggregation === 'count' && fieldKey ? 'answered' : aggregation);
  const names = breakdowns.map(({ key }) => named(key));
  const clauses = [
    say(kind, {
      things: repeat ? named(repeat) : say('records', { form: form.name }),
      question: named(fieldKey),
    }) + (where ? ` ${say('where', { condition: describeCondition(where, form) })}` : ''),
    oncePer && say('oncePer', { question: named(oncePer) }),
    (numerator || aggregation === 'percent') &&
      say(oncePer ? 'atLatest' : 'numerator', {
        condition: numerator ? describeCondition(numerator, form) : '…',
      }),
    dateKey && say('dateKey', { question: named(dateKey) }),
    names.length === 1 && say('by', { last: names[0] }),
    names.length > 1 &&
      say('bySeveral', { others: names.slice(0, -1).join(', '), last: names.at(-1) }),
  ];
  return clauses.filter(Boolean).join(', ');
};
