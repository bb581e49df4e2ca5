import { useNavigation } from '@react-navigation/native';
import { formVersion } from '../../api/publishedForms';
import AnswerList from '../../components/answers/AnswerList';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { toTab } from '../../navigation/places';
import useRead from '../../redux/useRead';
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
  const form = useRead(formVersion, { formId: record.formId, version: record.formVersion });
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
            {earlier && (
              <CorrectionNotice form={version} answers={record.answers} earlier={earlier} />
            )}
            <AnswerList form={version} answers={record.answers} />
            {record.lat !== null && <SubmissionMap record={record} />}
            <EarlierAnswers form={version} history={record.history ?? []} />
          </>
        )}
      </ReadState>
    </Page>
  );
};

export default SubmissionDetail;
