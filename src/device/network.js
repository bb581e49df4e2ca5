import NetInfo from '@react-native-community/netinfo';

// Its reachability probe calls Google. Our own requests tell us all that the probe would.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isConnected = true;

/** Whether the system says that there is no network. It is a hint, never a reason not to try. */
export const isOffline = () => !isConnected;

/** Calls back when the network comes, goes or changes kind, and returns a function to stop. */
export const watchNetwork = (listener) => {
  let last;
  return NetInfo.addEventListener((state) => {
    isConnected = state.isConnected !== false;
    const current = `${state.type} ${isConnected}`;
    if (current !== last && (last || !isConnected)) listener();
    last = current;
  });
};
