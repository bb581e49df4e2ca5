import { StyleSheet, View } from 'react-native';
import useLastingActions from '../../hooks/useLastingActions';
import { t } from '../../i18n';
import { space } from '../../themes';
import Stack from '../Stack';
import { inFlow } from '../webLayout';
import OptionButton from './OptionButton';
import ProblemLine from './ProblemLine';

const YesNoAnswer = ({ name, value, error, onChange, onLeave }) => {
  const { choose } = useLastingActions({
    choose: (answer) => {
      onChange(answer);
      onLeave();
    },
  });
  return (
    <Stack gap='xs'>
      <View role='radiogroup' aria-label={name} style={[inFlow, styles.pair]}>
        {[true, false].map((answer) => (
          <OptionButton
            key={String(answer)}
            label={t(answer ? 'common.yes' : 'common.no')}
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
