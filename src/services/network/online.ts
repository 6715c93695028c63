import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise test the connection by calling an outside address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = async () => (await NetInfo.fetch()).isConnected === true;

/** Reports the state now and at each change. Returns a way to stop. */
export const onOnline = (listener: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true));
