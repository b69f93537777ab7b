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
    en: `${scheme}: links aren't allowed. Use an https:// address`,
    es: `No se admiten enlaces ${scheme}:. Usa una dirección https://`,
  }),
  credentials: {
    en: "A link can't hold a user name or password",
    es: 'Un enlace no puede llevar usuario ni contraseña',
  },
  unreadable: {
    en: 'Type a web address, such as example.com/sale',
    es: 'Escribe una dirección web, como example.com/oferta',
  },
  unknownScreen: {
    en: 'In the app, an ad can lead to a listing, a profile or a programme',
    es: 'En la app, un anuncio puede llevar a una publicación, un perfil o un programa',
  },
};

// Digits after the colon are a port, as in example.com:8443.
const SCHEME = /^([a-z][a-z\d+.-]{0,30}):(?!\d)/i;
const PUBLIC_HOST = /^(?:[^.]+\.)+[^.\d][^.]+\.?$/;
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

  const scheme = SCHEME.exec(text)?.[1]?.toLowerCase();
  if (scheme && scheme !== 'https' && scheme !== 'http') return { problem: linkProblems.scheme(scheme) };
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
