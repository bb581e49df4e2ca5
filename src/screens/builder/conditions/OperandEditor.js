import { comparesFields } from '../../../../domain/forms/fieldTypes';
import SelectField from '../../../components/SelectField';
import { t } from '../../../i18n';
import ValueInput from './ValueInput';

const A_VALUE = 'value';

/** What a question is compared with: a value, or the answer to another question of its type. */
const OperandEditor = ({ comparison, item, scope, onChange, style }) => {
  const { op, otherField } = comparison;
  const peers = scope.readable.filter(({ id, type }) => id !== item.id && type === item.type);
  // Two yes/no answers are seldom compared, and offering it would crowd the commonest condition.
  const offersPeers = comparesFields(op) && item.type !== 'yesno' && peers.length > 0;
  return (
    <>
      {(offersPeers || otherField) && (
        <SelectField
          label={t('builder.conditions.compareWith')}
          hideLabel
          options={[
            { value: A_VALUE, label: t('builder.conditions.aValue') },
            ...peers.map(scope.choiceFor),
          ]}
          value={otherField ?? A_VALUE}
          onChange={(chosen) => onChange(chosen === A_VALUE ? {} : { otherField: chosen })}
          style={style}
        />
      )}
      {!otherField && <ValueInput {...{ comparison, item, onChange, style }} />}
    </>
  );
};

export default OperandEditor;
