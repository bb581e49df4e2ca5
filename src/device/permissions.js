import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

/** Android ignores a request for fine location that does not name coarse location too. */
const NEEDED = Platform.select({
  android: {
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    camera: [ANDROID.CAMERA],
  },
  ios: { location: [IOS.LOCATION_WHEN_IN_USE], camera: [IOS.CAMERA] },
});

/** Android's check cannot tell "never asked" from "refused", so we remember having asked. */
const asked = new Set();

const accessTo = async (kind, ask) => {
  const statuses = await (ask ? requestMultiple : checkMultiple)(NEEDED[kind]);
  if (ask) asked.add(kind);
  const [full, partial] = NEEDED[kind].map((permission) => statuses[permission]);
  if (full === RESULTS.GRANTED) return 'granted';
  if (partial === RESULTS.GRANTED) return 'approximate';
  return full === RESULTS.DENIED && !asked.has(kind) ? 'undecided' : 'denied';
};

/** 'granted', 'approximate', 'denied' or 'undecided'. With `ask`, the user may be prompted. */
export const locationAccess = async ({ ask } = {}) => {
  const access = await accessTo('location', ask);
  if (access !== 'granted' || Platform.OS !== 'ios') return access;
  return (await checkLocationAccuracy()) === 'reduced' ? 'approximate' : 'granted';
};

/** 'granted', 'denied' or 'undecided'. With `ask`, the user may be prompted. */
export const cameraAccess = ({ ask } = {}) => accessTo('camera', ask);

export const openAppSettings = () => openSettings('application');
