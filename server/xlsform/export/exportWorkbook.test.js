/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as SheetJS from '@e965/xlsx';
import fc from 'fast-check';
import { validateAnswers } from '../../../domain/answers/validateAnswers.js';
import { visibleKeys } from '../../../domain/answers/visibility.js';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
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
  return { shown: [...visibleKeys(form, answers)], stored, refused: Object.keys(problems) };
};

const assertSameBehaviour = ({ form, answerSets }) => {
  const back = roundTrip(form);
  assert.deepEqual(back.report, []);
  assert.deepEqual(findFormProblems(back.form), []);
  answerSets.forEach((answers) =>
    assert.deepEqual(outcomeOf(back.form, answers), outcomeOf(form, answers)),
  );
};

test('export then import shows, hides, accepts and refuses the same answers', () => {
  fc.assert(fc.property(randomFormWithAnswers({ sets: 20 }), assertSameBehaviour), {
    seed: 8,
    numRuns: 120,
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
  fc.assert(fc.property(withConditionsAsChecks, assertSameBehaviour), { seed: 8, numRuns: 120 });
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
  fc.assert(property, { seed: 8, numRuns: 150 });
});

test('an export is ordinary XLSForm', () => {
  const { survey, choices, settings } = sheetsOf(
    exported({
      sections: [
        { key: 'age', title: 'About age' },
        { key: 'unused', title: 'Empty' },
      ],
      fields: [
        field('source', 'select', { options: ['Hand pump', 'river'], required: true }),
        field('age', 'number', {
          section: 'age',
          integer: true,
          max: 98,
          showIf: { field: 'source', op: 'ne', value: 'Hand pump' },
        }),
      ],
    }),
  );
  assert.deepEqual(survey, [
    { type: 'select_one source_1', name: 'source', label: 'source', required: 'yes' },
    { type: 'begin_group', name: 'age_2', label: 'About age' },
    {
      type: 'integer',
      name: 'age',
      label: 'age',
      relevant: "${source} != '' and ${source} != 'hand_pump'",
      constraint: '. <= 98',
    },
    { type: 'end_group' },
  ]);
  assert.deepEqual(choices, [
    {
      list_name: 'source_1',
      name: 'hand_pump',
      label: 'Hand pump',
      fieldframe_value: '"Hand pump"',
    },
    { list_name: 'source_1', name: 'river', label: 'river' },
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
  assert.deepEqual(form.fields, [field('n', 'number', { max: 200 })]);
});

test('an unfinished draft is refused with its first problem', () => {
  assert.throws(() => exported({ fields: [field('source', 'select')] }), {
    code: 'unfinishedDraft',
    message: /starting with “source”/,
  });
});
