import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { t } from '../i18n';
import { colors, sizes, space, type } from '../themes';
import { useIsRightToLeft } from './Direction';
import IconButton from './IconButton';
import InputFrame from './InputFrame';

/**
 * An outlined input that takes TextInput's props. `secret` hides a password behind an eye button;
 * `hideLabel` keeps the label for screen readers only; `trailing` sits inside the outline;
 * `grows` starts as one line and wraps.
 */
const TextField = ({ label, hideLabel, error, hint, secret, grows, trailing, style, ...input }) => {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const side = useIsRightToLeft() && styles.fromRight;
  return (
    <InputFrame {...{ error, hint, focused, style }} label={hideLabel ? undefined : label}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        secureTextEntry={secret && !revealed}
        {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
        multiline={grows}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, side, input.multiline && styles.lines, grows && styles.growing]}
      />
      {secret && (
        <IconButton
          icon={revealed ? 'visibility-off' : 'visibility'}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          color={colors.muted}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: space.md,
    fontSize: type.body.fontSize,
    color: colors.ink,
    // The frame shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Phones grow a multi-line input by themselves; browsers need `fieldSizing`.
  growing: { maxHeight: 200, paddingVertical: 15, fieldSizing: 'content' },
  fromRight: { textAlign: 'right' },
  lines: { minHeight: 92, textAlignVertical: 'top' },
});

export default TextField;
