/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as SheetJS from '@e965/xlsx';
import fc from 'fast-check';
import { validateAnswers } from '../../../domain/engine/index.js';
import { CAPTURED_AT, randomFormWithAnswers } from '../../../tests/support/randomForms.js';
import { sheetsOf, workbookOf } from '../../../tests/support/workbooks.js';
import { importWorkbook } from '../import/importWorkbook.js';
import { exportWorkbook } from './exportWorkbook.js';

const exported = (form) =>
  exportWorkbook({ id: 'f1', version: 3, name: 'Wells', sections: [], ...form });
const roundTrip = (form) => importWorkbook(exported(form));
const field = (key, type, more) => ({ key, label: key, type, required: false, ...more });

const outcomeOf = (form, answers) => {
  const { answers: stored, problems } = validateAnswers(form, answers, { capturedAt: CAPTURED_AT });
  return { stored, refused: Object.keys(problems) };
};

/** What the export means to a tool that ignores our notes. */
const withoutNotes = (bytes) => {
  const { survey, ...sheets } = sheetsOf(bytes);
  const rows = survey.map((row) => ({ ...row, fieldframe_exact: undefined }));
  return importWorkbook(workbookOf({ ...sheets, survey: rows })).form;
};

/** A form's content without the settings that are off, which an export does not tell from none. */
const settingsOf = ({ id, version, ...form }) =>
  JSON.parse(JSON.stringify(form), (name, value) =>
    (value === false && name === 'required') ||
    (value?.length === 0 && /^(checks|label)$/.test(name))
      ? undefined
      : value,
  );

const assertSameBehaviour = ({ form, answerSets }) => {
  const bytes = exported(form);
  const back = importWorkbook(bytes);
  assert.deepEqual([settingsOf(back.form), back.report], [settingsOf(form), []]);
  const elsewhere = withoutNotes(bytes);
  answerSets.forEach((answers) =>
    assert.deepEqual(outcomeOf(elsewhere, answers), outcomeOf(form, answers)),
  );
};

test('an export imports as the same form, and its plain columns alone behave the same', () => {
  fc.assert(fc.property(randomFormWithAnswers({ sets: 20 }), assertSameBehaviour), {
    seed: 8,
    numRuns: 60,
  });
});

test('any condition also comes back as a check that refuses the same answers', () => {
  const withConditionsAsChecks = randomFormWithAnswers({ sets: 20 }).map(({ form, answerSets }) => {
    const fields = form.fields.map(({ showIf, checks = [], ...rest }) => {
      const rules = [showIf, showIf && checks[0] && { any: [{ not: showIf }, checks[0].rule] }];
      const added = rules.filter(Boolean).map((rule, at) => ({ rule, message: `Check ${at}` }));
      return { ...rest, checks: [...checks, ...added] };
    });
    return { form: { ...form, fields }, answerSets };
  });
  fc.assert(fc.property(withConditionsAsChecks, assertSameBehaviour), { seed: 8, numRuns: 60 });
});

