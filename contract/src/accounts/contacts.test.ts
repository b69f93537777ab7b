import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contactField, contactLink, readPhone, readWebsite } from './contacts';
import { INVITE_ALPHABET, invitePath, readInviteCode, spacedInviteCode } from './joining';

test.each([
  ['WWW.Example.com', 'https://www.example.com'],
  ['http://example.com/Menu?a=1#b', 'http://example.com/Menu?a=1#b'],
  ['panadería.example', 'https://xn--panadera-i2a.example'],
  ['\u200eexample.com/', 'https://example.com'],
])('the website %s is %s', (typed, address) => expect(readWebsite(typed)).toBe(address));

test.each([
  'www,example.com',
  '@bakery.shop',
  'a.com b.com',
  'bakery',
  'me@example.com',
  'javascript:alert(1)',
  'ftp://a.com',
])('%s is no website', (typed) => expect(readWebsite(typed)).toBeUndefined());

test.each([
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+44) (0)20 7946 0000', 'tel:+442079460000'],
  ['(202) 555‑0142', 'tel:2025550142'],
  ['\u202a+34 912.345.678\u202c', 'tel:+34912345678'],
  ['٠٩١٢ ٣٤٥', 'tel:0912345'],
  ['mailto:hola@example.org', 'mailto:hola@example.org'],
  ['example.org/help', 'https://example.org/help'],
])('the contact %s opens %s', (typed, link) => expect(contactLink(contactField.parse(typed))).toBe(link));

test('two numbers are not one phone number', () =>
  expect(readPhone('912 345 678 / 600 111 222')).toBeUndefined());

test('whatever is accepted as a contact is stable, and opens only the web, a call or an email', () => {
  const typed = fc.oneof(
    fc.string(),
    fc.webUrl({ withQueryParameters: true }),
    fc.emailAddress(),
    fc.domain(),
  );
  fc.assert(
    fc.property(typed, (text) => {
      const contact = contactField.safeParse(text).data;
      if (!contact) return;
      expect(contactField.parse(contact)).toBe(contact);
      expect(contactLink(contact)).toMatch(/^(https?:\/\/|tel:|mailto:)/);
    }),
    { seed: 15, numRuns: 500 },
  );
});

test('an invite code is read back from its link and from its spaced form, in any case', () => {
  const codes = fc.string({ unit: fc.constantFrom(...INVITE_ALPHABET), minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(codes, (code) => {
      expect(readInviteCode(spacedInviteCode(code).toLowerCase())).toBe(code);
      expect(readInviteCode(`Come! https://example.org${invitePath(code)}/ see you`)).toBe(code);
    }),
    { seed: 15 },
  );
});
