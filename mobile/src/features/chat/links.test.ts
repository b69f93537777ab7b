import { splitAtLinks } from './links';

test.each([
  ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  ['(www.example.org) or ana@example.org', ['https://www.example.org', 'mailto:ana@example.org']],
  ['¿Viste example.es/bici?', ['https://example.es/bici']],
  ['javascript:alert(1) file:///etc/hosts', []],
  ['It costs 12.50, i.e. cheap', []],
])('%s', (body, links) => {
  const pieces = splitAtLinks(body);
  expect(pieces.flatMap(({ href }) => href ?? [])).toEqual(links);
  expect(pieces.map(({ text }) => text).join('')).toBe(body);
});
