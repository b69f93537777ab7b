import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { NO_LIMITS } from '../../../scripts/noLimits';
import { purgeMember } from '../../src/features/accounts';
import { useServer } from '../support';
import { edit, LISBON, list, PORTO, promote, titles } from './support';

const server = useServer({ env: NO_LIMITS });
let ana, ben;

async function startAfresh() {
  await server.sql(`update listings set status = 'deleted'`);
  await server.sql(`delete from search_words where scope = 'listings'`);
  ana = await server.member('Ana', { geo: LISBON });
  ben = await server.member('Ben', { geo: LISBON });
}

const search = (q, query = {}) => ben.call('listListings', { query: { q, ...query } });
/** Titles in order, with a tilde before close matches. */
const found = async (q, query) =>
  (await search(q, query)).items.map(({ title, closeMatch }) => (closeMatch ? `~${title}` : title));

async function listAll(...all) {
  const listed = [];
  for (const one of all)
    listed.push(await list(ana, { category: 'other', ...(typeof one === 'string' ? { title: one } : one) }));
  return listed;
}

describe('what people type', () => {
  const SEARCHES = {
    'Bike pump': ['pumps', 'bikepump', 'PUMP  bike', 'bike pu'],
    'Summer dress': ['dresses'],
    'AA batteries': ['battery'],
    'Bicicleta de paseo': ['bicicletas'],
    'iPhone 13 128GB': ['iphone13', '128 gb', '128 gigas', 'ipone 13'],
    iPhone: ['ipone', 'iphone.', '"iphone"', 'i phone'],
    Laptop: ['labtop', 'lap top', 'lapt', 'latpop'],
    Camera: ['camra'],
    'T-shirt': ['tshirt', 'tshirts', 't shirt'],
    'Wi-Fi router': ['wifi', 'wi fi'],
    Ebike: ['e-bike', 'e bikes'],
    'Levi’s 501': ['levis', "levi's", 'levi', '"levis 501"'],
    "Women's boots": ['womens boots', 'women boot'],
    کتاب: ['كتاب', 'الكتاب'],
    سيارة: ['سياره', 'سيارات', 'والسيارة', 'للسيارات'],
    یخچال: ['یخچال‌ها'],
    ソニーのカメラ: ['かめら', 'ｶﾒﾗ'],
    'Hervidor y llaves': ['erbidor', 'yaves'],
    'Screws .75 in': ['0.75 inch'],
    Plumber: ['plumbing'],
    كرسي: ['كرسى', 'کرسی'],
    '٢٠٢٠': ['2020', '۲۰۲۰'],
    中古自転車: ['自転', '自転車', '車'],
    ขายจักรยานมือสอง: ['จักรยาน'],
    'TV 55" 100% new': ['tv', '55 inch', '55in', '%'],
    'Plywood 4x8, 1/2 in.': ['4 x 8', '4 by 8 plywood', '½"'],
    'Kettle 1,5 l 2,000W': ['1.5 litres', '2000 watt'],
    'Kitchen knives': ['knife'],
    'Lápices rojos': ['lapiz', 'roja'],
    'Habitación libre': ['habitaciones'],
    'Vinyl flooring': ['vynal', 'floors'],
    'C++ primer': ['c++'],
    'Guitar 🎸': ['🎸'],
  };
  beforeAll(async () => {
    await startAfresh();
    await listAll(...Object.keys(SEARCHES));
  });

  it.each(Object.entries(SEARCHES).flatMap(([title, typed]) => typed.map((q) => [q, title])))(
    '%s finds %s first, in full',
    async (q, title) => expect((await found(q))[0]).toBe(title),
  );

  it.each(['xqzvkt', 'asdfgh qwerty', 'zzz de', 'q13x', '_', '§ ¶', "'; --\\", '猫'])(
    '%s finds nothing',
    async (q) => expect(await search(q)).toEqual({ items: [], nextCursor: null }),
  );

  it.each([
    ['labtop', 'laptop'],
    ['Ipone 128GB', 'iphone 128gb'],
    ['pumps', undefined],
    ['lapt', undefined],
    ['wifi', undefined],
  ])('%s is said to be corrected to %s', async (q, to) => expect((await search(q)).correctedTo).toBe(to));

  it('is never a fault', () =>
    fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
        await list(ana, { title: `Thing ${text}`, description: text });
        await search(text);
      }),
      { seed: 3, numRuns: 40 },
    ));

  it.each(['a1'.repeat(50), 'bike pump '.repeat(10), '自転車中古'.repeat(20), 'ﷺ'.repeat(100)])(
    'can be as long as the field allows, and paged: %#',
    async (q) => {
      await listAll(q.slice(0, 20), q.slice(0, 20));
      expect((await titles(ben, { q, limit: 1 })).length).toBeGreaterThan(1);
    },
  );
});

