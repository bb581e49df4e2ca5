import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CAPTURED_AT, randomForm, randomFormWithAnswers } from '../../tests/support/randomForms.js';
import { inEnglish } from '../problems.js';
import { hasMockedPoint, locationOf, photosOf } from '../answers/derive.js';
import messages from '../answers/messages.js';
import { editAnswers, validateAnswers } from './validateAnswers.js';

const validate = (fields, answers) =>
  validateAnswers({ fields }, answers, { capturedAt: CAPTURED_AT });

/** The code of one field's problem with each value, or null where it passes. */
const verdicts = (field, ...values) =>
  values.map((q) => validate([{ key: 'q', ...field }], { q }).problems.q?.code ?? null);

const POINT = { lat: 12.6, lng: -8 };

test('0 and No are answers; spaces and empty lists are not', () => {
  assert.deepEqual(verdicts({ type: 'number', required: true }, 0, null), [null, 'required']);
  assert.deepEqual(verdicts({ type: 'yesno', required: true }, false, ''), [null, 'required']);
  assert.deepEqual(verdicts({ type: 'text', required: true }, ' \n\u200b'), ['required']);
  assert.deepEqual(verdicts({ type: 'photo', required: true }, []), ['required']);
  assert.deepEqual(validate([{ key: 'q', type: 'number', min: 1 }], { q: ' ' }), {
    answers: {},
    problems: {},
  });
});

test('number bounds are inclusive, and the message gives the range', () => {
  const field = { key: 'q', type: 'number', min: 0, max: 100 };
  assert.deepEqual(verdicts(field, 0, 100, -0.1), [null, null, 'numberBetween']);
  const { problems } = validate([field], { q: 150 });
  assert.equal(inEnglish(messages, problems.q), 'Enter a number between 0 and 100.');
  assert.deepEqual(verdicts({ type: 'number', min: null, max: 5 }, -9, 6), [null, 'numberAtMost']);
});

test('a number must be a number, and typing left in a draft explains itself', () => {
  assert.deepEqual(verdicts({ type: 'number', integer: true }, 1.5, '12', '1,234', true, 1e300), [
    'notWhole',
    'notANumber',
    'ambiguousNumber',
    'notANumber',
    'notANumber',
  ]);
});

test('a special value is exempt from the range', () => {
  const field = { type: 'number', min: 0, max: 30, specialValues: [{ value: 99, label: '?' }] };
  assert.deepEqual(verdicts(field, 99, 98), [null, 'numberBetween']);
});

test('text is trimmed and counted in characters', () => {
  assert.deepEqual(validate([{ key: 'q', type: 'text' }], { q: ' Awa ' }).answers, { q: 'Awa' });
  assert.deepEqual(verdicts({ type: 'text', max: 2 }, '🌽🌽 ', 'abc'), [null, 'lengthAtMost']);
  assert.deepEqual(verdicts({ type: 'text' }, 'x'.repeat(10_000), 'x'.repeat(10_001), 7), [
    null,
    'lengthAtMost',
    'notText',
  ]);
});

test('choices come from the options, once each, and an exclusive one stands alone', () => {
  const options = ['a', 'b', 'none'];
  assert.deepEqual(verdicts({ type: 'select', options }, 'a', 'A'), [null, 'notAnOption']);
  const field = { type: 'multiselect', options, exclusiveOptions: ['none'], min: 2 };
  assert.deepEqual(verdicts(field, ['b', 'a'], ['a'], ['a', 'a'], ['a', 'none'], ['none']), [
    null,
    'choicesAtLeast',
    'notAnOption',
    'exclusiveOption',
    null,
  ]);
});

test('today is the date on the device: 1 March at 00:30 in UTC+5:30 is 1 March', () => {
  const dates = ['2025-03-01', '2025-03-02', '2025-02-29', '25/02/2025'];
  assert.deepEqual(verdicts({ type: 'date', max: 'today' }, ...dates), [
    null,
    'dateAtMost',
    'notADate',
    'notACalendarDate',
  ]);
});

