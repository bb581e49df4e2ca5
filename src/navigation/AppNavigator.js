import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import SyncSheetHost from '../components/sync/SyncSheetHost';
import { setWindowLanguage } from '../device/desk';
import { applyLanguage } from '../i18n';
import usePreferences from '../redux/usePreferences';
import ReturnFromCamera from '../screens/fill/ReturnFromCamera';
import LiveUpdates from '../screens/notifications/LiveUpdates';
import { linking } from './linking';
import RootStack from './RootStack';

// Each page names the window itself, since only it knows its title.
const documentTitle = { enabled: false };

/** Draws the whole app afresh when the language changes, keeping the user where they were. */
const AppNavigator = () => {
  const { language: chosen } = usePreferences();
  const language = useMemo(() => applyLanguage(chosen), [chosen]);
  const [place] = useState({});
  useEffect(() => setWindowLanguage(language), [language]);
  return (
    <NavigationContainer
      key={language}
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
  );
};

export default AppNavigator;
