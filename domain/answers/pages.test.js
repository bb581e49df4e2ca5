import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_PAGE_LENGTH, pagesOf } from './pages.js';

test('pages hold every question once, in order, and never mix sections or run long', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 100 }), { maxLength: 6 }), (lengths) => {
      const sections = lengths.map((_, index) => ({ key: `s${index}`, title: `s${index}` }));
      const fields = lengths.flatMap((length, index) =>
        Array.from({ length }, (_, at) => ({ key: `q${index}_${at}`, section: `s${index}` })),
      );
      const pages = pagesOf({ fields, sections });

      assert.deepEqual(
        pages.flatMap((page) => page.fields),
        fields,
      );
      assert.equal(pages.filter(({ part }) => part === 1).length, lengths.length);
      pages.forEach(({ title, parts, fields: own }) => {
        assert(own.every(({ section }) => section === title));
        assert(own.length <= MAX_PAGE_LENGTH && (parts === 1 || own.length >= MAX_PAGE_LENGTH / 2));
      });
    }),
    { seed: 1 },
  );
});
