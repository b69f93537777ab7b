import { z } from 'zod';

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const NIL = '00000000-0000-0000-0000-000000000000';

// prettier-ignore
const ODD_VALUES = [
  null, true, '', ' ', 0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 53, 1e308, 'NaN', '1e3', '١٢', [], {}, [null], [[]], { a: {} },
  '\u0000', 'a\u0000b', '\ud800', '\u202e', '\u200b\u200b', '👩‍👩‍👧'.repeat(50), `a${'\u0301'.repeat(3000)}`, 'x'.repeat(6000), 'ﷺ'.repeat(100),
  "'", '"', '\\', '%', '_', '%zz', '{a,"b}', 'a & | ! ( :*', '../..', '<b>', '=1+1', '__proto__', 'constructor', 'toString', NIL, NIL.slice(1),
  '0000-01-01', '9999-12-31', '2030-02-30', '0000-00-00T00:00:00Z', '9999-12-31T23:59:59-23:59', '2199-12-31T23:59:59Z', 'Mars/Phobos',
  'https://', 'https://[', 'javascript:1', `/listing/${NIL}`, nested(500), Array(300).fill('a'),
  ...[[], 1, -1, 2 ** 53 - 1, [1], [1, 1], [2 ** 52, NIL], [0, NIL], ['\u0000', NIL], [1, 2 ** 52, 2 ** 52], [true, 2 ** 52, 1]].map(cursorOf),
];

/** Values that fit a contract schema, and values that nearly do. `known` supplies real ids by field name. */
export function generator(random, known) {
  function fitting(schema, name) {
    if (schema.anyOf ?? schema.oneOf) return fitting(random.pick(schema.anyOf ?? schema.oneOf), name);
    if ('const' in schema) return schema.const;
    if (schema.enum) return random.pick(schema.enum);
    if (schema.type !== 'array' && known[name]) return known[name]();
    switch (schema.type) {
      case 'object':
        return Object.fromEntries(
          Object.entries(schema.properties ?? {})
            .filter(([key]) => schema.required?.includes(key) || (key !== 'cursor' && random.chance(0.3)))
            .map(([key, field]) => [key, fitting(field, key)]),
        );
      case 'array':
        return Array.from({ length: random.below(3) }, () => fitting(schema.items, name));
      case 'integer':
      case 'number':
        return random.pick([schema.minimum ?? 1, schema.maximum ?? 1, Math.min(500, schema.maximum ?? 500)]);
      case 'boolean':
        return random.chance(0.5);
      case 'null':
        return null;
      default:
        return (
          { uuid: NIL, 'date-time': `203${random.below(9)}-01-01T00:00:00Z`, date: '2030-01-01' }[
            schema.format
          ] ?? 'Some text'
        );
    }
  }

  const odd = () => random.pick(ODD_VALUES);

  function spoil(value, schema) {
    if (value === null || typeof value !== 'object' || random.chance(0.05)) return odd();
    if (Array.isArray(value)) return [...value.slice(1), spoil(value[0], schema?.items)];
    const key = random.chance(0.05)
      ? String(odd()).slice(0, 20)
      : random.pick(Object.keys(schema?.properties ?? value));
    return { ...value, [key]: random.chance(0.1) ? undefined : spoil(value[key], schema?.properties?.[key]) };
  }

  const described = new Map();
  function describe(schema) {
    if (!described.has(schema))
      described.set(schema, z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
    return described.get(schema);
  }

  return {
    odd,
    fitting: (schema) => fitting(describe(schema)),
    spoiled: (schema) => spoil(fitting(describe(schema)), describe(schema)),
    /** The text cut short, or with a few bytes overwritten. */
    garble(text) {
      const bytes = Buffer.from(text);
      if (random.chance(0.5)) return bytes.subarray(0, random.below(bytes.length));
      for (let count = 0; count < 3; count++) bytes[random.below(bytes.length)] = random.below(256);
      return bytes;
    },
  };
}
