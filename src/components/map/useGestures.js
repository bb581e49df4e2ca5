import { useRef } from 'react';
import { dragged, zoomed } from './camera';

// A finger wobbles this much during a tap.
const TAP_PIXELS = 6;
const WHEEL_PER_STEP = 200;
const KEY_PIXELS = 80;

const KEYS = new Map([
  ['ArrowLeft', (camera) => dragged(camera, KEY_PIXELS, 0)],
  ['ArrowRight', (camera) => dragged(camera, -KEY_PIXELS, 0)],
  ['ArrowUp', (camera) => dragged(camera, 0, KEY_PIXELS)],
  ['ArrowDown', (camera) => dragged(camera, 0, -KEY_PIXELS)],
  ['+', (camera) => zoomed(camera, 1)],
  ['-', (camera) => zoomed(camera, -1)],
]);

/** The point between the first two fingers, and how far apart they are. */
const gripOf = ({ nativeEvent }) => {
  const [one = nativeEvent, other = one] = nativeEvent.touches;
  return {
    x: (one.pageX + other.pageX) / 2,
    y: (one.pageY + other.pageY) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
    fingers: nativeEvent.touches.length,
  };
};

/**
 * Gives the props of a view in which a drag, a pinch, the wheel and the arrow keys call `move(change)`.
 * A browser ends a drag with a click on the marker that it began on, so markers ask `isTap()`.
 */
const useGestures = (move) => {
  const view = useRef();
  const last = useRef();
  const isDragging = useRef(false);
  const zoomAt = (steps, { x, y }) =>
    view.current.measureInWindow((left, top) =>
      move((camera) => zoomed(camera, steps, { left: x - left, top: y - top })),
    );

  return {
    isTap: () => !isDragging.current,
    ref: view,
    onStartShouldSetResponderCapture: (event) => {
      last.current = gripOf(event);
      isDragging.current = false;
      return false;
    },
    onStartShouldSetResponder: () => true,
    // A drag that starts on a marker is taken from it.
    onMoveShouldSetResponderCapture: (event) => {
      const { x, y } = gripOf(event);
      return (
        Boolean(last.current) && Math.hypot(x - last.current.x, y - last.current.y) > TAP_PIXELS
      );
    },
    onResponderTerminationRequest: () => false,
    onResponderMove: (event) => {
      const [before, grip] = [last.current, gripOf(event)];
      last.current = grip;
      isDragging.current = true;
      if (grip.fingers !== before.fingers) return;
      move((camera) => dragged(camera, grip.x - before.x, grip.y - before.y));
      if (grip.spread > 0 && before.spread > 0)
        zoomAt(Math.log2(grip.spread / before.spread), grip);
    },
    onResponderRelease: () => {
      last.current = undefined;
      setTimeout(() => {
        isDragging.current = false;
      });
    },
    onWheel: ({ deltaY, clientX, clientY }) =>
      zoomAt(-deltaY / WHEEL_PER_STEP, { x: clientX, y: clientY }),
    onKeyDown: ({ key }) => KEYS.has(key) && move(KEYS.get(key)),
  };
};

export default useGestures;
