import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';
import fc from 'fast-check';
import { safeFileName } from './safeFileName.js';

test('an export of a project with a long name keeps its period', () => {
  const name = 'Étude de référence des ménages, régions de Ségou et Mopti indicators Q1 2025.csv';
  assert.equal(safeFileName(name), name);
  assert.match(
    safeFileName(`${'परिवार सर्वेक्षण '.repeat(8)}indicators Q1 2025.csv`),
    /^परिवार .*….* indicators Q1 2025\.csv$/,
  );
});

test('a name cannot lead to another folder, or hide its file', () => {
  assert.equal(safeFileName('../Water: 50%/day.csv'), '_Water_ 50__day.csv');
  assert.equal(safeFileName(' ..csv'), 'file.csv');
});

test('any name fits a file system, also while it downloads', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 250, size: 'max' }), (typed) => {
      const name = safeFileName(`${typed}.xlsx`);
      assert.match(name, /^[^./\\][^/\\]*\.xlsx$/);
      assert.ok(Buffer.byteLength(`${name} (10).crdownload`) <= 255);
    }),
    { seed: 5, numRuns: 300 },
  );
});
