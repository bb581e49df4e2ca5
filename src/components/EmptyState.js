import { StyleSheet, View } from 'react-native';
import { colors, space, widths } from '../themes';
import Icon from './Icon';
import Text from './Text';

/** Fills a place that has nothing to show, and says what to do next. */
const EmptyState = ({ icon = 'inbox', text, children }) => (
  <View style={styles.empty}>
    <View style={styles.circle}>
      <Icon name={icon} size={36} color={colors.muted} />
    </View>
    <Text color='muted' style={styles.text}>
      {text}
    </Text>
    {children && <View>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.lg, paddingHorizontal: space.xl, paddingVertical: 48 },
  circle: { padding: space.lg, borderRadius: 40, backgroundColor: colors.card },
  text: { textAlign: 'center', maxWidth: widths.narrow },
});

export default EmptyState;
