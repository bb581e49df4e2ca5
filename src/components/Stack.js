import { View } from 'react-native';
import { gaps } from './gaps';

/** Children one below another, a theme `space` apart. */
const Stack = ({ gap = 'lg', style, ...rest }) => <View style={[gaps[gap], style]} {...rest} />;

export default Stack;
