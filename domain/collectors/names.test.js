import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeatedNames, splitNames } from './names.js';

test('a list gives the same names however it was typed or pasted', () => {
  for (const text of [
    'Awa Diallo\nJean-Luc N’Goma\nمريم حسن',
    '\r\n Awa  Diallo ,\r\n\r\nJean-Luc\u00a0N’Goma;\r\n"مريم حسن"\r\n',
    'Awa Diallo, Jean-Luc N’Goma; مريم حسن,',
    '1. Awa Diallo\n2) Jean-Luc N’Goma\n• مريم حسن',
    'Nom et prénom\nAwa Diallo\nJean-Luc N’Goma\nمريم حسن',
    'No\tFirst name\tLast name\tPhone\n1\tAwa\tDiallo\t+223 70 00 00 00\n2\tJean-Luc\tN’Goma\t\n\t\t\t\n3\tمريم\tحسن',
  ]) {
    assert.deepEqual(splitNames(text), ['Awa Diallo', 'Jean-Luc N’Goma', 'مريم حسن'], text);
  }
});

test('commas and numbers inside a name stay', () => {
  assert.deepEqual(splitNames('Diallo, Awa\nTeam 2 lead'), ['Diallo, Awa', 'Team 2 lead']);
  assert.deepEqual(splitNames('Collector 1\nCollector 2'), ['Collector 1', 'Collector 2']);
  assert.deepEqual(splitNames(' \n12\n'), []);
});

test('a name that two cards would share is found', () => {
  const names = ['Awa', 'Sékou', 'awa', 'Issa'];
  assert.deepEqual(repeatedNames(names, ['SEKOU']), ['Sékou', 'awa']);
});
