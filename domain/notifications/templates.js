/** The placeholders that a message may use, by trigger. */
export const PLACEHOLDERS = {
  task_due: ['task', 'assignee', 'dueDate', 'daysLeft', 'project'],
  indicator_below: ['indicator', 'value', 'threshold', 'unit', 'period', 'project'],
  submission_received: ['form', 'submitter', 'project'],
  submission_rejected: ['form', 'submitter', 'reviewer', 'reason', 'project'],
};

// Other tools double the braces, so people do too.
const PLACEHOLDER = /\{\{?([^{}]*)\}\}?/g;

const fold = (name) => name.toLowerCase().replace(/[\s_-]/g, '');

const nameAmong = (names, typed) => names.find((name) => fold(name) === fold(typed));

/** The first placeholder that the trigger does not have, or the first brace without its pair. */
export const findTemplateProblem = (trigger, template) => {
  const names = PLACEHOLDERS[trigger];
  const unknown = [...template.matchAll(PLACEHOLDER)].find(([, typed]) => !nameAmong(names, typed));
  if (unknown) {
    const choices = names.map((name) => `{${name}}`).join(', ');
    return { code: 'unknownPlaceholder', params: { placeholder: unknown[0], choices } };
  }
  return /[{}]/.test(template.replace(PLACEHOLDER, '')) ? { code: 'unpairedBrace' } : undefined;
};

/** Fills a checked template in one pass, so that braces in a value stay as they were typed. */
export const fillTemplate = (template, values) =>
  template.replace(PLACEHOLDER, (_, typed) => values[nameAmong(Object.keys(values), typed)]);
