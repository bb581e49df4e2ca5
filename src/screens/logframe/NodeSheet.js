import { useState } from 'react';
import { findNodeProblems } from '../../../domain/logframe/findLogframeProblems';
import { addNode, editNode } from '../../api/logframe';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { problemTexts } from '../../i18n/problemTexts';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';

/** Adds or edits a node. Its level follows from its parent, so there is none to choose. */
const NodeSheet = ({ node, onClose }) => {
  const { projectId } = useProject();
  const [add, change] = [useWrite(addNode), useWrite(editNode)];
  const [id] = useState(() => node.id ?? newId());
  const { level, parentId, narrative = '', assumptions = '' } = node;
  const { values, changed, edit, typed } = useInputs({ narrative, assumptions });

  const attempt = useAttempt(async () => {
    checkInputs(problemTexts('logframe.problems', findNodeProblems(values)));
    if (!node.id) await add({ projectId, node: { id, parentId, level, ...values } });
    else if (changed) await change({ projectId, id, narrative, edit });
    onClose();
  }, values);

  const title = t(node.id ? `logframe.edit.${level}` : `logframe.add.${level}`);
  return (
    <FormSheet {...{ title, attempt, changed, onClose }}>
      {!node.id && <Notice text={t(`logframe.levelRule.${level}`)} />}
      <TextField
        label={t('logframe.narrative')}
        hint={t(`logframe.narrativeHint.${level}`)}
        error={attempt.fields.narrative}
        multiline
        autoFocus
        {...typed('narrative')}
      />
      <TextField
        label={t('logframe.assumptions')}
        hint={t('logframe.assumptionsHint')}
        error={attempt.fields.assumptions}
        multiline
        {...typed('assumptions')}
      />
    </FormSheet>
  );
};

export default NodeSheet;
