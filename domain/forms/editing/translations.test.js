/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codesOf, field, fieldOf, idOf, open } from '../../../tests/support/drafts.js';
import { changeItem, setKey } from './items.js';
import { makeFirstLanguage, removeLanguage, renameLanguage } from './languages.js';
import { openDraft } from './openDraft.js';
import { updateOption } from './options.js';
import { copyFromDraft } from './reuse.js';
import { setListCell } from './sharedLists.js';
import { toForm } from './toForm.js';
import {
  isMissing,
  isOutdated,
  readTranslatorSheet,
  setTranslations,
  textsOf,
  translatorSheet,
} from './translations.js';

const [EN, FR] = ['English (en)', 'French (fr)'];
const PLAIN = open(
  [
    field('age', 'number', {
      section: 'person',
      max: 90,
      specialValues: [{ value: 99, label: 'unknown' }],
      checks: [{ rule: { formula: '. != 13' }, message: 'again' }],
    }),
    field('sex', 'select', {
      section: 'person',
      options: ['1'],
      optionLabels: { 1: 'girl' },
      richText: true,
      hint: 'at ${age}',
    }),
    field('town', 'select', { list: 'towns' }),
    field('double', 'calculated', { formula: '2 * ${age}' }),
  ],
  {
    languages: [EN, FR],
    sections: [{ key: 'person', title: 'person' }],
    lists: [{ name: 'towns', columns: ['name', 'label'], rows: [['a', 'ford']] }],
  },
);
const FRENCH = setTranslations(
  PLAIN,
  FR,
  textsOf(PLAIN, FR).map((text) => ({ ...text, translation: `le ${text.source}` })),
);
const sourcesOf = (draft, fits) =>
  textsOf(draft, FR)
    .filter(fits)
    .map(({ source }) => source);
const WORDS = { id: 'Id', remark: 'Remark', changedFrom: String };

test('every text that field staff read is listed until it is translated', () => {
  assert.deepEqual(sourcesOf(PLAIN, isMissing), [
    'Survey',
    'person',
    'age',
    'unknown',
    'again',
    'sex',
    'at ${age}',
    'girl',
    'town',
    'ford',
  ]);
  assert.deepEqual(sourcesOf(openDraft(toForm(FRENCH)), isMissing), []);
  assert.deepEqual(fieldOf(setKey(FRENCH, idOf(FRENCH, 'age'), 'years'), 'sex').translations, {
    [FR]: { label: 'le sex', hint: 'le at ${years}', optionLabels: { 1: 'le girl' } },
  });
});

test('a translation is marked, across saves, from when its text changes until either is put right', () => {
  const reworded = (start, end) =>
    [
      (draft) => changeItem(draft, idOf(draft, 'person'), { label: `person${end}` }),
      (draft) => updateOption(draft, idOf(draft, 'sex'), 'o0', { label: `girl${end}` }),
      (draft) => setListCell(draft, 'towns', { row: 0, column: 'label' }, `ford${end}`),
    ].reduce((draft, edit) => openDraft(toForm(edit(draft))), start);
  const marked = reworded(reworded(FRENCH, '?'), 's');
  const outdated = textsOf(marked, FR).filter(isOutdated);
  assert.deepEqual(
    outdated.map(({ translatedFrom }) => translatedFrom),
    ['person', 'girl', 'ford'],
  );
  assert.deepEqual(sourcesOf(setTranslations(marked, FR, outdated), isOutdated), []);
  assert.deepEqual(sourcesOf(reworded(marked, ''), isOutdated), []);
});

test('a translator’s sheet is read in any order, after a rename, but not for a text that has changed', () => {
  const { columns, rows } = translatorSheet(PLAIN, FR, WORDS);
  const filled = {
    columns,
    rows: rows.map(([id, source]) => [id, ` ${source} `, `le ${source}`]).reverse(),
  };
  const edited = changeItem(setKey(PLAIN, idOf(PLAIN, 'town'), 'place'), idOf(PLAIN, 'age'), {
    label: 'months',
  });
  const { texts, skipped } = readTranslatorSheet(edited, FR, filled);
  assert.deepEqual(
    [sourcesOf(setTranslations(edited, FR, texts), isMissing), skipped],
    [['months'], 1],
  );
  assert.equal(
    readTranslatorSheet(PLAIN, FR, { columns: ['Id', EN, 'Arabic (ar)'], rows }),
    undefined,
  );
});

test('a language is renamed, made the first and removed, everywhere', () => {
  const stored = (draft) => JSON.parse(JSON.stringify(toForm(draft)));
  assert.deepEqual(
    stored(renameLanguage(FRENCH, FR, 'fr')),
    JSON.parse(JSON.stringify(toForm(FRENCH)).replaceAll(FR, 'fr')),
  );
  const turned = makeFirstLanguage(FRENCH, FR);
  assert.ok(textsOf(turned, EN).every(({ source, translation }) => source === `le ${translation}`));
  assert.deepEqual(stored(makeFirstLanguage(turned, EN)), stored(FRENCH));
  assert.deepEqual(stored(removeLanguage(FRENCH, FR)), { ...stored(PLAIN), languages: [EN] });
});

test('questions from another form bring their lists, speak its language, and read each other', () => {
  const target = open([field('age', 'date'), field('home', 'select', { list: 'towns' })], {
    languages: ['Français (fr)'],
    lists: [{ name: 'towns', columns: ['name', 'label'], rows: [['z', 'Ségou']] }],
  });
  const ids = ['person', 'town', 'double'].map((key) => idOf(FRENCH, key));
  const copied = copyFromDraft(target, undefined, { source: FRENCH, ids }, []);
  assert.deepEqual(codesOf(copied), []);
  const { hint, translations } = fieldOf(copied, 'sex');
  assert.deepEqual(
    [hint, translations, fieldOf(copied, 'double').formula],
    ['le at ${age_2}', undefined, '2 * ${age_2}'],
  );
  assert.deepEqual(toForm(copied).lists[1], {
    name: fieldOf(copied, 'town').list,
    columns: ['name', 'label'],
    rows: [['a', 'le ford']],
  });
});
