import { useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { isSecondTap } from '../device/taps';
import { opacities } from '../themes';

// Browsers press only buttons on the space bar, but people expect it of these too.
const TICKED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

// A phone keeps a press in view for a moment. A browser would draw its end before acting on it.
const LINGER = Platform.select({ web: { delayPressOut: 60 } });

let lastPress = {};

/**
 * The base of all that can be pressed: it shows a press, and has a role for screen readers. One that
 * stays in place while its meaning moves on, such as Next, counts as another control at each `step`.
 */
const Touchable = ({ role = 'button', label, style, disabled, step, onPress, ...rest }) => {
  const self = useRef();
  // The first half of a double tap can put another control, such as an answer, under the second.
  const press = (event) => {
    const isAnother = lastPress.self !== self || lastPress.step !== step;
    lastPress = { self, step };
    if (!(isSecondTap(event) && isAnother)) onPress();
  };
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={TICKED_BY_SPACE.includes(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...LINGER}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

export default Touchable;
