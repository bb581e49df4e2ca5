import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { applyLanguage, t } from '.';
import first from './locales/en';
import desk from './locales/en/desk';
import translations from './translations';

const { fr, ...forCollectors } = translations;

const flatten = (texts, scope = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[scope + key, text]] : flatten(text, `${scope}${key}.`),
  );

const en = Object.fromEntries([first, desk].flatMap((texts) => flatten(texts)));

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

const PLURAL_FORM = /\.(zero|one|two|few|many|other)$/;

/** Each text's key with its placeholders. Its plural forms count as one, and may spell the number. */
const textsOf = (locale) => {
  const lines = flatten(locale).map(([key, text]) => {
    const names = new Set(text.match(/\{\w+\}/g));
    if (PLURAL_FORM.test(key)) ['{count}', '{number}'].forEach((name) => names.delete(name));
    return [key.replace(PLURAL_FORM, ' (counted)'), ...[...names].sort()].join(' ');
  });
  return new Set(lines);
};

// Every text of these areas can show to a collector. Other areas are translated in part.
const FOR_COLLECTORS =
  /^(account|auth|common|fill(?!\.preview)|home|map(?!\.howToAddKey)|people|sync)\./;

Object.entries(forCollectors).forEach(([code, locale]) => {
  test(`${code} has only texts that English has, with the same placeholders`, () => {
    const english = textsOf(en);
    assert.deepEqual(
      [...textsOf(locale)].filter((text) => !english.has(text)),
      [],
    );
  });

  test(`${code} has every text of the collector's own areas`, () => {
    const own = textsOf(locale);
    assert.deepEqual(
      [...textsOf(en)].filter((text) => FOR_COLLECTORS.test(text) && !own.has(text)),
      [],
    );
  });

  test(`${code} has each plural form of the language, or one text that shows any count`, () => {
    applyLanguage(code);
    const texts = Object.fromEntries(flatten(locale));
    const rules = new Intl.PluralRules(code);
    const counted = Object.keys(texts).filter((key) => key.endsWith('.other'));
    for (const key of counted.map((other) => other.replace(PLURAL_FORM, ''))) {
      for (const count of [1, 2, 3, 10, 11, 99, 100, 103]) {
        const form = texts[`${key}.one`] ? rules.select(count) : 'other';
        const expected = texts[`${key}.${form}`].replace(/%\{(count|number)\}/, count);
        assert.equal(t(key, { count, number: count }), expected);
        if (count > 2) assert.ok(expected.includes(count), key);
      }
    }
  });
});

test('a Latin name is isolated in an Arabic sentence, and nothing else is', () => {
  applyLanguage('ar');
  const reviewed = (name) => t('review.reviewed', { name, time: '7 يناير' });
  assert.equal(reviewed('Officer'), 'المراجعة: \u2068Officer\u2069، 7 يناير');
  assert.equal(reviewed('مدير'), 'المراجعة: مدير، 7 يناير');
});

test('English stands in for desk texts, with its own plurals', () => {
  applyLanguage('ar');
  assert.deepEqual(
    [1, 2, 11].map((count) => t('builder.problemCount', { count })),
    ['1 problem', '2 problems', '11 problems'],
  );
});

test('what comes with the first file names no text that is loaded later', () => {
  const files = new Set(['App.js']);
  const later = flatten(desk).map(([key]) => key.replace(PLURAL_FORM, ''));
  const named = [];
  for (const file of files) {
    const code = readFileSync(file, 'utf8');
    for (const [, path] of code.matchAll(/(?:from|import) '(\.[^']*)'/g)) {
      const base = join(dirname(file), path).replace(/\.js$/, '');
      files.add([`${base}.js`, `${base}/index.js`, base].find(existsSync));
    }
    // Reads and writes have names that look like keys.
    for (const [, start, end] of code
      .replace(/name: '.*'/g, '')
      .matchAll(/['`](\w+\.[\w.]+)('|\$)/g)) {
      if (later.some((key) => (end === '$' ? key.startsWith(start) : key === start)))
        named.push(`${file}: ${start}`);
    }
  }
  assert.ok(files.has('src/screens/fill/FillScreen.js'));
  assert.deepEqual(named, []);
});
