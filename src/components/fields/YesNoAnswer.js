import { StyleSheet, View } from 'react-native';
import useLastingActions from '../../hooks/useLastingActions';
import { space } from '../../themes';
import Stack from '../Stack';
import { inFlow } from '../webLayout';
import OptionButton from './OptionButton';
import ProblemLine from './ProblemLine';

const YesNoAnswer = ({ name, choices, value, error, onChange, onLeave }) => {
  const { choose } = useLastingActions({
    choose: (answer) => {
      onChange(answer);
      onLeave();
    },
  });
  return (
    <Stack gap='xs'>
      <View role='radiogroup' aria-label={name} style={[inFlow, styles.pair]}>
        {choices.map(({ value: answer, label }) => (
          <OptionButton
            key={String(answer)}
            label={label}
            checked={value === answer}
            value={answer}
            onChoose={choose}
            style={styles.half}
          />
        ))}
      </View>
      <ProblemLine text={error} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});

export default YesNoAnswer;
