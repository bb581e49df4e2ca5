import { useState } from 'react';
import { Keyboard } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { deviceDate, deviceTimestamp } from '../../domain/answers/deviceTime';
import { currentLanguage, t } from '../i18n';
import IconButton from './IconButton';

/** The picker works in instants. Local noon is on the same date whatever the clocks do. */
const noonOn = (date) => {
  if (!date) return undefined;
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
};

const todayAt = (time) => new Date(time ? `${deviceDate()}T${time}:00` : Date.now());

/**
 * Opens the phone's picker for a date ("YYYY-MM-DD") or, with `mode='time'`, a time ("HH:MM").
 * Cancelling changes nothing.
 */
const CalendarButton = ({ mode = 'date', label, value, min, max, onPick }) => {
  const [open, setOpen] = useState(false);
  // The middle of these three is the date nearest to the wanted one that lies within the bounds.
  const [, start] = [min ?? '0', value ?? deviceDate(), max ?? '9999'].sort();
  const isTime = mode === 'time';
  return (
    <>
      <IconButton
        icon={isTime ? 'schedule' : 'calendar-month'}
        label={t(isTime ? 'fill.date.clockFor' : 'fill.date.calendarFor', { label })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {/* Mounted only while open: each picker removes every other one's listeners when it updates. */}
      {open && (
        <DatePicker
          modal
          open
          mode={mode}
          theme='light'
          title={label}
          locale={currentLanguage() === 'en' ? 'en-GB' : currentLanguage()}
          date={isTime ? todayAt(value) : noonOn(start)}
          minimumDate={noonOn(min)}
          maximumDate={noonOn(max)}
          confirmText={t('common.done')}
          cancelText={t('common.cancel')}
          onCancel={() => setOpen(false)}
          onConfirm={(instant) => {
            setOpen(false);
            onPick(isTime ? deviceTimestamp(instant).slice(11, 16) : deviceDate(instant));
          }}
        />
      )}
    </>
  );
};

export default CalendarButton;
