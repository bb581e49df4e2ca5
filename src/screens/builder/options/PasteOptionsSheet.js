import { useMemo, useState } from 'react';
import {
  guessOptionColumns,
  optionsInTable,
  readPastedTable,
} from '../../../../domain/forms/editing/pastedTable';
import Choice from '../../../components/Choice';
import FormSheet from '../../../components/FormSheet';
import SelectField from '../../../components/SelectField';
import Text from '../../../components/Text';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import { formProblemText } from '../../../i18n/formProblemText';
import TablePreview from '../lists/TablePreview';
import PasteBox from '../PasteBox';
import { useEditor } from '../state/editorHooks';
import { pasteOptions } from './optionCommands';

const words = (name, params) => t(`builder.pasteOptions.${name}`, params);

/** One comma, as in "Well, dug", is part of a label. */
export const readOptionsTable = (text) => readPastedTable(text, 3);

/** Takes many options at once. Of several columns, it asks which to use, and shows the outcome. */
const PasteOptionsSheet = ({ id, pasted, onClose }) => {
  const editor = useEditor();
  const [text, setText] = useState(pasted);
  const table = useMemo(() => readOptionsTable(text), [text]);
  const [first = []] = table;
  const [choice, setChoice] = useState({});
  const columns = useMemo(
    () => ({ ...guessOptionColumns(table), ...(choice.width === first.length && choice) }),
    [table, first.length, choice],
  );
  const entries = useMemo(() => optionsInTable(table, columns), [table, columns]);
  const choose = (changes) => setChoice({ ...columns, ...changes, width: first.length });

  const attempt = useAttempt(() => {
    checkInputs({ text: entries.length === 0 && t('builder.nothingPasted') });
    const problem = pasteOptions(editor, id, entries);
    checkInputs({ text: problem && formProblemText(problem) });
    onClose();
  });
  const options = first.map((start, at) => ({
    value: at,
    label: words('column', { number: at + 1, start }),
  }));
  return (
    <FormSheet
      title={words('title')}
      action={entries.length > 0 ? words('add', { count: entries.length }) : t('common.add')}
      {...{ attempt, onClose }}
      changed={text !== ''}
    >
      <Text variant='small' color='muted'>
        {words('help')}
      </Text>
      <PasteBox
        label={words('input')}
        placeholder={words('example')}
        numberOfLines={first.length > 1 ? 3 : 9}
        error={attempt.fields.text}
        value={text}
        onChange={setText}
      />
      {first.length > 1 && (
        <>
          <SelectField
            label={words('labels')}
            options={options}
            value={columns.label}
            onChange={(label) => choose({ label })}
          />
          <SelectField
            label={words('values')}
            options={[...options, { value: undefined, label: words('fromLabels') }]}
            value={columns.value}
            onChange={(value) => choose({ value })}
          />
          <Choice
            label={t('builder.sheet.hasHeader')}
            checked={columns.hasHeader}
            onChange={(hasHeader) => choose({ hasHeader })}
          />
          <TablePreview
            columns={[t('builder.label'), t('builder.conditions.value')]}
            rows={entries}
            cellsOf={({ label, value }) => [label, value]}
          />
        </>
      )}
    </FormSheet>
  );
};

export default PasteOptionsSheet;
