const ACCESS = { granted: 'granted', denied: 'denied', prompt: 'undecided' };

// A browser asks when the feature is first used. Some cannot be queried about every permission.
const accessTo = async (name) => {
  try {
    return ACCESS[(await navigator.permissions.query({ name })).state];
  } catch {
    return 'undecided';
  }
};

/** 'granted', 'denied', 'undecided', or 'insecure' on plain HTTP, where browsers refuse GPS. */
export const locationAccess = async () =>
  window.isSecureContext ? accessTo('geolocation') : 'insecure';

export const cameraAccess = () => accessTo('camera');

/** A page cannot open the browser's settings. */
export const openAppSettings = null;
