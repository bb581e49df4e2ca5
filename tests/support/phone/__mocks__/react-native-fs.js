import { NativeModules } from 'react-native';
import RNFSManager from '../nativeModules/RNFSManager';

// The library's own JavaScript runs. It looks for its native module in the older registry.
NativeModules.RNFSManager = RNFSManager;

export default jest.requireActual('react-native-fs');
