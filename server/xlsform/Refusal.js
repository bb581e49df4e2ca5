import { inEnglish } from '../../domain/problems.js';
import messages from '../../domain/xlsform/messages.js';

/** Why a workbook cannot be read or written at all. */
export default class Refusal extends Error {
  constructor(code, params = {}, message = inEnglish(messages, { code, params })) {
    super(message);
    Object.assign(this, { code, params });
  }
}
