import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tellingName } from './overview.js';

const fields = [
  { key: 'village', type: 'select', optionLabels: { kati: 'Kati' } },
  { key: 'head', type: 'text' },
];

test('a record is named by its texts first, then its choices as people read them', () => {
  assert.equal(
    tellingName({ fields }, { village: 'kati', head: 'Awa\nDiallo' }),
    'Awa Diallo · Kati',
  );
  assert.equal(tellingName({ fields }, {}), '');
});

test('a long text is cut between letters, and shows that it was cut', () => {
  assert.equal(tellingName({ fields }, { head: '𞤀'.repeat(40) }), '𞤀'.repeat(40));
  assert.equal(tellingName({ fields }, { head: '𞤀'.repeat(41) }), `${'𞤀'.repeat(39)}…`);
});
