import { StyleSheet, View } from 'react-native';
import { sizes, space, tones } from '../themes';
import Icon from './Icon';
import Text from './Text';

/** A status, in words and in one of the theme's `tones`. */
const Badge = ({ text, tone = 'info', icon = tones[tone].icon }) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
    <Icon name={icon} size={14} color={tones[tone].color} />
    <Text variant='caption' style={[styles.text, { color: tones[tone].color }]}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: sizes.corner,
  },
  text: { fontWeight: '600', flexShrink: 1 },
});

export default Badge;
