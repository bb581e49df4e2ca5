import { StyleSheet, View } from 'react-native';
import { answerTo } from '../../../domain/answers/values';
import Answer from '../../components/answers/Answer';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { colors, space } from '../../themes';

/** Says why a record was sent back and what its author then changed, so nobody rereads it all. */
const CorrectionNotice = ({ form, answers, earlier }) => {
  const changed = form.fields.filter(
    ({ key }) =>
      JSON.stringify(answerTo(answers, key)) !== JSON.stringify(answerTo(earlier.answers, key)),
  );
  return (
    <Notice icon='history' text={t('review.resentAfter', { reason: earlier.rejectReason })}>
      <Text variant='strong'>
        {changed.length > 0
          ? t('review.changed', { count: changed.length })
          : t('review.unchanged')}
      </Text>
      {changed.map((field) => (
        <Stack key={field.key} gap='xs'>
          <Answer field={field} value={answerTo(answers, field.key)} />
          <View style={styles.before}>
            <Answer
              field={{ ...field, label: t('review.before') }}
              value={answerTo(earlier.answers, field.key)}
            />
          </View>
        </Stack>
      ))}
    </Notice>
  );
};

const styles = StyleSheet.create({
  before: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.muted },
});

export default CorrectionNotice;
