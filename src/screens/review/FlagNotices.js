import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { dismissFlag, raiseFlag } from '../../api/quality';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { toastError } from '../../components/toast';
import { t } from '../../i18n';
import { formatDuration, formatExact, formatNumber } from '../../i18n/format';
import useWrite from '../../redux/useWrite';
import ReasonSheet from './ReasonSheet';

const reasonOf = ({ code, label, value, count, metres, answered, ...figures }) =>
  t(`quality.reasons.${code}`, {
    ...{ label, count, metres, answered },
    value: code === 'outlier' ? formatNumber(value, 6) : formatExact(value),
    usualFrom: formatNumber(figures.usualFrom, 6),
    usualTo: formatNumber(figures.usualTo, 6),
    took: formatDuration(figures.seconds),
    usual: formatDuration(figures.usualSeconds),
  });

/** Each of a record's flags with its reason, and those that were dismissed with their notes. */
const FlagNotices = ({ record: { id, flags = [], dismissedFlags = [] } }) => {
  const navigation = useNavigation();
  const [dismiss, raise] = [useWrite(dismissFlag), useWrite(raiseFlag)];
  const [dismissing, setDismissing] = useState(null);
  const about = ({ code, path }) => ({ id, code, path });
  const action = (name, onPress) => (
    <Button kind='plain' compact title={t(`quality.${name}`)} onPress={onPress} />
  );
  const close = () => setDismissing(null);
  return (
    <>
      {flags.map((flag) => (
        <Notice key={`${flag.code} ${flag.path}`} tone='warning' icon='flag' text={reasonOf(flag)}>
          <Inline wrap>
            {action('dismiss', () => setDismissing(flag))}
            {flag.otherId &&
              action('seeOther', () =>
                navigation.push('Submission', { submissionId: flag.otherId }),
              )}
          </Inline>
        </Notice>
      ))}
      {dismissedFlags.map((flag) => (
        <Notice
          key={`${flag.code} ${flag.path}`}
          tone='quiet'
          icon='outlined-flag'
          text={reasonOf(flag)}
        >
          <Text variant='small' color='muted'>
            {t('quality.dismissedBy', { name: flag.dismissedByName, note: flag.note })}
          </Text>
          {action('raise', () => raise(about(flag)).catch(toastError))}
        </Notice>
      ))}
      {dismissing && (
        <ReasonSheet
          title={t('quality.dismissTitle')}
          action={t('quality.dismiss')}
          hint={t('quality.dismissHint')}
          onGiven={(note) => dismiss({ ...about(dismissing), note }).then(close)}
          onClose={close}
        >
          <Text>{reasonOf(dismissing)}</Text>
        </ReasonSheet>
      )}
    </>
  );
};

export default FlagNotices;
