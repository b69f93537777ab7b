import { Platform } from 'react-native';

/** Left under a focused input for its message or first suggestion. */
export const ROOM_UNDER_INPUT = 96;

/** For a scroll view that holds inputs. A phone leaves the room through the keyboard controller. */
export const roomInBrowser: object = Platform.OS === 'web' ? { scrollPaddingBottom: ROOM_UNDER_INPUT } : {};
