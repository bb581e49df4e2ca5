/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codesOf, field, fieldOf, idOf } from '../../../tests/support/drafts.js';
import { startFilling } from '../../engine/index.js';
import { completionsAt } from './completions.js';
import { changeItem, dependantsOf, setKey, allowRichText } from './items.js';
import { openDraft } from './openDraft.js';
import { updateOption } from './options.js';
import { duplicateItem, removeItem } from './structure.js';
import { toForm } from './toForm.js';
import { findWhyHidden } from './whyHidden.js';

const formWith = ({ age = 'age', girl = '2', quoted = girl }) => ({
  name: 'Survey',
  languages: ['en', 'fr'],
  metadata: [{ key: 'start', source: 'start' }],
  recordName: `max(\${${age}})`,
  lists: [
    { name: 'doses', columns: ['name', 'label', 'age'], rows: [['a', `For \${${age}}`, '2']] },
  ],
  sections: [
    {
      key: 'members',
      title: ' People ',
      repeat: {},
      rowTitle: `\${${age}}`,
      translations: { fr: { title: 'Gens', rowTitle: `\${${age}} ans` } },
    },
    {
      key: 'health',
      title: '',
      unlabelled: true,
      parent: 'members',
      showIf: { formula: `../${age} < 5` },
    },
  ],
  fields: [
    { key: age, label: 'Age ', type: 'number', min: null, section: 'members' },
    field('sex', 'select', {
      section: 'members',
      options: ['1', girl],
      optionLabels: { 1: 'Boy', [girl]: 'Girl' },
      default: girl,
      checks: [{ rule: { formula: `. != ${quoted} or \${ ${age} } != 2` } }],
      translations: { fr: { optionLabels: { [girl]: 'Fille' } } },
    }),
    field('dose', 'select', {
      section: 'health',
      list: 'doses',
      filter: `age = current()/../../${age}`,
      richText: true,
      hint: `At \${${age}}`,
      defaultFormula: `if(\${last-saved#${age}} = 2, 'a', '')`,
      trigger: { on: [age], formula: '' },
      requiredIf: { field: 'sex', op: 'eq', value: girl },
    }),
    {
      key: 'girls',
      type: 'calculated',
      formula: `count(\${members}[sex = ${quoted} and ${age} > 2]) + count(instance('doses')/root/item[age = 2])`,
    },
    field('literal', 'note', {
      hint: '${age}',
      required: true,
      showIf: { rows: 'members', op: 'any', where: { field: age, op: 'lt', value: 2 } },
    }),
  ],
});

const FORM = formWith({});
const DRAFT = openDraft(FORM);
const [AGE, SEX] = ['age', 'sex'].map((key) => idOf(DRAFT, key));

test('a form is saved exactly as it came, apart from the setting that is edited', () => {
  assert.deepEqual(codesOf(DRAFT), []);
  assert.deepEqual(toForm(DRAFT), FORM);
  const edited = toForm(
    DRAFT.items.reduce((draft, { id }) => changeItem(draft, id, { guidance: 'Ask' }), DRAFT),
  );
  const guided = (entries) => entries.map((entry) => ({ ...entry, guidance: 'Ask' }));
  assert.deepEqual(edited, {
    ...FORM,
    fields: guided(FORM.fields),
    sections: guided(FORM.sections),
  });
});

test('a new key reaches every formula, path and text, but no column of a list', () => {
  const renamed = ['', 'sex', 'start', 'years'].reduce(
    (draft, key) => setKey(draft, AGE, key),
    DRAFT,
  );
  assert.deepEqual(toForm(renamed), formWith({ age: 'years' }));
});

test('a new value of an option reaches whatever compares with it, and no other number', () => {
  const revalued = ['', '1', 'girl'].reduce(
    (draft, value) => updateOption(draft, SEX, 'o1', { value }),
    DRAFT,
  );
  assert.deepEqual(toForm(revalued), formWith({ girl: 'girl', quoted: "'girl'" }));
});

test('what depends on a question or an option is known, and is flagged once that is deleted', () => {
  const keysOf = (items) => items.map(({ key, kind }) => key ?? kind).join(' ');
  assert.equal(
    keysOf(dependantsOf(DRAFT, [AGE])),
    'members sex health dose girls literal settings',
  );
  assert.equal(keysOf(dependantsOf(DRAFT, [SEX], 'o1')), 'dose girls');
  assert.equal(keysOf(dependantsOf(DRAFT, [SEX], 'o0')), '');
  assert.ok(codesOf(removeItem(DRAFT, AGE)).includes('formulaUnknownKey'));
});

test('formulas inside a copied repeat read the copy', () => {
  const copied = duplicateItem(DRAFT, idOf(DRAFT, 'members'), []);
  assert.equal(fieldOf(copied, 'dose_2').filter, 'age = current()/../../age_2');
  assert.deepEqual(codesOf(copied), []);
});

test('texts read the same once they may quote answers', () => {
  const id = idOf(DRAFT, 'literal');
  const form = toForm(allowRichText(changeItem(DRAFT, id, { label: '*Required* fields' }), id));
  const read = (property) =>
    startFilling(form).plainTextOf(form.fields.at(-1), property, ['literal']);
  assert.deepEqual(['label', 'hint'].map(read), ['*Required* fields', '${age}']);
});

test('a hidden question is explained by the outermost condition that fails, with its answers', () => {
  const filling = startFilling(FORM, { answers: { members: [{ age: 3 }, { age: 30 }] } });
  const explain = (key, path) => {
    const { node, answers } = findWhyHidden(FORM, filling, key, path) ?? {};
    return (
      node && [
        node.key,
        ...answers.map((answer) => `${answer.node.key} ${answer.value ?? answer.rowCount}`),
      ]
    );
  };
  assert.equal(explain('dose', ['members', 0, 'dose']), undefined);
  assert.deepEqual(explain('dose', ['members', 1, 'dose']), ['health', 'age 30']);
  assert.deepEqual(explain('literal'), ['literal', 'members 2']);
});

test('the word at the cursor is completed to a function or a question, but not inside quotes', () => {
  const completed = (typed) =>
    completionsAt(typed.replace('|', ''), typed.indexOf('|'), FORM).map(({ text }) => text);
  assert.deepEqual(completed('1 + rou|'), ['1 + round(']);
  assert.deepEqual(completed('count(peo|) > 1'), ['count(${members}) > 1']);
  assert.deepEqual(completed('${gi|rl} + 1'), ['${girls} + 1']);
  assert.deepEqual([completed("'ag|"), completed('1 and|'), completed('${age}|')], [[], [], []]);
});
