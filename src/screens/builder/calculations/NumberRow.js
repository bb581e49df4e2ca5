import { StyleSheet } from 'react-native';
import Inline from '../../../components/Inline';
import NumberInput from '../../../components/NumberInput';
import Text from '../../../components/Text';

/** A `name` with its weight or its points. */
const NumberRow = ({ name, sign, ...input }) => (
  <Inline>
    <Text numberOfLines={2} style={styles.name}>
      {name}
    </Text>
    <Text color='muted' aria-hidden>
      {sign}
    </Text>
    <NumberInput hideLabel {...input} style={styles.number} />
  </Inline>
);

const styles = StyleSheet.create({ name: { flex: 1, textAlign: 'left' }, number: { width: 88 } });

export default NumberRow;
