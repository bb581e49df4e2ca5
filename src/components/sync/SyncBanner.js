import { useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { t } from '../../i18n';
import { syncSheetOpened } from '../../redux/syncSheet';
import useAccount from '../../redux/useAccount';
import useSyncStatus from '../../redux/useSyncStatus';
import { sizes, space, tones } from '../../themes';
import Button from '../Button';
import Icon from '../Icon';
import PageContext from '../PageContext';
import Text from '../Text';
import Touchable from '../Touchable';
import { LOOKS, summaryOf } from './summary';
import useStorageWarning from './useStorageWarning';
import useSyncAction from './useSyncAction';

// A save that goes through at once must not make the page jump.
const QUIET_MS = 1500;

/**
 * Whether the queue has been in trouble, or busy for a while, since it was last empty. On a `steady`
 * page only trouble counts: a slow link would move its inputs with every item sent.
 */
const useIsWorthShowing = ({ entries, state, pause }, steady) => {
  const isEmpty = entries.length === 0;
  const isTrouble = !isEmpty && (Boolean(pause) || state === 'attention');
  const [isLasting, setLasting] = useState(false);
  useEffect(() => {
    if (steady && !isEmpty && !isTrouble) return undefined;
    const timer = setTimeout(() => setLasting(!isEmpty), isEmpty || isTrouble ? 0 : QUIET_MS);
    return () => clearTimeout(timer);
  }, [isEmpty, isTrouble, steady]);
  // A refused record that is a draft again needs no banner over the form that corrects it.
  const hasReopened = state === 'attention' && !steady;
  return state === 'signIn' || isTrouble || hasReopened || (!isEmpty && isLasting);
};

const Banner = () => {
  const action = useSyncAction(t('common.retry'));
  const status = useSyncStatus();
  const isWorthShowing = useIsWorthShowing(status, useContext(PageContext).steady);
  const warning = useStorageWarning(status.entries.length);
  const dispatch = useDispatch();

  const { state, needAttention } = status;
  const { icon, tone } = isWorthShowing ? LOOKS[state] : { icon: 'storage', tone: 'warning' };
  // Under “needs attention”, the advice to install would read as the remedy.
  const isWaiting = isWorthShowing && !['sending', 'attention'].includes(state);
  const [headline, ...notes] = [
    isWorthShowing && summaryOf(status),
    needAttention > 0 &&
      state !== 'attention' &&
      t('sync.state.attention', { count: needAttention }),
    (warning === 'lowSpace' || (warning && isWaiting)) && t(`sync.${warning}Short`),
  ].filter(Boolean);

  if (!headline) return null;
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].tint }]} testID='sync-banner'>
      <Touchable
        label={[headline, ...notes].join(', ')}
        style={styles.main}
        onPress={() => dispatch(syncSheetOpened())}
      >
        <Icon name={icon} size={20} color={tones[tone].color} />
        <View style={styles.words} aria-live='polite'>
          <Text variant='small'>{headline}</Text>
          {notes.length > 0 && <Text variant='caption'>{notes.join(' · ')}</Text>}
        </View>
      </Touchable>
      {isWorthShowing && state !== 'sending' && <Button kind='plain' compact {...action} />}
    </View>
  );
};

/** Says what is unsent and why, under the header. A tap opens the sync sheet. */
const SyncBanner = () => (useAccount() ? <Banner /> : null);

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingStart: space.lg,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});

export default SyncBanner;
