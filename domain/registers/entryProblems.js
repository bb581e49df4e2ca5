import { isValidKey } from '../forms/keys.js';
import { isBlank, isSet } from '../forms/values.js';
import { isPropertyName } from './register.js';

// What keeps a form that saves to a register from being published.

export const ENTRY_FORMULAS = ['idFormula', 'labelFormula', 'createIf', 'updateIf'];

const when = (holds, code, params = {}) => (holds ? [{ code, params }] : []);

/** Problems with a form's `entry`, apart from those inside its formulas. */
export const entryProblems = ({ register, idFormula, labelFormula, createIf, updateIf }) => [
  ...when(!isValidKey(register), 'invalidRegister'),
  ...when(isBlank(idFormula) && (isSet(idFormula) || updateIf), 'entryNotChosen'),
  ...when((!isSet(idFormula) || createIf) && isBlank(labelFormula), 'entryUnlabelled'),
];

/** Problems with where a question, or an item of metadata, is saved. */
export const saveToProblems = (form, { saveTo: property }, isInRows) =>
  form.entry && property
    ? [
        ...when(!isPropertyName(property), 'invalidProperty', { property }),
        ...when(isInRows, 'savedFromRows'),
      ]
    : [];
