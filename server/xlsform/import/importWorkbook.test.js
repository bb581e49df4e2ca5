/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startFilling, validateAnswers } from '../../../domain/engine/index.js';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { imported, is, row } from '../../../tests/support/imports.js';
import { CAPTURED_AT } from '../../../tests/support/randomForms.js';
import { choicesOf } from '../../../tests/support/workbooks.js';

const judge = (form, answers) => validateAnswers(form, answers, { capturedAt: CAPTURED_AT });
const unlabelled = { label: undefined };

const ROWS = [
  ['string', {}, { type: 'text' }],
  ['Integer', { default: -1 }, { type: 'number', integer: true, default: -1 }],
  ['decimal', { default: '1,5' }, { type: 'number', default: 1.5 }],
  ['add date prompt', { appearance: 'month-year' }, { type: 'date', precision: 'month' }],
  ['date', { default: { t: 'n', v: 46027, z: 'd/m/yy' } }, { default: '2026-01-05' }],
  ['date', { default: 'today() - 1' }, { defaultFormula: 'today() - 1' }],
  ['time', { default: { t: 'n', v: 0.75, z: 'h:mm' } }, { type: 'time', default: '18:00' }],
  ['dateTime', {}, { type: 'datetime' }],
  ['text', { default: 'N/A' }, { default: 'N/A' }],
  ['gps', {}, { type: 'gps' }],
  ['photo', { appearance: 'signature' }, { type: 'photo', max: 1, drawn: true }],
  ['note', { required: 'yes' }, { type: 'note', requiredIf: { formula: 'true()' } }],
  ['note', { calculation: '1 + 1' }, { type: 'text', readOnly: true, formula: '1 + 1' }],
  ['select1  yn', { parameters: 'randomize=true' }, { options: ['yes', 'no'], shuffle: true }],
  ['select all that apply from crops', { default: 'rice none' }, { default: ['rice', 'none'] }],
  ['acknowledge', {}, { type: 'select', options: ['OK'] }],
  ['range', {}, { min: 1, max: 10, integer: true }],
  ['range', { parameter: 'start=0 end=20' }, { min: 0, max: 20 }],
  ['hidden', { default: 'en' }, { type: 'calculated', formula: undefined, default: 'en' }],
  ['calculate', { calculation: 'if(${n} > 1,  2, 3)' }, { formula: 'if(${n} > 1,  2, 3)' }],
  ['integer', { ...unlabelled, calculation: '${n} div 2' }, { type: 'calculated', integer: true }],
  [
    'text',
    { calculation: '${n}', read_only: 'yes' },
    { type: 'text', formula: '${n}', readOnly: true },
  ],
  ['text', { calculation: 'now()', trigger: '${n}' }, { trigger: { on: ['n'], formula: 'now()' } }],
  ['text', { required: '${n} = 1' }, { required: false, requiredIf: is('n', 1) }],
  ['text', { relevant: '${n} * 2 > 5' }, { showIf: { formula: '${n} * 2 > 5' } }],
  ['text', { guidance_hint: 'Ask twice' }, { guidance: 'Ask twice' }],
  ['text', unlabelled, { label: '', unlabelled: true }],
  ['text', { label: '2*3*4 m' }, { label: '2*3*4 m', richText: undefined }],
  ['text', { label: '**Why** ${n}?' }, { label: '**Why** ${n}?', richText: true }],
];
for (const [type, cells, settings] of ROWS) {
  test(`imports ${type} with ${JSON.stringify(cells)}`, () => {
    const { byKey, lines } = imported([row('integer', 'n'), row(type, 'q', cells)]);
    const found = Object.keys(settings).map((name) => [name, byKey.q[name]]);
    assert.deepEqual([Object.fromEntries(found), lines], [settings, []]);
  });
}

test('a range takes only its steps', () => {
  const form = imported([row('range', 'q', { parameters: 'start=0; end=1; step=0,1' })]);
  const isRefused = (q) => 'q' in judge(form, { q }).problems;
  assert.deepEqual([0, 0.3, 0.35, 1, 1.1].map(isRefused), [false, false, true, false, true]);
});

