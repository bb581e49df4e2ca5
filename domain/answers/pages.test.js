import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { outlineOf } from '../forms/outline.js';
import { MAX_PAGE_LENGTH, pagesIn } from './pages.js';

const sketch = (node) =>
  pagesIn(node).map(({ blocks, repeat }) =>
    blocks
      .map(({ kind, id, nodes }) => (kind === 'grid' ? `[${nodes.map(({ key }) => key)}]` : id))
      .concat(repeat ? `rows:${repeat.key}` : [])
      .join(' '),
  );

const field = (key, section, rest) => ({ key, section, type: 'text', ...rest });

test('pages hold every question once, in order, and never mix sections or run long', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 100 }), { maxLength: 6 }), (lengths) => {
      const sections = lengths.map((_, index) => ({ key: `s${index}`, title: `s${index}` }));
      const fields = lengths.flatMap((length, index) =>
        Array.from({ length }, (_, at) => field(`q${index}_${at}`, `s${index}`)),
      );
      const pages = pagesIn(outlineOf({ fields, sections }).root);

      assert.deepEqual(
        pages.flatMap(({ nodes }) => nodes.map((node) => node.field)),
        fields,
      );
      assert.equal(pages.filter(({ part }) => part === 1).length, lengths.length);
      pages.forEach(({ holder, parts, nodes: own }) => {
        assert(own.every(({ parent }) => parent === holder));
        assert(own.length <= MAX_PAGE_LENGTH && (parts === 1 || own.length >= MAX_PAGE_LENGTH / 2));
      });
    }),
    { seed: 1 },
  );
});

test('a repeat is listed below the note that introduces it, and its rows have pages', () => {
  const { root, sectionOf } = outlineOf({
    sections: [
      { key: 'members', title: 'Members', repeat: {} },
      { key: 'birth', title: '', parent: 'members' },
      { key: 'health', title: 'Health', parent: 'members', appearance: 'field-list' },
      { key: 'eyes', title: 'Eyes', parent: 'health' },
      { key: 'sums', title: 'Sums', repeat: { count: '2' } },
    ],
    fields: [
      field('intro', undefined, { type: 'note' }),
      field('name', 'members'),
      field('born', 'birth'),
      field('ill', 'health'),
      field('sight', 'eyes'),
      field('sum', 'sums', { type: 'calculated' }),
      field('remarks'),
    ],
  });
  assert.deepEqual(sketch(root), ['intro rows:members', 'remarks']);
  assert.deepEqual(sketch(sectionOf('members')), ['name born', 'ill #eyes sight']);
});

test('a grid holds the neighbours that ask for one and share a scale', () => {
  const select = (key, list, appearance) => ({ key, type: 'select', list, appearance });
  const fields = [
    select('head', 'often', 'label'),
    select('rice', 'often', 'list-nolabel'),
    select('fish', 'often', 'w2 list-nolabel'),
    select('milk', 'yes', 'list-nolabel'),
    select('eggs', 'yes'),
  ];
  assert.deepEqual(sketch(outlineOf({ fields }).root), ['head [rice,fish] [milk] eggs']);
});

test('the headings of a matrix are one caption, and its lines stay on one page', () => {
  const lines = ['a0', 'a1', 'a2', 'b0', 'b1', 'b2', 'c0', 'c1', 'c2'];
  const sections = lines.map((key) => ({ key, title: '', parent: 'teeth', appearance: 'w9' }));
  const fields = lines.flatMap((line) =>
    Array.from({ length: 6 }, (_, at) =>
      field(`${line}_${at}`, line, {
        type: at === 0 || line[1] === '0' ? 'note' : 'number',
        appearance: 'w1',
      }),
    ),
  );
  const { root } = outlineOf({ fields, sections: [{ key: 'teeth', title: 'Teeth' }, ...sections] });
  assert.deepEqual(
    pagesIn(root).map(({ blocks: [{ kind, id, nodes }] }) => [kind, id, nodes.length]),
    [
      ['caption', 'a0_0', 6],
      ['caption', 'c0_0', 6],
    ],
  );
});
