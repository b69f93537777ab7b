import { dialledDigits } from '../accounts';
import { cleanLine, id, type Wording } from '../core';

export const MAX_AD_LINK_LENGTH = 2000;

export const AD_TARGET_KINDS = ['listing', 'profile', 'programme'] as const;
export type AdTargetKind = (typeof AD_TARGET_KINDS)[number];
export interface AdTarget {
  kind: AdTargetKind;
  id: string;
}

const FOLDERS: Record<AdTargetKind, string> = {
  listing: 'listing',
  profile: 'people',
  programme: 'programme',
};

export const adTargetPath = (target: AdTarget) => `/${FOLDERS[target.kind]}/${target.id}`;

function targetAt(path: string): AdTarget | null {
  const [, folder, last] = /^\/([a-z]+)\/([^/?#]+)\/?(?:[?#].*)?$/.exec(path) ?? [];
  const kind = AD_TARGET_KINDS.find((each) => FOLDERS[each] === folder);
  const targetId = id.safeParse(last).data;
  return kind && targetId ? { kind, id: targetId } : null;
}

const linkProblems = {
  missing: { en: 'Say where the ad leads', es: 'Indica adónde lleva el anuncio' },
  plainHttp: {
    en: "http: links aren't encrypted. Use the https:// address",
    es: 'Los enlaces http: no van cifrados. Usa la dirección https://',
  },
  scheme: (scheme: string) => ({
    en: `${scheme}: links aren't allowed. Use an https:// address, a phone number or an email address`,
    es: `No se admiten enlaces ${scheme}:. Usa una dirección https://, un teléfono o un correo`,
  }),
  credentials: {
    en: "A link can't hold a user name or password",
    es: 'Un enlace no puede llevar usuario ni contraseña',
  },
  unreadable: {
    en: 'Type a web address, such as example.com/sale',
    es: 'Escribe una dirección web, como example.com/oferta',
  },
  spaces: {
    en: 'Type a web address with no spaces, and only one',
    es: 'Escribe una sola dirección web, sin espacios',
  },
  comma: {
    en: 'This address has a comma. Did you mean a dot?',
    es: 'Esta dirección lleva una coma. ¿Querías poner un punto?',
  },
  handle: {
    en: "That is a user name. Paste the profile's web address, or type a whole email address",
    es: 'Eso es un nombre de usuario. Pega la dirección web del perfil o escribe un correo completo',
  },
  phone: {
    en: 'Type one phone number, such as +43 1 234567',
    es: 'Escribe un solo teléfono, como +34 912 345 678',
  },
  email: {
    en: 'Type one email address, such as shop@example.org',
    es: 'Escribe un solo correo, como tienda@example.org',
  },
  unknownScreen: {
    en: 'In the app, an ad can lead to a listing, a profile or a programme',
    es: 'En la app, un anuncio puede llevar a una publicación, un perfil o un programa',
  },
};

// Digits after the colon are a port, as in example.com:8443.
const SCHEME = /^([a-z][a-z\d+.-]{0,30}):(?!\d)/i;
const PUBLIC_HOST = /^(?:[\w-]+\.)+[a-z][a-z\d-]+\.?$/;
const PHONE_SIGNS = /^[+\d\s()./\p{Pd}]+$/u;
const IP_ADDRESS = /^\d{1,3}(?:\.\d{1,3}){3}(?:\/|$)/;
/** From a short service number to the longest that E.164 allows, with 00 before it. */
const PHONE = /^\+?\d{3,17}$/;
const EMAIL = /^([\w.+'-]+)@([^\s@/?#:\\]+)(\?[\x21-\x7e]*)?$/;
const UNAMBIGUOUS = /^https:\/\/(?!\/)[\x21-\x5b\x5d-\x7e]+$/;

function parseUrl(address: string): URL | undefined {
  try {
    return new URL(address);
  } catch {
    return undefined;
  }
}

export type AdLinkReading =
  | { link: string; target: AdTarget | null; problem?: undefined }
  | { problem: Wording; link?: undefined; target?: undefined };

const inApp = (target: AdTarget) => ({ link: adTargetPath(target), target });

function readPhone(typed: string): AdLinkReading {
  const number = dialledDigits(typed);
  return PHONE_SIGNS.test(typed) && PHONE.test(number)
    ? { link: `tel:${number}`, target: null }
    : { problem: linkProblems.phone };
}

function readEmail(typed: string): AdLinkReading {
  const [, name, domain, fields = ''] = EMAIL.exec(typed) ?? [];
  const host = domain && parseUrl(`https://${domain}`)?.hostname;
  return host && PUBLIC_HOST.test(host)
    ? { link: `mailto:${name}@${host}${fields}`, target: null }
    : { problem: linkProblems.email };
}

/** A number or an email address, with or without its scheme. */
function readContact(text: string): AdLinkReading | undefined {
  const [, scheme, rest = ''] = /^(tel|mailto) ?:(?:\/\/)? ?(.*)$/i.exec(text) ?? [];
  if (scheme) return scheme.toLowerCase() === 'tel' ? readPhone(rest) : readEmail(rest);
  if (PHONE_SIGNS.test(text) && !IP_ADDRESS.test(text)) return readPhone(text);
  if (text.startsWith('@')) return { problem: linkProblems.handle };
  return /^[^/:?#]+@/.test(text) ? readEmail(text) : undefined;
}

/**
 * Reads a link as an admin types or pastes it, without requesting it. Reading the result again changes nothing.
 * The web address of a listing, profile or programme on one of `ownOrigins` becomes a link inside the app.
 */
export function readAdLink(
  typed: string,
  ownOrigins: readonly (string | null | undefined)[] = [],
): AdLinkReading {
  const text = cleanLine(typed.replace(/\p{Cf}/gu, ''));
  if (text === '') return { problem: linkProblems.missing };
  if (/^\/(?!\/)/.test(text)) {
    const target = targetAt(text);
    return target ? inApp(target) : { problem: linkProblems.unknownScreen };
  }

  const contact = readContact(text);
  if (contact) return contact;

  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase();
  if (scheme && scheme !== 'https' && scheme !== 'http') return { problem: linkProblems.scheme(scheme) };
  if (text.includes(' ')) return { problem: linkProblems.spaces };
  if (/^(?:\w+:)?\/*[^/?#]*,/.test(text)) return { problem: linkProblems.comma };
  const address = scheme ? scheme + text.slice(scheme.length) : `https://${text.replace(/^\/\//, '')}`;
  const url = parseUrl(address);
  if (!url) return { problem: linkProblems.unreadable };

  const isOurs = ownOrigins.some((origin) => origin && parseUrl(origin)?.host === url.host);
  const target = isOurs && targetAt(url.pathname);
  if (target) return inApp(target);
  if (scheme === 'http') return { problem: linkProblems.plainHttp };
  if (url.username || url.password) return { problem: linkProblems.credentials };

  // Tracking parameters are kept letter for letter, unless browsers could read the address in different ways.
  const link = UNAMBIGUOUS.test(address) ? address : url.href;
  if (!PUBLIC_HOST.test(url.hostname) || link.length > MAX_AD_LINK_LENGTH)
    return { problem: linkProblems.unreadable };
  return { link, target: null };
}
