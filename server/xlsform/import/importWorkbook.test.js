/* eslint-disable no-template-curly-in-string -- XLSForm writes references as ${name} */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findFormProblems } from '../../../domain/forms/findFormProblems.js';
import { imported, is, row } from '../../../tests/support/imports.js';
import { choicesOf } from '../../../tests/support/workbooks.js';

test('types and their aliases become fields', () => {
  const types = {
    string: 'text',
    Integer: 'number',
    decimal: 'number',
    'add date prompt': 'date',
    gps: 'gps',
    photo: 'photo',
    note: 'note',
    'select one yn': 'select',
    'select1  yn': 'select',
    'select all that apply from crops': 'multiselect',
    acknowledge: 'select',
    range: 'number',
  };
  const { fields, lines } = imported(Object.keys(types).map((type, at) => row(type, `q${at}`)));
  assert.deepEqual(
    fields.map(({ type }) => type),
    Object.values(types),
  );
  assert.deepEqual(lines, []);
  assert.equal(fields[5].max, 1);
  assert.deepEqual([fields[11].min, fields[11].max, fields[11].integer], [1, 10, true]);
});

test('or_other adds a choice and a question, to that question alone', () => {
  const { byKey } = imported([
    row('select_multiple crops or_other', 'grown'),
    row('select_one crops', 'main'),
  ]);
  assert.deepEqual(byKey.grown.options, ['maize', 'rice', 'none', 'other']);
  assert.deepEqual(byKey.grown_other.showIf, { field: 'grown', op: 'has', value: 'other' });
  assert.deepEqual(byKey.main.options, ['maize', 'rice', 'none']);
});

test('nested groups become sections with their conditions combined', () => {
  const { fields, sections } = imported([
    row('select_one yn', 'consent'),
    row('begin group', 'Home', { relevant: "${consent} = 'yes'" }),
    row('select_one yn', 'farms'),
    row('begin_group', 'Farm', { relevant: "${farms} = 'yes'" }),
    row('decimal', 'hectares'),
    { type: 'end group' },
    row('text', 'remarks'),
    { type: 'end_group' },
    row('text', 'last'),
  ]);
  assert.deepEqual(sections, [
    { key: 'Home', title: 'Home', showIf: is('consent', 'yes') },
    {
      key: 'Farm',
      title: 'Home › Farm',
      showIf: { all: [is('consent', 'yes'), is('farms', 'yes')] },
    },
    { key: 'Home_2', title: 'Home', showIf: is('consent', 'yes') },
  ]);
  assert.deepEqual(
    fields.map(({ section }) => section),
    [undefined, 'Home', 'Farm', 'Home_2', undefined],
  );
});

test('a question whose condition cannot be carried is optional, marked and reported', () => {
  const required = 'yes';
  const { byKey, lines, report } = imported([
    row('select_one yn', 'consent'),
    row('calculate', 'age', { calculation: '1 + 1' }),
    row('text', 'job', { required, relevant: '${age} > 14' }),
    row('text', 'school', { required, relevant: "${consent} = 'yes' and ${later} = 1" }),
    row('begin_group', 'adults', { relevant: '${age} > 17' }),
    row('text', 'vote', { required }),
    { type: 'end_group' },
    row('integer', 'later', { required }),
  ]);
  assert.deepEqual(byKey.job, {
    key: 'job',
    label: 'job',
    type: 'text',
    required: false,
    lostCondition: '${age} > 14',
  });
  assert.deepEqual([byKey.school.required, byKey.school.showIf], [false, is('consent', 'yes')]);
  assert.deepEqual([byKey.vote.required, byKey.vote.lostCondition], [false, '${age} > 17']);
  assert.equal(byKey.later.required, true);
  assert.deepEqual(lines, [
    '3 age calculation',
    '4 job conditionDropped',
    '5 school conditionWeakened',
    '6 adults groupCondition',
    '7 vote inWeakenedGroup',
  ]);
  assert.deepEqual(
    report.map(({ key }) => key),
    [undefined, 'job', 'school', 'vote', 'vote'],
  );
  assert.match(report[1].reason, /optional and always shown: \$\{age\} > 14\nIt uses “age”/);
});

