import { eventSource } from '../nativeEvents';
import { phone } from '../phone';

export const networkState = () => ({
  type: phone.online ? 'wifi' : 'none',
  isConnected: phone.online,
  isInternetReachable: phone.online,
  details: phone.online ? { isConnectionExpensive: false } : null,
});

export default { ...eventSource, configure: () => {}, getCurrentState: async () => networkState() };
