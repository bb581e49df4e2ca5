import { createContext, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const RightToLeftContext = createContext(false);

/** Whether this part of the screen is laid out from right to left. */
export const useIsRightToLeft = () => useContext(RightToLeftContext);

// A browser takes the direction as an attribute, and a phone as a style.
const RIGHT_TO_LEFT = Platform.select({ web: { dir: 'rtl' }, default: {} });

/**
 * A view whose content runs from right to left, if it is told so or what holds it does. A sheet is
 * drawn outside the view that opened it, and needs one of its own to follow.
 */
const Direction = ({ isRightToLeft, style, ...view }) => {
  const isTurned = useIsRightToLeft() || Boolean(isRightToLeft);
  return (
    <RightToLeftContext value={isTurned}>
      <View {...view} {...(isTurned && RIGHT_TO_LEFT)} style={[style, isTurned && turned]} />
    </RightToLeftContext>
  );
};

export const { alignStart, turned } = StyleSheet.create({
  // Aligns a text with the layout, whatever its own script. A phone swaps left and right by itself.
  alignStart: { textAlign: Platform.select({ web: 'start', default: 'left' }) },
  turned: { ...Platform.select({ web: {}, default: { direction: 'rtl' } }) },
});

export default Direction;
