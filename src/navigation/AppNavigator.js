import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import ConfirmHost from '../components/ConfirmHost';
import Direction from '../components/Direction';
import SyncSheetHost from '../components/sync/SyncSheetHost';
import ToastHost from '../components/ToastHost';
import { setWindowLanguage } from '../device/desk';
import { applyLanguage, fetchLanguage, isAppRightToLeft } from '../i18n';
import usePreferences from '../redux/usePreferences';
import ReturnFromCamera from '../screens/fill/ReturnFromCamera';
import LiveUpdates from '../screens/notifications/LiveUpdates';
import { linking } from './linking';
import RootStack from './RootStack';

// Each page names the window itself, since only it knows its title.
const documentTitle = { enabled: false };

/** The language in use. While one is being fetched it is the last, or at start-up none. */
const useLanguage = (chosen) => {
  const fetching = useMemo(() => fetchLanguage(chosen), [chosen]);
  const [settled, setSettled] = useState();
  const [last, setLast] = useState();
  useEffect(() => {
    const settle = () => setSettled(fetching);
    fetching?.then(settle, settle);
  }, [fetching]);

  const isReady = !fetching || settled === fetching;
  const language = useMemo(() => (isReady ? applyLanguage(chosen) : undefined), [isReady, chosen]);
  if (language && language !== last) setLast(language);
  return language ?? last;
};

/** Draws the whole app afresh when the language changes, keeping the user where they were. */
const AppNavigator = () => {
  const { language: chosen } = usePreferences();
  const language = useLanguage(chosen);
  const [place] = useState({});
  const direction = isAppRightToLeft() ? 'rtl' : 'ltr';
  useEffect(() => language && setWindowLanguage(language, direction), [language, direction]);
  if (!language) return null;
  return (
    <Direction key={language} isRightToLeft={isAppRightToLeft()} style={styles.app}>
      <NavigationContainer
        direction={direction}
        linking={linking}
        documentTitle={documentTitle}
        initialState={place.state}
        onStateChange={(state) => Object.assign(place, { state })}
      >
        <RootStack />
        <SyncSheetHost />
        <ReturnFromCamera />
        <LiveUpdates />
      </NavigationContainer>
      <ConfirmHost />
      <ToastHost />
    </Direction>
  );
};

const styles = StyleSheet.create({ app: { flex: 1 } });

export default AppNavigator;
