import { useRef } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import IconButton from './IconButton';

/** Opens the browser's date picker. All dates are "YYYY-MM-DD"; cancelling changes nothing. */
const CalendarButton = ({ label, value, min, max, onPick }) => {
  const input = useRef();
  return (
    <View>
      <input
        ref={input}
        type='date'
        aria-hidden
        tabIndex={-1}
        value={value ?? ''}
        min={min ?? undefined}
        max={max ?? undefined}
        onChange={({ target }) => onPick(target.value || null)}
        style={anchorStyle}
      />
      <IconButton
        icon='calendar-month'
        label={t('fill.date.calendarFor', { label })}
        onPress={() => {
          // Safari on iOS opens its picker on focus alone.
          input.current.focus();
          input.current.showPicker();
        }}
      />
    </View>
  );
};

// The picker opens below this unseen input.
const anchorStyle = { position: 'absolute', inset: 0, width: '100%', border: 0, opacity: 0 };

export default CalendarButton;
