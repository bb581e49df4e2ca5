import { withOptionToggled } from '../../../domain/answers/values';
import { t } from '../../i18n';

const ICONS = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
};

export const choiceIcon = (role, checked) => ICONS[role][checked ? 1 : 0];

export const roleOfChoices = ({ type }) =>
  type === 'multiselect'
    ? { role: 'checkbox', groupRole: 'group' }
    : { role: 'radio', groupRole: 'radiogroup' };

export const yesNoChoices = () => [
  { value: true, label: t('common.yes') },
  { value: false, label: t('common.no') },
];

/** A question's answer once `choice` has been tapped. */
export const afterChoosing = (field, choices, answer, choice) => {
  if (field.type !== 'multiselect') return choice;
  const options = choices.map(({ value }) => value);
  return withOptionToggled({ ...field, options }, answer ?? [], choice);
};
