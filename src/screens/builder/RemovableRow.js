import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';

/** Inputs beside the button that removes them, which `label` names. */
const RemovableRow = ({ label, onRemove, children }) => (
  <Inline gap='xs'>
    <View style={styles.inputs}>{children}</View>
    <IconButton icon='close' label={label} onPress={onRemove} />
  </Inline>
);

const styles = StyleSheet.create({ inputs: { flex: 1 } });

export default RemovableRow;
