import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteSubmission, fetchRevisions } from '../../../api/data';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { toast, toastError } from '../../../components/toast';
import useAttempt from '../../../hooks/useAttempt';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import useAccount from '../../../redux/useAccount';
import useApproval from '../../review/useApproval';
import { confirmDeletion } from './RecordActions';
import ReplaceSheet from './ReplaceSheet';
import useEachRecord from './useEachRecord';

/** What can be done with the ticked rows. Only whole records are approved or deleted. */
const SelectionActions = ({ form, table, filters, ticks, total }) => {
  const { allows } = useProject();
  const { client } = useAccount();
  const { approveTicked } = useApproval();
  const { send, progress } = useEachRecord();
  const [replacing, setReplacing] = useState(false);
  const { chosen } = ticks;
  const areRecords = !table.key;
  const awaiting = chosen.filter(({ status }) => status === 'submitted');

  const { run, busy } = useAttempt((work) => work().catch(toastError));
  const selectAll = async () => ticks.choose(await fetchRevisions(client, filters));
  const approveChosen = () => approveTicked(awaiting, ticks.clear);
  const deleteChosen = async () => {
    if (!(await confirmDeletion(chosen.length))) return;
    const outcomes = await send(
      deleteSubmission,
      chosen.map(({ id }) => ({ id })),
    );
    const refused = outcomes.find(({ error }) => error);
    if (refused) throw refused.error;
    toast(t('data.delete.done', { count: outcomes.length }));
    ticks.clear();
  };
  const button = (props) => <Button kind='plain' compact disabled={busy} {...props} />;

  return (
    <>
      <IconButton icon='close' label={t('data.clearSelection')} onPress={ticks.clear} />
      <Text variant='strong' role='status'>
        {progress ? t('data.progress', progress) : t('data.selected', { count: chosen.length })}
      </Text>
      {areRecords &&
        ticks.isAll &&
        total > chosen.length &&
        button({
          title: t('data.selectAll', { shown: formatNumber(total) }),
          onPress: () => run(selectAll),
        })}
      <View style={styles.gap} />
      {button({
        icon: 'find-replace',
        title: t('data.replace.title'),
        onPress: () => setReplacing(true),
      })}
      {areRecords &&
        allows('deleteSubmissions') &&
        button({ icon: 'delete', title: t('common.delete'), onPress: () => run(deleteChosen) })}
      {areRecords &&
        awaiting.length > 0 &&
        button({
          kind: 'good',
          title: t('review.approveCount', { count: awaiting.length }),
          onPress: () => run(approveChosen),
        })}
      {replacing && (
        <ReplaceSheet {...{ form, table, ticks }} onClose={() => setReplacing(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ gap: { flex: 1 } });

export default SelectionActions;
