import { createDeviceStore } from './deviceStore';

interface Destination {
  href: string;
  /** Whose screen it was, when an expired session interrupted it. A link is for whoever signs in. */
  accountId?: string;
}

/** Saved, since a phone may end the app while the member is in Google's window or the photo picker. */
export const destinationStore = createDeviceStore<{ destination: Destination | null }>('destination', () => ({
  destination: null,
}));

export function rememberDestination(href: string, accountId?: string) {
  void destinationStore.setState({ destination: { href, accountId } });
}

/** Where this member was heading before the gate stopped them. It is given out once, however long that took. */
export function takeDestination(memberId: string): string | undefined {
  const { destination } = destinationStore.getState();
  if (!destination) return undefined;
  void destinationStore.setState({ destination: null });
  const theirs = (destination.accountId ?? memberId) === memberId;
  return theirs ? destination.href : undefined;
}

/** The link that brought a visitor to the sign-in screen. */
export const useFollowedLink = () =>
  destinationStore(({ destination }) => (destination?.accountId ? undefined : destination?.href));
