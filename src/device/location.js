import Geolocation from 'react-native-geolocation-service';

const PERMISSION_DENIED = 1;

/** A phone's first fix may be one that it remembered from somewhere else. */
export const MAX_FIX_AGE_MS = 10_000;

/**
 * Runs the GPS receiver until the returned function is called. `onFailure` gets 'denied' or 'off'.
 * With `offerSwitch`, Android offers to switch location on.
 */
export const watchLocation = ({ onFix, onFailure, offerSwitch }) => {
  const watch = Geolocation.watchPosition(
    ({ coords, timestamp, mocked }) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestamp,
        mocked,
      }),
    ({ code }) => onFailure(code === PERMISSION_DENIED ? 'denied' : 'off'),
    {
      accuracy: { android: 'high', ios: 'best' },
      enableHighAccuracy: true,
      maximumAge: 0,
      // By default the library stays silent until the phone has moved 100 m.
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 500,
      // Plain GPS is enough when the user declines Google's location service.
      forceRequestLocation: true,
      showLocationDialog: offerSwitch,
    },
  );
  return () => Geolocation.clearWatch(watch);
};
