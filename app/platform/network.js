import NetInfo from '@react-native-community/netinfo';

// React Native's own fetch cannot read a reply while it arrives.
export { fetch as streamingFetch } from 'expo/fetch';

// Left on, NetInfo probes a Google address. The sync routine learns whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
