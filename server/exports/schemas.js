import * as is from '../http/schemas.js';
import { filters } from '../submissions/schemas.js';

const { formId, ...withinForm } = filters;

/** The filters within one form, and how its cells and headings are worded. */
export const exportChoices = {
  ...withinForm,
  labels: { ...is.flag, description: 'Labels in place of codes' },
  headings: { ...is.oneOf(['keys', 'labels']), description: 'What heads the columns of answers' },
};

export const personal = { ...is.flag, description: 'Include personal answers' };
