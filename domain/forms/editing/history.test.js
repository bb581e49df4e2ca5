import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { editedForm, applyEdit, randomEdits } from '../../../tests/support/randomEdits.js';
import { CAPTURED_AT, randomFormWithAnswers } from '../../../tests/support/randomForms.js';
import { validateAnswers } from '../../engine/index.js';
import { diffVersions } from '../diffVersions.js';
import { findDraftProblem } from '../findDraftProblem.js';
import { findFormProblems } from '../findFormProblems.js';
import { record, redo, startHistory, undo } from './history.js';
import { openDraft } from './openDraft.js';
import { applyPatch, patchBetween, textOfContent } from './patches.js';
import { toForm } from './toForm.js';

const RUNS = { seed: 3, numRuns: 200 };
const outcomeOf = (form, answers) => validateAnswers(form, answers, { capturedAt: CAPTURED_AT });

test('keystrokes in one input are one step, and a new edit drops what could be redone', () => {
  const typed = ['a', 'ag', 'age'].reduce((all, text) => record(all, text, 'x'), startHistory(''));
  assert.equal(undo(typed).present, '');
  assert.equal(undo(record(redo(undo(typed)), 'ages', 'x')).present, 'age');
  assert.deepEqual(record(undo(typed), 'sex').future, []);
});

test('any edits followed by as many undos restore the form, and as many redos the edits', () => {
  fc.assert(
    fc.property(randomFormWithAnswers(), randomEdits, ({ form }, edits) => {
      const start = startHistory(openDraft(form));
      const before = structuredClone(start.present);
      const edited = edits.reduce((all, edit) => record(all, applyEdit(all.present, edit)), start);
      const undone = edits.reduce(undo, edited);
      assert.deepEqual(undone.present, before);
      assert.deepEqual(edits.reduce(redo, undone).present, edited.present);
    }),
    RUNS,
  );
});

test('opening and saving a form changes nothing about the answers it accepts', () => {
  fc.assert(
    fc.property(randomFormWithAnswers(), ({ form, answerSets: [answers] }) => {
      assert.deepEqual(outcomeOf(toForm(openDraft(form)), answers), outcomeOf(form, answers));
    }),
    RUNS,
  );
});

test('any edited form can be stored, keeps its sections whole and reopens unchanged', () => {
  fc.assert(
    fc.property(editedForm, ({ form }) => {
      assert.equal(findDraftProblem(form), null);
      const codes = findFormProblems(form).map(({ code }) => code);
      assert.ok(!codes.includes('sectionSplit') && !codes.includes('unknownSection'));
      if (codes.length > 0) return;
      assert.deepEqual(toForm(openDraft(form)), form);
      assert.deepEqual(diffVersions(form, form), []);
    }),
    RUNS,
  );
});

test('any edited form that passes the publish checks validates any answers', () => {
  fc.assert(
    fc.property(editedForm, ({ form, answers }) => {
      fc.pre(findFormProblems(form).length === 0);
      const keys = form.fields.map(({ key }) => key);
      assert.ok(Object.keys(outcomeOf(form, answers).answers).every((key) => keys.includes(key)));
    }),
    RUNS,
  );
});

test('the patch of any edits, once stored, turns the saved form into the edited one', () => {
  const stored = (value) => JSON.parse(JSON.stringify(value));
  fc.assert(
    fc.property(editedForm, randomEdits, ({ form }, edits) => {
      const edited = toForm(edits.reduce(applyEdit, openDraft(form)));
      const patched = applyPatch(stored(form), stored(patchBetween(form, edited)));
      assert.equal(textOfContent(patched), textOfContent(edited));
    }),
    RUNS,
  );
});
