import { sameWording } from '../../../../domain/forms/editing/optionValues';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import { t } from '../../../i18n';

/**
 * Asks whether an option that was `published` under another label is still the same answer, unless
 * its `label` is one that is `settled`.
 */
const RewordingQuestion = ({ published, label, settled, onSame, onNew }) => {
  const isKnown = ['', published, ...settled].some(
    (other) => sameWording(other ?? '') === sameWording(label),
  );
  if (!published || isKnown) return null;
  return (
    <Notice
      tone='warning'
      icon='help-outline'
      text={t('builder.options.reworded', { old: published, label: label.trim() })}
    >
      <Inline wrap>
        <Button kind='tinted' compact title={t('builder.options.sameAnswer')} onPress={onSame} />
        <Button kind='tinted' compact title={t('builder.options.newAnswer')} onPress={onNew} />
      </Inline>
    </Notice>
  );
};

export default RewordingQuestion;
