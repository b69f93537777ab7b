import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '@/shared/tokens';

const DESK_WIDTH = 960;
/** A side panel is as wide as a phone, so that a banner in it has its real size. */
export const SIDE_WIDTH = 360;

/** Whether the window has room for a side panel. */
export function useIsDesk(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= DESK_WIDTH;
}

/** A side panel, and beside it the report. */
export const deskStyles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  side: { width: SIDE_WIDTH },
  main: { flex: 1, minWidth: 0 },
});
