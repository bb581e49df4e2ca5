import { lazy, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { levelUnder, outline } from '../../../domain/logframe/tree';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import RowList from '../../components/RowList';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { space } from '../../themes';
import ValueSheet from '../reports/ValueSheet';
import IndicatorSheet from './IndicatorSheet';
import NodeCard from './NodeCard';
import NodeSheet from './NodeSheet';
import PlanConflicts from './PlanConflicts';
import usePlan from './usePlan';

// Only those who may reorder download the drag libraries.
const DraggableOutline = lazy(() => import('./DraggableOutline'));

const LogframeTab = () => {
  const { allows } = useProject();
  const plan = usePlan();
  const [sheet, setSheet] = useState(null);
  const rows = useMemo(() => outline(plan.nodes), [plan.nodes]);

  const close = () => setSheet(null);
  // An editor saves onto the plan that it opened on, so a colleague's later edit is seen as a conflict.
  const open = {
    node: (node) => setSheet({ node }),
    childOf: (parent) => open.node({ parentId: parent?.id ?? null, level: levelUnder(parent) }),
    indicator: (indicator) => setSheet({ indicator, save: plan.saveIndicator }),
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
      {editable && <PlanConflicts plan={plan} style={styles.conflicts} />}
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
      {sheet?.indicator && <IndicatorSheet {...sheet} onClose={close} />}
      {sheet?.valueFor && <ValueSheet indicator={sheet.valueFor} onClose={close} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  conflicts: { margin: space.lg },
});

export default LogframeTab;
