import { phone } from '../phone';

// The user's answers in `phone.permissions` that grant each Android permission.
const GRANTED_BY = {
  ACCESS_FINE_LOCATION: ['location', ['granted']],
  ACCESS_COARSE_LOCATION: ['location', ['granted', 'approximate']],
  CAMERA: ['camera', ['granted']],
  POST_NOTIFICATIONS: ['notifications', ['granted']],
};

/** Whether the app holds a permission. It holds none until it has asked. */
export const holds = (name) => {
  const [kind, answers] = GRANTED_BY[name];
  return Boolean(phone.askedFor?.includes(kind)) && answers.includes(phone.permissions[kind]);
};

const nameOf = (permission) => permission.replace('android.permission.', '');

// Android's check says "denied" both before asking and after a refusal.
const check = async (permission) => (holds(nameOf(permission)) ? 'granted' : 'denied');

const request = async (permission) => {
  phone.askedFor = [...(phone.askedFor ?? []), GRANTED_BY[nameOf(permission)][0]];
  return holds(nameOf(permission)) ? 'granted' : 'blocked';
};

const forEach = (statusOf) => async (permissions) =>
  Object.fromEntries(await Promise.all(permissions.map(async (one) => [one, await statusOf(one)])));

export default {
  check,
  request,
  checkMultiple: forEach(check),
  requestMultiple: forEach(request),
  openSettings: async (type) => phone.openedUrls.push(`settings:${type}`),
};
