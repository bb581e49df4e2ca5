import { StyleSheet, View } from 'react-native';
import { colors } from '../themes';
import Icon from './Icon';
import Text from './Text';

const initialsOf = (name) =>
  (name.match(/[\p{L}\p{N}]\S*/gu) ?? [])
    .slice(0, 2)
    .map((word) => Array.from(word)[0].toUpperCase())
    .join('');

/** A round mark at the start of a row: a name's initials, or an icon. */
const Avatar = ({ name = '', icon }) => (
  <View style={[styles.circle, icon && styles.pale]} aria-hidden>
    {icon ? (
      <Icon name={icon} />
    ) : (
      <Text variant='strong' color='page' allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  pale: { backgroundColor: colors.card },
});

export default Avatar;
