import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { titleOf } from '../../../domain/reports/order';
import { sortedByName } from '../../../domain/typed/compareNames';
import { myPortfolios } from '../../api/portfolios';
import { portfolioResults } from '../../api/reports';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useIsWide from '../../hooks/useIsWide';
import useSearch from '../../hooks/useSearch';
import { t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import { toTab } from '../../navigation/places';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import { labels } from './labels';
import Standing, { StatusBadge } from './Standing';
import Grid, { GridBand, GridCell, GridRow } from './table/Grid';

const ROWS_AT_ONCE = 150;
const NAME_WIDTH = 116;
const NUMBERS = ['baseline', 'target', 'actual', 'table.achieved'];

const searchedText = ({ project, indicator }) =>
  `${project.name} ${indicator ? titleOf(indicator) : ''}`;

const ProjectBand = ({ project: { name, indicators, progress }, onPress }) => {
  const achieved = t('reports.achieved', { percent: labels().achieved({ percent: progress }) });
  return (
    <GridBand maxWidth={useWindowDimensions().width}>
      <Touchable onPress={onPress} style={styles.project}>
        <Text variant='small' style={styles.projectName}>
          {formatFacts(
            name,
            indicators.length > 0 ? achieved : t('reports.portfolio.noIndicators'),
          )}
        </Text>
        <Icon name='chevron-right' size={20} />
      </Touchable>
    </GridBand>
  );
};

/** A phone has room for three numbers, so there the share achieved and the status go under the name. */
const useColumns = () =>
  useIsWide()
    ? { names: NUMBERS, width: 120, statusWidth: 160 }
    : { names: NUMBERS.slice(0, -1), width: 68, statusWidth: 0 };

const IndicatorRow = ({ indicator }) => {
  const { names, width, statusWidth } = useColumns();
  const { baseline, target, progress } = indicator;
  const values = [baseline, target, progress.actual].map((value) =>
    labels().value(indicator, value),
  );
  const texts = [...values, labels().achieved(progress)];
  return (
    <GridRow>
      <GridCell
        isFirst
        width={NAME_WIDTH}
        text={formatFacts(titleOf(indicator), labels().unit(indicator))}
        style={styles.name}
      >
        {statusWidth === 0 && (
          <View style={styles.standing}>
            <Standing progress={progress} variant='caption' />
          </View>
        )}
      </GridCell>
      {names.map((name, at) => (
        <GridCell key={name} text={texts[at]} width={width} />
      ))}
      {statusWidth > 0 && (
        <GridCell width={statusWidth} style={styles.status}>
          <StatusBadge progress={progress} />
        </GridCell>
      )}
    </GridRow>
  );
};

/** The indicators of all of a portfolio's projects in one table. A project leads to its Reports. */
const PortfolioResultsScreen = ({ route: { params }, navigation }) => {
  const portfolio = useRead(myPortfolios).data?.find(({ id }) => id === params.portfolioId);
  const read = useRead(portfolioResults, { portfolioId: params.portfolioId });
  const rows = useMemo(
    () =>
      sortedByName(read.data ?? []).flatMap((project) =>
        project.indicators.length > 0
          ? project.indicators.map((indicator) => ({ project, indicator }))
          : [{ project }],
      ),
    [read.data],
  );
  const search = useSearch(rows, searchedText);
  const [rowCount, setRowCount] = useState(ROWS_AT_ONCE);
  const { names, width, statusWidth } = useColumns();
  const header = (
    <GridRow>
      <GridCell
        role='columnheader'
        isFirst
        width={NAME_WIDTH}
        text={t('indicators.one')}
        style={styles.name}
      />
      {names.map((name) => (
        <GridCell key={name} role='columnheader' width={width} text={t(`reports.${name}`)} />
      ))}
      {statusWidth > 0 && (
        <GridCell
          role='columnheader'
          isText
          width={statusWidth}
          text={t('reports.table.status')}
          style={styles.status}
        />
      )}
    </GridRow>
  );
  return (
    <Page
      title={t('reports.portfolio.title')}
      subtitle={portfolio?.name}
      search={{ ...search, label: t('reports.portfolio.search') }}
      scroll={false}
    >
      <ReadState read={read} />
      {read.data && search.found.length === 0 && (
        <EmptyState
          icon='insights'
          text={t(search.searching ? 'common.noMatches' : 'reports.portfolio.empty')}
        />
      )}
      {search.found.length > 0 && (
        <Grid
          label={t('reports.portfolio.title')}
          width={NAME_WIDTH + names.length * width + statusWidth}
          header={header}
        >
          {search.found.slice(0, rowCount).map(({ project, indicator }, index, all) => (
            <Fragment key={(indicator ?? project).id}>
              {all[index - 1]?.project !== project && (
                <ProjectBand
                  project={project}
                  onPress={() => navigation.navigate(...toTab(project.id, 'Reports'))}
                />
              )}
              {indicator && <IndicatorRow {...{ indicator, width }} />}
            </Fragment>
          ))}
        </Grid>
      )}
      {search.found.length > rowCount && (
        <Button
          kind='plain'
          title={t('common.loadMore')}
          onPress={() => setRowCount(rowCount + ROWS_AT_ONCE)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  project: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  projectName: { flexShrink: 1, fontWeight: '600' },
  name: { paddingLeft: 10, paddingVertical: space.xs },
  standing: { padding: 6 },
  status: { paddingLeft: space.xl },
});

export default PortfolioResultsScreen;
