import { Fragment, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NOT_STATED } from '../../../../domain/indicators/breakdowns';
import { partOf } from '../../../../domain/indicators/figures';
import { cellsOf, commentsIn, reportOn } from '../../../../domain/indicators/report';
import { titleOf } from '../../../../domain/reports/order';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import { numberToEdit } from '../../../i18n/numberToEdit';
import { colors, space } from '../../../themes';
import { lateText } from '../explain';
import { labels, spanLabel } from '../labels';
import { RecountBadge, StatusBadge } from '../Standing';
import { GridCell, GridRow } from './Grid';
import TypedCell from './TypedCell';
import useCellEdits from './useCellEdits';

// A breakdown by village may have thousands of groups, which the workbook holds better.
const MAX_PART_ROWS = 200;

/** A target or an actual: an input where it may be typed, and otherwise a way to what is behind it. */
const Value = ({ table, kind, indicator, span, part, row, figure, lateValue }) => {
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
  const late = lateText(indicator, lateValue);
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
          {t('reports.table.now', { value: labels().value(indicator, lateValue) })}
        </Text>
      )}
    </Touchable>
  );
};

const Name = ({ indicator, isUnfolded, onToggle }) => {
  const Whole = onToggle ? Touchable : View;
  const asButton = {
    label: t('reports.table.partsOf', indicator),
    'aria-expanded': isUnfolded,
    onPress: onToggle,
  };
  const unit = labels().unit(indicator);
  return (
    <Whole style={styles.name} {...(onToggle && asButton)}>
      <View style={styles.arrow}>
        {onToggle && <Icon name={isUnfolded ? 'expand-more' : 'chevron-right'} size={20} />}
      </View>
      <Text variant='small' style={styles.words}>
        {titleOf(indicator)}
        {unit ? <Text variant='caption' color='muted'>{` (${unit})`}</Text> : null}
      </Text>
    </Whole>
  );
};

/** One indicator's row of the tracking table, then its comments and, once unfolded, its parts. */
const IndicatorRows = ({ indicator, index, table: shared }) => {
  const { project, allows } = useProject();
  const table = { ...shared, edits: useCellEdits() };
  const { columns, shown, widths, today, range, open } = table;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const report = reportOn(indicator, { project, today, range });
  const cells = cellsOf(indicator, columns, shown);
  const value = (number) => labels().value(indicator, number);
  const parts = labels()
    .breakdowns(indicator, indicator.form, [report.figure, ...cells.map((cell) => cell?.figure)])
    .flatMap(({ key, title, groups }) => groups.map((group) => ({ key, title, ...group })));

  const periodCells = (row, part) =>
    cells.map((cell, at) => {
      const common = { table, indicator, span: cell?.span, row };
      const figure = part ? partOf(indicator, cell?.figure, part.key, part.group) : cell?.figure;
      return (
        <Fragment key={shown[at].to}>
          <GridCell width={widths.number} startsGroup>
            {cell && !part && <Value {...common} kind='target' figure={{ value: cell.target }} />}
          </GridCell>
          <GridCell width={widths.number}>
            {cell && (
              <Value
                {...common}
                kind='actual'
                {...{ part, figure }}
                lateValue={part ? undefined : cell.lateValue}
              />
            )}
          </GridCell>
          <GridCell
            width={widths.percent}
            color='muted'
            text={cell && !part && labels().achieved(cell)}
          >
            {cell && !part && cell.span !== shown[at] && (
              <Text variant='caption' color='muted' style={styles.number}>
                {labels().range(cell.span, indicator).split(' ')[0]}
              </Text>
            )}
          </GridCell>
        </Fragment>
      );
    });
  const toDate = (figure, part) => (
    <GridCell width={widths.number}>
      {report.span && (
        <Value kind='actual' span={report.span} {...{ table, indicator, figure, part }} />
      )}
    </GridCell>
  );

  return (
    <>
      <GridRow>
        <GridCell isFirst width={widths.name}>
          <Name
            {...{ indicator, isUnfolded }}
            onToggle={parts.length > 0 ? () => setIsUnfolded(!isUnfolded) : undefined}
          />
        </GridCell>
        <GridCell width={widths.baseline} text={value(indicator.baseline)} />
        {periodCells(index)}
        <GridCell width={widths.number} startsGroup text={value(indicator.target)} />
        {toDate({ value: report.actual })}
        <GridCell width={widths.percent} text={labels().achieved(report)} />
        <GridCell width={widths.status} startsGroup style={styles.status}>
          {indicator.recount ? (
            <RecountBadge recount={indicator.recount} />
          ) : (
            <StatusBadge progress={report} />
          )}
        </GridCell>
        <GridCell width={widths.comment}>
          {allows('enterIndicatorValue') && (
            <Touchable
              label={t('reports.actionOn', {
                action: t('reports.menu.comment'),
                name: indicator.name,
              })}
              onPress={() => open.comment(indicator)}
              style={[styles.fill, styles.centred]}
            >
              <Icon name='chat-bubble-outline' size={18} color={colors.muted} />
            </Touchable>
          )}
        </GridCell>
      </GridRow>
      {isUnfolded &&
        parts.slice(0, MAX_PART_ROWS).map((part, at) => (
          <GridRow key={`${part.key} ${part.group}`}>
            <GridCell
              isFirst
              width={widths.name}
              color='muted'
              style={styles.part}
              text={t('reports.actionOn', { action: part.title, name: part.label })}
            />
            <GridCell width={widths.baseline} />
            {periodCells(index + (at + 1) / (MAX_PART_ROWS + 1), part)}
            <GridCell width={widths.number} startsGroup />
            {toDate(partOf(indicator, report.figure, part.key, part.group), part)}
            <GridCell width={widths.percent} />
            <GridCell width={widths.status + widths.comment} startsGroup />
          </GridRow>
        ))}
      {[
        ...(isUnfolded && parts.length > MAX_PART_ROWS ? [t('reports.table.morePartsInFile')] : []),
        ...commentsIn(indicator, range)
          .slice(-2)
          .map((comment) => formatFacts(labels().range(comment, indicator), comment.text)),
      ].map((line) => (
        <GridRow key={line}>
          <View role='cell' style={[styles.comment, { maxWidth: widths.inView }]}>
            <Text variant='small' color='muted' style={styles.italic}>
              {line}
            </Text>
          </View>
        </GridRow>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'center' },
  centred: { alignItems: 'center' },
  name: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  arrow: { width: space.xl, paddingLeft: 2 },
  words: { flex: 1 },
  number: { paddingRight: 6, textAlign: 'right', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  status: { paddingLeft: space.sm },
  part: { paddingLeft: space.xxl },
  comment: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.xs,
  },
  italic: { fontStyle: 'italic' },
});

export default memo(IndicatorRows);
