import { can } from '../roles.js';

/** Whether someone hears of this trigger whatever the rules say. */
const isAlwaysTold = (trigger, { role }, isConcerned, hasOfficer) => {
  if (trigger !== 'submission_received') return isConcerned;
  return !isConcerned && (hasOfficer ? role === 'officer' : can(role, 'review'));
};

/** "Field" means only the field user concerned, and is the only way to hear of one's own record. */
const isAddedBy = ({ trigger, recipientRoles }, { role }, isConcerned) =>
  recipientRoles.includes(role) &&
  (role === 'field' ? isConcerned : !(isConcerned && trigger === 'submission_received'));

/**
 * Who hears of an event, once each, as `{ userId, rule }`. `people` are the project's
 * `{ userId, role }`, `rules` the trigger's active ones, and `concernedId` the assignee or author.
 * A person's `rule` gives their wording: the first that adds them, or else the first of all.
 */
export const recipientsOf = (trigger, { people, rules, concernedId }) => {
  const hasOfficer = people.some(({ role }) => role === 'officer');
  return people.flatMap((person) => {
    const isConcerned = person.userId === concernedId;
    const rule = rules.find((candidate) => isAddedBy(candidate, person, isConcerned));
    const isTold = rule || isAlwaysTold(trigger, person, isConcerned, hasOfficer);
    return isTold ? [{ userId: person.userId, rule: rule ?? rules[0] }] : [];
  });
};
