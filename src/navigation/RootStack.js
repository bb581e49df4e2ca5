import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import PinGate from '../screens/people/PinGate';
import { colors } from '../themes';
import { SCREENS } from './areas';
import ProjectTabs from './ProjectTabs';
import ScreenFrame from './ScreenFrame';

const Stack = createStackNavigator();

const OPTIONS = {
  headerShown: false,
  // Slides stutter on cheap phones, and a swipe must not close a half-filled form.
  animation: 'none',
  gestureEnabled: false,
  cardStyle: { flex: 1, backgroundColor: colors.page },
};

const drawFrame = (props) => <ScreenFrame {...props} />;

const drawOwnFrame = ({ children, ...props }) => (
  <ScreenFrame {...props}>
    <PinGate>{children}</PinGate>
  </ScreenFrame>
);

/** The screens for somebody signed in, or signed out. A link opened too early waits for sign-in. */
const RootStack = () => {
  const owner = useSelector(({ session }) => session.current);
  const hasPeople = useSelector(({ session }) => session.people.length > 0);
  const isOpen = { anyone: true, signedIn: owner, signedOut: !owner, locked: !owner && hasPeople };
  const allowed = SCREENS.filter(({ access = 'signedIn' }) => isOpen[access]);
  // A new key closes one person's screens when another signs in over them.
  const own = { navigationKey: owner, layout: drawOwnFrame };
  return (
    <Stack.Navigator
      screenOptions={OPTIONS}
      screenLayout={drawFrame}
      UNSTABLE_routeNamesChangeBehavior='lastUnhandled'
    >
      {allowed.map(({ name, component, access }) => (
        <Stack.Screen key={name} name={name} component={component} {...(!access && own)} />
      ))}
      {owner && (
        <Stack.Screen
          name='Project'
          component={ProjectTabs}
          getId={({ params }) => params.projectId}
          {...own}
        />
      )}
    </Stack.Navigator>
  );
};

export default RootStack;
