import { Text as NativeText } from 'react-native';
import { colors, type } from '../themes';

/** Text in one of the theme's `type` variants and `colors`. */
const Text = ({ variant = 'body', color = 'ink', style, ...rest }) => (
  <NativeText style={[type[variant], { color: colors[color] }, style]} {...rest} />
);

export default Text;
