import Config from 'react-native-config';

/** The Google Maps key, or null when there is none. A phone's is part of its build. */
const useMapsKey = () => Config.GOOGLE_MAPS_API_KEY || null;

export default useMapsKey;
