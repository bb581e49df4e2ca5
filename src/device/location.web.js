const PERMISSION_DENIED = 1;

/**
 * Browsers honour `maximumAge` themselves, but a computer that is not moving may give one fix only,
 * stamped with the time of an earlier look at the networks around it.
 */
export const MAX_FIX_AGE_MS = 300_000;

/** Watches the position until the returned function is called. `onFailure` gets 'denied' or 'off'. */
export const watchLocation = ({ onFix, onFailure }) => {
  const watch = navigator.geolocation.watchPosition(
    ({ coords, timestamp }) =>
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, timestamp }),
    ({ code }) => onFailure(code === PERMISSION_DENIED ? 'denied' : 'off'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
