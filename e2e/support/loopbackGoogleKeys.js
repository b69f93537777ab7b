// Loaded before a production server, which knows no issuer but Google: it then fetches Google's keys from loopback.
const realFetch = globalThis.fetch;

globalThis.fetch = (address, options) =>
  realFetch(
    address === 'https://www.googleapis.com/oauth2/v3/certs' ? process.env.KEYS_URL : address,
    options,
  );
