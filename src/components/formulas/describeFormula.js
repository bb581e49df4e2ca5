import { outlineOf } from '../../../domain/forms/outline';
import { parseFormula } from '../../../domain/formulas/parseFormula';
import { hasText, t } from '../../i18n';
import { formatExact } from '../../i18n/format';
import { quoted, quotedName, UNFINISHED, valueName } from '../conditions/wording';

const LEVELS = ['or', 'and', '= !=', '< <= > >=', '+ -', '* div mod', '|'];
const COMPARISONS = { '=': 'eq', '!=': 'ne', '<': 'lt', '<=': 'lte', '>': 'gt', '>=': 'gte' };
const SIGNS = { '*': '×', div: '÷', '-': '−' };
const JOINS = { and: 'all', or: 'any' };

const levelOf = ({ op }) => LEVELS.findIndex((ops) => ops.split(' ').includes(op));
const words = (name, params) => t(`builder.formula.words.${name}`, params);

/** The key of the question that a tree is just the answer to. */
const keyOf = (tree, { owner, isInList }) => {
  if (tree.type === 'reference') return tree.key;
  const last = tree.type === 'path' && !(isInList && tree.from === 'context') && tree.steps.at(-1);
  if (!last) return undefined;
  return last.axis === 'self' ? owner : last.name;
};

/** A value that is compared with an answer is named as that answer would be: by its option's label. */
const comparedText = (tree, other, context) => {
  const field = outlineOf(context.form).nodeOf(keyOf(other, context) ?? ' ')?.field;
  if (!field || !['text', 'number'].includes(tree.type) || tree.value === '') return undefined;
  if (field.type === 'yesno') return { yes: t('common.yes'), no: t('common.no') }[tree.value];
  return field.type === 'text' ? undefined : valueName(context.form, field, tree.value);
};

const binaryText = (tree, context) => {
  const { op, left, right } = tree;
  const side = (one, other, isRight) => {
    const text =
      (['=', '!='].includes(op) && comparedText(one, other, context)) || textOf(one, context);
    const bindsLess =
      one.type === 'binary' &&
      (levelOf(one) < levelOf(tree) + isRight || (JOINS[one.op] && one.op !== op));
    // The words of most functions have no end mark.
    return bindsLess || one.name === 'if' || (one.args?.length > 1 && !JOINS[op])
      ? `(${text})`
      : text;
  };
  const middle =
    (COMPARISONS[op] && t(`builder.ops.${COMPARISONS[op]}`)) ||
    (JOINS[op] && t(`builder.conditions.joins.${JOINS[op]}`));
  return `${side(left, right, false)} ${middle || (SIGNS[op] ?? op)} ${side(right, left, true)}`;
};

const callText = ({ name, args }, context) => {
  const texts = args.map(
    (arg, at) =>
      (name === 'selected' && at === 1 && comparedText(arg, args[0], context)) ||
      textOf(arg, context),
  );
  const [first, second, third] = texts;
  // A function's words are kept under its name and, where that matters, its number of arguments.
  const known = [`${name}${args.length}`, name]
    .map((key) => `builder.formula.readings.${key}`)
    .find(hasText);
  return known
    ? t(known, { first, second, third, all: texts.join(', ') })
    : `${name}(${texts.join(', ')})`;
};

const filtered = (text, predicates, context) =>
  predicates.reduce(
    (rows, one) =>
      words(one.type === 'number' ? 'nth' : 'where', { rows, test: textOf(one, context) }),
    text,
  );

const pathText = (tree, context) => {
  const { from, steps } = tree;
  const { form } = context;
  const isList = from.name === 'instance';
  const inner = { ...context, isInList: isList || (context.isInList && from === 'context') };
  const key = isList ? undefined : keyOf(tree, context);
  const last = steps.at(-1);
  const predicates = steps.flatMap((step) => step.predicates);
  let end = last.name === '*' ? words(last.axis === 'self' ? 'thisAnswer' : 'thisRow') : last.name;
  if (key && outlineOf(form).nodeOf(key)) end = quotedName(form, key);
  if (!from.type || from.name === 'current') return filtered(end, predicates, inner);
  const rows = filtered(textOf(from, context), predicates, inner);
  return isList && last.name === 'item' ? rows : words('within', { name: end, rows });
};

const TEXTS = {
  number: ({ value }) => formatExact(value),
  text: ({ value }) => (value === '' ? words('blank') : quoted(value)),
  reference: ({ key, lastSaved }, { form }) => {
    const name = outlineOf(form).nodeOf(key) ? quotedName(form, key) : key;
    return lastSaved ? words('lastSaved', { name }) : name;
  },
  negate: ({ operand }, context) =>
    operand.op ? `−(${textOf(operand, context)})` : `−${textOf(operand, context)}`,
  filter: ({ source, predicates }, context) =>
    filtered(textOf(source, context), predicates, { ...context, owner: keyOf(source, context) }),
  binary: binaryText,
  call: callText,
  path: pathText,
};

const textOf = (tree, context) => TEXTS[tree.type](tree, context);

/** A formula in the words of the form's questions. `owner` is the key of the one that it calls ".". */
export const describeFormula = (formula, form, owner, isInList = false) => {
  const { tree } = parseFormula(formula);
  return tree ? textOf(tree, { form, owner, isInList }) : formula.trim() || UNFINISHED;
};
