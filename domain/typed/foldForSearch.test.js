import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldForSearch } from './foldForSearch.js';

test('case, accents, hyphens and special letters do not matter', () => {
  [
    ['São Tomé', 'sao tome'],
    ['  Bobo-Dioulasso ', 'bobo dioulasso'],
    ['N’Djaména', "n'djamena"],
    ['Ɗan Ƙasa', 'dan kasa'],
    ['İSTANBUL', 'istanbul'],
    ['Đà Nẵng', 'da nang'],
    ['أَحْمَد', 'احمد'],
    ['Ward ١٢', 'ward 12'],
  ].forEach(([written, typed]) => assert.equal(foldForSearch(written), foldForSearch(typed)));
});

test('vowel signs that make a different word are kept', () => {
  assert.notEqual(foldForSearch('किला'), foldForSearch('कुला'));
});
