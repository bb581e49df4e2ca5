import { isQuestion } from '../../../domain/forms/editing/items';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';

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
};

export const typeName = (type) => t(`builder.types.${type}`);

/** What to call a question or section, which may not have its label yet. */
export const nameOf = (item) =>
  item.label.trim() || t(isQuestion(item) ? 'builder.untitledQuestion' : 'builder.untitledSection');

export const optionName = ({ label, value }) => label.trim() || value || t('builder.options.blank');

/** The number of each question by id, counted through the whole form. */
export const numberQuestions = (items) =>
  new Map(items.filter(isQuestion).map(({ id }, index) => [id, index + 1]));

export const numberedName = (item, number) =>
  number ? `${number}. ${nameOf(item)}` : nameOf(item);

export const problemText = ({ code, params }) =>
  t(`builder.problems.${code}`, {
    ...params,
    type: params?.type && typeName(params.type),
    limit: params?.limit && formatNumber(params.limit),
  });
