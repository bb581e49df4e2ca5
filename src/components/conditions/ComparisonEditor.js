import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import {
  firstComparisonOn,
  takesOperand,
  unwrapNot,
  withOp,
} from '../../../domain/forms/editing/comparisons';
import { scopeIn } from '../../../domain/forms/editing/scope';
import { OPS_FOR_TYPE, ROW_OPS } from '../../../domain/forms/fieldTypes';
import { outlineOf } from '../../../domain/forms/outline';
import { answerTypeOf } from '../../../domain/forms/resultType';
import { oncePerObject } from '../../../domain/memoize';
import { t } from '../../i18n';
import Button from '../Button';
import FormulaBox from '../formulas/FormulaBox';
import IconButton from '../IconButton';
import Inline from '../Inline';
import SelectField from '../SelectField';
import Stack from '../Stack';
import { opName } from './describeCondition';
import OperandEditor from './OperandEditor';
import { pickerOption } from './wording';

// No key has a space.
const A_FORMULA = 'a formula';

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

const rowOpChoices = () => [
  ...Object.entries({ any: 'any', all: 'all', '!any': 'none' }).map(([value, name]) => ({
    value,
    label: t(`builder.conditions.rowOps.${name}`),
  })),
  ...ROW_OPS.filter(takesOperand).map((op) => ({
    value: op,
    label: t('builder.conditions.rowOps.count', { words: opName(op) }),
  })),
];

const subjectsIn = oncePerObject(({ questions, repeats }) =>
  [...questions, ...repeats].map(pickerOption),
);

/** A question that has moved out of reach stays in view, beside the problem that it causes. */
const subjectsFor = (scope, node) => [
  ...(!node || subjectsIn(scope).some(({ value }) => value === node.key)
    ? []
    : [pickerOption(node)]),
  ...subjectsIn(scope),
  { value: A_FORMULA, label: t('builder.conditions.aFormula') },
];

/** Which of a repeat's rows a test counts. */
const RowFilter = ({ test: { where, ...test }, scope: outer, path, Group, onChange }) => {
  const scope = useMemo(
    () => scopeIn(outer.form, { ...outer.place, repeat: test.rows }),
    [outer, test.rows],
  );
  const update = (next, input) => onChange(next ? { ...test, where: next } : test, input);
  return where ? (
    <Group condition={where} scope={scope} path={path} onChange={update} />
  ) : (
    <Button
      kind='plain'
      compact
      icon='filter-list'
      title={t('builder.conditions.onlyRows')}
      onPress={() => update(firstComparisonOn(scope.form, scope.questions[0]))}
    />
  );
};

/**
 * One test, as pickers in the order of its sentence: a question or a repeat's rows, the op and the
 * operand. Or else a formula. `Group` edits the condition that picks the rows.
 */
const ComparisonEditor = ({ condition, scope, path, Group, onChange }) => {
  const { form } = scope;
  const { inner, negated } = unwrapNot(condition);
  const { nodeOf } = outlineOf(form);
  const node = (inner.field || inner.rows) && nodeOf(inner.field || inner.rows);
  const type = node?.field ? answerTypeOf(form, node.field) : 'number';
  const number = path.join('.');
  const opValue = negated ? `!${inner.op}` : inner.op;
  const update = (test, input, isNegated = negated) =>
    onChange(isNegated ? { not: test } : test, input);

  return (
    <Stack gap='sm' role='group' aria-label={t('builder.conditions.numbered', { number })}>
      <Inline gap='xs'>
        <SelectField
          label={t('builder.conditions.question')}
          hideLabel
          options={subjectsFor(scope, node)}
          value={'formula' in inner ? A_FORMULA : node?.key}
          onChange={(key) =>
            onChange(key === A_FORMULA ? { formula: '' } : firstComparisonOn(form, nodeOf(key)))
          }
          style={styles.question}
        />
        <IconButton
          icon='close'
          label={t('builder.conditions.remove', { number })}
          onPress={() => onChange(undefined)}
        />
      </Inline>
      {'formula' in inner && (
        <FormulaBox
          form={form}
          owner={scope.place.owner}
          isCondition
          value={inner.formula}
          onChange={(formula) => update({ formula }, number)}
        />
      )}
      {node ? (
        <Inline wrap style={styles.rest}>
          <SelectField
            label={t('builder.conditions.op')}
            hideLabel
            options={node.field ? opChoicesFor(type, opValue) : rowOpChoices()}
            value={opValue}
            onChange={(op) =>
              update(withOp(inner, op.replace('!', '')), undefined, op.startsWith('!'))
            }
            style={styles.share}
          />
          {takesOperand(inner.op) && (
            <OperandEditor
              comparison={inner}
              {...{ node, type, scope }}
              onChange={(test, isTyping) => update(test, isTyping && number)}
              style={[styles.share, type === 'date' && styles.date]}
            />
          )}
        </Inline>
      ) : null}
      {node?.isRepeat && <RowFilter test={inner} {...{ scope, path, Group }} onChange={update} />}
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
