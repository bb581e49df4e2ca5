import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codesOf, fieldOf, idOf, open } from '../../../tests/support/drafts.js';
import { changeItem, itemOf, newIdIn, setKey, setLabel, settleItem, setType } from './items.js';
import { openDraft } from './openDraft.js';
import {
  addBlankOption,
  addOptions,
  addOtherSpecify,
  removeOption,
  removeRepeatedOptions,
  renewOption,
  updateOption,
} from './options.js';
import { filterOf } from './choiceSources.js';
import {
  addItems,
  duplicateItem,
  moveItem,
  moveToSection,
  removeItem,
  stepItem,
  ungroupSection,
} from './structure.js';
import { toForm } from './toForm.js';

const text = (key, section) => ({ key, label: key, type: 'text', section });
const sectionsOf = (...keys) => keys.map((key) => ({ key, title: key }));
const layoutOf = (draft) =>
  toForm(draft)
    .fields.map(({ key, section }) => (section ? `${section}:${key}` : key))
    .join(' ');

const WATER = open([
  { key: 'source', label: 'Source', type: 'select', options: ['well', 'tap'] },
  { ...text('depth'), showIf: { field: 'source', op: 'eq', value: 'well' } },
]);
const [SOURCE, DEPTH] = WATER.items.map(({ id }) => id);
const WELL = WATER.items[0].options[0].id;

const PARTS = open([text('a'), text('b', 'X'), text('c', 'X'), text('d', 'Y'), text('e')], {
  sections: sectionsOf('X', 'Y'),
});
const inParts = (edit, key, ...rest) => layoutOf(edit(PARTS, idOf(PARTS, key), ...rest));

test('a key follows the label while it is first typed, and never afterwards', () => {
  const id = newIdIn(WATER);
  const typed = setLabel(addItems(WATER, DEPTH, [{}], []), id, 'Pump age', []);
  assert.equal(itemOf(typed, id).key, 'pump_age');
  assert.equal(itemOf(setLabel(settleItem(typed, id), id, 'Years', []), id).key, 'pump_age');
  assert.equal(itemOf(setLabel(WATER, SOURCE, 'Main source', []), SOURCE).key, 'source');
});

test('a published key cannot be edited, and is not suggested for a new question', () => {
  const draft = open([text('households')], { publishedTypes: { households: 'text', age: 'date' } });
  assert.equal(setKey(draft, idOf(draft, 'households'), 'homes'), draft);
  assert.equal(layoutOf(addItems(draft, null, [{ label: 'Age' }], ['age'])), 'households age_2');
});

test('conditions follow a key and an option value through any spelling on the way', () => {
  const renamed = ['', 'depth', 'water'].reduce((draft, key) => setKey(draft, SOURCE, key), WATER);
  const revalued = ['', 'tap', 'borehole'].reduce(
    (draft, value) => updateOption(draft, SOURCE, WELL, { value }),
    renamed,
  );
  assert.deepEqual(fieldOf(revalued, 'depth').showIf, {
    field: 'water',
    op: 'eq',
    value: 'borehole',
  });
});

const PUBLISHED = [{ value: 'well', label: 'well' }];

test('a value follows its label until it is published', () => {
  const reworded = (published) =>
    updateOption(WATER, SOURCE, WELL, { label: 'Dug well' }, published);
  assert.deepEqual(fieldOf(reworded([]), 'source').options, ['dug_well', 'tap']);
  assert.equal(fieldOf(reworded([]), 'depth').showIf.value, 'dug_well');
  const { options, optionLabels } = fieldOf(reworded(PUBLISHED), 'source');
  assert.deepEqual([options, optionLabels], [['well', 'tap'], { well: 'Dug well' }]);
});

test('a value that a filter matches with a list does not follow its label', () => {
  const filtered = changeItem(WATER, DEPTH, {
    filter: filterOf({ column: 'kind', field: 'source' }),
  });
  const reworded = updateOption(filtered, SOURCE, WELL, { label: 'Dug well' });
  assert.deepEqual(fieldOf(reworded, 'source').options, ['well', 'tap']);
});

