import { useCallback, useMemo, useState } from 'react';
import Button from '../../components/Button';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { onPasteOfLines } from '../../device/desk';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import { t } from '../../i18n';
import { problemText } from './wording';

// Laying out more than this in an input takes seconds, and nobody edits it there.
const MOST_LINES_SHOWN = 300;
const LINES_QUOTED = 3;

/**
 * Takes many lines at once. `read(text)` makes entries of them, and `onAdd(entries)` adds those or
 * returns the problem that prevents it. `wording` names the group of texts to show.
 */
const PasteSheet = ({ wording, read, onAdd, onClose }) => {
  const [text, setText] = useState('');
  const [held, setHeld] = useState('');
  const entries = useMemo(() => read(held + text), [read, held, text]);

  const holdIfLong = useCallback((lines) => {
    const isLong = lines.split('\n', MOST_LINES_SHOWN + 1).length > MOST_LINES_SHOWN;
    if (isLong) setHeld((before) => `${before}${lines}\n`);
    return isLong;
  }, []);
  const watchPastes = useCallback(
    (input) => (input ? onPasteOfLines(input, holdIfLong) : undefined),
    [holdIfLong],
  );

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
      changed={held + text !== ''}
    >
      <Text variant='small' color='muted'>
        {words('help')}
      </Text>
      {held !== '' && (
        <Notice text={t('builder.longPaste', { start: held.split('\n', LINES_QUOTED).join('\n') })}>
          <Button kind='plain' compact title={t('common.clear')} onPress={() => setHeld('')} />
        </Notice>
      )}
      <TextField
        ref={watchPastes}
        label={words('input')}
        placeholder={words('example')}
        value={text}
        error={attempt.fields.text}
        multiline
        numberOfLines={held ? 3 : 9}
        autoFocus
        spellCheck={false}
        onChangeText={(typed) => setText(holdIfLong(typed) ? '' : typed)}
      />
    </FormSheet>
  );
};

export default PasteSheet;
