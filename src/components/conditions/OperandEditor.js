import { useMemo } from 'react';
import { comparesFields } from '../../../domain/forms/fieldTypes';
import { answerTypeOf } from '../../../domain/forms/resultType';
import { t } from '../../i18n';
import SelectField from '../SelectField';
import ValueInput from './ValueInput';
import { pickerOption } from './wording';

// No key has a space.
const A_VALUE = 'a value';

/** What a question, or a number of rows, is compared with: a value, or another answer of that `type`. */
const OperandEditor = ({ comparison, node, type, scope, onChange, style }) => {
  const { value, otherField, ...subject } = comparison;
  const { form, questions } = scope;
  const peers = useMemo(
    () =>
      questions
        .filter((other) => other !== node && answerTypeOf(form, other.field) === type)
        .map(pickerOption),
    [form, questions, node, type],
  );
  // Two yes/no answers are seldom compared, and offering it would crowd the commonest condition.
  const offersPeers = comparesFields(subject.op) && type !== 'yesno' && peers.length > 0;
  return (
    <>
      {(offersPeers || otherField !== undefined) && (
        <SelectField
          label={t('builder.conditions.compareWith')}
          hideLabel
          options={[{ value: A_VALUE, label: t('builder.conditions.aValue') }, ...peers]}
          value={otherField ?? A_VALUE}
          onChange={(chosen) =>
            onChange(chosen === A_VALUE ? subject : { ...subject, otherField: chosen })
          }
          style={style}
        />
      )}
      {!otherField && (
        <ValueInput
          label={t('builder.conditions.value')}
          hideLabel
          field={node.field}
          {...{ form, type, value, style }}
          onChange={(next, isTyping) =>
            onChange(next === undefined ? subject : { ...subject, value: next }, isTyping)
          }
        />
      )}
    </>
  );
};

export default OperandEditor;
