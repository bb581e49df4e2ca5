import assert from 'node:assert/strict';
import { test } from 'node:test';
import { diffVersions } from './diffVersions.js';

const text = (key) => ({ key, label: key, type: 'text' });
const form = (fields, rest) => ({ name: 'Survey', fields, ...rest });
const summary = (before, after) =>
  diffVersions(before, after).map(({ change, label, parts = [] }) =>
    [change, label, ...parts].join(' '),
  );

test('names what was removed, added and changed', () => {
  const before = form([text('a'), text('b')]);
  const after = form([{ ...text('b'), label: 'B', required: true }, text('c')], {
    name: 'Round 2',
    sections: [{ key: 'end', title: 'End' }],
  });
  assert.deepEqual(summary(before, after), [
    'changed Round 2 label',
    'removed a',
    'changed B label required',
    'added c',
    'added End',
  ]);
});

test('moving one question reports that question alone', () => {
  const [before, after] = ['abcde', 'bcdea'].map((keys) => form([...keys].map(text)));
  assert.deepEqual(summary(before, after), ['changed a position']);
});

test('lists added and removed options by their labels', () => {
  const roof = (options) => form([{ ...text('roof'), type: 'select', ...options }]);
  const [{ addedOptions, removedOptions }] = diffVersions(
    roof({ options: ['1', '2'], optionLabels: { 2: 'Thatch' } }),
    roof({ options: ['1', 'tile'] }),
  );
  assert.deepEqual([addedOptions, removedOptions], [['tile'], ['Thatch']]);
});

test('null, false and empty settings are the same as none', () => {
  const spelledOut = { ...text('a'), required: false, min: null, max: null, options: [] };
  assert.deepEqual(diffVersions(form([spelledOut]), form([text('a')])), []);
});