test('50 m passes; worse or unknown accuracy needs the override', () => {
  const points = [50, 50.1, 0, null, undefined].map((accuracyM) => ({ ...POINT, accuracyM }));
  assert.deepEqual(verdicts({ type: 'gps' }, ...points), [null, ...Array(4).fill('lowAccuracy')]);
  const accepted = points.map((point) => ({ ...point, lowAccuracyAccepted: true }));
  assert.deepEqual(verdicts({ type: 'gps' }, ...accepted), Array(5).fill(null));
  assert.deepEqual(verdicts({ type: 'gps' }, { lat: 91, lng: 0 }, { lat: '1', lng: 1 }, 'x'), [
    'notAPoint',
    'notAPoint',
    'notAPoint',
  ]);
});

test('five photos are allowed across all fields', () => {
  const fields = ['a', 'b'].map((key) => ({ key, type: 'photo' }));
  const a = ['1', '2', '3'];
  assert.deepEqual(validate(fields, { a, b: ['4', '5'] }).problems, {});
  assert.deepEqual(validate(fields, { a, b: ['4', '5', '6'] }).problems, {
    b: { code: 'tooManyPhotos', params: { max: 5 } },
  });
});

test('keys that objects inherit are ordinary keys', () => {
  const fields = [{ key: 'constructor', type: 'text', required: true }];
  const { problems } = validate(fields, JSON.parse('{"__proto__":{"a":1},"toString":"x"}'));
  assert.deepEqual(
    Object.entries(problems).map(([key, { code }]) => [key, code]),
    [
      ['constructor', 'required'],
      ['__proto__', 'unknownField'],
      ['toString', 'unknownField'],
    ],
  );
});

test('a note is never required and takes no answer', () => {
  assert.deepEqual(verdicts({ type: 'note', required: true }, null, 'x'), [null, 'takesNoAnswer']);
});

test('the first answered point locates the submission, and none gives nulls', () => {
  const types = { a: 'gps', b: 'gps', c: 'photo', d: 'photo' };
  const form = { fields: Object.entries(types).map(([key, type]) => ({ key, type })) };
  const answers = { d: ['3'], b: { ...POINT, accuracyM: 0, mocked: true }, c: ['1', '2'] };
  assert.deepEqual(locationOf(form, answers), { ...POINT, accuracyM: null });
  assert.deepEqual(locationOf(form, {}), { lat: null, lng: null, accuracyM: null });
  assert.deepEqual(photosOf(form, answers), ['1', '2', '3']);
  assert.deepEqual([hasMockedPoint(form, answers), hasMockedPoint(form, {})], [true, false]);
});

test('validating the stored answers again changes nothing', () => {
  fc.assert(
    fc.property(randomFormWithAnswers(), ({ form, answerSets: [answers] }) => {
      const first = validateAnswers(form, answers, { capturedAt: CAPTURED_AT });
      const sent = JSON.parse(JSON.stringify(first.answers));
      assert.deepEqual(validateAnswers(form, sent, { capturedAt: CAPTURED_AT }), first);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('any JSON as an answer gives a worded problem or passes, and never throws', () => {
  fc.assert(
    fc.property(randomForm, fc.array(fc.jsonValue(), { minLength: 16 }), (form, values) => {
      const answers = Object.fromEntries(form.fields.map(({ key }, at) => [key, values[at]]));
      const { problems } = validateAnswers(form, answers, { capturedAt: CAPTURED_AT });
      Object.values(problems).forEach((problem) =>
        assert.doesNotMatch(inEnglish(messages, problem), /undefined|null/),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('an edit may name the next row, but no row far past the last and no unknown key', () => {
  const form = {
    sections: [{ key: 'members', repeat: {} }],
    fields: [
      { key: 'size', type: 'number' },
      { key: 'age', type: 'number', section: 'members' },
    ],
  };
  const edit = (changes) => editAnswers(form, { members: [{ age: 1 }] }, changes, {});
  assert.deepEqual(edit({ size: 2, 'members/1/age': 2 }), {
    answers: { size: 2, members: [{ age: 1 }, { age: 2 }] },
    problems: {},
  });
  for (const path of ['members/499/age', 'members/-1/age', 'members/0/size', 'size/0/age', 'age']) {
    assert.deepEqual(Object.keys(edit({ [path]: 1 }).problems), [path]);
  }
  const many = Object.fromEntries(Array.from({ length: 20_000 }, (_, at) => [`k${at}`, 1]));
  assert.equal(Object.keys(edit(many).problems).length, 20);
});
