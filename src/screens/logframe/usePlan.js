import { useMemo } from 'react';
import { lossesFrom, subtreeIds } from '../../../domain/logframe/tree';
import { projectIndicators } from '../../api/indicators';
import { deleteNode, moveNode, projectLogframe } from '../../api/logframe';
import { projectTasks } from '../../api/tasks';
import { confirm } from '../../components/confirm';
import { toastError } from '../../components/toast';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';

const NONE = [];

const idsOf = (records) => records.map(({ id }) => id);

const describeLosses = (losses) =>
  Object.entries(losses)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`logframe.losses.${kind}`, { count }));

/** The project's log frame and indicators, and the changes that can be made to the tree. */
const usePlan = () => {
  const { projectId, allows } = useProject();
  const logframeRead = useRead(projectLogframe, { projectId });
  const indicatorsRead = useRead(projectIndicators, { projectId });
  const { data: tasks } = useRead(projectTasks, { projectId }, { skip: !allows('editLogframe') });
  const writeMove = useWrite(moveNode);
  const writeDelete = useWrite(deleteNode);

  const { data: logframe } = logframeRead;
  const { data: indicatorList } = indicatorsRead;
  const nodes = logframe?.nodes ?? NONE;
  const indicators = indicatorList?.indicators ?? NONE;

  const indicatorsByNode = useMemo(() => {
    const groups = new Map(indicators.map(({ nodeId }) => [nodeId, []]));
    indicators.forEach((indicator) => groups.get(indicator.nodeId).push(indicator));
    return groups;
  }, [indicators]);
  const indicatorsOf = ({ id }) => indicatorsByNode.get(id) ?? NONE;

  const confirmAndDeleteNode = async (node) => {
    const losses = describeLosses(lossesFrom(node.id, { nodes, indicators, tasks: tasks ?? NONE }));
    if (!tasks) losses.push(t('logframe.losses.unknownTasks'));
    const question = {
      title: t(`logframe.confirmDelete.${node.level}`),
      message: [node.narrative, losses.join('\n')].join('\n\n').trim(),
      action: t('common.delete'),
    };
    const { id, narrative } = node;
    const nodeIds = [...subtreeIds(nodes, id)];
    const indicatorIds = idsOf(indicators.filter(({ nodeId }) => nodeIds.includes(nodeId)));
    if (await confirm(question)) {
      await writeDelete({ projectId, id, narrative, nodeIds, indicatorIds }).catch(toastError);
    }
  };

  return {
    // The tree waits for its indicators, so that a delete never undercounts what it takes.
    read: logframe && !indicatorList ? indicatorsRead : logframeRead,
    nodes,
    indicatorsOf,
    moveNode: ({ id, narrative }, position) =>
      writeMove({ projectId, id, narrative, position }).catch(toastError),
    deleteNode: confirmAndDeleteNode,
  };
};

export default usePlan;
