import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { submission } from '../../api/submissions';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import ReadState from '../../components/ReadState';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { hasShortcuts } from '../../device/desk';
import useKeys from '../../hooks/useKeys';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import useSession from '../../redux/useSession';
import { colors, space } from '../../themes';
import DecisionButtons from '../review/DecisionButtons';
import SubmissionContent from '../review/SubmissionContent';
import RecordActions from './cleaning/RecordActions';
import { nameOfRow } from './columns';

/** Answers can change on screen just before a key is pressed, so a decision then takes one more step. */
const Decision = ({ record, openedAt, onDecided }) => {
  const { user } = useSession();
  const [read, setRead] = useState(Math.max(openedAt ?? 0, record.revision));
  const changes = record.events?.filter(({ answersBefore }) => answersBefore).slice(read);
  const isOwnWork = changes?.every(({ userId }) => userId === user.id);
  if (record.revision > read && !isOwnWork) {
    return (
      <Notice tone='warning' text={t('data.changedWhileOpen')}>
        <Button
          kind='tinted'
          compact
          title={t('data.readAgain')}
          onPress={() => setRead(record.revision)}
        />
      </Notice>
    );
  }
  return <DecisionButtons record={record} onDecided={onDecided} hasKeys />;
};

/** The record of the row with `rowKey`, beside the table. A decision opens the next one. */
const RecordPanel = ({ rowKey, rows, language, onOpen }) => {
  const [id] = rowKey.split('/');
  const at = rows.findIndex(({ key }) => key === rowKey);
  const fetched = useRead(submission, { id });
  // The row has all but the history, so the next record shows at once.
  const record = fetched.data ?? (fetched.error ? undefined : rows[at]?.record);
  const read = { ...fetched, data: record };
  // An edit or a decision can take the record out of the list. The next one is then in its place.
  const [lastAt, setLastAt] = useState(0);
  if (at >= 0 && at !== lastAt) setLastAt(at);
  const isOther = (row) => row.record.id !== id;
  const next = rows.slice(lastAt).find(isOther);
  const previous = rows.slice(0, lastAt).filter(isOther).pop();
  const close = () => onOpen(undefined);
  useKeys({ J: () => next && onOpen(next), K: () => previous && onOpen(previous), Escape: close });
  const name = at >= 0 ? nameOfRow({ ...rows[at], path: [] }) : t('review.submission');

  return (
    <View role='region' aria-label={t('data.openRecord')} style={styles.panel}>
      <Inline gap='xs' style={styles.top}>
        <Text variant='heading' numberOfLines={2} aria-live='polite' style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon='keyboard-arrow-up'
          label={t('data.previous')}
          disabled={!previous}
          onPress={() => onOpen(previous)}
        />
        <IconButton
          icon='keyboard-arrow-down'
          label={t('data.next')}
          disabled={!next}
          onPress={() => onOpen(next)}
        />
        {record && <RecordActions record={record} hasKeys onGone={() => onOpen(next)} />}
        <IconButton icon='close' label={t('common.close')} onPress={close} />
      </Inline>
      <ScrollView key={id} tabIndex={0} contentContainerStyle={styles.content}>
        {record ? <SubmissionContent read={read} language={language} /> : <ReadState read={read} />}
      </ScrollView>
      {record && (
        <Stack gap='sm' style={styles.footer}>
          <Decision
            key={id}
            record={record}
            openedAt={rows[at]?.record.revision}
            onDecided={() => onOpen(next)}
          />
          {hasShortcuts && (
            <Text variant='caption' color='muted'>
              {t('data.keys')}
            </Text>
          )}
        </Stack>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    width: '38%',
    minWidth: 440,
    maxWidth: 600,
    borderLeftWidth: 1,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  top: { paddingLeft: space.lg, backgroundColor: colors.card },
  name: { flex: 1 },
  content: { padding: space.lg, gap: space.lg },
  footer: { padding: space.md, borderTopWidth: 1, borderColor: colors.divider },
});

export default RecordPanel;
