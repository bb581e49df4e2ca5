import { useState } from 'react';
import AnswerList from '../../components/answers/AnswerList';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';

/** Opens what a submission said before each of its corrections. */
const EarlierAnswers = ({ form, record, language }) => {
  const { timeZone } = useProject().project;
  const [shown, setShown] = useState(null);
  const titleOf = ({ replacedAt }) =>
    t('review.answersBefore', { time: formatDateTime(replacedAt, timeZone) });
  return (
    <>
      {record.history?.map((earlier) => (
        <Button
          key={earlier.replacedAt}
          kind='plain'
          compact
          icon='history'
          title={titleOf(earlier)}
          onPress={() => setShown(earlier)}
        />
      ))}
      {shown && (
        <Sheet title={titleOf(shown)} onClose={() => setShown(null)}>
          <Notice
            tone='warning'
            text={t('review.rejectedBecause', { reason: shown.rejectReason })}
          />
          <AnswerList {...{ form, record, language }} answers={shown.answers} />
        </Sheet>
      )}
    </>
  );
};

export default EarlierAnswers;
