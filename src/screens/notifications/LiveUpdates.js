import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { watchNetwork } from '../../device/network';
import {
  asksAtSignIn,
  clearPushes,
  pushAccess,
  showPush,
  watchPushPresses,
} from '../../device/push';
import { joinTabs } from '../../device/tabs';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useSession from '../../redux/useSession';
import { systemClock } from '../../services/clock';
import { startLiveUpdates } from '../../services/live/liveUpdates';
import useOpenItem from './useOpenItem';
import { countLabel, wordItem } from './wording';

const ASKED = 'askedForPush';

const messageOf = ({ id, count, latest }) => {
  const message = { id, ...wordItem(latest), channelName: t('notifications.title') };
  if (count === latest.count) return { ...message, data: { id, link: latest.link } };
  const title = t(`notifications.several.${latest.trigger}`, { number: countLabel(count) });
  return { ...message, title, data: { link: '/app/inbox' } };
};

/** A prompt at every start could land on top of a half-filled form. */
const askOnce = async ({ store }) => {
  if (!asksAtSignIn || (await store.read(ASKED))) return;
  await store.commit({ put: { [ASKED]: true } });
  await pushAccess({ ask: true });
};

// The inbox has every item, so a system that will not show one is no reason to trouble the user.
const ignore = () => {};

const goLive = (account) => {
  const asking = askOnce(account).catch(ignore);
  const show = (group) =>
    asking
      .then(() => pushAccess())
      .then((access) => access === 'granted' && showPush(messageOf(group)))
      .catch(ignore);
  const tabs = joinTabs(`live ${account.owner}`);
  const { lock } = tabs;
  const live = startLiveUpdates({ account, clock: systemClock, platform: Platform.OS, lock, show });
  const stopWatching = watchNetwork(live.wake);
  const returning = AppState.addEventListener('change', (state) => {
    if (state === 'active') live.wake();
  });
  return () => {
    returning.remove();
    stopWatching();
    live.stop();
    tabs.leave();
  };
};

/** Draws nothing. While someone is signed in, it keeps their socket and shows what it brings. */
const LiveUpdates = () => {
  const account = useAccount();
  const { expired } = useSession();
  const open = useOpenItem();

  useEffect(() => {
    // It may be another tab that learnt of the session's end.
    if (expired) account.forgetIfSessionEnded();
    return account && !expired ? goLive(account) : undefined;
  }, [account, expired]);
  useEffect(() => {
    if (account) return watchPushPresses(open);
    // Phones are shared, and the next person must not read these.
    clearPushes().catch(ignore);
    return undefined;
  }, [account, open]);
  return null;
};

export default LiveUpdates;
