import { submission } from '../../api/submissions';
import Page from '../../components/Page';
import ProjectScope from '../../components/ProjectScope';
import ReadState from '../../components/ReadState';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import SubmissionDetail from './SubmissionDetail';

const SubmissionScreen = ({ route: { params } }) => {
  const read = useRead(submission, { id: params.submissionId });
  return read.data ? (
    <ProjectScope projectId={read.data.projectId}>
      <SubmissionDetail read={read} />
    </ProjectScope>
  ) : (
    <Page title={t('review.submission')}>
      <ReadState read={read} />
    </Page>
  );
};

export default SubmissionScreen;
