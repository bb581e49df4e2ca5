import { tellingName } from '../../../domain/answers/overview';
import Row from '../../components/Row';
import SubmissionBadge from '../../components/SubmissionBadge';
import useFormVersion from '../../hooks/useFormVersion';
import FlagBadges from './FlagBadges';

const SubmissionRow = ({ record, ...row }) => {
  const form = useFormVersion(record.formId, record.formVersion).data;
  const name = form && tellingName(form, record.answers, record);
  return (
    <Row
      title={name || record.formName}
      avatar={record.submittedByName}
      unsent={record.unsent}
      {...row}
    >
      <SubmissionBadge status={record.status} />
      <FlagBadges record={record} />
    </Row>
  );
};

export default SubmissionRow;
