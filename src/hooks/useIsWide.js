import { useWindowDimensions } from 'react-native';
import { sizes } from '../themes';

/** Whether there is room for the desk layout: a rail, dialogs and columns. */
const useIsWide = () => useWindowDimensions().width >= sizes.wideFrom;

export default useIsWide;
