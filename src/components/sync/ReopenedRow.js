import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import Text from '../Text';
import UnsentRow, { confirmDiscard } from './UnsentRow';

/** A refused record that is a draft again, and so is still not sent. */
const ReopenedRow = ({ draft: { id, projectId, formId, formName, name, updatedAt }, onLeave }) => {
  const { drafts } = useAccount();
  const navigation = useNavigation();
  const title = t(name ? 'sync.submissionAbout' : 'sync.submission', { formName, about: name });

  const open = async () => {
    onLeave();
    navigation.navigate('Fill', { projectId, formId, draftId: id });
  };
  const discard = async () => (await confirmDiscard(title)) && drafts.discard(id);
  const fixes = [
    [t('sync.correct'), open, 'outlined'],
    [t('common.discard'), discard],
  ];
  return (
    <UnsentRow title={title} state='reopened' time={updatedAt} fixes={fixes}>
      <Text variant='small'>{t('sync.submitAgain')}</Text>
    </UnsentRow>
  );
};

export default ReopenedRow;
