import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../themes';

/** A pale-blue summary or, `outlined`, a white one that may hold inputs and badges. */
const Card = ({ outlined, style, ...rest }) => (
  <View style={[styles.card, outlined && styles.outlined, style]} {...rest} />
);

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: sizes.corner,
    backgroundColor: colors.card,
  },
  outlined: { backgroundColor: colors.page, borderWidth: 1, borderColor: colors.divider },
});

export default Card;
