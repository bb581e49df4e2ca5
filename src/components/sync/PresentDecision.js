import { submission } from '../../api/submissions';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import Button from '../Button';
import { confirm } from '../confirm';
import Inline from '../Inline';
import Notice from '../Notice';
import { toastError } from '../toast';

// With the unsent correction laid over it, the record would only say "queued".
const asOnServer = { ...submission, preview: undefined };

/**
 * What the reviewers now say of a record that is being corrected, which may have changed since the
 * correction was begun. `lastKnown` stands in until that has been read. The correction can be
 * dropped once it is needless, and whenever there is an `onCorrect` to choose it over.
 */
const PresentDecision = ({ id, projectId, lastKnown, onCorrect, onDrop, style }) => {
  const { status, rejectReason: reason } = useRead(asOnServer, { id, projectId }).data ?? {};
  const isNeedless = status === 'approved' || status === 'submitted';

  const drop = async () => {
    const action = t('sync.dropCorrection');
    const question = { title: t('sync.dropQuestion'), message: t('sync.dropLoses'), action };
    if (await confirm(question)) await onDrop();
  };
  const button = (title, action, kind) => (
    <Button compact {...{ title, kind }} onPress={() => action().catch(toastError)} />
  );

  return (
    <Notice
      tone={isNeedless ? 'info' : 'warning'}
      text={status ? t(`sync.decision.${status}`, { reason }) : lastKnown}
      style={style}
    >
      {(isNeedless || onCorrect) && (
        <Inline wrap>
          {status === 'rejected' && button(t('sync.correct'), onCorrect, 'outlined')}
          {button(t('sync.dropCorrection'), drop, isNeedless ? 'outlined' : 'plain')}
        </Inline>
      )}
    </Notice>
  );
};

export default PresentDecision;
