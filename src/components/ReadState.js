import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { errorText } from '../i18n/errorText';
import { formatAge } from '../i18n/format';
import { colors, space } from '../themes';
import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';
import Text from './Text';

const ICONS = { 403: 'lock', 404: 'search-off' };

/**
 * Shows a read's loading or error state, or the age of the saved copy that stands in for it.
 * `children`, if given, is a function that draws the data once there is some.
 */
const ReadState = ({ read: { data, error, cachedAt, refetch }, children }) => {
  if (data === undefined) {
    if (!error) return <Loading />;
    return (
      <EmptyState icon={ICONS[error.status] ?? 'cloud-off'} text={errorText(error)}>
        <Button kind='outlined' compact title={t('common.retry')} onPress={refetch} />
      </EmptyState>
    );
  }
  return (
    <>
      {cachedAt ? (
        <Text variant='caption' color='muted' style={styles.age}>
          {t('common.savedCopy', { age: formatAge(cachedAt) })}
        </Text>
      ) : null}
      {children?.(data)}
    </>
  );
};

const styles = StyleSheet.create({
  age: { padding: space.xs, textAlign: 'center', backgroundColor: colors.quietTint },
});

export default ReadState;
