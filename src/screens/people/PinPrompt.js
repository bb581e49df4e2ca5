import { StyleSheet } from 'react-native';
import Avatar from '../../components/Avatar';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import PinInput from './PinInput';

/** Asks a named person for a PIN. The other props are PinInput's. */
const PinPrompt = ({ name, hint, problem, ...input }) => (
  <Stack>
    <Stack gap='sm' style={styles.person}>
      <Avatar name={name} />
      <Text variant='title' style={styles.centred}>
        {name}
      </Text>
      <Text color='muted' aria-live='polite' style={styles.centred}>
        {hint}
      </Text>
    </Stack>
    <PinInput {...input} />
    {problem ? <Notice tone='error' text={problem} /> : null}
  </Stack>
);

const styles = StyleSheet.create({
  person: { alignItems: 'center' },
  centred: { textAlign: 'center' },
});

export default PinPrompt;
