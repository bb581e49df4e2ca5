import { StyleSheet } from 'react-native';
import { deviceDate } from '../../../domain/answers/deviceTime';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import Button from '../Button';
import DateInput from '../DateInput';
import Inline from '../Inline';
import { dayBounds } from './typing';

/** In a correction, `today` is the day of collection, and its button says so. */
const DateAnswer = ({ field, name, hint, value, error, today, onChange, onLeave }) => {
  const { min, max } = dayBounds(field, today);
  const offersToday = !value && (min ?? today) <= today && today <= (max ?? today);
  return (
    <Inline wrap style={styles.line}>
      <DateInput
        {...{ value, error, min, max, onChange, onLeave }}
        label={name}
        hideLabel
        keepsTyping
        accessibilityHint={hint}
        style={styles.input}
      />
      {offersToday && (
        <Button
          kind='tinted'
          title={
            today === deviceDate()
              ? t('fill.date.today')
              : t('fill.date.collectedOn', { date: formatDate(today) })
          }
          onPress={() => {
            onChange(today);
            onLeave();
          }}
        />
      )}
    </Inline>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  input: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});

export default DateAnswer;
