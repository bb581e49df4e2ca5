/* eslint-disable no-template-curly-in-string -- texts quote answers so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isRightToLeft, languageFor } from './languages.js';
import { escapeRichText, readRichText } from './richText.js';

test('marks, tags, links and quotes become spans', () => {
  assert.deepEqual(
    readRichText(
      '## Food\n**All _of ${name}_** <span style="color:red">now</span> [why](https://example.org)',
    ),
    [
      { text: 'Food', heading: 2 },
      { text: '\n' },
      { text: 'All ', bold: true },
      { text: 'of ', bold: true, italic: true },
      { formula: '${name}', bold: true, italic: true },
      { text: ' ' },
      { text: 'now', color: 'red' },
      { text: ' ' },
      { text: 'why', href: 'https://example.org' },
    ],
  );
  assert.deepEqual(readRichText('[run](data:text/html,x)'), [{ text: 'run' }]);
});

test('what only looks like a mark stays text', () => {
  for (const text of [
    '2*3*4 m',
    'hh_size_total',
    '# of children',
    'Name: ______',
    'age <5 or >60',
    '* required',
    '<script>',
  ]) {
    assert.deepEqual(readRichText(text), [{ text }]);
  }
});

test('any escaped text reads as itself', () => {
  const parts = fc.constantFrom(...'*_\\# a\n[]()', '${a}', '<b>', '&amp;', "instance('a')/root");
  const property = fc.property(fc.array(parts, { minLength: 1 }), (chosen) => {
    const text = chosen.join('');
    assert.deepEqual(readRichText(escapeRichText(text)), [{ text }]);
  });
  fc.assert(property, { seed: 17, numRuns: 1000 });
});

test('a language is found by its code or its name, and is otherwise the default', () => {
  const form = { languages: ['English', 'Français', 'العربية (ar)'] };
  assert.deepEqual(
    ['fr-FR', 'ar', 'sw'].map((wanted) => languageFor(form, wanted)),
    ['Français', 'العربية (ar)', 'English'],
  );
  assert.deepEqual(form.languages.map(isRightToLeft), [false, false, true]);
});
