import { isBlank, optionLabel, specialValueOf } from '../../../domain/answers/values';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate';
import { t } from '../../i18n';
import { formatDate, formatExact } from '../../i18n/format';
import Stack from '../Stack';
import Text from '../Text';
import PhotoStrip from './PhotoStrip';
import PointSummary from './PointSummary';

const WORDS = {
  text: (text) => text,
  number: (number, field) => specialValueOf(field, number)?.label ?? formatExact(number),
  select: (option, field) => optionLabel(field, option),
  multiselect: (options, field) => options.map((option) => optionLabel(field, option)).join('\n'),
  date: (date) => (isCalendarDate(date) ? formatDate(date) : date),
  yesno: (isYes) => t(isYes ? 'common.yes' : 'common.no'),
};

const Value = ({ field, value, inert }) => {
  if (isBlank(value)) return <Text color='muted'>{t('fill.noAnswer')}</Text>;
  if (field.type === 'gps') return <PointSummary point={value} />;
  if (field.type === 'photo') return <PhotoStrip photos={value} inert={inert} />;
  return (
    <Text variant='strong' selectable={!inert}>
      {WORDS[field.type](value, field)}
    </Text>
  );
};

/** A question and its answer, to read. An `inert` one holds no controls, so it can stand in a button. */
const Answer = ({ field, value, inert }) => (
  <Stack gap='xs'>
    <Text variant='small' color='muted'>
      {field.label}
    </Text>
    <Value {...{ field, value, inert }} />
  </Stack>
);

export default Answer;
