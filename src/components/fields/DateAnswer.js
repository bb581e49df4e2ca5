import { StyleSheet } from 'react-native';
import { dateBounds } from '../../../domain/answers/answerTypes';
import { t } from '../../i18n';
import Button from '../Button';
import DateInput from '../DateInput';
import Inline from '../Inline';

const DateAnswer = ({ field, name, value, error, today, onChange, onLeave }) => {
  const { min, max } = dateBounds(field, today);
  const offersToday = !value && (min ?? today) <= today && today <= (max ?? today);
  return (
    <Inline wrap style={styles.line}>
      <DateInput
        {...{ value, error, min, max, onChange, onLeave }}
        label={name}
        hideLabel
        keepsTyping
        accessibilityHint={field.hint}
        style={styles.input}
      />
      {offersToday && (
        <Button
          kind='tinted'
          title={t('fill.date.today')}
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