test('rosters, lists, calculations and languages are written back', () => {
  const inFrench = (texts) => ({ translations: { 'French (fr)': texts } });
  const towns = {
    name: 'towns',
    columns: ['name', 'label', 'label::French (fr)', 'district'],
    rows: [
      ['gao', 'Gao', '', 'north'],
      ['old kati', 'Old Kati', 'Vieux Kati', 'south'],
    ],
  };
  const prices = { name: 'prices', columns: ['item', 'value'], rows: [['gao', '12.5']] };
  const isChild = { field: 'age', op: 'lt', value: 5 };
  const form = {
    name: 'Wells',
    languages: ['English (en)', 'French (fr)'],
    metadata: [
      { key: 'day', source: 'today' },
      { key: 'case', source: 'caseid' },
    ],
    recordName: '${data}',
    lists: [towns, prices],
    sections: [
      {
        key: 'people',
        title: 'People',
        rowTitle: '${name}',
        repeat: { count: '${size} + 1', max: 9 },
      },
      { key: 'name', title: '', unlabelled: true, parent: 'people' },
    ],
    fields: [
      field('data', 'select', {
        options: ['north', 'south'],
        ...inFrench({ optionLabels: { north: 'Nord' } }),
      }),
      field('town', 'select', { list: 'towns', filter: 'district = ${data}', shuffle: true }),
      field('seen', 'multiselect', { list: 'towns', orOther: true, default: ['old kati'] }),
      field('size', 'number', {
        integer: true,
        max: 8,
        limitMessage: 'Too many',
        ...inFrench({ limitMessage: 'Trop' }),
      }),
      field('name', 'text', { section: 'name', guidance: 'In full', personal: true }),
      field('age', 'number', { section: 'people', label: 'Age of **${name}**', richText: true }),
      field('people_count', 'calculated', {
        formula: 'count(${people}) div 2',
        integer: true,
        recipe: { kind: 'rows' },
      }),
      field('price', 'calculated', {
        formula: "pulldata('prices', 'value', 'item', ${town}) * ${people_count}",
      }),
      field('head', 'select', {
        choicesFrom: 'name',
        showIf: { rows: 'people', op: 'any', where: isChild },
      }),
      field('instanceID', 'text', { requiredIf: { formula: "selected(${seen}, 'old kati')" } }),
      field('born', 'date', { precision: 'year', trigger: { on: ['size'], formula: '${day}' } }),
      field('stop', 'note', { requiredIf: { formula: "${instanceID} = 'old kati'" } }),
      field('signed', 'photo', { drawn: true, max: 1 }),
    ],
  };
  const people = [
    { name: 'Awa', age: 30 },
    { name: 'Issa', age: 2 },
    { name: 'Ba', age: 9 },
  ];
  const answerSets = [
    {
      data: 'north',
      town: 'gao',
      size: 2,
      people,
      head: 'Issa',
      seen: ['other'],
      born: '1990-05-05',
    },
    { data: 'south', town: 'gao', size: 0, seen: ['old kati'] },
    { size: 0, people: people.slice(0, 1), head: 'Awa', instanceID: 'old kati' },
  ];
  assertSameBehaviour({ form, answerSets });

  // pyxform has elements of its own by these names.
  const names = sheetsOf(exported(form)).survey.map(({ name }) => name);
  assert.deepEqual(
    names.filter((name) => /^(data|instanceID|people_count)/.test(name)),
    ['data_2', 'people_count_2', 'instanceID_2'],
  );
});

test('what XLSForm cannot say comes back from the extra columns', () => {
  const form = {
    name: 'Wells',
    sections: [{ key: 'home', title: 'Home', showIf: { field: 'consent', op: 'eq', value: true } }],
    fields: [
      field('consent', 'yesno', { required: true }),
      field('members', 'number', {
        section: 'home',
        integer: true,
        min: 1,
        max: 30,
        specialValues: [{ value: 50, label: 'Don’t know' }],
      }),
      field('children', 'number', {
        section: 'home',
        min: 0.0000001,
        showIf: { field: 'members', op: 'gt', value: 1 },
        checks: [
          { rule: { field: 'children', op: 'lte', otherField: 'members' }, message: 'Too many' },
          { rule: { field: 'children', op: 'lt', value: 1e21 }, message: 'Far too many' },
        ],
      }),
      field('sources', 'multiselect', {
        options: ['Hand pump', 'hand_pump', 'Don\'t "know"', '井戸 水'],
        exclusiveOptions: ['Don\'t "know"'],
        min: 2,
        max: 3,
      }),
      field('pump', 'photo', {
        min: 2,
        max: 4,
        showIf: { field: 'sources', op: 'has', value: 'Hand pump' },
      }),
    ],
  };
  assert.deepEqual(roundTrip(form).form, form);
});

