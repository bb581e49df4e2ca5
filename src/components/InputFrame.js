import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../themes';
import Text from './Text';
import { inFlow } from './webLayout';

/** The outline of an input, with its label on the border and its error or hint below. */
const InputFrame = ({ label, error, hint, focused, style, children }) => (
  <View style={[inFlow, label && styles.roomForLabel, style]}>
    <View style={[styles.box, focused && styles.focused, error && styles.wrong]}>
      {children}
      {label ? (
        <Text
          variant='caption'
          color={error ? 'error' : 'muted'}
          numberOfLines={1}
          style={styles.label}
          aria-hidden
        >
          {label}
        </Text>
      ) : null}
    </View>
    {error ? (
      <Text variant='small' color='error' role='alert' style={styles.below}>
        {error}
      </Text>
    ) : null}
    {hint && !error ? (
      <Text variant='small' color='muted' style={styles.below}>
        {hint}
      </Text>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  roomForLabel: { paddingTop: space.xs },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: sizes.corner,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  wrong: { borderColor: colors.error },
  label: {
    position: 'absolute',
    top: -9,
    start: space.sm,
    maxWidth: '90%',
    paddingHorizontal: space.xs,
    borderRadius: 2,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  below: { marginTop: space.xs },
});

export default InputFrame;
