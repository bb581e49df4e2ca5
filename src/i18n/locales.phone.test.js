import assert from 'node:assert/strict';
import { applyLanguage, t } from '.';
import en from './locales/en';
import fr from './locales/fr';

const flatten = (texts, scope = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[scope + key, text]] : flatten(text, `${scope}${key}.`),
  );

/** Each key with its placeholders. French says "0 photo", so only its singular needs the count. */
const outlineOf = (locale) =>
  flatten(locale)
    .map(([key, text]) => {
      const names = new Set(text.match(/%\{\w+\}/g));
      if (key.endsWith('.one')) names.delete('%{count}');
      return [key, ...[...names].sort()].join(' ');
    })
    .sort();

test('French has the keys of English, with the same placeholders', () => {
  assert.deepEqual(outlineOf(fr), outlineOf(en));
});

test('French punctuation stays on the line of its word, and typed text stays as it is', () => {
  applyLanguage('fr');
  assert.equal(t('builder.retire.title', { name: 'Qui ?' }), 'Retirer «\u00a0Qui ?\u00a0»\u00a0?');
});
