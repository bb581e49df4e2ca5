import { eventSource } from '../nativeEvents';

export default {
  ...eventSource,
  getConstants: () => ({ initialAppState: 'active' }),
  getCurrentAppState: (report) => report({ app_state: 'active' }),
};
