import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { listAnswers, pathText } from '../../domain/answers/paths.js';
import { validateAnswers } from '../../domain/engine/index.js';
import { findFormProblems } from '../../domain/forms/findFormProblems.js';
import {
  answersTo,
  BASE_FIELDS,
  formulasOver,
  smallForm,
  smallFormAnswers,
} from '../support/randomFormulas.js';
import { fillInOdk, loadInOdk, readFromOdk } from './odk.js';
import { xformOf } from './xform.js';

// ODK's engine counts days from midnight in the machine's zone, where ours always gives whole days.
process.env.TZ = 'UTC';

const SEED = Number(process.env.SEED ?? 17);
const RUNS = Number(process.env.RUNS ?? 1);

/** ODK's engine stores "NaN" where we store no answer, and writes large numbers with an exponent. */
const comparable = (entries) =>
  Object.fromEntries(
    entries
      .filter(([, text]) => !/^(NaN|-?Infinity)$/.test(text))
      .map(([path, text]) => [
        path,
        /^-?[\d.]{15,}|\de[-+]/.test(text) ? Number(text).toPrecision(12) : text,
      ]),
  );

const agreeOn = (form, open, given) => {
  const record = open();
  fillInOdk(record, given);
  const theirs = readFromOdk(record);
  const ours = validateAnswers(form, given, { capturedAt: '2025-03-01T10:00:00Z' });
  const stored = listAnswers(form, ours.answers).map(({ path, value }) => [
    pathText(path),
    [value].flat().join(' '),
  ]);
  const [here, there] = [stored, Object.entries(theirs.values)].map(comparable);
  const differences = Object.keys({ ...here, ...there })
    .filter((path) => here[path] !== there[path])
    .map((path) => [
      path,
      here[path],
      there[path],
      form.fields.find(({ key }) => path.split('/').at(-1) === key),
    ]);
  assert.deepEqual(
    differences,
    [],
    [given, ...differences].map((line) => JSON.stringify(line)).join('\n'),
  );
  assert.deepEqual(Object.keys(ours.problems), theirs.invalid);
};

test("random formulas give what they give in ODK's engine", async () => {
  const { number, text, test: yesno } = formulasOver({ numbers: ['a', 'b'], texts: ['name'] });
  for (let seed = SEED; seed < SEED + 3 * RUNS; seed += 1) {
    const formulas = fc.sample(fc.oneof(number, text, yesno), { seed, numRuns: 100 });
    const calculations = formulas.map((formula, index) => ({
      key: `f${index}`,
      type: 'calculated',
      formula,
    }));
    const form = { fields: [...BASE_FIELDS, ...calculations] };
    const open = await loadInOdk(xformOf(form));
    fc.sample(answersTo(BASE_FIELDS), { seed, numRuns: 5 }).forEach((given) =>
      agreeOn(form, open, given),
    );
  }
});

test("random small forms store and refuse what they do in ODK's engine", async () => {
  for (const [index, form] of fc.sample(smallForm, { seed: SEED, numRuns: 30 * RUNS }).entries()) {
    assert.deepEqual(findFormProblems(form), []);
    const open = await loadInOdk(xformOf(form));
    fc.sample(smallFormAnswers, { seed: SEED + index, numRuns: 3 }).forEach((given) =>
      agreeOn(form, open, given),
    );
  }
});
