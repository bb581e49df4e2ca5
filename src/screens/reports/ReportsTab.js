import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FREQUENCIES, periodEndOf, periodsBetween, todayOf } from '../../../domain/calendar';
import { reportingSpan } from '../../../domain/indicators/report';
import { projectReport } from '../../api/indicators';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import Page from '../../components/Page';
import RowList from '../../components/RowList';
import SelectField from '../../components/SelectField';
import useIsWide from '../../hooks/useIsWide';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import ExportSheet from './ExportSheet';
import IndicatorCard from './IndicatorCard';
import { periodLabel } from './periodLabel';
import TaskCompletion from './TaskCompletion';
import ValueSheet from './ValueSheet';

/** The whole project, then its years, quarters and months, each newest first. */
const periodsOf = (project, today, indicators = []) => {
  const known = new Set(indicators.flatMap(({ values }) => values.map((v) => v.periodStart)));
  const { from, to } = reportingSpan(project, today, known);
  const ofLength = (frequency) =>
    periodsBetween(from, to, frequency).map((start) => ({
      value: `${frequency} ${start}`,
      label: periodLabel(start, frequency),
      range: { from: start, to: periodEndOf(start, frequency) },
    }));
  return [
    ...FREQUENCIES.flatMap(ofLength),
    { value: null, label: t('reports.wholeProject') },
  ].reverse();
};

const ReportsTab = () => {
  const { project, projectId } = useProject();
  const wide = useIsWide();
  const read = useRead(projectReport, { projectId });
  const [chosen, setChosen] = useState(null);
  const [valueFor, setValueFor] = useState(null);
  const [exporting, setExporting] = useState(false);

  const today = todayOf(project);
  const indicators = read.data?.indicators;
  const periods = useMemo(
    () => periodsOf(project, today, indicators),
    [project, today, indicators],
  );
  const period = periods.find(({ value }) => value === chosen) ?? periods[0];
  const { range } = period;

  const header = (
    <Inline gap='md' style={styles.tools}>
      <SelectField
        label={t('reports.period')}
        options={periods}
        value={period.value}
        onChange={setChosen}
        style={styles.period}
      />
      <Button
        kind='outlined'
        compact
        title={t('reports.export.title')}
        onPress={() => setExporting(true)}
      />
    </Inline>
  );

  return (
    <Page title={t('common.tabs.Reports')} scroll={false}>
      <RowList
        read={read}
        items={indicators}
        columns={wide ? 2 : 1}
        initialNumToRender={3}
        windowSize={5}
        header={header}
        renderRow={(indicator) => (
          <IndicatorCard {...{ indicator, today, range }} onEnterValue={setValueFor} />
        )}
        empty={{ icon: 'insights', text: t('reports.empty') }}
        footer={
          <View style={styles.tasks}>
            <TaskCompletion {...{ today, range }} />
          </View>
        }
      />
      {valueFor && <ValueSheet indicator={valueFor} onClose={() => setValueFor(null)} />}
      {exporting && (
        <ExportSheet
          period={period}
          hasIndicators={indicators?.length !== 0}
          onClose={() => setExporting(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  tools: { padding: space.sm, justifyContent: 'space-between' },
  period: { flex: 1, maxWidth: 280 },
  tasks: { padding: space.sm },
});

export default ReportsTab;
