import { useWindowDimensions } from 'react-native';

const DESK_WIDTH = 960;
/** A side panel is as wide as a phone, so that a banner in it has its real size. */
export const SIDE_WIDTH = 360;

/** Whether the window has room for a side panel. */
export const useIsDesk = () => useWindowDimensions().width >= DESK_WIDTH;
