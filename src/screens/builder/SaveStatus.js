import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { t } from '../../i18n';
import { errorText } from '../../i18n/errorText';
import { formProblemText } from '../../i18n/formProblemText';
import useUnsent from '../../redux/useUnsent';

/** Says where the latest edits are. A failure gives its reason, and a tap tries again. */
const SaveStatus = ({ formId, autosave }) => {
  const { stage, error, problem } = useSyncExternalStore(autosave.subscribe, autosave.getStatus);
  const { unsent } = useUnsent(`form:${formId}`);

  if (stage === 'failed') {
    const reason = problem ? formProblemText(problem) : errorText(error);
    return (
      <Touchable onPress={autosave.flush} style={styles.status}>
        <Text variant='small' color='error' role='alert'>
          {t('builder.save.failed', { reason })}
        </Text>
      </Touchable>
    );
  }
  return (
    <Text variant='small' color='muted' numberOfLines={2} style={styles.status}>
      {t(`builder.save.${stage === 'saved' && unsent ? 'onDevice' : stage}`)}
    </Text>
  );
};

const styles = StyleSheet.create({ status: { flex: 1, textAlign: 'left' } });

export default SaveStatus;
