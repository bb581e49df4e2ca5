import assert from 'node:assert/strict';
import { applyLanguage } from '.';
import { answerProblemText } from './answerProblemText';
import { formatFacts } from './format';

test('a right-to-left name is isolated from the facts around it, and others are left alone', () => {
  assert.equal(formatFacts('09:22', 'Aïcha', undefined, 'Puits'), '09:22 · Aïcha · Puits');
  assert.equal(formatFacts('09:22', 'عائشة', 'Puits'), '09:22 · \u200E\u2068عائشة\u2069 · Puits');
});

test('a fraction has the decimal mark of the language, since French reads 1.234 as a thousand', () => {
  const doubt = { code: 'ambiguousNumber', params: { whole: 1234, decimal: 1.234 } };
  applyLanguage('fr');
  assert.match(answerProblemText(doubt), /1234 ou 1,234/);
  applyLanguage('en');
  assert.match(answerProblemText(doubt), /1234 or 1\.234/);
});
