import { z } from 'zod';
import { asciiDigits, issue, normalise, typedText, type Wording } from '../core';

const MAX_ADDRESS_LENGTH = 200;
const MAX_PHONE_LENGTH = 30;
const DOMAIN = /^(?:[a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const PHONE = /^\(?\+?[\d ().\-–/]+$/;
const PHONE_DIGITS = { min: 3, max: 15 };

const plain = (typed: string) => normalise(typed.replace(/\p{Cf}/gu, ''), 'NFKC');

/** Gives a whole http or https address, or nothing if the text is not one. */
export function readWebsite(typed: string): string | undefined {
  const text = plain(typed);
  if (/\s|^@/.test(text)) return undefined;
  try {
    const url = new URL(/^https?:\/\//i.test(text) ? text : `https://${text}`);
    if (url.username || url.password || !DOMAIN.test(url.hostname)) return undefined;
    return url.href === `${url.origin}/` ? url.origin : url.href;
  } catch {
    return undefined;
  }
}

/** Keeps the member's own grouping of the digits. */
export function readPhone(typed: string): string | undefined {
  const text = asciiDigits(plain(typed))
    .replace(/^tel[:.]\s*/i, '')
    .replace(/\p{Pd}/gu, '-');
  const digits = text.replace(/\D/g, '').length;
  return PHONE.test(text) && digits >= PHONE_DIGITS.min && digits <= PHONE_DIGITS.max ? text : undefined;
}

const readEmail = (typed: string) => z.email().safeParse(plain(typed).replace(/^mailto:/i, '')).data;

/** In +43 (0)1 234567 the zero is dialled only without the country's code. */
export const dialledDigits = (phone: string) =>
  phone.replace(/^([(\s]*\+[\d\s)]+)\(0\)/, '$1').replace(/[^\d+]/g, '');

/** The address that a website, a phone number or an email address opens. */
export function contactLink(contact: string): string {
  if (readPhone(contact)) return `tel:${dialledDigits(contact)}`;
  return readEmail(contact) ? `mailto:${contact}` : contact;
}

/** A web address as people say it. */
export const shownContact = (contact: string) => contact.replace(/^https?:\/\/(www\.)?/, '');

const optionalText = (max: number, read: (typed: string) => string | undefined, fault: Wording) =>
  typedText({ max }).transform((typed, context) => {
    const value = typed && read(typed);
    if (value === undefined) context.addIssue(issue(fault));
    return value ?? typed;
  });

export const websiteField = optionalText(MAX_ADDRESS_LENGTH, readWebsite, {
  en: 'Type one web address, such as example.com',
  es: 'Escribe una sola dirección web, como example.com',
});

export const phoneField = optionalText(MAX_PHONE_LENGTH, readPhone, {
  en: 'Type one phone number, such as +34 912 345 678',
  es: 'Escribe un solo número de teléfono, como +34 912 345 678',
});

export const contactField = optionalText(
  MAX_ADDRESS_LENGTH,
  (typed) => readPhone(typed) ?? readEmail(typed) ?? readWebsite(typed),
  {
    en: 'Type one email address, phone number or web address',
    es: 'Escribe un solo correo, teléfono o dirección web',
  },
);
