import { StyleSheet } from 'react-native';
import { NOT_STATED } from '../../../../domain/indicators/breakdowns';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import { numberToEdit } from '../../../i18n/numberToEdit';
import { labels, spanLabel } from '../labels';
import TypedCell from './TypedCell';

/** A target or an actual: an input where it may be typed, and otherwise a way to what is behind it. */
const ValueCell = ({ table, kind, indicator, span, part, row, figure, lateValue }) => {
  const { mayType, saveTyped } = table.edits;
  const { value, entry, unsent } = figure ?? {};
  const shown = typeof value === 'number' ? labels().value(indicator, value) : '';
  const name = [indicator.name, part?.label].filter(Boolean).join(', ');
  const label = t(`reports.table.${kind}Of`, { name, period: spanLabel(indicator, span) });
  const cell = { kind, indicator, span, part };
  if (row !== undefined && mayType(kind, indicator, span) && part?.group !== NOT_STATED) {
    const numbers = entry?.bottom ? [entry.top, entry.bottom] : [value];
    return (
      <TypedCell
        {...{ label, shown, unsent }}
        toEdit={numbers.map(numberToEdit).join('/')}
        place={{ column: `${kind} ${span.to}`, row }}
        inputs={table.inputs}
        onSave={(text) => saveTyped(cell, text)}
        onPaste={part ? undefined : (text) => table.onPaste({ ...cell, text })}
      />
    );
  }
  const late =
    lateValue !== undefined &&
    t('reports.table.now', { value: labels().value(indicator, lateValue) });
  if (!shown && !late) return null;
  const text = (
    <Text
      variant='small'
      color={part ? 'muted' : 'ink'}
      style={[styles.number, kind === 'actual' && !part && styles.bold]}
    >
      {shown || '–'}
    </Text>
  );
  if (kind === 'target') return text;
  return (
    <Touchable
      label={formatFacts(label, shown, late)}
      onPress={() => table.open.figure(indicator, span)}
      style={styles.fill}
    >
      {text}
      {late && (
        <Text variant='caption' color='warning' style={styles.number}>
          {late}
        </Text>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'center' },
  number: { paddingRight: 6, textAlign: 'right', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
});

export default ValueCell;
