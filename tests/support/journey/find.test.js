import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findControl, findShown } from './find.js';

// A finder that matched too much would let every journey pass on the wrong screen.

const element = (kind, path, text) => ({ id: path.at(-1), path, kind, texts: [text] });

test('text is found by whole words only', () => {
  const shows = (text, wanted) => findShown([element('text', [0], text)], wanted).length > 0;
  assert(shows('Progress: 0%', '0%'));
  assert(shows('1\u00a0item  queued', '1 item queued'));
  assert(!shows('Progress: 50%', '0%'));
  assert(!shows('Offline – 11 items', '1 item'));
});

test('a control is found by its whole name, and twins must be told apart', () => {
  const screen = [
    element('button', [0, 1], 'Save draft'),
    element('input', [0, 2], 'Age *'),
    element('text', [0, 3, 4], 'First row'),
    element('button', [0, 3, 5], 'Delete'),
    element('text', [0, 6, 7], 'Second row'),
    element('button', [0, 6, 8], 'Delete'),
  ];
  assert.throws(() => findControl(screen, ['button'], 'Save'), /No button/);
  assert.throws(() => findControl(screen, ['button'], 'Delete'), /2 controls/);
  assert.throws(() => findControl(screen, ['button'], 'Delete', { near: 'Third' }), /not shown/);
  assert.equal(findControl(screen, ['input'], 'Age').id, 2);
  assert.equal(findControl(screen, ['button'], 'Delete', { near: 'Second row' }).id, 8);
});
