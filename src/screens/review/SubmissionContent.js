import { useState } from 'react';
import AnswerList from '../../components/answers/AnswerList';
import LanguageChips from '../../components/answers/LanguageChips';
import Chips from '../../components/Chips';
import ReadState from '../../components/ReadState';
import useFormVersion from '../../hooks/useFormVersion';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import CorrectButton from '../fill/CorrectButton';
import CorrectionNotice from './CorrectionNotice';
import RecordHistory from './RecordHistory';
import SubmissionFacts from './SubmissionFacts';
import SubmissionMap from './SubmissionMap';

/** A submission's answers, labelled by the version of the form that it was made on, or its history. */
const SubmissionContent = ({ read, language: given }) => {
  const record = read.data;
  const form = useFormVersion(record.formId, record.formVersion);
  const [chosen, setLanguage] = useState();
  const [part, setPart] = useState('answers');
  const { user } = useSession();
  const language = given ?? chosen;
  const earlier =
    record.status === 'submitted' &&
    record.events?.at(-1).action === 'corrected' &&
    record.history.at(-1);
  const parts = [
    { value: 'answers', label: t('data.answers') },
    { value: 'history', label: t('data.history.title', { count: record.events?.length }) },
  ];

  return (
    <>
      <ReadState read={read} />
      <SubmissionFacts record={record} />
      {record.status === 'rejected' && record.submittedBy === user.id && (
        <CorrectButton submission={record} />
      )}
      {record.events?.length > 1 && (
        <Chips label={t('review.submission')} options={parts} value={part} onChange={setPart} />
      )}
      <ReadState read={form}>
        {(version) =>
          part === 'history' ? (
            <RecordHistory form={version} {...{ record, language }} />
          ) : (
            <>
              {earlier && <CorrectionNotice form={version} {...{ record, earlier, language }} />}
              {!given && <LanguageChips form={version} value={language} onChange={setLanguage} />}
              <AnswerList form={version} answers={record.answers} {...{ record, language }} />
              {record.lat !== null && <SubmissionMap record={record} />}
            </>
          )
        }
      </ReadState>
    </>
  );
};

export default SubmissionContent;