describe('ranking', () => {
  beforeEach(startAfresh);

  it('finds a category by its name in either language, and part of a search as a close match', async () => {
    await listAll({ title: 'Bike', category: 'sports' }, { title: 'Radio', category: 'electronics' });
    expect(await found('city bike')).toEqual(['~Bike']);
    for (const q of ['electronics', 'electrónica']) expect(await found(q)).toEqual(['Radio']);
  });

  it('puts a title before a description, and a word that only starts alike last', async () => {
    await listAll('Oak table', { title: 'Lamp', description: 'fits any table' }, 'Tablet');
    expect(await found('table')).toEqual(['Oak table', 'Lamp', '~Tablet']);
  });

  it('puts full matches first, and rare words before common ones', async () => {
    await listAll('Red kayak', 'Blue kayak', 'Red hat', 'Red cup', 'Red pen');
    expect(await found('red kayak')).toEqual([
      'Red kayak',
      '~Blue kayak',
      '~Red pen',
      '~Red cup',
      '~Red hat',
    ]);
  });

  it('finds the halves of a joined word, and a model number, as close matches', async () => {
    await listAll('Dining room', 'Side tables', 'PS5 console', '5 plates');
    expect(await found('roomtables')).toEqual(['~Side tables', '~Dining room']);
    expect(await found('ps5 games')).toEqual(['~PS5 console']);
  });

  it('puts the thing before what is made for it', async () => {
    await listAll('For sale: Pixel 8, black, boxed', 'Case for Pixel', 'Funda para Pixel');
    expect((await found('pixel'))[0]).toBe('For sale: Pixel 8, black, boxed');
  });

  it('finds two words that were typed as one in a script without spaces', async () => {
    await listAll('중고 자전거', 'ソニーのカメラ');
    expect(await found('중고자전거')).toEqual(['~중고 자전거']);
    expect(await found('ソニーカメラ')).toEqual(['~ソニーのカメラ']);
  });

  it('drops no word, however many or short', async () => {
    const start = 'large green wooden garden table folding legs size';
    await listAll(`${start} M`, `${start} L`);
    expect(await found(`${start} m`)).toEqual([`${start} M`, `~${start} L`]);
  });

  it('puts promoted listings first among full matches only', async () => {
    const [described, partial] = await listAll(
      { title: 'Desk', description: 'With a red lamp' },
      'Old lamp shade in green',
      'Red lamp',
      'Lamp',
    );
    await promote(ana, described);
    await promote(ana, partial);
    expect(await found('red lamp')).toEqual(['Desk', 'Red lamp', '~Lamp', '~Old lamp shade in green']);
  });

  it('keeps every filter, in close matches too', async () => {
    const far = await server.member('Far', { geo: PORTO });
    const wanted = { category: 'home', type: 'product', currency: 'EUR', price: 500 };
    for (const title of ['Red lamp', 'Lamp']) {
      const changes = [{}, { category: 'art' }, { type: 'service' }, { currency: 'USD' }, { price: 901 }];
      await listAll(...changes.map((change) => ({ ...wanted, title, ...change })));
      await list(far, { ...wanted, title });
    }
    expect(await found('red lamp', { ...wanted, maxPrice: 900, km: 25 })).toEqual(['Red lamp', '~Lamp']);
    expect(await found('red lamp', { ownerId: far.id })).toEqual(['Red lamp', '~Lamp']);
  });

  it('neither repeats nor skips while listings come that change what is rare and what is misspelt', async () => {
    const names = ['Red laptop', 'Red', 'Laptop', 'Laptop bag, red'];
    const listed = await listAll(...[1, 2, 3].flatMap((n) => names.map((name) => `${name} ${n}`)));
    const atOnce = await titles(ben, { q: 'red labtop' });
    const paged = await titles(ben, { q: 'red labtop', limit: 2 }, async () => {
      await listAll('Labtop', 'Red', 'Red laptop');
      await promote(ana, listed.pop());
    });
    expect(paged).toEqual(atOnce);
    expect(paged).toHaveLength(12);
  });

  it('gives the same close matches in pages as at once, when every word is common', async () => {
    await server.sql('alter table listings alter seq restart with 100000');
    await listAll('Red', 'Oak', 'Desk', 'Red oak', 'Oak desk', 'Red oak desk', {
      title: 'Lamp',
      description: 'Oak',
    });
    await server.sql(`update search_words set uses = uses + 5000, title_uses = title_uses + length(word) * 1000
      where scope = 'listings'`);
    const expected = ['Red oak desk', 'Oak desk', 'Red oak', 'Red', 'Oak', 'Desk', 'Lamp'];
    for (const limit of [1, 3, 20]) {
      const all = await titles(ben, { q: 'red oak desk', limit });
      expect([all[0], all.at(-1), all.toSorted()]).toEqual([expected[0], 'Lamp', expected.toSorted()]);
    }
  });

  it('pages through more matches than are ranked at once', async () => {
    await listAll('Lamp 0');
    await server.sql(`insert into listings (owner_id, type, category, price, currency, created_at, title, title_words, words)
      select '${ana.id}', 'product', 'other', 1, 'EUR', now(), 'Lamp ' || n, words, words
      from generate_series(1, 1200) n, to_tsvector('simple', 'lamp' || repeat(' x', n % 2)) words`);
    const all = await titles(ben, { q: 'lamp', limit: 100 });
    expect([all.length, new Set(all).size]).toEqual([1201, 1201]);
  });
});

