import { useState } from 'react';
import { keepsStatus } from '../../../domain/reviews';
import { fetchRevisions } from '../../api/data';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { toast, toastError } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useApproval from './useApproval';

const Question = ({ awaiting, flagged, onClose }) => {
  const { approve, progress } = useApproval();
  const { run, busy, error } = useAttempt((records) => approve(records).then(onClose));
  const flaggedIds = new Set(flagged.map(({ id }) => id));
  const unflagged = awaiting.filter(({ id }) => !flaggedIds.has(id));
  const offer = (kind, key, records) => (
    <Button
      kind={kind}
      title={t(key, { count: records.length })}
      disabled={busy}
      onPress={() => run(records)}
    />
  );
  return (
    <Sheet
      title={t('data.approveAll.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {flagged.length > 0 &&
            unflagged.length > 0 &&
            offer('good', 'data.approveAll.unflagged', unflagged)}
          {offer(flagged.length > 0 ? 'tinted' : 'good', 'review.approveCount', awaiting)}
        </>
      }
    >
      <Text role='status'>
        {progress
          ? t('data.progress', progress)
          : t('data.approveAll.message', { count: awaiting.length })}
      </Text>
      {flagged.length > 0 && (
        <Notice tone='warning' text={t('data.approveAll.flagged', { count: flagged.length })} />
      )}
    </Sheet>
  );
};

/**
 * Approves all that the `filters` keep and that await review, beyond the loaded `pages` too. They are
 * listed before the user is asked, so a record that arrives or changes after that is left alone.
 */
const ApproveAllButton = ({ filters, pages }) => {
  const { client } = useAccount();
  const [found, setFound] = useState(null);
  const find = async () => {
    const wanted = { ...filters, sort: undefined, status: 'submitted' };
    const shown = new Map(pages.data.map((record) => [record.id, record]));
    const awaiting = (await fetchRevisions(client, wanted))
      .map((record) => shown.get(record.id) ?? record)
      .filter(({ status }) => status === 'submitted');
    const flagged = await fetchRevisions(client, { flag: 'any', ...wanted });
    if (awaiting.length > 0) setFound({ awaiting, flagged });
    else toast(t('data.approveAll.none'));
  };
  const finding = useAttempt(() => find().catch(toastError));
  const mayHaveAny =
    keepsStatus(filters.status, 'submitted') &&
    (pages.hasMore || pages.data?.some(({ status }) => status === 'submitted'));

  return (
    <>
      {mayHaveAny && (
        <Button
          kind='plain'
          compact
          icon='done-all'
          title={t('data.approveAll.title')}
          busy={finding.busy}
          onPress={finding.run}
        />
      )}
      {found && <Question {...found} onClose={() => setFound(null)} />}
    </>
  );
};

export default ApproveAllButton;
