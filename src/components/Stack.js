import { View } from 'react-native';
import { gaps } from './gaps';
import { inFlow } from './webLayout';

/** Children one below another, a theme `space` apart. */
const Stack = ({ gap = 'lg', style, ...rest }) => (
  <View style={[inFlow, gaps[gap], style]} {...rest} />
);

export default Stack;
