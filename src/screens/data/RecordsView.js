import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { submissionTotal } from '../../api/data';
import { submissionPages } from '../../api/review';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import Inline from '../../components/Inline';
import ReadState from '../../components/ReadState';
import Table from '../../components/table/Table';
import Text from '../../components/Text';
import useIsWide from '../../hooks/useIsWide';
import useLastingActions from '../../hooks/useLastingActions';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts, formatNumber, formatTime } from '../../i18n/format';
import usePreferences from '../../redux/usePreferences';
import useRead from '../../redux/useRead';
import { colors, opacities, sizes, space } from '../../themes';
import ApproveAllButton from '../review/ApproveAllButton';
import SubmissionList from '../review/SubmissionList';
import SelectionActions from './cleaning/SelectionActions';
import { columnsOf } from './columns';
import ColumnsButton from './ColumnsButton';
import RecordPanel from './RecordPanel';
import TableButton from './TableButton';
import useDataFilters, { NARROWING, NO_FILTERS } from './useDataFilters';
import useRows from './useRows';
import useTicks from './useTicks';

const NONE = [];
const keyOf = ({ key }) => key;

const emptyStateOf = (filters, setFilters) =>
  NARROWING.some((name) => filters[name])
    ? {
        icon: 'search-off',
        text: t('review.empty'),
        children: (
          <Button
            kind='tinted'
            compact
            title={t('data.clearFilters')}
            onPress={() => setFilters(NO_FILTERS)}
          />
        ),
      }
    : { icon: 'table-rows', text: t('data.empty') };

const Total = ({ count, isOfRows }) =>
  count === undefined ? (
    <ActivityIndicator color={colors.muted} aria-hidden />
  ) : (
    <Text variant='strong' role='status'>
      {t(isOfRows ? 'data.rowTotal' : 'data.total', { count, shown: formatNumber(count) })}
    </Text>
  );

const PhoneList = ({ filters, setFilters }) => {
  const navigation = useNavigation();
  const { timeZone } = useProject().project;
  const pages = useRead(submissionPages, filters);
  const total = useRead(submissionTotal, filters);
  // A link from a desk may list a repeat's rows, of which a record can have several.
  const records = useMemo(
    () => pages.data && [...new Map(pages.data.map((record) => [record.id, record])).values()],
    [pages.data],
  );
  return (
    <SubmissionList
      pages={{ ...pages, data: records }}
      subtitleOf={(record) =>
        formatFacts(formatTime(record.capturedAt, timeZone), record.submittedByName)
      }
      onOpen={(submissionId) => navigation.navigate('Submission', { submissionId })}
      empty={emptyStateOf(filters, setFilters)}
      header={
        <Inline wrap style={styles.bar}>
          {total.data && <Total count={total.data.total} isOfRows={filters.repeat} />}
          <View style={styles.rest} />
          <ApproveAllButton {...{ filters, pages }} />
        </Inline>
      }
    />
  );
};

const DeskTable = ({ form, tables, language, filters, setFilters, ...on }) => {
  const { timeZone } = useProject().project;
  const { params, setParams } = useDataFilters();
  const { pages, rows } = useRows(form, filters, language);
  const counted = useRead(submissionTotal, filters);
  const total = counted.data?.total;
  const ticks = useTicks(rows, filters);
  const { onFilter } = useLastingActions({ onFilter: on.onFilter });

  const table = tables.find(({ key }) => key === filters.repeat) ?? tables[0];
  const tableId = `${form.id}/${table.key ?? ''}`;
  const { hiddenColumns, setHiddenColumns } = usePreferences();
  const hidden = hiddenColumns?.[tableId] ?? NONE;
  const all = useMemo(
    () => columnsOf(table, { form, timeZone, onFilter }),
    [table, form, timeZone, onFilter],
  );
  const columns = useMemo(() => all.filter(({ id }) => !hidden.includes(id)), [all, hidden]);
  const open = (row) => setParams({ record: row?.key });

  return (
    <View style={styles.sides}>
      <View style={styles.rest}>
        <Inline wrap style={styles.bar}>
          {ticks.chosen.length > 0 ? (
            <SelectionActions {...{ form, table, filters, ticks, total }} />
          ) : (
            <>
              {!counted.error && <Total count={total} isOfRows={table.key} />}
              <View style={styles.rest} />
              <TableButton {...{ form, tables, table, filters, setFilters }} />
              <ColumnsButton
                columns={all.slice(1)}
                hidden={hidden}
                onChange={(ids) => setHiddenColumns({ ...hiddenColumns, [tableId]: ids })}
              />
              <ApproveAllButton {...{ filters, pages }} />
            </>
          )}
        </Inline>
        {(pages.data || rows.length === 0) && (
          <ReadState read={pages}>
            {() => rows.length === 0 && <EmptyState {...emptyStateOf(filters, setFilters)} />}
          </ReadState>
        )}
        {rows.length > 0 && (
          <View style={[styles.rest, !pages.data && styles.outdated]} aria-busy={!pages.data}>
            <Table
              label={table.title}
              {...{ rows, columns }}
              rowKey={keyOf}
              listKey={filters}
              sort={filters.sort}
              onSort={(sort) => setFilters({ sort })}
              currentKey={params.record}
              onPressRow={open}
              selection={ticks}
              onEndReached={pages.moreError ? undefined : pages.loadMore}
            />
          </View>
        )}
        <ErrorNotice error={pages.moreError}>
          <Button
            kind='plain'
            compact
            title={t('common.loadMore')}
            busy={pages.isLoadingMore}
            onPress={pages.loadMore}
          />
        </ErrorNotice>
      </View>
      {params.record ? (
        <RecordPanel rowKey={params.record} {...{ rows, language }} onOpen={open} />
      ) : null}
    </View>
  );
};

/** The filtered records: a table at a desk, and a list on a phone. */
const RecordsView = ({ filters: given, ...props }) => {
  const Records = useIsWide() ? DeskTable : PhoneList;
  const { language } = props;
  // Choices are sorted by their labels.
  const filters = useMemo(() => (given.sort ? { ...given, language } : given), [given, language]);
  return <Records {...props} filters={filters} />;
};

const styles = StyleSheet.create({
  sides: { flex: 1, flexDirection: 'row' },
  rest: { flex: 1, minWidth: 0 },
  outdated: { opacity: opacities.pressed, pointerEvents: 'none' },
  bar: { minHeight: sizes.control, paddingHorizontal: space.lg, paddingBottom: space.xs },
});

export default RecordsView;
