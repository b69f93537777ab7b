import { useWindowDimensions } from 'react-native';
import { useCramped } from '@/shared/ui';

/** All divide the ten cards between two banners, so that no row is left part empty. */
export const FEW_COLUMNS = 2;
const MANY_COLUMNS = 5;
const MIN_CARD_WIDTH = 150;

export const useFewColumns = () => (useCramped() ? 1 : FEW_COLUMNS);

export function useColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const few = useFewColumns();
  return width >= MANY_COLUMNS * MIN_CARD_WIDTH * fontScale ? MANY_COLUMNS : few;
}
