import { networkState } from '../nativeModules/RNCNetInfo';
import { cutConnections, phone } from '../phone';

export default ({ running }) => {
  const setOnline = async (online) => {
    phone.online = online;
    if (!online) cutConnections();
    running()?.emit('netInfo.networkStatusDidChange', networkState());
  };
  return { goOffline: () => setOnline(false), goOnline: () => setOnline(true) };
};
