import { inEnglish } from '../domain/problems.js';

/** A refusal that the caller can act on. `details` joins `code` and `message` in the reply. */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export const malformed = (message, fields) => new ApiError(400, 'malformed', message, { fields });

export const forbidden = () =>
  new ApiError(403, 'forbidden', "You don't have access to this project");

/** A refusal for someone who does have access to the project. `reason` names its cause. */
export const notAllowed = (reason, message) => new ApiError(403, 'forbidden', message, { reason });

/** The refusal for a caller whose `role` in a project, if they have one, does not allow an action. */
export const refusalFor = (role) =>
  role ? notAllowed('role_too_low', 'Your role does not allow this') : forbidden();

export const notYourRecord = () =>
  notAllowed('not_your_record', 'This record belongs to someone else');

export const notFound = (thing = 'record') => new ApiError(404, 'not_found', `No such ${thing}`);

export const conflict = (code, message) => new ApiError(409, code, message);

export const tooLarge = (message) => new ApiError(413, 'too_large', message);

/** A well-formed request that a rule refuses. `field` names the input at fault, if one is. */
export const breaksRule = (code, message, field) =>
  new ApiError(422, code, message, field && { fields: { [field]: message } });

/** A 422 for a domain rule's problems, given as key → `{ code, params }`, with their wording. */
export const hasProblems = (code, messages, problems) => {
  const worded = Object.entries(problems).map(([key, found]) => [key, inEnglish(messages, found)]);
  const fields = Object.fromEntries(worded);
  return new ApiError(422, code, worded[0].join(': '), { fields, problems });
};

/** Refuses with the first of a rule's problems, if it found any. `subject` names their record. */
export const refuseProblems = (code, messages, problems, subject) => {
  const [first] = Object.values(problems);
  if (!first) return;
  const message = [subject, inEnglish(messages, first)].filter(Boolean).join(': ');
  throw Object.assign(hasProblems(code, messages, problems), { message });
};

/** Refuses a whole-document save that did not start from the stored revision. */
export const requireRevision = (given, current) => {
  if (given === current) return;
  throw new ApiError(409, 'stale_revision', 'This has changed since you opened it', {
    revision: current,
  });
};
