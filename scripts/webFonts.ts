import { hash } from 'node:crypto';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';

// Gives the web build fonts that cost only what a page shows: Inter by script, and only the icons in use.
const WEB = 'mobile/dist';
const INTER = '@fontsource-variable/inter';
const LATIN = 'inter-latin-wght-normal.woff2';
const FIRST_SURROGATE = 0xd800;
const ICON_NAMES = '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
/** As the design tokens name them. */
const FAMILIES = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold', 'Inter_800ExtraBold'];

const require = createRequire(import.meta.url);
const readInter = (name: string) => readFileSync(require.resolve(`${INTER}/files/${name}`));
const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));

/** Gives the file's address. The hash in it lets browsers keep the file for good. */
function publish(name: string, content: Buffer | string): string {
  const address = `/assets/${hash('sha256', content).slice(0, 16)}-${name}`;
  writeFileSync(join(WEB, address), content);
  return address;
}

/** The file that every visit loads, with all its letters but only the weights in use. */
function lightLatin(): Promise<Buffer> {
  const everyLetter = Array.from({ length: FIRST_SURROGATE }, (_, code) => String.fromCharCode(code)).join(
    '',
  );
  return subsetFont(readInter(LATIN), everyLetter, {
    targetFormat: 'woff2',
    variationAxes: { wght: { min: 400, max: 800 } },
  });
}

/** Each family is the one variable font, held at its weight. */
async function interFaces(): Promise<string[]> {
  const latin = await lightLatin();
  const byScript = readFileSync(require.resolve(`${INTER}/wght.css`), 'utf8').replace(
    /\.\/files\/([\w.-]+)/g,
    (_, name: string) => publish(name, name === LATIN ? latin : readInter(name)),
  );
  return FAMILIES.map((family) =>
    byScript.replaceAll('Inter Variable', family).replaceAll('100 900', family.replace(/\D/g, '')),
  );
}

/** An icon counts as used if its name stands in quotes anywhere in the app. Tabs add `-outline` to theirs. */
async function iconFace(): Promise<string> {
  const source = filesIn('mobile/src', /\.tsx?$/).map((path) => readFileSync(path, 'utf8'));
  const quoted = new Set(source.join('').match(/(?<=['"])[a-z-]+(?=['"])/g));
  const used = Object.entries<number>(require(ICON_NAMES))
    .filter(([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')))
    .map(([, codePoint]) => codePoint);
  const [whole = ''] = filesIn(WEB, /Ionicons\.\w+\.ttf$/);
  const subset = await subsetFont(readFileSync(whole), String.fromCodePoint(...used), {
    targetFormat: 'woff2',
  });
  rmSync(whole);
  return `@font-face { font-family: ionicons; font-display: block; src: url(${publish('icons.woff2', subset)}) }`;
}

const sheet = publish('fonts.css', [...(await interFaces()), await iconFace()].join('\n'));
const page = join(WEB, 'index.html');
writeFileSync(
  page,
  readFileSync(page, 'utf8').replace('</head>', `<link rel="stylesheet" href="${sheet}"></head>`),
);
