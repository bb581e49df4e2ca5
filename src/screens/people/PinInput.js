import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { plainText } from '../../../domain/typed/plainText';
import { PIN_LENGTH } from '../../services/pin';
import { colors, opacities, sizes, space } from '../../themes';

const PLACES = Array.from({ length: PIN_LENGTH }, (_, place) => place);

/**
 * A box for each digit of a PIN, which calls `onTyped` with the last one and empties itself. The
 * real input lies unseen over the boxes. It is no password field, which a browser would offer to
 * remember for the next person.
 */
const PinInput = ({ label, disabled, onTyped }) => {
  const [digits, setDigits] = useState('');
  const [isFocused, setFocused] = useState(false);

  const change = (text) => {
    const next = plainText(text).replace(/\D/g, '').slice(0, PIN_LENGTH);
    setDigits(next.length < PIN_LENGTH ? next : '');
    if (next.length === PIN_LENGTH) onTyped(next);
  };

  return (
    <View style={[styles.boxes, disabled && styles.disabled]}>
      {PLACES.map((place) => (
        <View key={place} style={[styles.box, isFocused && place === digits.length && styles.next]}>
          {place < digits.length && <View style={styles.dot} />}
        </View>
      ))}
      <TextInput
        // A new input takes the focus, and brings the keyboard back after a wait.
        key={Boolean(disabled)}
        aria-label={label}
        value={digits}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        readOnly={disabled}
        inputMode='numeric'
        autoComplete='off'
        autoCorrect={false}
        autoFocus
        caretHidden
        contextMenuHidden
        style={styles.input}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', alignSelf: 'center', gap: space.md },
  disabled: { opacity: opacities.disabled },
  box: {
    width: sizes.control,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: sizes.corner,
  },
  next: { borderWidth: 2, borderColor: colors.ink, backgroundColor: colors.card },
  dot: { width: 14, height: 14, borderRadius: 7, backgroundColor: colors.ink },
  // iOS passes no taps to a view that is wholly transparent, and Safari zooms in on smaller text.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
  },
});

export default PinInput;
