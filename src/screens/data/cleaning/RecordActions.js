import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RESTORE_DAYS } from '../../../../domain/limits';
import { deleteSubmission, eraseSubmission } from '../../../api/data';
import { confirm } from '../../../components/confirm';
import IconButton from '../../../components/IconButton';
import MenuButton from '../../../components/MenuButton';
import Notice from '../../../components/Notice';
import { toast, toastError } from '../../../components/toast';
import useKeys from '../../../hooks/useKeys';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import ReasonSheet from '../../review/ReasonSheet';

export const confirmDeletion = (count) =>
  confirm({
    title: t('data.delete.title', { count }),
    message: t('data.delete.message', { days: RESTORE_DAYS }),
    action: t('common.delete'),
  });

export const EraseSheet = ({ id, onErased, onClose }) => {
  const erase = useWrite(eraseSubmission);
  const onGiven = async (reason) => {
    await erase({ id, reason });
    toast(t('data.erase.done'));
    onClose();
    onErased?.();
  };
  return (
    <ReasonSheet
      title={t('data.erase.title')}
      action={t('data.erase.action')}
      hint={t('data.erase.hint')}
      {...{ onGiven, onClose }}
    >
      <Notice tone='warning' text={t('data.erase.warning')} />
    </ReasonSheet>
  );
};

/** Edit, delete and erase for one record, as far as the user's role allows. */
const RecordActions = ({ record: { id }, hasKeys, onGone }) => {
  const navigation = useNavigation();
  const { projectId, allows } = useProject();
  const [erasing, setErasing] = useState(false);
  const remove = useWrite(deleteSubmission);
  const edit = () => navigation.navigate('EditSubmission', { projectId, submissionId: id });
  useKeys(hasKeys && { E: edit });

  const askToDelete = async () => {
    if (!(await confirmDeletion(1))) return;
    await remove({ id });
    toast(t('data.delete.done', { count: 1 }));
    onGone();
  };
  const items = [
    allows('deleteSubmissions') && {
      icon: 'delete',
      label: t('common.delete'),
      danger: true,
      onPress: () => askToDelete().catch(toastError),
    },
    allows('eraseSubmissions') && {
      icon: 'delete-forever',
      label: t('data.erase.action'),
      danger: true,
      onPress: () => setErasing(true),
    },
  ];
  return (
    <>
      {allows('editSubmissions') && (
        <IconButton icon='edit' label={t('data.edit.title')} onPress={edit} />
      )}
      <MenuButton name={t('review.submission')} items={items} />
      {erasing && <EraseSheet id={id} onErased={onGone} onClose={() => setErasing(false)} />}
    </>
  );
};

export default RecordActions;
