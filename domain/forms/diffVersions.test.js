import assert from 'node:assert/strict';
import { test } from 'node:test';
import { diffVersions } from './diffVersions.js';

const text = (key) => ({ key, label: key, type: 'text' });
const form = (fields, rest) => ({ name: 'Survey', fields, ...rest });
const summary = (before, after) =>
  diffVersions(before, after).map(({ change, kind, key, parts = [] }) =>
    [change, key || kind, ...parts].join(' '),
  );

test('names what was removed, added and changed', () => {
  const before = form([text('a'), text('b')]);
  const after = form([{ ...text('b'), label: 'B', required: true }, text('c')], {
    name: 'Round 2',
    sections: [{ key: 'end', title: 'End' }],
  });
  assert.deepEqual(summary(before, after), [
    'changed form label',
    'removed a',
    'changed b label required',
    'added c',
    'added end',
  ]);
});

test('moving one question reports that question alone', () => {
  const [before, after] = ['abcde', 'bcdea'].map((keys) => form([...keys].map(text)));
  assert.deepEqual(summary(before, after), ['changed a position']);
});

test('lists added, removed and reworded options by their labels', () => {
  const roof = (options) => form([{ ...text('roof'), type: 'select', ...options }]);
  const [{ choices }] = diffVersions(
    roof({ options: ['1', '2'], optionLabels: { 2: 'Thatch' } }),
    roof({ options: ['1', 'tile'], optionLabels: { 1: 'Tin' } }),
  );
  assert.deepEqual(choices, { added: ['tile'], removed: ['Thatch'], reworded: [['1', 'Tin']] });
});

test('null, false and empty settings are the same as none', () => {
  const spelledOut = { ...text('a'), required: false, min: null, max: null, options: [] };
  assert.deepEqual(diffVersions(form([spelledOut]), form([text('a')])), []);
});

test('no setting changes unreported, not even one that the format lacks', () => {
  const settings = { formula: '1', default: false, translations: { fr: { label: 'A' } }, mark: 7 };
  assert.deepEqual(
    summary(form([text('a')]), form([{ ...text('a'), ...settings }], { languages: ['en', 'fr'] })),
    ['changed form languages', 'changed a formula default translations other'],
  );
});

test('a list is reported once, with its rows or else its size', () => {
  const inForm = (...rows) =>
    form([], { lists: [{ name: 'towns', columns: ['name', 'label'], rows }] });
  const inFile = (hash) =>
    form([], { lists: [{ name: 'towns', file: 't.csv' }], files: [{ name: 't.csv', hash }] });
  const [{ choices }] = diffVersions(inForm(['a', 'Kita']), inForm(['a', 'Kita'], ['b', 'Nara']));
  assert.deepEqual(choices.added, ['Nara']);
  assert.deepEqual(summary(inFile('1'), inFile('2')), ['changed towns size']);
});
