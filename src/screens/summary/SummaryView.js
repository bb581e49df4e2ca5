import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { NOT_REJECTED } from '../../../domain/reviews';
import { hasValue, narrowedWhere } from '../../../domain/summary/conditions';
import { formSummary } from '../../api/quality';
import EmptyState from '../../components/EmptyState';
import ReadState from '../../components/ReadState';
import useLastingActions from '../../hooks/useLastingActions';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import useDataFilters from '../data/useDataFilters';
import QuestionCard from './QuestionCard';
import SummaryTools from './SummaryTools';

const FIRST_CHARTS = 6;
const CARD_WIDTH = 450;

/** The first charts are counted by themselves, so that they need not wait for the rest. */
const useSummary = (wanted) => {
  const [isPastFirst, setPastFirst] = useState(false);
  const first = useRead(formSummary, { ...wanted, first: FIRST_CHARTS }, { skip: isPastFirst });
  const whole = useRead(formSummary, wanted, { skip: !isPastFirst && !first.data });
  if (whole.data && !isPastFirst) setPastFirst(true);
  return { summary: whole.data ?? first.data, read: first.error ? first : whole };
};

const Summary = ({ wanted, filters, setFilters, ...given }) => {
  const { summary, read } = useSummary(wanted);
  const columns = Math.max(Math.floor(useWindowDimensions().width / CARD_WIDTH), 1);
  const { open, openMap } = useLastingActions({
    openMap: () => setFilters({ view: 'map' }),
    open: (question, condition, group) => {
      const inGroup = group && {
        question: summary.by,
        condition: hasValue(summary.by, group.value),
      };
      const where = narrowedWhere(filters, [{ question, condition }, inGroup].filter(Boolean));
      setFilters({ where, status: filters.status ?? NOT_REJECTED, view: undefined });
    },
  });
  const isEmpty = summary && (summary.total === 0 || summary.questionCount === 0);

  return (
    <FlatList
      key={columns}
      data={isEmpty ? [] : summary?.questions}
      numColumns={columns}
      initialNumToRender={FIRST_CHARTS}
      maxToRenderPerBatch={3}
      contentContainerStyle={styles.cell}
      ListHeaderComponent={
        <SummaryTools
          {...given}
          {...{ wanted, summary }}
          isWhole={Boolean(read.data) && !isEmpty}
        />
      }
      ListFooterComponent={
        isEmpty ? (
          <EmptyState icon='bar-chart' text={t('summary.empty')} />
        ) : (
          <ReadState read={read} />
        )
      }
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <QuestionCard question={item} by={summary.by} onOpen={open} onOpenMap={openMap} />
        </View>
      )}
    />
  );
};

/** A chart for each question, of the records that the data screen's filters keep. */
const SummaryView = ({ filters, language, ...given }) => {
  const wanted = { ...filters, sort: undefined, language, by: useDataFilters().params.by };
  return <Summary key={JSON.stringify(wanted)} {...given} {...{ wanted, filters }} />;
};

const styles = StyleSheet.create({ cell: { padding: space.sm } });

export default SummaryView;
