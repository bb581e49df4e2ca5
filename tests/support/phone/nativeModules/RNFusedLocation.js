import { emit, eventSource } from '../nativeEvents';
import { phone } from '../phone';
import { holds } from './RNPermissions';

const APPROXIMATE_ACCURACY_M = 2000;
const DEFAULT_DISTANCE_FILTER_M = 100;

const fail = (code, message) => emit('geolocationError', { code, message });

/** `phone.receiver` is set while GPS runs, and hands the app `{ lat, lng, accuracyM, ageMs, mocked }`. */
const startReceiver = ({ distanceFilter = DEFAULT_DISTANCE_FILTER_M }) => {
  let hasReported = false;
  phone.receiver = ({ lat, lng, accuracyM = 0, ageMs = 0, mocked = false }) => {
    // The user stands still, so any distance filter holds back every fix after the first.
    if (hasReported && distanceFilter > 0) return;
    hasReported = true;
    const accuracy = holds('ACCESS_FINE_LOCATION') ? accuracyM : APPROXIMATE_ACCURACY_M;
    emit('geolocationDidChange', {
      // Android keeps the accuracy as a 32-bit float, and gives 0 when it has none.
      coords: { latitude: lat, longitude: lng, accuracy: Math.fround(accuracy) },
      timestamp: Date.now() - ageMs,
      provider: 'fused',
      mocked,
    });
  };
};

export default {
  ...eventSource,
  startObserving: async (options) => {
    const isRefused = phone.settingsCheckFails && !options.forceLocationManager;
    if (holds('ACCESS_COARSE_LOCATION') && !phone.locationOff && !isRefused) startReceiver(options);
    // The library subscribes only after this call returns.
    await Promise.resolve();
    if (!holds('ACCESS_COARSE_LOCATION')) fail(1, 'Location permission not granted.');
    else if (isRefused) fail(5, 'Location settings are not satisfied.');
    else if (phone.locationOff) fail(2, 'No location provider available.');
    else if (phone.position) phone.receiver?.(phone.position);
  },
  stopObserving: () => {
    phone.receiver = undefined;
  },
};
