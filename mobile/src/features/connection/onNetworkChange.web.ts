// In Chromium, NetInfo hears only of changes in the estimated speed, and so can miss the loss of the network.
export function onNetworkChange(changed: () => void): void {
  window.addEventListener('online', changed);
  window.addEventListener('offline', changed);
  changed();
}