test('a published option that becomes a new answer gets a new value, and its conditions are flagged', () => {
  const reworded = updateOption(WATER, SOURCE, WELL, { label: 'River' }, PUBLISHED);
  const renewed = renewOption(reworded, SOURCE, WELL, PUBLISHED);
  assert.deepEqual(fieldOf(renewed, 'source').options, ['river', 'tap']);
  assert.deepEqual(codesOf(renewed), ['conditionOptionMissing']);
});

test('values chosen by hand stay, but in a copy all follow their labels except codes', () => {
  const optionLabels = { m: 'Male', female: 'Female', 99: 'Refused' };
  const draft = open([
    { ...text('sex'), type: 'select', options: ['m', 'female', '99'], optionLabels },
  ]);
  const retyped = (start, key) =>
    ['Women', 'Men', 'Other'].reduce(
      (next, label, at) => updateOption(next, idOf(start, key), `o${at}`, { label }),
      start,
    );
  assert.deepEqual(fieldOf(retyped(draft, 'sex'), 'sex').options, ['m', 'men', '99']);
  const copied = duplicateItem(draft, idOf(draft, 'sex'), []);
  assert.deepEqual(fieldOf(retyped(copied, 'sex_2'), 'sex_2').options, ['women', 'men', '99']);
});

test('a condition on what was deleted is a problem, even once its name is used again', () => {
  const replaced = addItems(removeItem(WATER, SOURCE), null, [{ label: 'Source' }], []);
  assert.deepEqual(codesOf(replaced), ['conditionFieldMissing']);
  assert.deepEqual(codesOf(openDraft(toForm(replaced))), ['conditionFieldMissing']);
  assert.deepEqual(codesOf(removeOption(WATER, SOURCE, WELL)), ['conditionOptionMissing']);
});

test('changing type drops the settings that no longer apply', () => {
  const draft = open([{ key: 'n', label: 'N', type: 'number', min: 1, integer: true }]);
  assert.deepEqual(fieldOf(setType(draft, idOf(draft, 'n'), 'date'), 'n'), {
    key: 'n',
    label: 'N',
    type: 'date',
    required: false,
  });
});

test('different labels get different values, and a repeated label is reported', () => {
  const labels = ['<5', '>5', '-1', '1.5', 'São Tomé', 'são tomé'].map((label) => ({ label }));
  const draft = addOptions(WATER, SOURCE, labels);
  const values = ['well', 'tap', '5', '5_2', '-1', '1.5', 'sao_tome'];
  assert.deepEqual(fieldOf(draft, 'source').options, [...values, 'sao_tome']);
  assert.deepEqual(codesOf(draft), ['repeatedOptions']);
  assert.deepEqual(fieldOf(removeRepeatedOptions(draft, SOURCE), 'source').options, values);
});

test('"Other, specify" adds the option and a question that it reveals', () => {
  const draft = addOtherSpecify(WATER, SOURCE, { option: 'Other', question: 'Which?' }, []);
  assert.deepEqual(fieldOf(draft, 'source').options, ['well', 'tap', 'other']);
  assert.deepEqual(toForm(draft).fields[1], {
    key: 'source_other',
    label: 'Which?',
    type: 'text',
    required: true,
    showIf: { field: 'source', op: 'eq', value: 'other' },
  });
  assert.equal(addOtherSpecify(draft, SOURCE, { option: 'Other', question: 'Which?' }, []), draft);
});

test('an empty option row goes once its question is left', () => {
  assert.deepEqual(settleItem(addBlankOption(WATER, SOURCE), SOURCE).items, WATER.items);
});

