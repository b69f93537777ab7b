import { colors } from '@/shared/tokens';

/** The luminance, as WCAG defines it, at which black and white text have the same contrast. */
const EVEN_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;

function luminance(colour: string): number {
  const light = (at: number) => {
    const value = parseInt(colour.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * light(1) + 0.7152 * light(3) + 0.0722 * light(5);
}

/** The text colour that reads best on a banner's `#RRGGBB`. A banner with no colour has a dark caption. */
export const inkOn = (colour: string | null) =>
  colour && luminance(colour) > EVEN_LUMINANCE ? colors.onLightFill : colors.onFill;
