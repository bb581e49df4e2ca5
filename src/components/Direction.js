import { createContext, useContext } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { isAppRightToLeft } from '../i18n';

const RightToLeftContext = createContext(false);

/** Whether this part of the screen is laid out from right to left. */
export const useIsRightToLeft = () => useContext(RightToLeftContext);

/**
 * A view whose content runs from right to left, if it is told so or what holds it does. With
 * `isLeftToRight` it never does. A sheet is drawn outside the view that opened it, and needs one of
 * its own to follow.
 */
const Direction = ({ isRightToLeft, isLeftToRight, style, ...view }) => {
  const isTurned = (useIsRightToLeft() || Boolean(isRightToLeft)) && !isLeftToRight;
  const dir = isTurned ? 'rtl' : 'ltr';
  // A browser takes an attribute. A view that has one redraws all that it holds, so most go without.
  const hasAttribute = Platform.OS === 'web' && (isTurned || isAppRightToLeft());
  return (
    <RightToLeftContext value={isTurned}>
      <View {...view} {...(hasAttribute && { dir })} style={[style, onPhone[dir]]} />
    </RightToLeftContext>
  );
};

const onPhone = StyleSheet.create(
  Platform.select({ web: {}, default: { ltr: { direction: 'ltr' }, rtl: { direction: 'rtl' } } }),
);

export const { alignStart } = StyleSheet.create({
  // Aligns a text with the layout, whatever its own script. A phone swaps left and right by itself.
  alignStart: { textAlign: Platform.select({ web: 'start', default: 'left' }) },
});

export default Direction;
