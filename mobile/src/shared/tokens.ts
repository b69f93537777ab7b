import { Platform, type TextStyle } from 'react-native';

/** Every text colour keeps a contrast of 4.5 on `card`, `canvas` and `inset`. */
export const colors = {
  canvas: '#F0F2F8',
  card: '#FFFFFF',
  inset: '#EAECF2',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',
  /** The edge of an input or an unset switch: 3:1 against the canvas. */
  outline: '#848C99',

  text: '#111111',
  textSecondary: '#5A6472',
  /** Text and icons on a strong fill. */
  onFill: '#FFFFFF',

  /** On a colour that someone chose, either this or `onFill` always keeps a contrast of 4.5. */
  onLightFill: '#000000',

  /** Main actions, prices and unread counts. */
  primary: '#C81E25',
  /** Selection and links. */
  accent: '#1765CC',
  success: '#1B7332',
  warning: '#92400E',
  danger: '#C62828',
  /** A fill only, under `text`. */
  gold: '#F9A825',
  navy: '#1B3A5C',

  tabBar: '#0D0D0D',
  tabActive: '#8AB4F8',
  tabInactive: '#9CA3AF',

  scrim: 'rgba(0, 0, 0, 0.6)',
  shimmer: 'rgba(255, 255, 255, 0.65)',
  shimmerEdge: 'rgba(255, 255, 255, 0)',
  /** Over content that is about to be replaced. */
  veil: 'rgba(240, 242, 248, 0.7)',
  transparent: 'transparent',
} as const;

/** Tinted panels and badges: `text` on `fill` keeps a contrast of 4.5. */
export const tints = {
  neutral: { fill: '#EAECF2', border: '#D1D5DB', text: '#4B5563' },
  info: { fill: '#E8F0FD', border: '#BCD3F5', text: '#1559B3' },
  success: { fill: '#D1FAE5', border: '#A0E3C0', text: '#065F46' },
  warning: { fill: '#FEF3C7', border: '#F3D98B', text: '#92400E' },
  danger: { fill: '#FEE2E2', border: '#F5B9B9', text: '#991B1B' },
  gold: { fill: colors.gold, border: colors.gold, text: colors.text },
} as const;
export type Tint = keyof typeof tints;

/** A member's own colour and its lighter partner for gradients. White initials pass AA on the first. */
export const memberColors = [
  ['#1765CC', '#5B9BF0'],
  ['#7C3AED', '#B388F7'],
  ['#0F766E', '#3DB8AC'],
  ['#B45309', '#F2A444'],
  ['#BE185D', '#F072A8'],
  ['#1B7332', '#5CB874'],
  ['#4338CA', '#8B85F0'],
  ['#0E7490', '#4DB6D1'],
] as const;

/** Offered for a banner made from a logo. */
export const bannerColors = {
  navy: '#1B3A5C',
  blue: '#1765CC',
  teal: '#0F766E',
  green: '#1B7332',
  yellow: '#F9C846',
  orange: '#F28C28',
  red: '#C81E25',
  pink: '#BE185D',
  purple: '#6D28D9',
  cream: '#F6E7CB',
} as const;

/** Fixed by Google's branding rules for its sign-in button, so they never follow the theme. */
export const googleColors = {
  border: '#747775',
  text: '#1F1F1F',
  red: '#EA4335',
  blue: '#4285F4',
  yellow: '#FBBC05',
  green: '#34A853',
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  /** The smallest thing a thumb can hit. */
  touch: 44,
  control: 52,
  fab: 56,
  tabBar: 56,
  largeHeader: 68,
  border: 1,
  icon: { xs: 12, sm: 16, md: 20, lg: 24, xl: 36 },
  avatar: { xs: 32, sm: 44, md: 52, lg: 80, xl: 100 },
  /** How wide content grows in a large window. */
  column: 640,
  wideColumn: 1120,
  dialog: 400,
} as const;

// A browser needs to be told where to find scripts that Inter lacks; phones fall back by themselves.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

/** Each weight is its own family, so styles never set `fontWeight`. */
export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  bold: family('Inter_700Bold'),
  heavy: family('Inter_800ExtraBold'),
} as const;

export const typography = {
  display: { fontFamily: fonts.heavy, fontSize: 36, lineHeight: 42, letterSpacing: -1 },
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  price: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

/** How far words grow with the device's text size where they are pinned, or lie over a picture. */
export const TIGHT_TEXT_SCALE = 1.3;

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(17, 24, 39, 0.06)' },
  raised: { boxShadow: '0 4px 16px rgba(17, 24, 39, 0.18)' },
  primary: { boxShadow: '0 4px 14px rgba(200, 30, 37, 0.35)' },
} as const;
