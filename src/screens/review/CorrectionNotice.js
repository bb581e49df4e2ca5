import { useMemo } from 'react';
import { changedAnswers } from '../../../domain/answers/changedAnswers';
import AnswerChanges from '../../components/answers/AnswerChanges';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { t } from '../../i18n';

/** Says why a record was sent back and what its author then changed, so nobody rereads it all. */
const CorrectionNotice = ({ form, record, earlier, language }) => {
  const [before, after] = [earlier.answers, record.answers];
  const changes = useMemo(() => changedAnswers(form, before, after), [form, before, after]);
  const count = changes.filter(({ field }) => field?.type !== 'calculated').length;
  return (
    <Notice icon='history' text={t('review.resentAfter', { reason: earlier.rejectReason })}>
      <Text variant='strong'>
        {count > 0 ? t('review.changed', { count }) : t('review.unchanged')}
      </Text>
      <AnswerChanges {...{ form, record, language, before, after, changes }} />
    </Notice>
  );
};

export default CorrectionNotice;
