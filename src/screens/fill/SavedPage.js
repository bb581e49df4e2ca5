import { useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import PageContext from '../../components/PageContext';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useUnsent from '../../redux/useUnsent';
import { space, tones } from '../../themes';

const SAVED = { title: 'fill.saved', icon: 'check', tone: 'good' };
const OUTCOMES = {
  waiting: { ...SAVED, text: 'fill.savedWaiting' },
  sent: { ...SAVED, text: 'fill.savedSent' },
  refused: { ...SAVED, text: 'fill.savedRefused', icon: 'priority-high', tone: 'warning' },
  discarded: { title: 'sync.discarded', text: 'sync.neverSent', icon: 'delete', tone: 'quiet' },
};

/** A record that has left the queue was sent, unless it was discarded or is a draft again. */
const useOutcome = (submissionId) => {
  const [{ queue, drafts }] = useState(useAccount());
  const record = `submission:${submissionId}`;
  const { unsent, refusal } = useUnsent(record);
  const reopenedIds = useSyncExternalStore(drafts.reopened.subscribe, drafts.reopened.ids);
  const [discarded, setDiscarded] = useState();
  useEffect(
    () => queue.onDiscard((records) => records.includes(record) && setDiscarded(record)),
    [queue, record],
  );

  if (discarded === record) return 'discarded';
  if (refusal || reopenedIds?.includes(submissionId)) return 'refused';
  return unsent ? 'waiting' : 'sent';
};

/** Shown once a submission is safely in the queue. It follows the submission to the server. */
const SavedPage = ({ submissionId, onFillAnother }) => {
  const { project } = useProject();
  const { onBack } = useContext(PageContext);
  const { title, text, icon, tone } = OUTCOMES[useOutcome(submissionId)];
  return (
    <Page title={project.name} width='narrow'>
      <View role='status' style={styles.centre}>
        <View style={[styles.circle, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={56} color={tones[tone].color} />
        </View>
        <Text variant='display' role='heading' aria-level={2}>
          {t(title)}
        </Text>
        <Text style={styles.text}>{t(text)}</Text>
      </View>
      <Button icon='add' title={t('fill.fillAnother')} onPress={onFillAnother} />
      <Button kind='outlined' title={t('common.done')} onPress={onBack} />
    </Page>
  );
};

const styles = StyleSheet.create({
  centre: { alignItems: 'center', gap: space.lg, paddingVertical: space.xl },
  circle: { padding: space.xl, borderRadius: 52 },
  text: { textAlign: 'center' },
});

export default SavedPage;
