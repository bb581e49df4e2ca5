import { answerTo } from '../../../domain/answers/values';
import Answer from '../../components/answers/Answer';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import { t } from '../../i18n';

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
        <Answer key={field.key} field={field} value={answerTo(answers, field.key)} />
      ))}
    </Notice>
  );
};

export default CorrectionNotice;
