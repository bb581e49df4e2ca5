import { createStackNavigator } from '@react-navigation/stack';
import useSession from '../redux/useSession';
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

/** The screens for somebody signed in, or signed out. A link opened too early waits for sign-in. */
const RootStack = () => {
  const { user } = useSession();
  const allowed = SCREENS.filter(
    ({ access }) => access === 'anyone' || (access === 'signedOut') === !user,
  );
  return (
    <Stack.Navigator
      screenOptions={OPTIONS}
      screenLayout={drawFrame}
      UNSTABLE_routeNamesChangeBehavior='lastUnhandled'
    >
      {allowed.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      {user && (
        <Stack.Screen
          name='Project'
          component={ProjectTabs}
          getId={({ params }) => params.projectId}
        />
      )}
    </Stack.Navigator>
  );
};

export default RootStack;
