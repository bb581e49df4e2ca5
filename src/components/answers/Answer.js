import { StyleSheet } from 'react-native';
import { isBlank } from '../../../domain/answers/values';
import { t } from '../../i18n';
import { colors } from '../../themes';
import Icon from '../Icon';
import Inline from '../Inline';
import Stack from '../Stack';
import Text from '../Text';
import PhotoStrip from './PhotoStrip';
import PointSummary from './PointSummary';
import Signature from './Signature';

/** An answer alone: its `text`, or its point or photos. */
export const AnswerValue = ({ field, value, text, inert }) => {
  if (isBlank(value)) return <Text color='muted'>{t('fill.noAnswer')}</Text>;
  if (field.type === 'gps') return <PointSummary point={value} />;
  if (field.type !== 'photo') {
    return (
      <Text variant='strong' selectable={!inert}>
        {text}
      </Text>
    );
  }
  if (field.drawn && value.length === 1) return <Signature photo={value[0]} />;
  return <PhotoStrip photos={value} inert={inert} />;
};

/**
 * A question and its answer, to read, as `describeAnswer` gives them. An `inert` one holds no
 * controls, so it can stand in a button. A calculation takes one line, since forms have dozens.
 */
const Answer = ({ label, ...answer }) =>
  answer.field.type === 'calculated' ? (
    <Inline wrap role='group' aria-label={t('fill.calculated', { label })}>
      <Icon name='functions' size={16} color={colors.muted} />
      <Text variant='small' color='muted' style={styles.label}>
        {label}
      </Text>
      <Stack style={styles.label}>
        <AnswerValue {...answer} />
      </Stack>
    </Inline>
  ) : (
    <Stack gap='xs'>
      <Text variant='small' color='muted'>
        {label}
      </Text>
      <AnswerValue {...answer} />
    </Stack>
  );

const styles = StyleSheet.create({ label: { maxWidth: '90%' } });

export default Answer;
