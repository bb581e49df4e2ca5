import { StyleSheet, View } from 'react-native';
import { gaps } from './gaps';

/** Children side by side, a theme `space` apart. */
const Inline = ({ gap = 'sm', wrap, style, ...rest }) => (
  <View style={[styles.line, wrap && styles.wrap, gaps[gap], style]} {...rest} />
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

export default Inline;
