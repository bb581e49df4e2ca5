import { Pressable } from 'react-native';
import { disabledLook, pressedLook } from '../themes';

// Browsers press only buttons on the space bar, but people expect it of these too.
const TICKED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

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
      style={({ pressed }) => [style, pressed && pressedLook, disabled && disabledLook]}
      {...rest}
    />
  );
};

export default Touchable;
