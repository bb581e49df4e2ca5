import Geolocation from 'react-native-geolocation-service';

const PERMISSION_DENIED = 1;
const SETTINGS_NOT_SATISFIED = 5;

/** A phone's first fix may be one that it remembered from somewhere else. */
export const MAX_FIX_AGE_MS = 10_000;

const OPTIONS = {
  accuracy: { android: 'high', ios: 'best' },
  enableHighAccuracy: true,
  maximumAge: 0,
  // By default the library stays silent until the phone has moved 100 m.
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 500,
  // Plain GPS is enough when the user declines Google's location service.
  forceRequestLocation: true,
};

/**
 * Runs the GPS receiver until the returned function is called. `onFailure` gets 'denied' or 'off'.
 * With `offerSwitch`, Android offers to switch location on.
 */
export const watchLocation = ({ onFix, onFailure, offerSwitch }) => {
  const report = ({ coords, timestamp, mocked }) =>
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestamp,
      mocked,
    });

  let watch;
  const start = (forceLocationManager) => {
    const fail = ({ code }) => {
      // Play Services' check of the settings can fail while GPS works, so Android is asked directly.
      if (code === SETTINGS_NOT_SATISFIED && !forceLocationManager) {
        Geolocation.clearWatch(watch);
        start(true);
      } else onFailure(code === PERMISSION_DENIED ? 'denied' : 'off');
    };
    const options = { ...OPTIONS, showLocationDialog: offerSwitch, forceLocationManager };
    watch = Geolocation.watchPosition(report, fail, options);
  };
  start(false);
  return () => Geolocation.clearWatch(watch);
};
