import { useMemo, useState } from 'react';
import FormSheet from '../../components/FormSheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import { t } from '../../i18n';
import { problemText } from './wording';

/**
 * Takes many lines at once. `read(text)` makes entries of them, and `onAdd(entries)` adds those or
 * returns the problem that prevents it. `wording` names the group of texts to show.
 */
const PasteSheet = ({ wording, read, onAdd, onClose }) => {
  const [text, setText] = useState('');
  const entries = useMemo(() => read(text), [read, text]);
  const words = (part, params) => t(`builder.${wording}.${part}`, params);
  const attempt = useAttempt(() => {
    checkInputs({ text: entries.length === 0 && t('builder.nothingPasted') });
    const problem = onAdd(entries);
    checkInputs({ text: problem && problemText(problem) });
    onClose();
  });
  const count = entries.filter(({ kind }) => kind !== 'section').length;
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
      <TextField
        label={words('input')}
        placeholder={words('example')}
        value={text}
        error={attempt.fields.text}
        multiline
        numberOfLines={9}
        autoFocus
        spellCheck={false}
        onChangeText={setText}
      />
    </FormSheet>
  );
};

export default PasteSheet;