test('a roster is counted, named, added up and chosen from', () => {
  const form = imported(
    [
      { type: 'today', name: 'day' },
      row('integer', 'size'),
      row('begin repeat', 'people', { repeat_count: '${size}' }),
      row('begin_group', 'person', { label: '${name}' }),
      row('text', 'name'),
      row('integer', 'income'),
      { type: 'end group' },
      { type: 'end_repeat' },
      row('calculate', 'total', { calculation: "concat(sum(${income}), ' on ', ${day})" }),
      row('select_one ${name}', 'head'),
    ],
    { settings: [{ instance_name: '${head}' }] },
  );
  assert.deepEqual(
    [form.lines, form.sections[0].rowTitle, form.recordName],
    [[], '${name}', '${head}'],
  );
  const people = [
    { name: 'Awa', income: 40 },
    { name: 'Issa', income: 2 },
  ];
  const answers = { size: 2, people, head: 'Issa' };
  assert.deepEqual(judge(form, answers), {
    answers: { ...answers, total: '42 on 2025-03-01' },
    problems: {},
  });
});

test('a list is stored once with its columns, and a name may recur under other filters', () => {
  const choices = [
    ['list_name', 'name', 'label', 'District', 'value'],
    ['towns', 1, 'Gao', 'north', 5],
    ['towns', 1, 'Kati', 'south', 6],
    ['towns', 1, 'Kati', 'south', 6],
    ['unused', 'a', 'A'],
  ];
  const survey = [
    row('text', 'd'),
    row('select_one towns', 'town', { choice_filter: 'District = ${d}' }),
  ];
  const form = imported(survey, { choices });
  const rows = [
    ['1', 'Gao', 'north', '5'],
    ['1', 'Kati', 'south', '6'],
  ];
  assert.deepEqual(form.lists, [
    { name: 'towns', columns: ['name', 'label', 'District', 'value'], rows },
  ]);
  assert.deepEqual(form.lines, []);
  const filling = startFilling(form, { answers: { d: 'south' } });
  assert.deepEqual(filling.choicesAt(['town']), [{ value: '1', label: 'Kati' }]);
  const external = survey.with(1, { ...survey[1], type: 'select_one_external towns' });
  assert.deepEqual(imported(external, { external_choices: choices }).lists, form.lists);
});

test('each way of reading a file asks for that file', () => {
  const { byKey, report } = imported(
    [
      row('select_multiple_from_file towns.csv', 'a', { parameters: 'value=Code label=Town' }),
      row('select_one_from_file wells.geojson', 'b'),
      row('calculate', 'c', { calculation: "pulldata('prices', 'usd', 'item', ${b})" }),
      row('select_one staff', 'd', {
        appearance: "minimal search('staff', 'matches', 'well', ${b})",
      }),
    ],
    { choices: [{ list_name: 'staff', name: 'id', label: 'person' }] },
  );
  assert.deepEqual(
    report.map(({ effect, key, params }) => `${effect} ${key} ${params.file}`),
    ['a towns.csv', 'b wells.geojson', 'c prices.csv', 'd staff.csv'].map(
      (one) => `mustFix ${one}`,
    ),
  );
  const columns = ['a', 'b', 'd'].map(
    (key) => `${byKey[key].valueColumn} ${byKey[key].labelColumn}`,
  );
  assert.deepEqual(columns, ['Code Town', 'id title', 'id person']);
  assert.deepEqual([byKey.d.filter, byKey.d.appearance], ['well = ${b}', 'minimal']);
});

test('or_other adds a choice and a question, to that question alone', () => {
  const form = imported([
    row('select_multiple crops or_other', 'grown'),
    row('select_one crops', 'main'),
  ]);
  const answers = { grown: ['other'], grown_other: 'Fonio' };
  assert.deepEqual(judge(form, answers), { answers, problems: {} });
  assert.deepEqual(judge(form, { ...answers, grown: ['rice'] }).answers, { grown: ['rice'] });
  assert.ok(judge(form, { main: 'other' }).problems.main);
});

test('Kobo’s matrix asks its questions about each item', () => {
  const { fields, sections, lines } = imported([
    row('begin_kobomatrix', 'had', { 'kobo--matrix_list': 'yn' }),
    row('integer', 'sacks'),
    { type: 'end_kobomatrix' },
  ]);
  assert.deepEqual(
    [fields.map(({ key }) => key), sections.map(({ title }) => title), lines],
    [['had_yes_sacks', 'had_no_sacks'], ['had', 'YES', 'NO'], []],
  );
});

test('names become keys, and formulas follow those that had to change', () => {
  const inGroup = (name, ...rows) => [row('begin_group', name), ...rows, { type: 'end_group' }];
  const form = imported([
    row('integer', 'id'),
    row('integer', 'ID'),
    ...inGroup('age', row('integer', 'age')),
    ...inGroup(
      'child',
      row('integer', 'age'),
      row('calculate', 'sum', { calculation: '../age + ${ID}' }),
    ),
  ]);
  const answers = { id: 1, ID_2: 20, age: 30, age_2: 4 };
  assert.deepEqual(judge(form, answers).answers, { ...answers, sum: 24 });
});

