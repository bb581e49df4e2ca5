import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../themes';
import Text from '../Text';

/** The number of the row at `path`, in a round mark. */
const RowNumber = ({ path }) => (
  <View style={styles.circle}>
    <Text variant='strong' color='page' allowFontScaling={false}>
      {path.at(-1) + 1}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  circle: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 18,
    backgroundColor: colors.muted,
  },
});

export default RowNumber;
