import { StyleSheet, View } from 'react-native';
import { FREQUENCIES } from '../../../domain/calendar';
import { buildsUp, DIRECTIONS, isOfEvents, isRatio } from '../../../domain/indicators/definition';
import Choice from '../../components/Choice';
import { confirm } from '../../components/confirm';
import Inline from '../../components/Inline';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { t } from '../../i18n';

const word = (key) => t(`indicators.${key}`);

/** A question with two answers, each with an example. `names` are their texts, that of true first. */
const EitherOr = ({ question, names, value, onChange }) => (
  <View role='radiogroup' aria-label={word(question)}>
    <Text variant='strong'>{word(question)}</Text>
    {names.map((name, index) => (
      <Choice
        key={name}
        role='radio'
        label={word(name)}
        hint={word(`${name}Example`)}
        checked={value === (index === 0)}
        onChange={() => onChange(index === 0)}
      />
    ))}
  </View>
);

/** The part of the indicator editor that says what its figures are held against. */
const TargetFields = ({ editor: { values, indicator, set, bind } }) => {
  const chooseFrequency = async (frequency) => {
    const question = {
      title: word('dropTargets'),
      message: word('dropTargetsWhy'),
      action: t('common.remove'),
    };
    if (values.targets.length === 0 || (await confirm(question))) set({ frequency, targets: [] });
  };
  return (
    <>
      <View>
        <Inline gap='md' style={styles.pair}>
          {!values.unmeasured && <TextField {...bind.number('baseline')} style={styles.half} />}
          <TextField {...bind.number('target')} style={styles.half} />
        </Inline>
        <Choice
          label={word('unmeasured')}
          checked={values.unmeasured}
          onChange={(unmeasured) => set({ unmeasured })}
        />
      </View>
      <SelectField {...bind.select('direction', DIRECTIONS)} />
      <SelectField
        {...bind.select('frequency', FREQUENCIES)}
        hint={word('targetsHint')}
        onChange={chooseFrequency}
      />
      <EitherOr
        question='cumulative'
        names={[isRatio(indicator) ? 'pool' : 'addUp', 'takeLatest']}
        value={indicator.cumulative}
        onChange={(cumulative) => set({ cumulative })}
      />
      {buildsUp(indicator) && (
        <EitherOr
          question='silence'
          names={['events', 'survey']}
          value={isOfEvents(indicator)}
          onChange={(countsEvents) => set({ countsEvents })}
        />
      )}
      <TextField {...bind.number('threshold')} hint={word('thresholdHint')} />
    </>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});

export default TargetFields;
