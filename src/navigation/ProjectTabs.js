import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import useIsWide from '../hooks/useIsWide';
import TabBar from './TabBar';
import TabFrame from './TabFrame';
import TabRail from './TabRail';
import useProjectTabs from './useProjectTabs';

const Tabs = createBottomTabNavigator();

const drawBar = (props) => <TabBar {...props} />;
const drawRail = (props) => <TabRail {...props} />;
const drawFrame = (props) => <TabFrame {...props} />;

/** Project Home. It opens on Forms, where most visits are headed, or for a viewer on Reports. */
const ProjectTabs = () => {
  const { all } = useProjectTabs();
  const wide = useIsWide();
  return (
    <Tabs.Navigator
      initialRouteName={all.some(({ name }) => name === 'Forms') ? 'Forms' : 'Reports'}
      backBehavior='fullHistory'
      tabBar={wide ? drawRail : drawBar}
      screenLayout={drawFrame}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
    >
      {all.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
};

export default ProjectTabs;
