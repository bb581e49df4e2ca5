import { useState } from 'react';
import { tellingName } from '../../../../domain/answers/overview';
import { RESTORE_DAYS } from '../../../../domain/limits';
import { deletedSubmissions, restoreSubmission } from '../../../api/data';
import Button from '../../../components/Button';
import DayList from '../../../components/DayList';
import IconButton from '../../../components/IconButton';
import Page from '../../../components/Page';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { toast, toastError } from '../../../components/toast';
import useAttempt from '../../../hooks/useAttempt';
import useFormVersion from '../../../hooks/useFormVersion';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDateTime, formatDay, formatFacts } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import useWrite from '../../../redux/useWrite';
import { EraseSheet } from './RecordActions';

const DeletedRow = ({ record, onErase }) => {
  const { project, allows } = useProject();
  const { timeZone } = project;
  const form = useFormVersion(record.formId, record.formVersion).data;
  const name = (form && tellingName(form, record.answers, record)) || t('review.submission');
  const restore = useWrite(restoreSubmission);
  const restoring = useAttempt(() =>
    restore({ id: record.id }).then(() => toast(t('data.deleted.restored')), toastError),
  );
  const made = formatFacts(record.submittedByName, formatDateTime(record.capturedAt, timeZone));
  const fate = t('data.deleted.fate', {
    name: record.deletedByName,
    date: formatDay(record.erasesAt, timeZone),
  });
  return (
    <Row
      title={name}
      subtitle={made}
      avatar={false}
      trailing={
        <>
          <Button
            kind='tinted'
            compact
            title={t('data.deleted.restore')}
            label={t('data.deleted.restoreNamed', { name })}
            busy={restoring.busy}
            onPress={restoring.run}
          />
          {allows('eraseSubmissions') && (
            <IconButton
              icon='delete-forever'
              label={t('data.erase.named', { name })}
              onPress={() => onErase(record.id)}
            />
          )}
        </>
      }
    >
      <Text variant='small'>{fate}</Text>
    </Row>
  );
};

/** A form's deleted records, for as long as they can be restored. */
const DeletedScreen = ({ route: { params } }) => {
  const { project, projectId } = useProject();
  const pages = useRead(deletedSubmissions, { projectId, formId: params.formId });
  const [erasing, setErasing] = useState(null);
  return (
    <Page title={t('data.deleted.title')} subtitle={project.name} scroll={false}>
      <DayList
        pages={pages}
        dayOf={({ deletedAt }) => formatDay(deletedAt, project.timeZone)}
        renderRow={(record) => <DeletedRow record={record} onErase={setErasing} />}
        empty={{
          icon: 'restore-from-trash',
          text: t('data.deleted.empty', { days: RESTORE_DAYS }),
        }}
      />
      {erasing && <EraseSheet id={erasing} onClose={() => setErasing(null)} />}
    </Page>
  );
};

export default DeletedScreen;
