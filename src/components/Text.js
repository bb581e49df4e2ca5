import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { colors, type } from '../themes';
import { inFlow } from './webLayout';

/** Text in one of the theme's `type` variants and `colors`. */
const Text = ({ variant = 'body', color = 'ink', style, ...rest }) => (
  <NativeText style={[inFlow, variants[variant], inks[color], style]} {...rest} />
);

// A browser gets these as classes, where it would parse a plain object anew for every element.
const variants = StyleSheet.create(type);
const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export default memo(Text);