test('users’ text stays text', () => {
  const TEXTS = [
    '=1+1',
    '+33',
    '@x',
    '007',
    'TRUE',
    '${age}',
    '**b** _i_',
    '# of wells',
    '<b>x</b>',
    'a\\*b',
    '_x0041_',
    'a\nb',
    '&lt;',
  ];
  const pieces = fc.oneof(
    fc.constantFrom(...TEXTS, ...'*_#\\$<{}\'"‘ \n'),
    fc.string({ maxLength: 3 }),
  );
  const text = fc
    .array(pieces, { minLength: 1, maxLength: 6 })
    .map((parts) => parts.join('').trim())
    .filter(Boolean);
  const property = fc.property(fc.oneof(text, fc.constantFrom(...TEXTS)), (words) => {
    const showIf = { field: 'a', op: 'eq', value: words };
    const checks = [{ rule: { field: 'b', op: 'ne', value: words }, message: words }];
    const fields = [
      field('a', 'text', { label: words, hint: words }),
      field('b', 'select', { options: [words, 'plain'], showIf, checks }),
    ];
    const bytes = exported({ fields });
    assert.deepEqual(importWorkbook(bytes).form.fields, fields);
    const cells = Object.values(SheetJS.read(bytes, { dense: true }).Sheets).flatMap((sheet) =>
      sheet['!data'].flat(),
    );
    assert.ok(cells.every(({ t, f }) => t === 's' && !f));
    assert.ok(
      cells.every(({ v }) => !/\$\{(?!a\})/.test(v)),
      'only real references look like references',
    );
  });
  fc.assert(property, { seed: 8, numRuns: 80 });
});

test('an export is ordinary XLSForm', () => {
  const { survey, choices, settings } = sheetsOf(
    exported({
      sections: [
        { key: 'age', title: 'About age' },
        { key: 'unused', title: 'Empty' },
      ],
      fields: [
        field('source', 'multiselect', { options: ['Hand pump', 'N’Djamena'], required: true }),
        field('age', 'number', {
          section: 'age',
          integer: true,
          max: 98,
          showIf: {
            any: ['Hand pump', 'N’Djamena'].map((value) => ({ field: 'source', op: 'has', value })),
          },
        }),
      ],
    }),
  );
  assert.deepEqual(survey, [
    { type: 'select_multiple source', name: 'source', label: 'source', required: 'yes' },
    { type: 'begin_group', name: 'age', label: 'About age' },
    {
      type: 'integer',
      name: 'age',
      label: 'age',
      relevant: 'selected(${source}, \'hand_pump\') or selected(${source}, "N’Djamena")',
      constraint: '. <= 98',
    },
    { type: 'end_group' },
  ]);
  assert.deepEqual(choices, [
    {
      list_name: 'source',
      name: 'hand_pump',
      label: 'Hand pump',
      fieldframe_value: '"Hand pump"',
    },
    { list_name: 'source', name: 'N’Djamena', label: 'N’Djamena' },
  ]);
  assert.deepEqual(settings, [{ form_title: 'Wells', form_id: 'form_f1', version: '3' }]);
});

test('a constraint that was edited after export wins over the extra columns', () => {
  const checks = [{ rule: { field: 'n', op: 'ne', value: 13 }, message: 'Unlucky' }];
  const specialValues = [{ value: 99, label: 'Refused' }];
  const { survey } = sheetsOf(
    exported({ fields: [field('n', 'number', { max: 20, checks, specialValues })] }),
  );
  const { form } = importWorkbook(
    workbookOf({ survey: [{ ...survey[0], constraint: '. <= 200' }] }),
  );
  assert.deepEqual(form.fields, [field('n', 'number', { max: 200, limitMessage: 'Unlucky' })]);
});

test('an unfinished draft is refused with its first problem', () => {
  assert.throws(() => exported({ fields: [field('source', 'select')] }), {
    code: 'unfinishedDraft',
    message: /starting with “source”/,
  });
});
