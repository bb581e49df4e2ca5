import fc from 'fast-check';
import { referenceTo } from '../../domain/formulas/references.js';

// Random formulas, and small forms that use them. Fractions here are halves and quarters, which
// binary arithmetic holds exactly, so that two engines can be compared digit for digit.

const OPTIONS = ['1', '2', 'none'];

/** A template whose parts may be arbitraries. */
const written = (strings, ...parts) =>
  fc.tuple(...parts).map((values) => String.raw(strings, ...values));
const oneOf = fc.constantFrom;
const references = (keys) => oneOf(...keys.map(referenceTo));

/** Arbitraries of each type of formula, `{ number, text, test }`, over the keys given for each type. */
export const formulasOver = ({ numbers, texts }, inRows = []) => {
  const date = oneOf(referenceTo('born'), referenceTo('seen'));
  const chosen = references(['kind', 'crops']);
  const option = oneOf(...OPTIONS.map((value) => `'${value}'`));
  const small = oneOf(0, 1, 2, 3);
  const mix = (...kinds) => fc.oneof({ maxDepth: 3, depthIdentifier: 'formula' }, ...kinds);
  return fc.letrec((tie) => {
    const [number, text, test] = ['number', 'text', 'test'].map(tie);
    return {
      number: mix(
        fc.oneof(references(numbers), oneOf('0', '1', '2.5', '-3', '10', ...inRows)),
        written`(${number} ${oneOf('+', '-', '*')} ${number})`,
        written`${number} ${oneOf('+', '-')} ${number} ${oneOf('div', 'mod')} ${oneOf(2, 4)}`,
        written`${oneOf('int', 'abs', 'round', 'floor', 'ceiling', '-')}(${number})`,
        written`round(${number}, 0)`,
        written`${oneOf('min', 'max')}(${number}, ${number})`,
        written`pow(${number}, 2)`,
        written`if(${test}, ${number}, ${number})`,
        written`coalesce(${references(['a', 'b'])}, ${small}) * 1`,
        written`number(${test})`,
        written`string-length(${text})`,
        written`count-selected(${chosen})`,
        written`(${date} - ${date})`,
        written`decimal-date-time(${date})`,
      ),
      text: mix(
        fc.oneof(references(texts), chosen, oneOf("''", "'a b'", '"Ab"', "'2'")),
        written`concat(${text}, ${fc.oneof(text, references(['a', 'born']))})`,
        written`join('-', ${text}, ${text})`,
        written`substr(${text}, ${small}, ${small})`,
        written`substring(${text}, ${small}, ${small})`,
        written`${oneOf('substring-before', 'substring-after')}(${text}, ${oneOf("' '", "'b'")})`,
        written`translate(${text}, 'ab ', 'B_')`,
        written`normalize-space(${text})`,
        written`coalesce(${text}, ${text})`,
        written`if(${test}, ${text}, ${text})`,
        written`selected-at(${chosen}, ${small})`,
        written`format-date(${date}, '%Y/%n/%d %b %y %m %e')`,
      ),
      test: mix(
        fc.oneof(oneOf('true()', 'false()'), written`selected(${chosen}, ${option})`),
        written`(${number} ${oneOf('=', '!=', '<', '<=', '>', '>=')} ${number})`,
        written`(${text} ${oneOf('=', '!=')} ${text})`,
        written`(${chosen} ${oneOf('=', '!=', '>')} ${small})`,
        written`(${date} ${oneOf('<', '>=', '=')} ${fc.oneof(date, oneOf("date('2020-02-29')"))})`,
        written`${test} ${oneOf('and', 'or')} ${test}`,
        written`not(${test})`,
        written`boolean(${references(['a', 'name'])})`,
        written`${oneOf('contains', 'starts-with', 'ends-with')}(${text}, ${text})`,
        written`regex(${text}, ${oneOf("'^[a-z ]+$'", "'^(A|a)b?'", "'[0-9]$'")})`,
      ),
    };
  });
};

const field = (key, type, more) => ({ key, type, label: key, ...more });

/** The questions that `formulasOver` reads beside the keys that it is given. */
export const BASE_FIELDS = [
  field('a', 'number'),
  field('b', 'number'),
  field('name', 'text'),
  field('kind', 'select', { options: OPTIONS }),
  field('crops', 'multiselect', { options: OPTIONS }),
  field('born', 'date'),
  field('seen', 'date'),
];

export const VALUES = {
  number: oneOf(0, 1, 2, 3, 7, -2),
  text: oneOf('a b', 'Ab', 'b', '2', 'é a  b'),
  select: oneOf(...OPTIONS),
  multiselect: fc.subarray(OPTIONS, { minLength: 1 }),
  date: oneOf('2020-02-29', '2019-12-31', '1969-07-20', '2024-10-27'),
};

/** Answers to some of these fields. */
export const answersTo = (fields) =>
  fc
    .tuple(
      ...fields.map(({ key, type }) => fc.option(fc.tuple(oneOf(key), VALUES[type]), { freq: 8 })),
    )
    .map((entries) => Object.fromEntries(entries.filter(Boolean)));

const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const conditionOf = ({ test }) => maybe(test.map((formula) => ({ formula })));

const asked = (key, section, formulas) =>
  fc
    .record({
      showIf: conditionOf(formulas),
      required: fc.boolean(),
      checks: maybe(
        written`. ${oneOf('<', '!=')} ${formulas.number}`.map((formula) => [{ rule: { formula } }]),
      ),
    })
    .map((rules) => field(key, 'number', { section, ...rules }));

const calculated = (key, section, formula) =>
  formula.map((text) => field(key, 'calculated', { section, formula: text }));

const [ROWS, X] = ['rows', 'x'].map(referenceTo);

/** A form with a group, a repeat, a total over its rows, and a calculation that looks forward. */
export const smallForm = (() => {
  const base = formulasOver({ numbers: ['a', 'b'], texts: ['name'] });
  const outer = formulasOver({ numbers: ['a', 'c'], texts: ['name', 'note'] });
  const inRow = formulasOver({ numbers: ['c', 'x'], texts: ['note'] }, ['position(..)']);
  const overRows = formulasOver({ numbers: ['c'], texts: ['note'] }, [
    `count(${ROWS})`,
    `count(${ROWS}[x > 1])`,
    `count-non-empty(${X})`,
    `max(${X})`,
    `if(count(${ROWS}) > 0, sum(${referenceTo('y')}), 0)`,
    `number(indexed-repeat(${X}, ${ROWS}, 2))`,
    `string-length(join(',', ${X}))`,
  ]);
  const sections = fc
    .tuple(conditionOf(base), oneOf({}, { count: referenceTo('size') }))
    .map(([showIf, repeat]) => [
      { key: 'group', title: 'Group', showIf },
      { key: 'rows', title: 'Rows', repeat },
    ]);
  const fields = fc.tuple(
    calculated('total', undefined, overRows.number),
    ...[...BASE_FIELDS, field('size', 'number')].map((one) => oneOf(one)),
    asked('c', 'group', base),
    calculated('note', 'group', base.text),
    asked('x', 'rows', outer),
    asked('y', 'rows', inRow),
    calculated('score', 'rows', inRow.number),
    asked('last', undefined, overRows),
  );
  return fc.record({ sections, fields });
})();

const numbers = (...keys) => keys.map((key) => field(key, 'number'));

export const smallFormAnswers = fc
  .tuple(
    answersTo([...BASE_FIELDS, ...numbers('c', 'last')]),
    fc.array(answersTo(numbers('x', 'y')), { maxLength: 3 }),
  )
  .map(([answers, rows]) => ({ ...answers, size: rows.length, rows }));
