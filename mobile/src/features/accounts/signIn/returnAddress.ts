import { OAUTH_RETURN_PATH } from '@marketplace/contract';

/** Starts the `state` of the Android app's attempts, which share a return page with the web's. */
export const ANDROID_STATE = 'android.';

/** Google's answer arrives as an https link, or under one of the app's own schemes. */
export const isReturnAddress = (url: string) =>
  /^(https?:\/\/[^/]+|[\w.+-]+:\/?)?\/oauthredirect([?#]|$)/.test(url);

/**
 * Hands Google's answer from the return page to the Android app. Any app can claim a scheme, so the
 * link names the package, and Android gives the token to no other.
 */
export function androidReturnLink(answer: string, androidPackage: string): string {
  const query = new URLSearchParams(answer).toString();
  return `intent:/${OAUTH_RETURN_PATH}?${query}#Intent;scheme=communitymarketplace;package=${androidPackage};end`;
}
