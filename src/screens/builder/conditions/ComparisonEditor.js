import { StyleSheet } from 'react-native';
import { firstComparisonOn, unwrapNot, withOp } from '../../../../domain/forms/editing/comparisons';
import { OPS_FOR_TYPE } from '../../../../domain/forms/fieldTypes';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import { t } from '../../../i18n';
import { opName } from './describeCondition';
import OperandEditor from './OperandEditor';

// "Not" around the other ops says little that their opposites do not.
const WORTH_NEGATING = ['eq', 'has', 'answered'];

const opChoicesFor = (type, current) => {
  const ops = OPS_FOR_TYPE[type];
  const negatable = ops.filter((op) => WORTH_NEGATING.includes(op) || `!${op}` === current);
  return [
    ...ops.map((op) => ({ value: op, label: opName(op, false, type) })),
    ...negatable.map((op) => ({ value: `!${op}`, label: opName(op, true, type) })),
  ];
};

/** One comparison, as pickers in the order of its sentence: question, op and operand. */
const ComparisonEditor = ({ condition, scope, path, onChange }) => {
  const { inner, negated } = unwrapNot(condition);
  const item = scope.itemsById.get(inner.field);
  const number = path.join('.');
  const opValue = negated ? `!${inner.op}` : inner.op;
  const wrapped = (comparison, isNegated) => (isNegated ? { not: comparison } : comparison);
  // A question that has moved below stays in view, beside the problem that it causes.
  const questions =
    !item || scope.readable.includes(item) ? scope.readable : [item, ...scope.readable];

  return (
    <Stack gap='sm' role='group' aria-label={t('builder.conditions.numbered', { number })}>
      <Inline gap='xs'>
        <SelectField
          label={t('builder.conditions.question')}
          hideLabel
          options={questions.map(scope.choiceFor)}
          value={inner.field}
          onChange={(id) => onChange(firstComparisonOn(scope.itemsById.get(id)))}
          style={styles.question}
        />
        <IconButton
          icon='close'
          label={t('builder.conditions.remove', { number })}
          onPress={() => onChange(undefined)}
        />
      </Inline>
      {item && (
        <Inline wrap style={styles.rest}>
          <SelectField
            label={t('builder.conditions.op')}
            hideLabel
            options={opChoicesFor(item.type, opValue)}
            value={opValue}
            onChange={(op) =>
              onChange(wrapped(withOp(inner, op.replace('!', ''), item), op.startsWith('!')))
            }
            style={styles.share}
          />
          {inner.op !== 'answered' && (
            <OperandEditor
              comparison={inner}
              {...{ item, scope }}
              onChange={(operand, isTyping) =>
                onChange(
                  wrapped({ field: item.id, op: inner.op, ...operand }, negated),
                  isTyping && number,
                )
              }
              style={[styles.share, item.type === 'date' && styles.date]}
            />
          )}
        </Inline>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  question: { flex: 1 },
  rest: { alignItems: 'flex-start' },
  share: { flexGrow: 1, flexBasis: 150 },
  date: { flexBasis: 190 },
});

export default ComparisonEditor;
