import { StyleSheet } from 'react-native';
import { deviceDate, deviceTimestamp } from '../../../domain/answers/deviceTime';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate';
import { readYear } from '../../../domain/typed/readDate';
import { readTime } from '../../../domain/typed/readTime';
import useTypedValue from '../../hooks/useTypedValue';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { space } from '../../themes';
import Button from '../Button';
import CalendarButton from '../CalendarButton';
import DateInput from '../DateInput';
import Inline from '../Inline';
import SelectField from '../SelectField';
import Stack from '../Stack';
import TextField from '../TextField';
import ProblemLine from './ProblemLine';
import { dayBounds, joinParts, partsOf } from './typing';

// The inputs for a time, a date with a time, a month and a year.

const isTime = (value) => /^\d\d:\d\d(?::\S+)?$/.test(value);
const showTime = (value) => (isTime(value) ? value.slice(0, 5) : value);
const showYear = (value) => (isCalendarDate(value) ? value.slice(0, 4) : value);

const TypedBox = ({ value, read, show, onChange, onLeave, ...box }) => {
  const typing = useTypedValue({ value, onChange, read, show, keepsTyping: true });
  return (
    <TextField
      autoCapitalize='none'
      autoComplete='off'
      autoCorrect={false}
      enterKeyHint='done'
      maxLength={20}
      {...box}
      value={typing.text}
      onChangeText={typing.onChangeText}
      onBlur={() => {
        typing.settle();
        onLeave();
      }}
    />
  );
};

const TimeBox = ({ label, value, onChange, onLeave, ...box }) => (
  <TypedBox
    {...{ label, value, onChange, onLeave, ...box }}
    read={readTime}
    show={showTime}
    placeholder={t('fill.date.timePlaceholder')}
    style={styles.box}
    trailing={
      <CalendarButton
        mode='time'
        label={label}
        value={isTime(value) ? showTime(value) : undefined}
        onPick={(time) => {
          onChange(time);
          onLeave();
        }}
      />
    }
  />
);

const YearBox = ({ field, today, ...box }) => (
  <TypedBox
    read={(text) => readYear(text, dayBounds(field, today))}
    show={showYear}
    inputMode='numeric'
    {...box}
  />
);

/** A record that is corrected on a later day has no "now" to offer. */
const NowButton = ({ value, today, onPress, onLeave, style }) =>
  !value &&
  today === deviceDate() && (
    <Button
      kind='tinted'
      title={t('fill.date.now')}
      style={style}
      onPress={() => {
        onPress(deviceTimestamp());
        onLeave();
      }}
    />
  );

export const TimeAnswer = ({ name, hint, value, error, today, onChange, onLeave }) => (
  <Inline wrap style={styles.line}>
    <TimeBox
      label={name}
      hideLabel
      accessibilityHint={hint}
      {...{ value, error, onChange, onLeave }}
    />
    <NowButton {...{ value, today, onLeave }} onPress={(now) => onChange(now.slice(11, 16))} />
  </Inline>
);

/** The answer carries the offset that the device's time zone has on that day. */
export const DateTimeAnswer = ({ field, value, error, today, onChange, onLeave }) => {
  const [date, time] = partsOf(value) ?? [value?.slice(0, 10), value?.slice(11, 16)];
  const change = (day, clock) =>
    onChange(
      isCalendarDate(day) && isTime(clock)
        ? deviceTimestamp(new Date(`${day}T${clock}:00`))
        : joinParts(day, clock),
    );
  return (
    <Stack gap='xs'>
      <Inline wrap style={styles.line}>
        <DateInput
          label={t('fill.date.date')}
          keepsTyping
          {...dayBounds(field, today)}
          value={date}
          onChange={(day) => change(day, time)}
          onLeave={() => time && onLeave()}
          style={styles.box}
        />
        <TimeBox
          label={t('fill.date.time')}
          value={time}
          onChange={(clock) => change(date, clock)}
          onLeave={onLeave}
        />
        <NowButton
          style={styles.besideLabelled}
          {...{ value, today, onLeave }}
          onPress={(now) => change(now.slice(0, 10), now.slice(11, 16))}
        />
      </Inline>
      {/* The date's box words its own problems. */}
      <ProblemLine text={!date || isCalendarDate(date) ? error : undefined} />
    </Stack>
  );
};

export const YearAnswer = ({ field, name, hint, value, error, today, onChange, onLeave }) => (
  <YearBox
    label={name}
    hideLabel
    accessibilityHint={hint}
    placeholder={t('fill.date.year')}
    {...{ field, today, value, error, onChange, onLeave }}
  />
);

const monthOptions = () =>
  Array.from({ length: 12 }, (_, index) => {
    const value = String(index + 1).padStart(2, '0');
    return { value, label: formatDate(`2000-${value}-01`, { month: 'long' }) };
  });

export const MonthAnswer = ({ field, value, error, today, onChange, onLeave }) => {
  const [month, year] =
    partsOf(value) ?? (value ? [value.slice(5, 7), `${showYear(value)}-01-01`] : []);
  const change = (number, start) =>
    onChange(
      number && isCalendarDate(start)
        ? `${showYear(start)}-${number}-01`
        : joinParts(number, start),
    );
  return (
    <Stack gap='xs'>
      <Inline style={styles.line}>
        <SelectField
          label={t('fill.date.month')}
          options={monthOptions()}
          value={month}
          onChange={(number) => change(number, year)}
          style={styles.month}
        />
        <YearBox
          label={t('fill.date.year')}
          {...{ field, today }}
          value={year}
          onChange={(start) => change(month, start)}
          onLeave={() => month && onLeave()}
          style={styles.year}
        />
      </Inline>
      <ProblemLine text={error} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  box: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  besideLabelled: { marginTop: space.xs },
  month: { flex: 3 },
  year: { flex: 2 },
});