describe('words that the searcher cannot see', () => {
  beforeEach(startAfresh);

  it.each([
    ['paused', (listing) => edit(ana, listing, { status: 'paused' })],
    ['deleted', (listing) => ana.call('deleteListing', { params: listing })],
    ['reworded', (listing) => edit(ana, listing, { title: 'Nothing' })],
    ['blocked', () => ana.call('blockMember', { params: { memberId: ben.id } })],
    ['suspended', () => server.sql(`update users set suspended_at = now() where id = '${ana.id}'`)],
  ])('in a %s listing are no correction, and prevent none', async (_, hide) => {
    const [secret] = await listAll('Zanzibar labtop');
    await list(ben, { title: 'Laptop' });
    expect((await search('zanzibor laptop')).correctedTo).toBe('zanzibar laptop');
    await hide(secret);
    expect((await search('zanzibor laptop')).correctedTo).toBeUndefined();
    expect(await search('labtop')).toMatchObject({ items: [{ title: 'Laptop' }], correctedTo: 'laptop' });
  });

  it('are no correction however many listings have them, unlike a common word that is on offer', async () => {
    await listAll('Zanzibar');
    await list(ben, { title: 'Laptop' });
    await server.sql(`update search_words set uses = uses + 5000 where scope = 'listings'`);
    await ben.call('blockMember', { params: { memberId: ana.id } });
    expect(await search('zanzibor labtop')).toMatchObject({ correctedTo: 'zanzibor laptop' });
  });

  it('are forgotten with the last listing that has them', async () => {
    const stored = async () =>
      (await server.sql(`select word from search_words where scope = 'listings' order by word`)).map(
        ({ word }) => word,
      );
    const [one, other] = await Promise.all(
      ['Oak chest', 'Chest oak'].map((title) => list(ana, { title, category: 'art' })),
    );
    await edit(ana, one, { title: 'Oak box' });
    await ana.call('deleteListing', { params: other });
    expect(await stored()).toEqual(['art', 'arte', 'box', 'oak']);
    await ana.call('deleteListing', { params: one });
    expect(await stored()).toEqual([]);
  });

  it('are forgotten when their member is purged', async () => {
    const gone = await server.member('Quetzal', { profession: 'Zymurgist' });
    await list(gone, { title: 'Xylophone' });
    const left = () =>
      server.sql(`select from search_words where word in ('quetzal', 'zymurgist', 'xylophone')`);
    expect(await left()).toHaveLength(3);
    await server.ctx.transaction((ctx) => purgeMember(ctx, gone.id));
    expect(await left()).toEqual([]);
  });
});

describe('a listing is found from its own title', () => {
  const KINDS = 'wooden vintage electric folding leather garden kitchen antigua pequeño portable'.split(' ');
  const THINGS = `chair table guitar bicycle jacket mirror ladder blender stroller helmet battery bench
    lámpara sillón cochecito nevera maleta camión`.split(/\s+/);
  const all = THINGS.flatMap((thing, n) =>
    [0, 3, 7].map((step) => [KINDS[(n + step) % KINDS.length], thing]),
  );
  beforeAll(async () => {
    await startAfresh();
    await listAll(...all.map((words) => words.join(' ')));
  });

  const typos = [
    (word, at) => word.slice(0, at) + word.slice(at + 1),
    (word, at, letter) => word.slice(0, at) + letter + word.slice(at),
    (word, at, letter) => word.slice(0, at) + letter + word.slice(at + 1),
    (word, at) => word.slice(0, at) + word.charAt(at + 1) + word[at] + word.slice(at + 2),
  ];
  const plural = (word) => word.replace(/y$/, 'ie').replace(/(ch|ón)$/, '$1e') + 's';
  const changes = {
    'a typo': fc
      .tuple(fc.constantFrom(...typos), fc.nat(1), fc.nat(), fc.constantFrom(...'aeioubcdlmnrst'))
      .map(
        ([typo, which, at, letter]) =>
          (words) =>
            words.with(which, typo(words[which], at % words[which].length, letter)),
      ),
    'a plural': fc.constant(([kind, thing]) => [kind, plural(thing)]),
    'a joined word': fc.constant((words) => [words.join('')]),
  };

  it.each(Object.entries(changes))('after %s', (_, change) =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...all), change, async (words, apply) => {
        const q = apply(words).join(' ');
        expect((await found(q))[0], q).toBe(words.join(' '));
      }),
      { seed: 16, numRuns: 60 },
    ),
  );
});
