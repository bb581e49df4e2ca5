import { useNavigation } from '@react-navigation/native';
import Page from '../../components/Page';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { toTab } from '../../navigation/places';
import RecordActions from '../data/cleaning/RecordActions';
import DecisionButtons from './DecisionButtons';
import SubmissionContent from './SubmissionContent';

/** A submission on a page of its own. */
const SubmissionDetail = ({ read }) => {
  const record = read.data;
  const navigation = useNavigation();
  const { projectId, allows } = useProject();
  const reviews = allows('review');
  const isStored = record.status !== 'queued';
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
      actions={isStored && <RecordActions record={record} onGone={leave} />}
      footer={reviews && isStored && <DecisionButtons record={record} onDecided={leave} />}
    >
      <SubmissionContent read={read} />
    </Page>
  );
};

export default SubmissionDetail;
