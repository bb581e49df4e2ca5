import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../i18n';
import { colors } from '../themes';

const Loading = () => (
  <ActivityIndicator
    size='large'
    color={colors.muted}
    aria-label={t('common.loading')}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({ spinner: { padding: 48 } });

export default Loading;
