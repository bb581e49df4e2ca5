import { StyleSheet, View } from 'react-native';
import { sizes, space, tones } from '../themes';
import Icon from './Icon';
import Text from './Text';

/** A message in one of the theme's `tones`. Children, such as its fix, go below the text. */
const Notice = ({ tone = 'info', icon = tones[tone].icon, text, style, children }) => (
  <View
    role={tone === 'error' ? 'alert' : 'status'}
    style={[styles.notice, { backgroundColor: tones[tone].tint }, style]}
  >
    <Icon name={icon} size={20} color={tones[tone].color} />
    <View style={styles.words}>
      <Text variant='small'>{text}</Text>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: sizes.corner },
  words: { flex: 1, gap: space.sm },
});

export default Notice;
