// In this order, because each browser and system also claims to be those after it.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Linux: /Linux/,
};

const firstOf = (names: Record<string, RegExp>) =>
  Object.entries(names).find(([, mark]) => mark.test(navigator.userAgent))?.[0];

/** Such as "Firefox · Windows": enough for a member to tell their devices apart. */
export const deviceName = () => [firstOf(BROWSERS), firstOf(SYSTEMS)].filter(Boolean).join(' · ');
