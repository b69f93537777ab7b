import NetInfo from '@react-native-community/netinfo';

/** Calls back at once, and whenever the device gains, loses or changes its network. */
export function onNetworkChange(changed: () => void): void {
  // NetInfo would ping a Google address. Here it only says when to ask our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(changed);
}
