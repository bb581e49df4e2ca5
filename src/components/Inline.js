import { StyleSheet, View } from 'react-native';
import { gaps } from './gaps';
import { inFlow } from './webLayout';

/** Children side by side, a theme `space` apart. */
const Inline = ({ gap = 'sm', wrap, style, ...rest }) => (
  <View style={[inFlow, styles.line, wrap && styles.wrap, gaps[gap], style]} {...rest} />
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

export default Inline;
