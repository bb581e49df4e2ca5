import { phone } from '../phone';

/** `phone.shared` lists what the app has offered through the share sheet. */
export default {
  getConstants: () => ({}),
  isBase64File: async (url) => url.startsWith('data:'),
  open: async (options) => {
    phone.shared = [...(phone.shared ?? []), options];
    return { success: true, message: 'OK' };
  },
};