test('every row that is left out or changed is in the report, and the rest can be published', () => {
  const EXPECTED = [
    [{ type: 'start', name: 'start' }],
    [row('audio', 'song'), 'leftOut unsupportedType'],
    [row('text', 'sung', { relevant: "${song} != ''" })],
    [row('txet', 'typo'), 'leftOut notAType'],
    [row(undefined, 'bare'), 'leftOut noType'],
    [row('text', 'off', { disabled: 'yes' }), 'info disabled'],
    [{ type: 'end_group', name: 'extra' }, 'leftOut strayEnd'],
    [row('barcode', 'card'), 'changed barcode'],
    [row('text', 'heard', { 'media::audio': 'a.mp3' }), 'changed soundDropped'],
    [row('calculate', 'odd', { calculation: 'plug-in-metadata(1)' }), 'changed unknownFunction'],
    [row('integer', 'zero', { default: 'none' }), 'changed defaultDropped'],
    [row('range', 'scale', { parameters: 'strat=0' }), 'changed settingDropped'],
    [row('text', 'needed', { required: 'oui' }), 'info bareWord'],
    [row('text', 'two words'), 'info renamed'],
    [row('begin_group', 'open'), 'changed unclosedGroup'],
    [row('text', 'last')],
  ];
  const form = imported(EXPECTED.map(([cells]) => cells));
  assert.deepEqual(
    form.report.map((entry) => [entry.row, entry.label, `${entry.effect} ${entry.code}`]),
    EXPECTED.flatMap(([{ label }, said], at) => (said ? [[at + 2, label, said]] : [])),
  );
  assert.ok(form.report.every(({ reason }) => !reason.includes('undefined')));
  assert.deepEqual(findFormProblems(form), []);
});

test('what must be fixed names its row, and the place in a formula', () => {
  const { byKey, report } = imported([
    row('integer', 'q', { label: '**How many?**', relevant: '1 = = 2' }),
    row('select_one lost', 'place'),
  ]);
  assert.deepEqual(byKey.q.showIf, { formula: '1 = = 2' });
  assert.deepEqual(
    report.map(({ effect, label, key, code }) => [effect, label, key, code]),
    [
      ['mustFix', 'How many?', 'q', 'formulaUnexpected'],
      ['mustFix', 'place', 'place', 'unknownList'],
    ],
  );
  assert.match(report[0].reason, /In “relevant”, at character 5: 1 = = 2/);
});

test('all languages come in, the default or the chosen one first', () => {
  const survey = [
    {
      type: 'select_one yn',
      name: 'a',
      'label::English (en)': 'Water?',
      'label::Français (fr)': 'Eau ?',
    },
    {
      type: 'text',
      name: 'b',
      'label::English (en)': 'Why?',
      hint: 'Bref',
      'guidance_hint::English (en)': 'Probe',
    },
  ];
  const sheets = {
    choices: [{ list_name: 'yn', name: 'yes', 'label::english': 'Yes', 'label::Français': 'Oui' }],
    settings: [{ form_title: 'Water', default_language: 'Français' }],
  };
  const { languages, byKey, lines } = imported(survey, sheets);
  assert.deepEqual([languages, lines], [['Français (fr)', 'English (en)'], []]);
  assert.deepEqual([byKey.a.label, byKey.b.label, byKey.b.hint], ['Eau ?', 'Why?', 'Bref']);
  assert.deepEqual(byKey.a.translations, {
    'English (en)': { label: 'Water?', optionLabels: { yes: 'Yes' } },
  });
  assert.equal(byKey.b.guidance, undefined);
  const english = imported(survey, sheets, { language: 'en' });
  assert.deepEqual([english.languages[0], english.byKey.a.label], ['English (en)', 'Water?']);
  assert.throws(() => imported(survey, sheets, { language: 'Hausa' }), { code: 'unknownLanguage' });
});

test('a long list becomes a file, and a workbook past a limit of forms is refused', () => {
  const many = (count, type) => Array.from({ length: count }, (_, at) => row(type, `q${at}`));
  const choices = choicesOf({ towns: Array.from({ length: 2000 }, (_, at) => `town${at}`) });
  const { lists } = imported(many(500, 'select_one towns'), { choices });
  assert.deepEqual(lists, [{ name: 'towns', file: 'towns' }]);
  assert.throws(() => imported(many(5001, 'text')), { code: 'tooManyFields' });
});
