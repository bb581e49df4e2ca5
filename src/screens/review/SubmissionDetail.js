import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AnswerList from '../../components/answers/AnswerList';
import LanguageChips from '../../components/answers/LanguageChips';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import useFormVersion from '../../hooks/useFormVersion';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { toTab } from '../../navigation/places';
import useSession from '../../redux/useSession';
import CorrectButton from '../fill/CorrectButton';
import CorrectionNotice from './CorrectionNotice';
import DecisionButtons from './DecisionButtons';
import EarlierAnswers from './EarlierAnswers';
import SubmissionFacts from './SubmissionFacts';
import SubmissionMap from './SubmissionMap';

/** A submission, with its answers labelled by the version of the form that it was made on. */
const SubmissionDetail = ({ read }) => {
  const record = read.data;
  const navigation = useNavigation();
  const { projectId, allows } = useProject();
  const form = useFormVersion(record.formId, record.formVersion);
  const [language, setLanguage] = useState();
  const { user } = useSession();
  const reviews = allows('review');
  const earlier = record.status === 'submitted' && record.history?.at(-1);
  const leave = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(...toTab(projectId, reviews ? 'Review' : 'MySubmissions'));

  return (
    <Page
      title={t('review.submission')}
      subtitle={record.formName}
      onBack={leave}
      textOnly
      footer={
        reviews &&
        record.status !== 'queued' && <DecisionButtons record={record} onDecided={leave} />
      }
    >
      <ReadState read={read} />
      <SubmissionFacts record={record} />
      {record.status === 'rejected' && record.submittedBy === user.id && (
        <CorrectButton submission={record} />
      )}
      <ReadState read={form}>
        {(version) => (
          <>
            {earlier && <CorrectionNotice form={version} {...{ record, earlier, language }} />}
            <LanguageChips form={version} value={language} onChange={setLanguage} />
            <AnswerList form={version} answers={record.answers} {...{ record, language }} />
            {record.lat !== null && <SubmissionMap record={record} />}
            <EarlierAnswers form={version} {...{ record, language }} />
          </>
        )}
      </ReadState>
    </Page>
  );
};

export default SubmissionDetail;
