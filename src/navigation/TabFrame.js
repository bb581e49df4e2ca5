import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import PageContext from '../components/PageContext';
import useIsWide from '../hooks/useIsWide';
import useProject from '../hooks/useProject';
import { t } from '../i18n';
import HeaderTools from './HeaderTools';
import ScreenBoundary from './ScreenBoundary';
import useProjectTabs from './useProjectTabs';

/** Wraps each project tab. On a phone its header carries what the rail would show. */
const TabFrame = ({ route, navigation, children }) => {
  const { project } = useProject();
  const { inMenu, leave } = useProjectTabs();
  const wide = useIsWide();
  const focused = useIsFocused();

  const page = useMemo(() => {
    if (wide) return { tools: <HeaderTools /> };
    const extra = inMenu.map(({ name, icon }) => ({
      icon,
      label: t(`common.tabs.${name}`),
      onPress: () => navigation.navigate(name),
    }));
    const tools = <HeaderTools extra={extra} />;
    return { tools, onBack: leave, subtitle: project.name, aboveTabs: true };
  }, [wide, inMenu, leave, navigation, project.name]);

  return (
    <PageContext value={page}>
      <View style={focused ? styles.shown : styles.hidden}>
        <ScreenBoundary title={t(`common.tabs.${route.name}`)}>{children}</ScreenBoundary>
      </View>
    </PageContext>
  );
};

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // The navigator only puts other tabs behind this one, where the Tab key would still reach them.
  hidden: { display: 'none' },
});

export default TabFrame;
