import { StyleSheet, View } from 'react-native';
import { FREQUENCIES } from '../../../domain/calendar';
import { DIRECTIONS, SOURCES } from '../../../domain/indicators/definition';
import Choice from '../../components/Choice';
import FormSheet from '../../components/FormSheet';
import Inline from '../../components/Inline';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { t } from '../../i18n';
import FormSourceFields from './FormSourceFields';
import useIndicatorForm from './useIndicatorForm';

const word = (key) => t(`logframe.indicator.${key}`);

/** Adds or edits an indicator. A new one brings only its `nodeId`. */
const IndicatorSheet = ({ indicator, save, onClose }) => {
  const form = useIndicatorForm(indicator, save, onClose);
  const { values, changed, typed, picked, attempt } = form;

  const labelled = (key) => ({ label: word(key), error: attempt.fields[key] });
  const text = (key) => ({ ...labelled(key), ...typed(key) });
  const number = (key) => ({ ...text(key), keyboardType: 'numbers-and-punctuation' });
  const select = (key, choices) => ({
    ...labelled(key),
    ...picked(key),
    options: choices.map((value) => ({ value, label: word(`choices.${value}`) })),
  });

  // This sheet is long, so the input at fault may be out of view when Save is pressed.
  const pointer = Object.keys(attempt.fields).length > 0 && { message: word('checkInputs') };
  const error = attempt.error?.shownBesideInputs ? pointer : attempt.error;
  const title = indicator.id ? word('edit') : t('logframe.add.indicator');
  return (
    <FormSheet attempt={{ ...attempt, error }} {...{ title, changed, onClose }}>
      <TextField {...text('name')} autoFocus={!indicator.id} />
      <TextField {...text('unit')} hint={word('unitHint')} autoCapitalize='none' />
      <Inline gap='md' style={styles.pair}>
        <TextField {...number('baseline')} style={styles.half} />
        <TextField {...number('target')} style={styles.half} />
      </Inline>
      <SelectField {...select('direction', DIRECTIONS)} />
      <SelectField {...select('frequency', FREQUENCIES)} />
      <SelectField {...select('source', SOURCES)} />
      {values.source === 'form' && <FormSourceFields {...{ form, labelled, select }} />}
      <View role='radiogroup' aria-label={word('cumulative')}>
        <Text variant='strong'>{word('cumulative')}</Text>
        {[true, false].map((cumulative) => (
          <Choice
            key={String(cumulative)}
            role='radio'
            label={word(cumulative ? 'addUp' : 'takeLatest')}
            hint={word(cumulative ? 'addUpExample' : 'takeLatestExample')}
            checked={form.cumulative === cumulative}
            onChange={() => picked('cumulative').onChange(cumulative)}
          />
        ))}
      </View>
      <TextField {...number('threshold')} hint={word('thresholdHint')} />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});

export default IndicatorSheet;
