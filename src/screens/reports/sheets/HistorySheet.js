import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { indicatorHistory } from '../../../api/reports';
import Button from '../../../components/Button';
import { describeCondition } from '../../../components/conditions/describeCondition';
import RowList from '../../../components/RowList';
import SelectField from '../../../components/SelectField';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useProject from '../../../hooks/useProject';
import { hasText, t } from '../../../i18n';
import { formatDateTime, formatFacts } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import { colors, space } from '../../../themes';
import { labels } from '../labels';

const NO_FORM = { fields: [] };
const CHOSEN = ['direction', 'frequency', 'source', 'aggregation'];
const QUESTIONS = ['fieldKey', 'oncePer', 'dateKey'];

const settingText = ({ form = NO_FORM }, property, value) => {
  const labelOf = (key) => form.fields.find((field) => field.key === key)?.label ?? key;
  if (value === null || value.length === 0) return '–';
  if (typeof value === 'number') return labels().number(value);
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (property === 'breakdowns') {
    return value
      .map(({ key, bands, groups = bands }) =>
        groups ? `${labelOf(key)} (${groups.join(', ')})` : labelOf(key),
      )
      .join(', ');
  }
  if (typeof value === 'object') return describeCondition(value, form);
  const choice = `indicators.properties.values.${value}`;
  if (CHOSEN.includes(property) && hasText(choice)) return t(choice);
  return QUESTIONS.includes(property) ? labelOf(value) : value;
};

const settingChange = (indicator, { property, before, after }) => {
  const name = t(`indicators.properties.${property}`);
  // An id would mean nothing to a reader.
  if (property.endsWith('Id')) return name;
  const change = [before, after]
    .map((value) => settingText(indicator, property, value))
    .join(' → ');
  return t('reports.actionOn', { action: name, name: change });
};

const entryText = (indicator, { value, top, bottom, parts = {}, comment }) => {
  const groups = Object.values(parts).flatMap((byGroup) => Object.entries(byGroup));
  const details = [
    bottom && t('reports.outOf', { top, bottom }),
    ...groups.map(([group, part]) => `${group} ${labels().value(indicator, part)}`),
    comment,
  ].filter(Boolean);
  return `${labels().value(indicator, value)}${details.length > 0 ? ` (${details.join(', ')})` : ''}`;
};

const detailOf = (indicator, change) => {
  const { kind, properties = [], after } = change;
  if (kind === 'comment') return after ?? '–';
  if (after === undefined) return properties.map((one) => settingChange(indicator, one)).join('\n');
  const textOf = (side) =>
    side?.value === undefined ? labels().value(indicator, side) : entryText(indicator, side);
  return ('before' in change ? [change.before, after] : [after]).map(textOf).join(' → ');
};

/** Every change to an indicator's definition, targets and values, with who made it and when. */
const HistorySheet = ({ indicator, onClose }) => {
  const { project, projectId } = useProject();
  const read = useRead(indicatorHistory, { projectId, id: indicator.id });
  const [only, setOnly] = useState();
  const starts = new Set(read.data?.map(({ periodStart }) => periodStart).filter(Boolean));
  const periods = [...starts]
    .sort()
    .reverse()
    .map((value) => ({ value, label: labels().period(indicator, value) }));
  const renderRow = (change) => {
    const { kind, periodStart, at, userName } = change;
    const period = periodStart
      ? labels().period(indicator, periodStart)
      : labels().range(change, indicator);
    const detail = detailOf(indicator, change);
    return (
      <Stack gap='xs' style={styles.change}>
        <Text variant='strong'>{t(`reports.history.${kind}`, { period })}</Text>
        {detail ? <Text variant='small'>{detail}</Text> : null}
        <Text variant='caption' color='muted'>
          {formatFacts(formatDateTime(at, project.timeZone), userName)}
        </Text>
      </Stack>
    );
  };
  return (
    <Sheet
      title={t('reports.actionOn', { action: t('reports.menu.history'), name: indicator.name })}
      scroll={false}
      tall
      onClose={onClose}
    >
      <SelectField
        label={t('reports.history.only')}
        options={[{ label: t('common.all') }, ...periods]}
        value={only}
        onChange={setOnly}
        style={styles.filter}
      />
      <RowList
        {...{ read, renderRow }}
        items={read.data?.filter(({ periodStart }) => !only || periodStart === only)}
        keyOf={({ seq }) => String(seq)}
        empty={{ icon: 'history', text: t('reports.history.none') }}
        footer={
          read.hasMore && (
            <Button
              kind='plain'
              title={t('common.loadMore')}
              busy={read.isLoadingMore}
              onPress={read.loadMore}
            />
          )
        }
        tabIndex={0}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  filter: { marginHorizontal: space.lg, marginVertical: space.sm },
  change: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});

export default HistorySheet;
