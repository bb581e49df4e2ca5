import { StyleSheet } from 'react-native';
import { SOURCES } from '../../../domain/indicators/definition';
import FormSheet from '../../components/FormSheet';
import Inline from '../../components/Inline';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import BreakdownFields from './BreakdownFields';
import FormSourceFields, { NO_QUESTIONS } from './FormSourceFields';
import Preview from './Preview';
import TargetFields from './TargetFields';
import useIndicatorForm from './useIndicatorForm';

const word = (key) => t(`indicators.${key}`);

const Heading = ({ name }) => (
  <Text variant='heading' role='heading' aria-level={3} style={styles.heading}>
    {word(`parts.${name}`)}
  </Text>
);

/** Adds or edits an indicator. A new one brings only its `nodeId`. */
const IndicatorSheet = ({ indicator, onClose }) => {
  const editor = useIndicatorForm(indicator, onClose);
  const { values, changed, attempt, set, bind } = editor;
  const wide = useIsWide();
  const isCounted = values.source === 'form';
  const preview = isCounted && <Preview editor={editor} />;
  const kinds = [null, 'percent', 'average'].map((value) => ({
    value,
    label: word(`kinds.${value ?? 'amount'}`),
  }));

  // This sheet is long, so the input at fault may be out of view when Save is pressed.
  const [[property, message] = []] = Object.entries(attempt.fields);
  const name = t(`indicators.properties.${property}`, { defaultValue: word('one') });
  const pointer = message && { message: t('indicators.notSaved', { name, message }) };
  const error = attempt.error?.shownBesideInputs ? pointer : attempt.error;
  const title = indicator.id ? word('edit') : t('logframe.add.indicator');
  return (
    <FormSheet
      attempt={{ ...attempt, error }}
      aside={wide && preview}
      {...{ title, changed, onClose }}
    >
      <TextField {...bind.text('name')} autoFocus={!indicator.id} />
      <Inline gap='md' style={styles.pair}>
        <TextField {...bind.text('code')} hint={word('codeHint')} style={styles.half} />
        <TextField
          {...bind.text('unit')}
          hint={word('unitHint')}
          autoCapitalize='none'
          style={styles.half}
        />
      </Inline>

      <Heading name='measure' />
      <SelectField
        {...bind.select('source', SOURCES)}
        onChange={(source) =>
          set({ source, aggregation: source === 'form' ? 'sum' : null, ...NO_QUESTIONS })
        }
      />
      {isCounted ? (
        <FormSourceFields editor={editor} />
      ) : (
        <SelectField {...bind.select('aggregation')} label={word('kind')} options={kinds} />
      )}
      <BreakdownFields editor={editor} />
      {!wide && preview}

      <Heading name='target' />
      <TargetFields editor={editor} />

      <Heading name='notes' />
      <TextField {...bind.text('definition')} hint={word('definitionHint')} multiline />
      <TextField {...bind.text('meansOfVerification')} hint={word('verificationHint')} multiline />
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.divider },
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});

export default IndicatorSheet;
