import { useMemo, useState } from 'react';
import { readPastedQuestions } from '../../../../domain/forms/editing/pastedText';
import { addItems } from '../../../../domain/forms/editing/structure';
import { MAX_FIELDS } from '../../../../domain/limits';
import FormSheet from '../../../components/FormSheet';
import Text from '../../../components/Text';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import { formProblemText } from '../../../i18n/formProblemText';
import PasteBox from '../PasteBox';
import useInsert from '../state/useInsert';

const words = (name, params) => t(`builder.pasteQuestions.${name}`, params);

/** Adds a pasted questionnaire. */
const PasteQuestionsSheet = ({ onClose }) => {
  const insert = useInsert();
  const [text, setText] = useState('');
  const entries = useMemo(() => readPastedQuestions(text), [text]);
  const count = entries.filter(({ kind }) => kind !== 'section').length;
  const attempt = useAttempt(() => {
    checkInputs({ text: entries.length === 0 && t('builder.nothingPasted') });
    // Refused before any work is spent on keys.
    checkInputs({
      text:
        count > MAX_FIELDS &&
        formProblemText({ code: 'tooManyFields', params: { limit: MAX_FIELDS } }),
    });
    insert(
      addItems,
      entries.map((entry) => ({ ...entry, suggested: false })),
    );
    onClose();
  });
  return (
    <FormSheet
      title={words('title')}
      action={count > 0 ? words('add', { count }) : t('common.add')}
      {...{ attempt, onClose }}
      changed={text !== ''}
    >
      <Text variant='small' color='muted'>
        {words('help')}
      </Text>
      <PasteBox
        label={words('input')}
        placeholder={words('example')}
        numberOfLines={9}
        error={attempt.fields.text}
        value={text}
        onChange={setText}
      />
    </FormSheet>
  );
};

export default PasteQuestionsSheet;
