import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { correctSubmission, createSubmission } from '../../api/submissions';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import { reasonText } from '../../components/sync/reasonText';
import Text from '../../components/Text';
import { pickFile } from '../../device/filePicker';
import { readPickedText } from '../../device/pickedText';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { readRescueFile } from '../../services/rescueFile';
import { colors, space } from '../../themes';
import useDelivery from './useDelivery';

const TONES = { delivered: 'good', repeated: 'info', refused: 'error' };

const RecordRow = ({ record, outcome: { state, error } = {}, onWithoutPhotos }) => (
  <Stack gap='sm' style={styles.row}>
    <Inline wrap style={styles.line}>
      <Text variant='strong' style={styles.title}>
        {t(...(record.corrects ? correctSubmission : createSubmission).title(record))}
      </Text>
      {state && <Badge tone={TONES[state]} text={t(`rescue.outcome.${state}`)} />}
    </Inline>
    {error?.code === 'photo_missing' ? (
      <Notice tone='warning' text={t('rescue.photoMissing')}>
        <Button
          kind='outlined'
          compact
          title={t('rescue.withoutPhoto')}
          onPress={onWithoutPhotos}
        />
      </Notice>
    ) : (
      error && <Text variant='small'>{reasonText(error)}</Text>
    )}
  </Stack>
);

const Summary = ({ file: { author, savedAt, records, leftOut }, done }) => (
  <Card>
    <Text variant='title'>{author.name}</Text>
    {savedAt && <Text variant='small'>{t('rescue.saved', { time: formatDateTime(savedAt) })}</Text>}
    {records.length === 0 && <Text>{t('rescue.empty')}</Text>}
    {leftOut > 0 && <Text variant='small'>{t('rescue.leftOut', { count: leftOut })}</Text>}
    {done > 0 && (
      <>
        <ProgressBar percent={(100 * done) / records.length} label={t('rescue.progress')} />
        <Text variant='small' aria-live='polite'>
          {t('rescue.done', { done, total: records.length })}
        </Text>
      </>
    )}
  </Card>
);

/** Where a reviewer delivers the records in a file that a device saved because it could not send. */
const RescueScreen = () => {
  const [file, setFile] = useState();
  const delivery = useDelivery(file);
  const choice = useAttempt(async () => {
    const picked = await pickFile(['json']);
    if (!picked) return;
    const read = readRescueFile(await readPickedText(picked));
    setFile(read);
    if (!read) throw new Error(t('rescue.notARescueFile'));
  });

  const records = file?.records ?? [];
  const isLeft = (record) => !delivery.outcomes.has(record) || delivery.outcomes.get(record).error;
  const left = records.filter(isLeft);
  const footer = (
    <>
      <ErrorNotice error={choice.error ?? delivery.error} />
      {left.length > 0 && (
        <Button
          title={t('rescue.deliver', { count: left.length })}
          busy={delivery.busy}
          onPress={() => delivery.run(left)}
        />
      )}
      <Button
        kind={file ? 'plain' : 'main'}
        icon='upload-file'
        title={t(file ? 'rescue.chooseAnother' : 'rescue.choose')}
        busy={choice.busy}
        disabled={delivery.busy}
        onPress={choice.run}
      />
    </>
  );

  return (
    <Page title={t('rescue.title')} footer={footer}>
      {file ? (
        <Summary file={file} done={records.length - left.length} />
      ) : (
        <EmptyState icon='upload-file' text={t('rescue.about')} />
      )}
      <View>
        {records.map((record) => (
          <RecordRow
            key={record.position}
            record={record}
            outcome={delivery.outcomes.get(record)}
            onWithoutPhotos={() => delivery.run([record], { dropMissingPhotos: true })}
          />
        ))}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  line: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});

export default RescueScreen;
