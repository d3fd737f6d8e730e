import { addEventListener, configure } from '@react-native-community/netinfo';

// The socket's heartbeat tests reachability. NetInfo's own check would contact a third party.
configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
