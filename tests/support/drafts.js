import { validateAnswers } from '../../domain/engine/index.js';
import { openDraft } from '../../domain/forms/editing/openDraft.js';
import { toForm } from '../../domain/forms/editing/toForm.js';
import { findFormProblems } from '../../domain/forms/findFormProblems.js';

/** A field that is labelled with its key. */
export const field = (key, type, settings) => ({ key, label: key, type, ...settings });

export const open = (fields, rest) => openDraft({ name: 'Survey', fields, ...rest });

export const idOf = (draft, key) => draft.items.find((item) => item.key === key).id;

export const fieldOf = (draft, key) => toForm(draft).fields.find((one) => one.key === key);

export const codesOf = (draft) => findFormProblems(toForm(draft)).map(({ code }) => code);

/** What the server would store for these answers, given on 1 March 2027. */
export const storedFor = (draft, answers) =>
  validateAnswers(toForm(draft), answers, { capturedAt: '2027-03-01T00:30:00+05:30' }).answers;
