import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { isQuestion } from '../../../../domain/forms/editing/items';
import { openDraft } from '../../../../domain/forms/editing/openDraft';
import { BOUNDS_FOR_TYPE, hasOptions } from '../../../../domain/forms/fieldTypes';
import { isSet } from '../../../../domain/forms/values';
import RowList from '../../../components/RowList';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import { describeCondition } from '../conditions/describeCondition';
import { numberedName, numberQuestions, optionName, typeName } from '../wording';

const OPTIONS_NAMED = 30;

const line = (name, value) => t('builder.history.setting', { name, value });

const boundLine = (item, name) => {
  const bounds = BOUNDS_FOR_TYPE[item.type];
  if (!bounds || !isSet(item[name])) return false;
  if (item[name] === 'today') return t(`builder.bounds.today.${name}`);
  return line(t(`builder.bounds.${bounds}.${name}`), item[name]);
};

const optionsLine = ({ options }) => {
  const names = options.slice(0, OPTIONS_NAMED).map((row) => {
    const remarks = [
      row.value !== row.label && row.value,
      row.exclusive && t('builder.options.isExclusive'),
    ].filter(Boolean);
    return remarks.length > 0 ? `${optionName(row)} (${remarks.join(', ')})` : optionName(row);
  });
  const more = options.length > OPTIONS_NAMED ? '…' : '';
  return line(`${t('builder.options.title')} (${options.length})`, names.join(', ') + more);
};

const questionLines = (item, sentence) => [
  [
    typeName(item.type),
    item.key,
    item.required && t('builder.required'),
    item.integer && t('builder.integer'),
  ]
    .filter(Boolean)
    .join(' · '),
  item.hint && line(t('builder.hint'), item.hint),
  hasOptions(item) && optionsLine(item),
  boundLine(item, 'min'),
  boundLine(item, 'max'),
  ...item.specialValues.map(({ value, label }) => `${value} = ${label}`),
  ...item.checks.map(({ rule, message }) => `${sentence('acceptWhen', rule)} — ${message}`),
];

/** A form's sections and questions with all their settings, as text. */
const QuestionSummaries = ({ form }) => {
  const { items } = useMemo(() => openDraft(form), [form]);
  const itemsById = useMemo(() => new Map(items.map((item) => [item.id, item])), [items]);
  const numbers = useMemo(() => numberQuestions(items), [items]);
  const sentence = (kind, condition) =>
    t(`builder.conditions.${kind}`, { text: describeCondition(condition, itemsById) });

  const renderRow = (item) => {
    const lines = [
      ...(isQuestion(item) ? questionLines(item, sentence) : []),
      item.showIf && sentence('showWhen', item.showIf),
    ].filter(Boolean);
    return (
      <Stack gap='xs' style={[styles.row, !isQuestion(item) && styles.heading]}>
        <Text variant={isQuestion(item) ? 'strong' : 'heading'} style={styles.text}>
          {numberedName(item, numbers.get(item.id))}
        </Text>
        {lines.length > 0 && (
          <Text variant='small' color='muted'>
            {lines.join('\n')}
          </Text>
        )}
      </Stack>
    );
  };
  return <RowList items={items} renderRow={renderRow} tabIndex={0} />;
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  heading: { backgroundColor: colors.card },
  text: { textAlign: 'left' },
});

export default QuestionSummaries;
