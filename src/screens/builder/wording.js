import { FORM_SETTINGS, isQuestion } from '../../../domain/forms/editing/items';
import { asWritten } from '../../../domain/forms/editing/links';
import { plainTextIn } from '../../../domain/forms/texts';
import { oncePerObject } from '../../../domain/memoize';
import { t } from '../../i18n';

export const TYPE_ICONS = {
  text: 'short-text',
  number: 'tag',
  select: 'radio-button-checked',
  multiselect: 'check-box',
  yesno: 'rule',
  date: 'event',
  gps: 'place',
  photo: 'photo-camera',
  note: 'info-outline',
  calculated: 'calculate',
  time: 'schedule',
  datetime: 'event',
};

/** The types that are offered side by side. The two with a time are kinds of Date there. */
export const MAIN_TYPES = Object.keys(TYPE_ICONS).filter((type) => !type.endsWith('time'));

export const typeName = (type) => t(`builder.types.${type}`);

/** What to call a question or section, which may not have its label yet. */
export const nameOf = oncePerObject(
  (item) =>
    plainTextIn({ label: asWritten(item.label), richText: item.richText }, 'label').trim() ||
    ((item.unlabelled || item.type === 'calculated') && item.key) ||
    t(isQuestion(item) ? 'builder.untitledQuestion' : 'builder.untitledSection'),
);

export const optionName = ({ label, value }) =>
  asWritten(label).trim() || value || t('builder.options.blank');

/** The number of each question by id, counted through the whole form. */
export const numberQuestions = (items) =>
  new Map(items.filter(isQuestion).map(({ id }, index) => [id, index + 1]));

export const numberedName = (item, number) =>
  number ? `${number}. ${nameOf(item)}` : nameOf(item);

const ITEMS_NAMED = 10;

/** Some of a draft's `items`, one to a line. */
export const listItemNames = (items, some) => {
  const numbers = numberQuestions(items);
  const names = some
    .slice(0, ITEMS_NAMED)
    .map((item) =>
      item === FORM_SETTINGS
        ? t('builder.formSettings.title')
        : numberedName(item, numbers.get(item.id)),
    );
  return [
    ...names,
    ...(some.length > ITEMS_NAMED
      ? [t('builder.andMore', { count: some.length - ITEMS_NAMED })]
      : []),
  ].join('\n');
};

/** A picker's options, whose labels are the builder's texts under `group`. */
export const wordedOptions = (group, values) =>
  values.map((value) => ({ value, label: t(`builder.${group}.${value}`) }));
