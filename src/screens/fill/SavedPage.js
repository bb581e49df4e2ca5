import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Page from '../../components/Page';
import PageContext from '../../components/PageContext';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useUnsent from '../../redux/useUnsent';
import { colors, space } from '../../themes';

const fateOf = ({ unsent, refusal }) => {
  if (refusal) return 'fill.savedRefused';
  return unsent ? 'fill.savedWaiting' : 'fill.savedSent';
};

/** Shown once a submission is safely in the queue. It follows the submission to the server. */
const SavedPage = ({ submissionId, onFillAnother }) => {
  const { project } = useProject();
  const { onBack } = useContext(PageContext);
  const fate = fateOf(useUnsent(`submission:${submissionId}`));
  return (
    <Page title={project.name} width='narrow'>
      <View role='status' style={styles.centre}>
        <View style={styles.circle}>
          <Icon name='check' size={56} color={colors.good} />
        </View>
        <Text variant='display' role='heading' aria-level={2}>
          {t('fill.saved')}
        </Text>
        <Text style={styles.fate}>{t(fate)}</Text>
      </View>
      <Button icon='add' title={t('fill.fillAnother')} onPress={onFillAnother} />
      <Button kind='outlined' title={t('common.done')} onPress={onBack} />
    </Page>
  );
};

const styles = StyleSheet.create({
  centre: { alignItems: 'center', gap: space.lg, paddingVertical: space.xl },
  circle: { padding: space.xl, borderRadius: 52, backgroundColor: colors.goodTint },
  fate: { textAlign: 'center' },
});

export default SavedPage;
