import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import PageContext from '../components/PageContext';
import useIsWide from '../hooks/useIsWide';
import useProject from '../hooks/useProject';
import { t } from '../i18n';
import { TABS } from './areas';
import HeaderTools from './HeaderTools';
import ScreenBoundary from './ScreenBoundary';
import ScreenDirection from './ScreenDirection';
import useProjectTabs from './useProjectTabs';

// A tab must still open when this cannot be fetched.
const NextStep = lazy(() =>
  import('../screens/projects/NextStep').catch(() => ({ default: () => null })),
);
const GUIDED_TABS = ['Logframe', 'Forms', 'Team', 'Reports'];

/** Wraps each project tab. On a phone its header carries what the rail would show. */
const TabFrame = ({ route, navigation, children }) => {
  const { project, allows } = useProject();
  const { inMenu, leave } = useProjectTabs();
  const wide = useIsWide();
  const focused = useIsFocused();
  const tab = TABS.find(({ name }) => name === route.name);
  const isGuided = allows('editProject') && GUIDED_TABS.includes(route.name);

  const page = useMemo(() => {
    const guide = isGuided && (
      <Suspense>
        <NextStep />
      </Suspense>
    );
    if (wide) return { tools: <HeaderTools />, guide };
    const extra = inMenu.map(({ name, icon }) => ({
      icon,
      label: t(`common.tabs.${name}`),
      onPress: () => navigation.navigate(name),
    }));
    const tools = <HeaderTools extra={extra} />;
    return { tools, guide, onBack: leave, subtitle: project.name, aboveTabs: true };
  }, [wide, isGuided, inMenu, leave, navigation, project.name]);

  return (
    <PageContext value={page}>
      <ScreenDirection needs={tab.needs} style={!focused && styles.hidden}>
        <ScreenBoundary screen={tab} title={t(`common.tabs.${route.name}`)}>
          {children}
        </ScreenBoundary>
      </ScreenDirection>
    </PageContext>
  );
};

const styles = StyleSheet.create({
  // The navigator only puts other tabs behind this one, where the Tab key would still reach them.
  hidden: { display: 'none' },
});

export default TabFrame;
