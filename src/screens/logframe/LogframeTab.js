import { lazy, Suspense, useEffect, useMemo, useState } from 'react';
import { levelUnder, outline } from '../../../domain/logframe/tree';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import RowList from '../../components/RowList';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import NodeCard from './NodeCard';
import NodeSheet from './NodeSheet';
import usePlan from './usePlan';

// Only those who may edit download the drag libraries and the editors.
const DraggableOutline = lazy(() => import('./DraggableOutline'));
const loadIndicatorSheet = () => import('../indicators/IndicatorSheet');
const loadValueSheet = () => import('../reports/sheets/ValueSheet');
const [IndicatorSheet, ValueSheet] = [loadIndicatorSheet, loadValueSheet].map(lazy);

const LogframeTab = () => {
  const { allows } = useProject();
  const plan = usePlan();
  const [sheet, setSheet] = useState(null);
  const rows = useMemo(() => outline(plan.nodes), [plan.nodes]);
  // They load ahead, in case the link drops before the app is stored. A failure shows on opening.
  useEffect(() => {
    if (allows('editIndicators')) loadIndicatorSheet().catch(() => {});
    if (allows('enterIndicatorValue')) loadValueSheet().catch(() => {});
  }, [allows]);

  const close = () => setSheet(null);
  const open = {
    node: (node) => setSheet({ node }),
    childOf: (parent) => open.node({ parentId: parent?.id ?? null, level: levelUnder(parent) }),
    indicator: (indicator) => setSheet({ indicator }),
    value: (indicator) => setSheet({ valueFor: indicator }),
  };

  const editable = allows('editLogframe') && plan.read.data !== undefined;
  const [goal] = rows;
  const add = editable && {
    title: t(`logframe.add.${levelUnder(goal)}`),
    onPress: () => open.childOf(goal),
  };
  const renderRow = (node, handle) => <NodeCard {...{ node, plan, open, handle }} />;

  return (
    <Page title={t('common.tabs.Logframe')} scroll={false} add={add}>
      {editable && goal ? (
        <DraggableOutline
          rows={rows}
          header={<ReadState read={plan.read} />}
          renderRow={renderRow}
          onMove={plan.moveNode}
        />
      ) : (
        <RowList
          read={plan.read}
          items={rows}
          renderRow={(node) => renderRow(node)}
          empty={{ icon: 'account-tree', text: t(editable ? 'logframe.empty' : 'logframe.none') }}
        />
      )}
      {sheet?.node && <NodeSheet {...sheet} onClose={close} />}
      <Suspense>
        {sheet?.indicator && <IndicatorSheet {...sheet} onClose={close} />}
        {sheet?.valueFor && <ValueSheet indicator={sheet.valueFor} onClose={close} />}
      </Suspense>
    </Page>
  );
};

export default LogframeTab;
