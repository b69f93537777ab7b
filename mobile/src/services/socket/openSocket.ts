/** React Native's own third argument, which the DOM's types lack. */
type PhoneSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const openSocket = (url: string, token: string): WebSocket =>
  new (WebSocket as PhoneSocket)(url, undefined, { headers: { authorization: `Bearer ${token}` } });
