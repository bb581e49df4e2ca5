import { NativeModules } from 'react-native';
import RNFusedLocation from '../nativeModules/RNFusedLocation';

// The library's own JavaScript runs. It looks for its native module in the older registry.
NativeModules.RNFusedLocation = RNFusedLocation;

export default jest.requireActual('react-native-geolocation-service').default;
