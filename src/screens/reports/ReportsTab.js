import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useEffect, useEffectEvent, useMemo } from 'react';
import { FREQUENCIES, todayOf } from '../../../domain/calendar';
import { lifeSoFar, spansOf } from '../../../domain/indicators/report';
import { documentOf } from '../../../domain/reports/document';
import { inLogframeOrder } from '../../../domain/reports/order';
import { prepareReport } from '../../../domain/reports/report';
import { projectIndicators } from '../../api/indicators';
import { projectLogframe } from '../../api/logframe';
import { projectTasks } from '../../api/tasks';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import { printInstead } from '../../device/printer';
import useOrg from '../../hooks/useOrg';
import useProject from '../../hooks/useProject';
import { deskLanguage, t } from '../../i18n';
import useRead from '../../redux/useRead';
import DeletedSheet from '../indicators/DeletedSheet';
import CardList from './cards/CardList';
import { labels } from './labels';
import { printedReport } from './printedReport';
import ClosingSheet from './sheets/ClosingSheet';
import CommentSheet from './sheets/CommentSheet';
import DownloadSheet from './sheets/DownloadSheet';
import ExportSheet from './sheets/ExportSheet';
import FigureSheet from './sheets/FigureSheet';
import HistorySheet from './sheets/HistorySheet';
import ValueSheet from './sheets/ValueSheet';
import TrackingTable from './table/TrackingTable';
import Toolbar from './Toolbar';
import useReportActions from './useReportActions';
import useResults from './useResults';

const IndicatorSheet = lazy(() => import('../indicators/IndicatorSheet'));

/** During a recount the report has the old definition, so the editor takes the list's. */
const EditorSheet = ({ indicator: shown, onClose }) => {
  const { data } = useRead(projectIndicators, { projectId: useProject().projectId });
  const indicator = data?.indicators.find(({ id }) => id === shown.id) ?? shown;
  return (
    <Suspense>
      <IndicatorSheet {...{ indicator, onClose }} />
    </Suspense>
  );
};

const SHEETS = {
  closing: ClosingSheet,
  comment: CommentSheet,
  csv: ExportSheet,
  deleted: DeletedSheet,
  download: DownloadSheet,
  editor: EditorSheet,
  figure: FigureSheet,
  history: HistorySheet,
  value: ValueSheet,
};

/** A sheet about one indicator follows its changes, and goes if a colleague deletes it. */
const OpenSheet = ({ kind, id, indicators, ...rest }) => {
  const Shown = SHEETS[kind];
  const indicator = indicators?.find((one) => one.id === id);
  return id && !indicator ? null : <Shown {...{ indicator, indicators }} {...rest} />;
};

/** The whole project, then its years, quarters and months, each newest first. */
const periodsOf = (project, today, indicators) => {
  const ofLength = (frequency) =>
    spansOf({ ...project, frequency }, lifeSoFar(project, today), indicators).map((range) => ({
      value: `${range.from}_${range.to}`,
      label: labels().range(range, project),
      range,
    }));
  return [...FREQUENCIES.flatMap(ofLength), { label: labels().words.wholeProject }].reverse();
};

/** While Reports is in view, the browser prints the period's report in place of the screen. */
const usePrintedReport = (given) => {
  const { project, projectId, allows } = useProject();
  const { org } = useOrg(project.orgId);
  const { data: tasks } = useRead(projectTasks, { projectId }, { skip: !allows('viewAllTasks') });
  const makeBlocks = useEffectEvent(() =>
    documentOf(prepareReport({ ...given, project, language: deskLanguage() }), {
      orgName: org?.name,
      tasks,
    }),
  );
  const isReady = useIsFocused() && Boolean(given.nodes && given.indicators);
  useEffect(
    () => (isReady ? printInstead(() => printedReport(makeBlocks())) : undefined),
    [isReady],
  );
};

const ReportsTab = ({ route: { params = {} }, navigation }) => {
  const { project, projectId } = useProject();
  const { read: reportRead, indicators } = useResults();
  const logframeRead = useRead(projectLogframe, { projectId });
  const { sheet, open, close } = useReportActions();
  const nodes = logframeRead.data?.nodes;
  const entries = useMemo(
    () => nodes && indicators && inLogframeOrder(nodes, indicators),
    [nodes, indicators],
  );
  const read = indicators && !nodes ? logframeRead : reportRead;

  const today = todayOf(project);
  const periods = useMemo(
    () => periodsOf(project, today, indicators),
    [project, today, indicators],
  );
  const period = periods.find(({ value }) => value === params.period) ?? periods[0];
  const { range } = period;
  usePrintedReport({ nodes, indicators, forms: reportRead.data?.forms, today, range });

  const hasIndicators = indicators?.length !== 0;
  const toolbar = (
    <Toolbar {...{ periods, period, params, open }} onChoose={navigation.setParams} />
  );
  return (
    <Page title={t('common.tabs.Reports')} scroll={false}>
      {params.view === 'table' && entries && hasIndicators ? (
        <>
          {toolbar}
          <ReadState read={read} />
          <TrackingTable
            key={period.value}
            {...{ entries, indicators, today, range, open }}
            by={params.by}
            onChooseColumns={(by) => navigation.setParams({ by })}
          />
        </>
      ) : (
        <CardList {...{ read, entries, today, range, open }} header={toolbar} />
      )}
      {sheet && (
        <OpenSheet {...sheet} {...{ indicators, hasIndicators, period, open }} onClose={close} />
      )}
    </Page>
  );
};

export default ReportsTab;
