import { useState } from 'react';
import { asSeen, reviewSubmissions } from '../../api/review';
import { confirm } from '../../components/confirm';
import { toast, toastError } from '../../components/toast';
import { t } from '../../i18n';
import useWrite from '../../redux/useWrite';

// Each approval moves indicators, and other people's writes wait for the whole request.
const RECORDS_PER_REQUEST = 200;

/**
 * `approve(records)` approves any number, each as it was read. `progress` is `{ done, total }` meanwhile.
 * `approveTicked(records, onDone)` first asks, if any of them is flagged.
 */
const useApproval = () => {
  const review = useWrite(reviewSubmissions);
  const [progress, setProgress] = useState(null);
  const approve = async (records) => {
    const outcomes = [];
    try {
      for (let done = 0; done < records.length; done += RECORDS_PER_REQUEST) {
        setProgress({ done, total: records.length });
        const seen = records.slice(done, done + RECORDS_PER_REQUEST).map(asSeen);
        outcomes.push(await review({ seen, decision: 'approve' }));
      }
    } finally {
      setProgress(null);
    }
    if (outcomes.some(({ split }) => split)) toastError({ message: t('review.someChanged') });
    else toast(t('review.approvedCount', { count: records.length }));
  };
  const approveTicked = async (records, onDone) => {
    const count = records.filter(({ flags }) => flags?.length > 0).length;
    const question = {
      title: t('quality.approveFlagged'),
      message: t('data.approveAll.flagged', { count }),
      action: t('quality.approveAnyway'),
    };
    if (count === 0 || (await confirm(question))) await approve(records).then(onDone);
  };
  return { approve, approveTicked, progress };
};

export default useApproval;
