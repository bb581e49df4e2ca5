import { fillTemplate, PLACEHOLDERS } from '../../../domain/notifications/templates';
import { wordingKeyOf } from '../../../domain/notifications/wording';
import { t } from '../../i18n';
import { formatDate, formatNumber } from '../../i18n/format';
import { labels } from '../reports/labels';

const MAX_COUNT_SHOWN = 99;
// Enough that a value just under its threshold does not round up to it.
const DECIMALS = 4;

export const ICONS = {
  task_assigned: 'assignment-ind',
  task_due: 'event',
  task_overdue: 'event-busy',
  indicator_below: 'trending-down',
  submission_received: 'move-to-inbox',
  submission_rejected: 'assignment-return',
};

const FORMATS = {
  dueDate: ({ dueDate }) => formatDate(dueDate),
  value: ({ value }) => formatNumber(value, DECIMALS),
  threshold: ({ threshold }) => formatNumber(threshold, DECIMALS),
  period: (details) => labels().period(details, details.periodStart),
};

export const defaultTemplate = (trigger) => t(`notifications.wording.${trigger}.body`);

/** A rule's message, with each placeholder named as on the button that adds it. */
export const wordRule = ({ trigger, template }) => {
  const names = PLACEHOLDERS[trigger].map((name) => [
    name,
    `[${t(`notifications.placeholders.${name}`)}]`,
  ]);
  return fillTemplate(template || defaultTemplate(trigger), Object.fromEntries(names));
};

/** A notification in the reader's language. A rule's own message stays as it was written. */
export const wordItem = ({ trigger, count, template, details }) => {
  const key = wordingKeyOf({ trigger, count });
  const values = Object.fromEntries(
    Object.entries(details).map(([name, value]) => [name, FORMATS[name]?.(details) ?? value]),
  );
  return {
    title: fillTemplate(t(`notifications.wording.${key}.title`), {
      count: formatNumber(count ?? 1),
    }),
    body: fillTemplate(template ?? defaultTemplate(key), values),
  };
};

export const countLabel = (count) => (count > MAX_COUNT_SHOWN ? `${MAX_COUNT_SHOWN}+` : `${count}`);
