import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { t } from '../../i18n';
import { errorText } from '../../i18n/errorText';
import { space } from '../../themes';

/** Whether another tab has moved the draft on, so that saving this copy again cannot work. */
export const isOvertaken = ({ code }) => ['draftGone', 'draftChanged'].includes(code);

/** Says why a draft was not saved, with the way on if there is one. */
const SaveFailure = ({ failure, onRetry, onReload }) => {
  const { text, action } = {
    draftGone: { text: t('fill.draftGone') },
    draftChanged: {
      text: errorText(failure),
      action: { title: t('fill.openNewer'), onPress: onReload },
    },
  }[failure.code] ?? {
    text: `${t('fill.saveFailed')} ${errorText(failure)}`,
    action: { title: t('fill.tryAgain'), onPress: onRetry },
  };
  return (
    <Notice tone='error' text={text} style={styles.notice}>
      {action && <Button kind='outlined' compact {...action} />}
    </Notice>
  );
};

const styles = StyleSheet.create({ notice: { margin: space.sm } });

export default SaveFailure;
