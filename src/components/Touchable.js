import { Platform, Pressable, StyleSheet } from 'react-native';
import { opacities } from '../themes';

// Browsers press only buttons on the space bar, but people expect it of these too.
const TICKED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

// A phone keeps a press in view for a moment. A browser would draw its end before acting on it.
const LINGER = Platform.select({ web: { delayPressOut: 60 } });

/** The base of all that can be pressed: it shows a press, and has a role for screen readers. */
const Touchable = ({ role = 'button', label, style, disabled, onPress, ...rest }) => {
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
      onPress={() => onPress()}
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
