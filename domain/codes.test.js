import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  CODE_ALPHABET,
  formatSignInCode,
  isSignInCode,
  readCode,
  withCheckCharacter,
} from './codes.js';

const character = fc.constantFrom(...CODE_ALPHABET);
const codes = fc.string({ unit: character, minLength: 9, maxLength: 9 }).map(withCheckCharacter);
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20, numRuns: 500 });

test('a code is the same however it is typed or pasted', () => {
  holds(codes, (code) => {
    const shown = formatSignInCode(code);
    const spellings = [
      shown,
      ` ${shown.toLowerCase().replace('-', ' ')}\n`,
      shown.replace('-', '–').replaceAll('0', 'o').replaceAll('1', 'l'),
      `https://data.example.org/app/code/${shown}`,
      `https://data.example.org/app/code/${shown}/?from=chat`,
    ];
    assert.ok(isSignInCode(code));
    for (const typed of spellings) assert.equal(readCode(typed), code);
  });
});

test('any one wrong or missing character shows', () => {
  holds(codes, fc.nat(9), character, (code, place, other) => {
    const withOther = code.slice(0, place) + other + code.slice(place + 1);
    assert.equal(isSignInCode(withOther), withOther === code);
    assert.equal(isSignInCode(code.slice(0, place) + code.slice(place + 1)), false);
  });
});
