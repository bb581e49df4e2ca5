import { StyleSheet } from 'react-native';
import { colors, space } from '../themes';
import Text from './Text';

/** A pale band that heads a run of rows, such as one day's. */
const ListDivider = ({ title }) => (
  <Text variant='small' role='heading' aria-level={2} style={styles.band}>
    {title}
  </Text>
);

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    fontWeight: '500',
  },
});

export default ListDivider;
