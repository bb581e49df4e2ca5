import { View } from 'react-native';
import { space } from '../themes';

/** Children one below another, a theme `space` apart. */
const Stack = ({ gap = 'lg', style, ...rest }) => (
  <View style={[{ gap: space[gap] }, style]} {...rest} />
);

export default Stack;
