import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import useProject from '../hooks/useProject';
import { TABS } from './areas';

/** On the smallest phones, six French labels would be cut short. */
const roomInBar = (width) => (width < 360 ? 5 : 6);

/** The tabs that the user may see, split by where a phone shows them, and the way out of them. */
const useProjectTabs = () => {
  const { project, allows } = useProject();
  const navigation = useNavigation();
  const room = roomInBar(useWindowDimensions().width);
  // Field staff come straight from their own work, and go back to it.
  const leavesForHome = project.role === 'field';
  return useMemo(() => {
    const all = TABS.filter(({ needs }) => allows(needs));
    return {
      all,
      inBar: all.slice(0, room),
      inMenu: all.slice(room),
      leavesForHome,
      leave: () =>
        leavesForHome
          ? navigation.popTo('Portfolios')
          : navigation.popTo('Projects', { portfolioId: project.portfolioId }),
    };
  }, [allows, navigation, project.portfolioId, room, leavesForHome]);
};

export default useProjectTabs;
