import { Fragment, memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { partOf } from '../../../../domain/indicators/figures';
import { cellsOf, commentsIn, reportOn } from '../../../../domain/indicators/report';
import { titleOf } from '../../../../domain/reports/order';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import { colors, space } from '../../../themes';
import { labels } from '../labels';
import { RecountBadge, StatusBadge } from '../Standing';
import { GridBand, GridCell, GridRow } from './Grid';
import useCellEdits from './useCellEdits';
import ValueCell from './ValueCell';

// A breakdown by village may have thousands of groups, which the workbook holds better.
const MAX_PART_ROWS = 200;

const Name = ({ indicator, isUnfolded, onToggle }) => {
  const Whole = onToggle ? Touchable : View;
  const unit = labels().unit(indicator) && ` (${indicator.unit})`;
  const asButton = {
    label: t('reports.table.partsOf', { name: titleOf(indicator) + unit }),
    'aria-expanded': isUnfolded,
    onPress: onToggle,
  };
  return (
    <Whole style={styles.name} {...(onToggle && asButton)}>
      <View style={styles.arrow}>
        {onToggle && <Icon name={isUnfolded ? 'expand-more' : 'chevron-right'} size={20} />}
      </View>
      <Text variant='small' style={styles.words}>
        {titleOf(indicator)}
        {unit ? (
          <Text variant='caption' color='muted'>
            {unit}
          </Text>
        ) : null}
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
            {cell && !part && (
              <ValueCell {...common} kind='target' figure={{ value: cell.target }} />
            )}
          </GridCell>
          <GridCell width={widths.number}>
            {cell && (
              <ValueCell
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
        <ValueCell kind='actual' span={report.span} {...{ table, indicator, figure, part }} />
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
              style={styles.centred}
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
        <GridBand key={line} isNote maxWidth={widths.inView}>
          <Text variant='small' color='muted' style={styles.comment}>
            {line}
          </Text>
        </GridBand>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center', alignItems: 'center' },
  name: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  arrow: { width: space.xl, paddingLeft: 2 },
  words: { flex: 1 },
  number: { paddingRight: 6, textAlign: 'right', fontVariant: ['tabular-nums'] },
  bold: { fontWeight: '600' },
  status: { paddingLeft: space.sm },
  part: { paddingLeft: space.xxl },
  comment: { paddingLeft: space.sm, paddingVertical: space.xs, fontStyle: 'italic' },
});

export default memo(IndicatorRows);
