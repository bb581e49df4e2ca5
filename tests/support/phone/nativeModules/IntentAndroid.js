import { phone } from '../phone';

export default {
  getInitialURL: async () => phone.initialUrl,
  canOpenURL: async () => true,
  openURL: async (url) => phone.openedUrls.push(url),
  openSettings: async () => phone.openedUrls.push('settings'),
};
