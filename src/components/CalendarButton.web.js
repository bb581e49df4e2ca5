import { useRef } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import IconButton from './IconButton';

/**
 * Opens the browser's picker for a date ("YYYY-MM-DD") or, with `mode='time'`, a time ("HH:MM").
 * Cancelling changes nothing.
 */
const CalendarButton = ({ mode = 'date', label, value, min, max, onPick }) => {
  const input = useRef();
  const isTime = mode === 'time';
  return (
    <View>
      <input
        ref={input}
        type={mode}
        aria-hidden
        tabIndex={-1}
        value={value ?? ''}
        min={min ?? undefined}
        max={max ?? undefined}
        onChange={({ target }) => onPick(target.value || null)}
        style={anchorStyle}
      />
      <IconButton
        icon={isTime ? 'schedule' : 'calendar-month'}
        label={t(isTime ? 'fill.date.clockFor' : 'fill.date.calendarFor', { label })}
        onPress={() => {
          // Safari on iOS opens its picker on focus alone, and Chrome before 99 on a click.
          input.current.focus();
          if (input.current.showPicker) input.current.showPicker();
          else input.current.click();
        }}
      />
    </View>
  );
};

// The picker opens below this unseen input.
const anchorStyle = { position: 'absolute', inset: 0, width: '100%', border: 0, opacity: 0 };

export default CalendarButton;
