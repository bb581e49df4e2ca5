import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isEmail, splitEmails } from './emails.js';

test('a list of addresses reads the same however it is separated', () => {
  for (const list of [
    'ana@example.org, ben@example.org',
    ' Ana@Example.org;ben@example.org; ana@example.org ',
    'ana@example.org\r\n\r\nben@example.org\r\n',
    'ana@example.org ben@example.org',
    '"Silva, Ana" <ana@example.org>, Ben Oko <ben@example.org>',
  ]) {
    assert.deepEqual(splitEmails(list), ['ana@example.org', 'ben@example.org']);
  }
});

test('an address has one @ and no spaces or separators', () => {
  assert.ok(isEmail('a.b+c@example.org'));
  for (const text of ['', 'ana', 'ana@', 'a@b@c', 'a b@example.org', 'a@b.org\nBcc: c']) {
    assert.equal(isEmail(text), false);
  }
});
