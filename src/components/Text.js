import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, type } from '../themes';
import { alignStart, useIsRightToLeft } from './Direction';
import { inFlow } from './webLayout';

/** Text in one of the theme's `type` variants and `colors`. */
const Text = ({ variant = 'body', color = 'ink', style, ...rest }) => (
  <NativeText
    style={[inFlow, variants[variant], inks[color], useIsRightToLeft() && alignStart, style]}
    {...rest}
  />
);

// A browser gets these as classes, where it would parse a plain object anew for every element.
// With no `minWidth`, it would let one long word push a text out of its row.
const variants = StyleSheet.create(
  Object.fromEntries(Object.entries(type).map(([name, font]) => [name, { ...font, minWidth: 0 }])),
);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export default memo(Text);
