import { useWindowDimensions } from 'react-native';

/** The narrowest window, measured in points of ordinary text, that has room for pictures beside words. */
const ROOMY_WIDTH = 250;

/** True with large text on a phone, where decoration gives way to words and what stood side by side is stacked. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