test('a moved question joins the section that it lands in', () => {
  assert.equal(inParts(stepItem, 'a', 1), 'X:a X:b X:c Y:d e');
  assert.equal(inParts(stepItem, 'b', -1), 'a b X:c Y:d e');
  assert.equal(inParts(stepItem, 'c', 1), 'a X:b Y:c Y:d e');
  assert.equal(inParts(stepItem, 'a', -1), layoutOf(PARTS));
  assert.equal(inParts(moveItem, 'a', 6), 'X:b X:c Y:d a e');
  assert.equal(inParts(moveToSection, 'e', idOf(PARTS, 'X')), 'a X:b X:c X:e Y:d');
  assert.equal(inParts(moveToSection, 'b', undefined), 'a X:c b Y:d e');
});

test('a section moves, and is deleted, with its questions', () => {
  assert.equal(inParts(stepItem, 'X', 1), 'a Y:d X:b X:c e');
  assert.equal(inParts(stepItem, 'Y', -1), 'a Y:d X:b X:c e');
  assert.equal(inParts(removeItem, 'X'), 'a Y:d e');
  assert.equal(inParts(ungroupSection, 'X'), 'a b c Y:d e');
});

test('a new section takes the rest of the run that it splits', () => {
  assert.equal(inParts(addItems, 'b', [{ kind: 'section', label: 'Z' }], []), 'a X:b z:c Y:d e');
});

test('conditions inside a copied section read the copy', () => {
  const form = toForm(WATER);
  const fields = form.fields.map((field) => ({ ...field, section: 'X' }));
  const draft = open(fields, { sections: sectionsOf('X') });
  const copied = duplicateItem(draft, idOf(draft, 'X'), []);
  assert.equal(layoutOf(copied), 'X:source X:depth x_2:source_2 x_2:depth_2');
  assert.equal(fieldOf(copied, 'depth_2').showIf.field, 'source_2');
});

test('opening mends a split section, and keeps empty sections and unknown settings', () => {
  const draft = open([text('a', 'X'), { ...text('b'), mark: 7 }, text('c', 'X')], {
    sections: sectionsOf('empty', 'X'),
  });
  assert.equal(layoutOf(draft), 'X:a b X_2:c');
  assert.deepEqual(
    toForm(draft).sections.map(({ key }) => key),
    ['empty', 'X', 'X_2'],
  );
  assert.equal(fieldOf(draft, 'b').mark, 7);
});

const NESTED = open([text('a', 'X'), text('b', 'Y'), text('c', 'X'), text('d', 'Z')], {
  sections: [
    { key: 'X', title: 'X', repeat: {} },
    { key: 'Y', title: 'Y', parent: 'X' },
    ...sectionsOf('Z'),
  ],
});
const treeOf = (draft, section) =>
  draft.items
    .filter((item) => item.section === section)
    .map(({ id, key, kind }) => (kind === 'section' ? `${key}(${treeOf(draft, id)})` : key))
    .join(' ');
const inNested = (edit, key, ...rest) =>
  treeOf(openDraft(toForm(edit(NESTED, idOf(NESTED, key), ...rest))));

test('sections nest, and move, copy and go with all that they hold', () => {
  assert.equal(treeOf(NESTED), 'X(a Y(b) c) Z(d)');
  assert.equal(inNested(stepItem, 'Y', 1), 'X(a c Y(b)) Z(d)');
  assert.equal(inNested(stepItem, 'Z', -1), 'Z(d) X(a Y(b) c)');
  assert.equal(inNested(moveItem, 'Y', 0), 'Y(b) X(a c) Z(d)');
  assert.equal(inNested(moveToSection, 'Z', idOf(NESTED, 'Y')), 'X(a Y(b Z(d)) c)');
  assert.equal(inNested(moveToSection, 'X', idOf(NESTED, 'Y')), treeOf(NESTED));
  assert.equal(inNested(ungroupSection, 'Y'), 'X(a b c) Z(d)');
  assert.equal(inNested(removeItem, 'X'), 'Z(d)');
  assert.equal(inNested(duplicateItem, 'X', []), 'X(a Y(b) c) x_2(a_2 y_2(b_2) c_2) Z(d)');
});
