import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import useSession from '../../redux/useSession';

/**
 * Gives a function that leaves for the home screen, or for sign-in. The home screen exists only
 * once the navigator has seen the user, so leaving waits for the next render.
 */
const useGoHome = () => {
  const navigation = useNavigation();
  const { user } = useSession();
  const [isLeaving, setLeaving] = useState(false);
  useEffect(() => {
    if (isLeaving) navigation.reset({ routes: [{ name: user ? 'Portfolios' : 'SignIn' }] });
  }, [isLeaving, user, navigation]);
  return () => setLeaving(true);
};

export default useGoHome;
