import { useRef } from "react";

const TAP_SLOP = 12;
const SWIPE_DISTANCE = 48;

/** Responder props that tell a tap from a sideways swipe, and leave scrolling to the screen. */
export default function useDialGestures({ onTap, onSwipe }) {
  const start = useRef(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
      start.current = { pageX, pageY, x: locationX, y: locationY };
    },
    onResponderRelease(event) {
      const { pageX, pageY, x, y } = start.current;
      const [dx, dy] = [event.nativeEvent.pageX - pageX, event.nativeEvent.pageY - pageY];
      // A browser would follow the touch with a click on whatever screen has opened by then.
      event.preventDefault();
      if (Math.hypot(dx, dy) <= TAP_SLOP) onTap({ x, y });
      else if (Math.abs(dx) >= Math.max(SWIPE_DISTANCE, 2 * Math.abs(dy))) onSwipe(dx < 0 ? 1 : -1);
    },
  };
}
