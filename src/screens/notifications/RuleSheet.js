import { findRuleProblems, ruleOf, TRIGGERS } from '../../../domain/notifications/rules';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import { problemTexts } from '../../i18n/problemTexts';
import { readTypedNumber } from '../../i18n/readTypedNumber';
import RecipientChoices from './RecipientChoices';
import TemplateField from './TemplateField';

const RuleSheet = ({ rule, onSave, onClose }) => {
  const saved = { ...rule, daysBefore: String(rule.daysBefore ?? '') };
  const { values, changed, typed, picked } = useInputs(saved);
  const { trigger } = values;
  const attempt = useAttempt(async () => {
    const edited = ruleOf({ ...values, daysBefore: readTypedNumber(values.daysBefore).value });
    checkInputs(problemTexts('notifications.problems', findRuleProblems(edited)));
    await onSave(edited);
    onClose();
  });
  const triggers = TRIGGERS.map((value) => ({
    value,
    label: t(`notifications.rules.triggers.${value}`),
  }));

  return (
    <FormSheet title={t('notifications.rules.rule')} {...{ attempt, changed, onClose }}>
      <SelectField
        label={t('notifications.rules.trigger')}
        hint={t(`notifications.rules.hints.${trigger}`)}
        options={triggers}
        {...picked('trigger')}
      />
      {trigger === 'task_due' && (
        <TextField
          label={t('notifications.rules.daysBefore')}
          inputMode='numeric'
          error={attempt.fields.daysBefore}
          {...typed('daysBefore')}
        />
      )}
      <RecipientChoices
        trigger={trigger}
        error={attempt.fields.recipientRoles}
        {...picked('recipientRoles')}
      />
      <TemplateField trigger={trigger} error={attempt.fields.template} {...picked('template')} />
    </FormSheet>
  );
};

export default RuleSheet;
