import formMessages from '../../domain/forms/messages.js';
import { inEnglish } from '../../domain/problems.js';
import messages from '../../domain/xlsform/messages.js';

const WORDING = { ...formMessages, ...messages };

/** The English for a workbook's own problem, or for one that any form can have. */
export const reasonFor = (problem) => inEnglish(WORDING, problem);

/** Why a workbook or a table cannot be read or written at all. */
export default class Refusal extends Error {
  constructor(code, params = {}) {
    super(reasonFor({ code, params }));
    Object.assign(this, { code, params });
  }
}
