import { STAFF_ROLES } from '../roles.js';
import { findTemplateProblem, PLACEHOLDERS } from './templates.js';

export const TRIGGERS = Object.keys(PLACEHOLDERS);
export const MAX_RULES = 50;
const MAX_DAYS_BEFORE = 365;
const MAX_TEMPLATE_LENGTH = 500;

/** A rule's own properties, with the optional ones filled in and the unused ones cleared. */
export const ruleOf = ({ id, trigger, daysBefore, recipientRoles = [], template, enabled }) => ({
  id,
  trigger,
  daysBefore: trigger === 'task_due' ? (daysBefore ?? null) : null,
  recipientRoles: [...new Set(recipientRoles)],
  template: template?.trim() ?? '',
  enabled: enabled ?? true,
});

/** The roles that a rule can add. An indicator concerns no field user. */
export const rolesFor = (trigger) =>
  STAFF_ROLES.filter((role) => role !== 'field' || trigger !== 'indicator_below');

const checkDays = (days) =>
  !(Number.isInteger(days) && days >= 0 && days <= MAX_DAYS_BEFORE) && {
    code: 'daysOutOfRange',
    params: { max: MAX_DAYS_BEFORE },
  };

const checkTemplate = (trigger, template) =>
  template.length > MAX_TEMPLATE_LENGTH
    ? { code: 'templateTooLong', params: { max: MAX_TEMPLATE_LENGTH } }
    : findTemplateProblem(trigger, template);

/** What is wrong with a rule, by property. */
export const findRuleProblems = ({ trigger, daysBefore, recipientRoles, template }) => {
  if (!TRIGGERS.includes(trigger)) {
    return { trigger: { code: 'unknownTrigger', params: { choices: TRIGGERS.join(', ') } } };
  }
  const reachesNobody =
    trigger === 'indicator_below' &&
    !rolesFor(trigger).some((role) => recipientRoles.includes(role));
  const problems = {
    daysBefore: trigger === 'task_due' && checkDays(daysBefore),
    recipientRoles: reachesNobody && { code: 'recipientsRequired' },
    template: checkTemplate(trigger, template),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
};

/** What is wrong with a project's rules, by paths such as `rules.0.template`. */
export const findRuleListProblems = (rules) => {
  if (rules.length > MAX_RULES) {
    return { rules: { code: 'tooManyRules', params: { max: MAX_RULES } } };
  }
  return Object.fromEntries(
    rules.flatMap((rule, index) => {
      const isRepeat = rules.findIndex(({ id }) => id === rule.id) < index;
      const problems = {
        ...(isRepeat && { id: { code: 'repeatedId' } }),
        ...findRuleProblems(rule),
      };
      return Object.entries(problems).map(([key, problem]) => [`rules.${index}.${key}`, problem]);
    }),
  );
};

/** The rules of one trigger that are switched on. */
export const activeRules = (rules, trigger) =>
  rules.filter((rule) => rule.enabled && rule.trigger === trigger);