test('every row that is left out or changed is in the report, and the rest can be published', () => {
  const EXPECTED = [
    [{ type: 'start', name: 'start' }, 'metadata'],
    [row('audio', 'song'), 'unsupportedType'],
    [row('txet', 'typo'), 'notAType'],
    [row(undefined, 'bare'), 'noType'],
    [row('select_one lost', 'place'), 'missingList'],
    [row('text', 'old', { relevant: 'false()' }), 'neverShown'],
    [row('text', 'off', { disabled: 'yes' }), 'disabled'],
    [row('integer', 'sum', { calculation: '1' }), 'calculation'],
    [row('begin_repeat', 'people'), 'repeat'],
    [row('text', 'person'), 'inRepeat'],
    [{ type: 'end_repeat' }],
    [{ type: 'end_group', name: 'extra' }, 'strayEnd'],
    [row('barcode', 'card'), 'changedToText'],
    [row('dateTime', 'when'), 'changedToDate'],
    [row('select_one_from_file towns.csv', 'town'), 'externalChoices'],
    [row('select_one crops', 'crop', { choice_filter: 'a = 1' }), 'choiceFilter'],
    [row('text', 'slip', { relevant: "${crop} = 'Rice'" }), 'conditionDropped'],
    [row('text', 'fixed', { read_only: 'yes' }), 'changedToNote'],
    [row('note', 'stop', { required: 'yes' }), 'requiredNote'],
    [row('text', 'maybe', { required: "${crop} = 'rice'" }), 'requiredDropped'],
    [row('integer', 'zero', { default: 0 }), 'defaultDropped'],
    [row('text', 'seen', { 'media::image': 'a.png' }), 'mediaDropped'],
    [row('image', 'sign', { appearance: 'signature' }), 'settingDropped'],
    [row('text', 'why', { label: 'Why ${crop}?' }), 'referenceInText'],
    [row('text', 'meta'), 'renamed'],
    [row('text', 'WHY'), 'renamed'],
    [row('text', 'two words'), 'renamed'],
    [row('begin_group', 'open'), 'unclosedGroup'],
    [row('text', 'quiet', { label: undefined }), 'noLabel'],
  ];
  const form = imported(EXPECTED.map(([cells]) => cells));
  const lines = EXPECTED.flatMap(([{ name }, code], at) =>
    code ? `${at + 2} ${name} ${code}` : [],
  );
  assert.deepEqual(form.lines, lines);
  assert.ok(
    form.report.every(({ sheet, reason }) => sheet === 'survey' && !reason.includes('undefined')),
  );
  assert.deepEqual(findFormProblems(form), []);
});

test('conditions follow a question that had to be renamed', () => {
  const { fields } = imported([
    row('integer', 'meta'),
    row('text', 'meta_2', { relevant: '${meta} = 1' }),
  ]);
  assert.deepEqual(
    fields.map(({ key }) => key),
    ['meta_3', 'meta_2'],
  );
  assert.deepEqual(fields[1].showIf, is('meta_3', 1));
});

test('the report names what must be fixed before publishing', () => {
  const { report } = imported([row('integer', 'q', { constraint: '. > 9 and . < 3' })]);
  assert.deepEqual(
    report.map(({ effect, key, code }) => [effect, key, code]),
    [['mustFix', 'q', 'minAboveMax']],
  );
});

test('choices that share a name become one option with both labels', () => {
  const choices = [
    ['list_name', 'name', 'label'],
    ['towns', 1, 'Gao'],
    ['towns', 1, 'Kati'],
    ['towns', '', 'San'],
  ];
  const { fields, report } = imported([row('select_one towns', 'town')], { choices });
  assert.deepEqual([fields[0].options, fields[0].optionLabels], [['1'], { 1: 'Gao / Kati' }]);
  assert.deepEqual(
    report.map(({ sheet, code }) => `${sheet} ${code}`),
    ['choices repeatedChoice', 'choices choiceWithoutName'],
  );
});

test('the default language is imported unless another is chosen', () => {
  const survey = [
    {
      type: 'select_one yn',
      name: 'a',
      'label::English (en)': 'Water?',
      'label::Français (fr)': '**Eau**&nbsp;<span style="color:red">?</span>',
    },
    { type: 'text', name: 'b', 'label::English (en)': 'Why?' },
  ];
  const sheets = {
    choices: [{ list_name: 'yn', name: 'yes', 'label::english': 'Yes', 'label::Français': 'Oui' }],
    settings: [{ form_title: 'Water', default_language: 'Français' }],
  };
  const french = imported(survey, sheets);
  assert.deepEqual(
    [french.name, french.byKey.a.label, french.byKey.a.optionLabels.yes],
    ['Water', 'Eau ?', 'Oui'],
  );
  assert.deepEqual(french.lines, ['1 label otherLanguages', '3 b untranslated']);
  const english = imported(survey, sheets, { language: 'en' });
  assert.deepEqual([english.byKey.a.label, english.byKey.a.optionLabels.yes], ['Water?', 'Yes']);
  assert.throws(() => imported(survey, sheets, { language: 'Hausa' }), { code: 'unknownLanguage' });
});

test('a workbook past a limit of forms is refused', () => {
  const many = (count, type) => Array.from({ length: count }, (_, at) => row(type, `q${at}`));
  assert.throws(() => imported(many(5001, 'text')), { code: 'tooManyFields' });
  const choices = choicesOf({ towns: Array.from({ length: 2000 }, (_, at) => `town${at}`) });
  assert.throws(() => imported(many(500, 'select_one towns'), { choices }), {
    code: 'formTooLarge',
  });
});
