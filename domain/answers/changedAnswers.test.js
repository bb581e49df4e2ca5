import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changedAnswers } from './changedAnswers.js';

const form = {
  sections: [{ key: 'members', title: 'Members', repeat: {} }],
  fields: [
    { key: 'village', type: 'text' },
    { key: 'name', type: 'text', section: 'members' },
    { key: 'age', type: 'number', section: 'members' },
  ],
};
const [awa, issa, fanta] = ['Awa', 'Issa', 'Fanta'].map((name) => ({ name, age: 30 }));

const changes = (before, after) =>
  changedAnswers(form, before, after).map(
    (change) => `${change.before?.join('/') ?? 'new'} > ${change.after?.join('/') ?? 'gone'}`,
  );

test('removing a row changes none of the rows after it', () => {
  assert.deepEqual(changes({ members: [awa, issa, fanta] }, { members: [issa, fanta] }), [
    'members/0 > gone',
  ]);
});

test('an edit in a row, a new row and a cleared answer are each one change', () => {
  const after = { members: [awa, { ...issa, age: 3 }, fanta] };
  assert.deepEqual(changes({ village: 'Kati', members: [awa, issa] }, after), [
    'village > village',
    'members/1/age > members/1/age',
    'new > members/2',
  ]);
  assert.deepEqual(changes(after, after), []);
});
