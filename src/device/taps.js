const WITHIN_MS = 350;
const WITHIN_POINTS = 24;

let previous = {};

/** Whether a press follows the one before as the second half of a double tap does. */
export const isSecondTap = ({ nativeEvent: { pageX, pageY, timestamp } }) => {
  const isNear = Math.hypot(pageX - previous.pageX, pageY - previous.pageY) <= WITHIN_POINTS;
  const isSoon = timestamp - previous.timestamp <= WITHIN_MS;
  previous = { pageX, pageY, timestamp };
  return isNear && isSoon;
};
