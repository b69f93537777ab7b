import type { GestureResponderEvent } from 'react-native';
import { shieldSpot } from './shieldSpot';

const DOUBLE_TAP_MS = 500;
/** How far a finger strays between two taps. It is less than the way to the middle of the next control. */
const REACH = 24;

let last: { at: number; x: number; y: number; control: unknown } | undefined;

/**
 * False for the second half of a double tap. It goes by the spot, since another control may lie there by then.
 * A keyboard has no spot, so it goes by the control. A `repeatable` tap starts no double tap.
 */
export function acceptTap(event: GestureResponderEvent | undefined, repeatable = false): boolean {
  if (!event) return true;
  // The event's own time, since a busy app hears of a tap late.
  const { pageX: x = 0, pageY: y = 0, timestamp: at = event.timeStamp } = event.nativeEvent;
  const [control, touched] = [event.currentTarget, x > 0 || y > 0];
  if (last && Math.abs(at - last.at) < DOUBLE_TAP_MS) {
    if (touched ? Math.hypot(x - last.x, y - last.y) < REACH : control === last.control) return false;
  }
  last = repeatable ? undefined : { at, x, y, control };
  if (last && touched) shieldSpot(x, y, REACH, DOUBLE_TAP_MS);
  return true;
}
