/* eslint-disable no-template-curly-in-string -- formulas name questions so */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { codesOf, field, fieldOf, idOf, open } from '../../../tests/support/drafts.js';
import { startFilling } from '../../engine/index.js';
import { changeItem } from './items.js';
import { guessRoles } from './columnRoles.js';
import { addLinkedQuestions, countOrphans, listsInTable, listsLinkedWith } from './linkedLists.js';
import { readPastedTable } from './pastedTable.js';
import { shareOptions, takeOwnOptions } from './choiceSources.js';
import {
  followListValue,
  putList,
  removeList,
  setListCell,
  withTranslationsOf,
} from './sharedLists.js';
import { toForm } from './toForm.js';

const tableIn = (text) => {
  const [columns, ...rows] = readPastedTable(text);
  return { columns, rows };
};
const listsIn = (text, options) =>
  listsInTable(
    tableIn(text),
    guessRoles(tableIn(text), ['English (en)', 'Français (fr)']),
    options,
  );

const PLACES =
  'Region,District,Village\nKayes,Kita,Santa Maria\nKayes,Kita,Badinko\nKayes,Nioro,Santa Maria\nMopti,Koro,Bondo';
const draftOf = (lists) =>
  addLinkedQuestions(
    lists.reduce((draft, { title, ...list }) => putList(draft, list), open([])),
    undefined,
    lists,
    [],
  );
const offered = (draft, key, answers) =>
  startFilling(toForm(draft), { answers })
    .choicesAt([key])
    .map(({ value }) => value);

test('a sheet of places gives questions that narrow one another, and namesakes stay apart', () => {
  const draft = draftOf(listsIn(PLACES));
  assert.deepEqual(codesOf(draft), []);
  assert.deepEqual(offered(draft, 'district', { region: 'kayes' }), ['kita', 'nioro']);
  assert.deepEqual(offered(draft, 'village', { region: 'kayes', district: 'kita' }), [
    'santa_maria',
    'badinko',
  ]);
  assert.deepEqual(offered(draft, 'village', { region: 'kayes', district: 'nioro' }), [
    'nioro_santa_maria',
  ]);
  assert.deepEqual(listsLinkedWith(toForm(draft), 'district'), toForm(draft).lists);
});

test('merged cells, another order, a title, stray spaces and repeated rows give the same lists', () => {
  for (const text of [
    'Places 2027\n\nRegion\tDistrict\tVillage\nKayes\tKita\tSanta Maria\n\t\tBadinko\n\tNioro\tSanta Maria\nMopti\tKoro\tBondo\n\t\t',
    'Village;Region;District\r\nSanta Maria;Kayes;Kita\r\n Badinko ;KAYES;kita\r\nBadinko;Kayes;Kita\r\nSanta Maria;Kayes;Nioro\r\nBondo;Mopti;Koro',
  ]) {
    assert.deepEqual(listsIn(text), listsIn(PLACES));
  }
});

test('codes, translations and details are known by their headings', () => {
  const [districts, villages] = listsIn(
    'District code,District name,Code,Village,Village (French),People\nK 1,Kita,01,Old town,Vieille ville,300\nK 1,Kita,02,Ford,Gué,20\nN2,Nara,01,Hill,Colline,5\nN2,Nara,03,Lake,Lac,6',
  );
  assert.deepEqual(districts.rows, [
    ['K_1', 'Kita'],
    ['N2', 'Nara'],
  ]);
  assert.deepEqual(villages.columns, [
    'name',
    'label',
    'label::Français (fr)',
    'district',
    'People',
  ]);
  assert.deepEqual(villages.rows[2], ['N2_01', 'Hill', 'Colline', 'N2', '5']);
});

test('a village whose district is not given is counted as left out', () => {
  const table = tableIn(`${PLACES}\nGao,,Tassiga`);
  assert.equal(countOrphans(table, guessRoles(table)), 1);
});

test('in a new sheet, in any order, each place keeps its value and no new one takes an old value', () => {
  const name = fc.constantFrom('Kita', 'Nara', 'Koro', 'Kita 2');
  const rows = fc.array(fc.tuple(fc.constantFrom('East', 'West'), name), { minLength: 1 });
  const made = (some, replaced) =>
    listsInTable(
      { columns: ['Region', 'Town'], rows: [...some, ['East', 'A'], ['West', 'B']] },
      [0, 1].map((depth) => ({ use: 'level', depth })),
      { replaced },
    );
  fc.assert(
    fc.property(rows, rows, (before, after) => {
      const old = made(before);
      const all = [old, made(after, old)].flatMap((lists) => lists[1].rows);
      const count = (pick) => new Set(all.map((row) => String(pick(row)))).size;
      assert.equal(
        count(([value]) => value),
        count((row) => row),
      );
      assert.equal(
        count(([, ...place]) => place),
        count((row) => row),
      );
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('a replaced list keeps the translations of the rows that stay', () => {
  const old = {
    columns: ['name', 'label', 'label::fr'],
    rows: [
      ['a', 'Ford', 'Gué'],
      ['b', 'Hill', 'Colline'],
    ],
  };
  const { rows } = withTranslationsOf(
    {
      columns: ['name', 'label'],
      rows: [
        ['b', 'Lake'],
        ['a', 'Ford'],
      ],
    },
    old,
  );
  assert.deepEqual(rows, [
    ['b', 'Lake', ''],
    ['a', 'Ford', 'Gué'],
  ]);
});

test('a new value in a list reaches conditions, formulas and the list under it', () => {
  const start = draftOf(listsIn(PLACES));
  const showIf = {
    all: [
      { field: 'district', op: 'eq', value: 'kita' },
      { formula: "selected(${district}, 'kita')" },
    ],
  };
  const edited = setListCell(
    changeItem(start, idOf(start, 'village'), { showIf }),
    'district',
    { row: 0, column: 'name' },
    'k1',
  );
  const draft = followListValue(edited, 'district', 'kita', 'k1');
  assert.equal(
    JSON.stringify(fieldOf(draft, 'village').showIf),
    JSON.stringify(showIf).replaceAll('kita', 'k1'),
  );
  assert.deepEqual(offered(draft, 'village', { region: 'kayes', district: 'k1' }), [
    'santa_maria',
    'badinko',
  ]);
});

test('options become a shared list and come back, with their translations and conditions', () => {
  const fields = [
    field('uses', 'multiselect', {
      options: ['wash', 'none'],
      optionLabels: { wash: 'Washing', none: 'None' },
      exclusiveOptions: ['none'],
      translations: { fr: { optionLabels: { wash: 'Lessive' } } },
    }),
    field('soap', 'yesno', { showIf: { field: 'uses', op: 'has', value: 'wash' } }),
  ];
  const start = open(fields, { languages: ['en', 'fr'] });
  const shared = shareOptions(start, idOf(start, 'uses'));
  assert.deepEqual(
    fieldOf(shared, 'uses'),
    field('uses', 'multiselect', { list: 'uses', exclusiveOptions: ['none'] }),
  );
  assert.deepEqual(toForm(shared).lists[0].rows, [
    ['wash', 'Washing', 'Lessive'],
    ['none', 'None', ''],
  ]);
  assert.deepEqual(codesOf(shared), []);
  assert.deepEqual(
    toForm(removeList(takeOwnOptions(shared, idOf(start, 'uses')), 'uses')),
    toForm(start),
  );
});
