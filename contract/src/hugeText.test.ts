import { afterEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { endpoints, isOverStacked } from '.';

const stack = (marks, between = '') => `a${`\u0301${between}\u0316${between}`.repeat(marks / 2)}`;

/** Where a schema takes text. Nobody types `ifUnchanged` or a store's receipt, and neither is cleaned. */
function textPaths({ type, properties = {}, items, anyOf = [], oneOf = [], allOf = [] }, path = []) {
  return [
    ...([type].flat().includes('string') ? [path] : []),
    ...[...anyOf, ...oneOf, ...allOf].flatMap((option) => textPaths(option, path)),
    ...(items ? textPaths(items, [...path, 0]) : []),
    ...Object.entries(properties).flatMap(([name, inner]) =>
      ['ifUnchanged', 'receipt'].includes(name) ? [] : textPaths(inner, [...path, name]),
    ),
  ];
}

const fields = Object.entries(endpoints).flatMap(([name, { params, query, body }]) =>
  [params, query, body].filter(Boolean).flatMap((schema) =>
    textPaths(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })).map((path) => ({
      label: `${name} ${path.join('.')}`,
      path,
      parse: (text) =>
        schema.safeParse(path.reduceRight((inner, key) => (key === 0 ? [inner] : { [key]: inner }), text)),
    })),
  ),
);

afterEach(() => vi.restoreAllMocks());

test('every typed field of the API refuses one letter under 32,000 accents', () => {
  expect(fields.map(({ label }) => label)).toContain('requestAd note');
  const refuses = ({ path, parse }) =>
    parse(stack(32_000)).error?.issues.some((issue) => issue.path[0] === path[0]);
  expect(fields.filter((field) => !refuses(field)).map(({ label }) => label)).toEqual([]);
});

test.each([
  ['32,000 accents', stack(32_000)],
  ['1,900 accents', stack(1900)],
  ['1,200 accents between joiners', stack(1200, '\u200d')],
])('no field of the API normalises %s, which takes time by their square', (_, text) => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const slow = fields.filter(({ parse }) => {
    normalize.mockClear();
    parse(text);
    return normalize.mock.contexts.some((normalised) => isOverStacked(String(normalised)));
  });
  expect(slow.map(({ label }) => label)).toEqual([]);
});
