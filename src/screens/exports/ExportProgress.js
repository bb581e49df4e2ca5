import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Inline from '../../components/Inline';
import ProgressBar from '../../components/ProgressBar';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';

// The whole is only an estimate, so the bar never claims to be full.
const MAX_PERCENT = 99;
const UNITS = { gigabytes: 1e9, megabytes: 1e6, kilobytes: 1e3 };

const formatSize = (bytes) => {
  const unit = Object.keys(UNITS).find((name) => bytes >= UNITS[name]) ?? 'kilobytes';
  const amount = bytes / UNITS[unit];
  return t(`tables.${unit}`, { amount: formatNumber(amount, amount < 10 ? 1 : 0) });
};

const describeSize = ({ count, bytes }) =>
  t('tables.size', { count, number: formatNumber(count), size: formatSize(bytes) });

const Progress = ({ loaded, estimate, onStop }) => {
  const whole = Math.max(estimate ?? Infinity, loaded);
  return (
    <Inline gap='lg'>
      <Stack gap='xs' style={styles.rest}>
        <ProgressBar
          label={t('tables.exporting')}
          percent={Math.min((100 * loaded) / whole, MAX_PERCENT)}
        />
        <Text variant='small' color='muted'>
          {estimate
            ? t('tables.progress', { loaded: formatSize(loaded), whole: formatSize(whole) })
            : formatSize(loaded)}
        </Text>
      </Stack>
      <Button kind='outlined' compact title={t('tables.stop')} onPress={onStop} />
    </Inline>
  );
};

/** The foot of an export's sheet: what the file will hold, or how far it has come, and its button. */
const ExportProgress = ({ exporting: { attempt, download, size } }) => (
  <>
    <ErrorNotice error={attempt.error ?? size.error} />
    {attempt.busy && (
      <Progress loaded={download.loaded} estimate={size.data?.bytes} onStop={download.stop} />
    )}
    {!attempt.busy && !size.error && (
      <Text variant='small' color='muted' role='status'>
        {size.data ? describeSize(size.data) : t('tables.counting')}
      </Text>
    )}
    <Button icon='download' title={t('tables.export')} busy={attempt.busy} onPress={attempt.run} />
  </>
);

const styles = StyleSheet.create({ rest: { flex: 1 } });

export default ExportProgress;
