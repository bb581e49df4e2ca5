import { useNavigationState } from '@react-navigation/native';
import { useMemo } from 'react';
import PageContext from '../components/PageContext';
import ProjectScope from '../components/ProjectScope';
import { SCREENS } from './areas';
import HeaderTools from './HeaderTools';
import { toTab } from './places';
import ScreenBoundary from './ScreenBoundary';
import ScreenDirection from './ScreenDirection';

/** Where Back leads when there is no earlier screen, as after a reload or a link. */
const parentOf = (screen, params = {}) => {
  if (screen?.parent) return screen.parent(params);
  return screen && params.projectId ? toTab(params.projectId, 'Forms') : null;
};

/** Wraps each stack screen with its Back button, its header tools and its project. */
const ScreenFrame = ({ route, navigation, children }) => {
  const screen = SCREENS.find(({ name }) => name === route.name);
  const home = useNavigationState((state) => state.routeNames[0]);
  const isFirst = useNavigationState((state) => state.routes[0].key === route.key);
  const { name, params } = route;

  const page = useMemo(() => {
    const goUp = () => navigation.replace(...(parentOf(screen, params) ?? [home]));
    const leave = isFirst ? goUp : () => navigation.goBack();
    return {
      onBack: name === home ? undefined : leave,
      tools: screen?.main && <HeaderTools />,
      steady: screen?.steady,
    };
  }, [navigation, screen, params, home, isFirst, name]);

  const content = (
    <ScreenDirection needs={screen?.needs}>
      <ScreenBoundary screen={screen}>{children}</ScreenBoundary>
    </ScreenDirection>
  );
  return (
    <PageContext value={page}>
      {params?.projectId ? (
        <ProjectScope projectId={params.projectId} needs={screen ? screen.needs : 'viewPlan'}>
          {content}
        </ProjectScope>
      ) : (
        content
      )}
    </PageContext>
  );
};

export default ScreenFrame;
