import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import useProject from '../hooks/useProject';
import { TABS } from './areas';

const ROOM_IN_BAR = 6;

/** The tabs that the user may see, split by where a phone shows them, and the way out of them. */
const useProjectTabs = () => {
  const { project, allows } = useProject();
  const navigation = useNavigation();
  return useMemo(() => {
    const all = TABS.filter(({ needs }) => allows(needs));
    return {
      all,
      inBar: all.slice(0, ROOM_IN_BAR),
      inMenu: all.slice(ROOM_IN_BAR),
      leave: () => navigation.popTo('Projects', { portfolioId: project.portfolioId }),
    };
  }, [allows, navigation, project.portfolioId]);
};

export default useProjectTabs;
