import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readAdLink } from './link';

const ID = '6f1d2c3b-4a59-4e6f-8a7b-9c0d1e2f3a4b';
const OURS = ['https://market.example.org', 'http://127.0.0.1:8080'];

describe('readAdLink', () => {
  it.each([
    ['https://example.com/sale?a=1&b=2#c', 'https://example.com/sale?a=1&b=2#c'],
    ['https://example.com?q=%7Bx%7D&b={y}', 'https://example.com?q=%7Bx%7D&b={y}'],
    ['example.com/sale', 'https://example.com/sale'],
    ['  Https://example.com/Sale\u200b\n', 'https://example.com/Sale'],
    ['example.com:8443/sale', 'https://example.com:8443/sale'],
    ['example.com/@bakery?tags=a,b', 'https://example.com/@bakery?tags=a,b'],
    ['//example.com', 'https://example.com'],
    ['bäckerei.example/süß', 'https://xn--bckerei-5wa.example/s%C3%BC%C3%9F'],
    [`https://other.example/listing/${ID}`, `https://other.example/listing/${ID}`],
    ['https://market.example.org/terms', 'https://market.example.org/terms'],
  ])('reads %j as a web address', (typed, link) => {
    expect(readAdLink(typed, OURS)).toEqual({ link, target: null });
  });

  it.each([
    ['tel:+43 1 234567', 'tel:+431234567'],
    ['TEL: 01 234-567', 'tel:01234567'],
    ['+43 (0)1 234567', 'tel:+431234567'],
    ['(555) 010–0199', 'tel:5550100199'],
    ['0660/123.45.67', 'tel:06601234567'],
    ['mailto:shop@example.org', 'mailto:shop@example.org'],
    ['mailto:shop@example.org?subject=Bread%20order', 'mailto:shop@example.org?subject=Bread%20order'],
    [' Shop+ads@Bäckerei.example ', 'mailto:Shop+ads@xn--bckerei-5wa.example'],
  ])('reads %j as a way to call or write', (typed, link) => {
    expect(readAdLink(typed, OURS)).toEqual({ link, target: null });
    expect(readAdLink(link).link).toBe(link);
  });

  it.each([
    [`/listing/${ID}`, 'listing', `/listing/${ID}`],
    [`https://market.example.org/people/${ID.toUpperCase()}/?ref=x`, 'profile', `/people/${ID}`],
    [`MARKET.example.org/programme/${ID}`, 'programme', `/programme/${ID}`],
    [`http://127.0.0.1:8080/listing/${ID}`, 'listing', `/listing/${ID}`],
  ])('reads %j as a link inside the app', (typed, kind, link) => {
    expect(readAdLink(typed, OURS)).toEqual({ link, target: { kind, id: ID } });
  });

  it.each([
    ['javascript:alert(1)', /^javascript: links aren't allowed/],
    [' JaVaScRiPt:alert(1)', /^javascript:/],
    ['data:text/html,hello', /^data:/],
    ['http://example.com', /^http: links aren't encrypted/],
    ['https://bank.example@example.com', /user name or password/],
    ['summer sale', /Type a web address/],
    ['https://localhost/sale', /Type a web address/],
    ['https://192.0.2.10/sale', /Type a web address/],
    ['/admin/ads', /a listing, a profile or a programme/],
    ['www,example.com', /comma/],
    ['@bakery.shop', /user name/],
    ['example.com/a example.org/b', /only one/],
    ['a@example.org b@example.org', /one email address/],
    ['shop@example', /one email address/],
    ['+43 1 234567 +43 1 765432', /one phone number/],
    ['tel:*21*555#', /one phone number/],
    ['192.0.2.10', /Type a web address/],
    [' ', /where the ad leads/],
  ])('refuses %j with the cause', (typed, cause) => {
    expect(readAdLink(typed, OURS).problem?.en).toMatch(cause);
  });

  it('accepts only https, tel and mailto, and changes nothing on a second reading', () => {
    const typed = fc.oneof(
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      fc.string({ unit: 'binary' }).map((tail) => `example.com/${tail}`),
      fc.string(),
    );
    fc.assert(
      fc.property(typed, (text) => {
        const { link } = readAdLink(text);
        if (link === undefined) return;
        expect(new URL(link).protocol).toMatch(/^(https|tel|mailto):$/);
        expect(readAdLink(link).link).toBe(link);
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});
