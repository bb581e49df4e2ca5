import { useMemo, useState } from 'react';
import { readPastedTable } from '../../../../domain/forms/editing/pastedTable';
import { MAX_NAME_LENGTH } from '../../../../domain/limits';
import { planSheet, suggestColumns } from '../../../../domain/registers/sheets';
import { listNameOf } from '../../../../domain/xlsform/files';
import { createRegister, importSheet } from '../../../api/registers';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import FormSheet from '../../../components/FormSheet';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { toast } from '../../../components/toast';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import { newId } from '../../../services/newId';
import useSheets from '../../builder/lists/useSheets';
import PasteBox from '../../builder/PasteBox';
import { words } from '../wording';
import SheetPreview, { outcomeText } from './SheetPreview';

const NO_REGISTER = { properties: [] };

const tableIn = (text) => {
  const [headings, ...rows] = readPastedTable(text);
  return (
    headings && { columns: headings.map((heading, at) => heading || `column_${at + 1}`), rows }
  );
};

/** A table, with the columns that the user has chosen from it or else the likeliest. */
const sheetOf = ({ columns, rows }, chosen, register) => {
  const isOffered = ([, column]) => column === null || columns.includes(column);
  const roles = Object.fromEntries(Object.entries(chosen).filter(isOffered));
  return { columns, rows, ...suggestColumns(columns, register), ...roles };
};

/** Brings an uploaded or pasted sheet into a register or, with no `register`, makes a new one. */
const ImportSheet = ({ register, entries, onCreated, onClose }) => {
  const { projectId } = useProject();
  const sheets = useSheets();
  const [create, update] = [useWrite(createRegister), useWrite(importSheet)];
  const [id] = useState(() => register?.id ?? newId());
  const [name, setName] = useState('');
  const [text, setText] = useState('');
  const [file, setFile] = useState();
  const [chosen, setChosen] = useState({});

  const table = useMemo(() => file ?? tableIn(text), [file, text]);
  const sheet = useMemo(() => table && sheetOf(table, chosen, register), [table, chosen, register]);
  const plan = useMemo(() => {
    const held = entries?.filter(({ state }) => state !== 'merged') ?? [];
    return sheet && planSheet(sheet, register ?? NO_REGISTER, held);
  }, [sheet, register, entries]);

  const upload = useAttempt(async () => {
    const opened = await sheets.open();
    if (!opened) return;
    setFile(opened);
    setName((typed) => typed || listNameOf(opened.name));
  });
  const attempt = useAttempt(
    async () => {
      checkInputs({ name: !register && !name.trim() && t('common.nameNeeded') });
      if (plan?.problems.length > 0) throw new Error(words('sheet.fixFirst'));
      if (register && !sheet) throw new Error(words('sheet.needed'));
      if (register) toast(outcomeText((await update({ id, sheet })).data));
      else await create({ projectId, id, name, sheet });
      onClose();
      onCreated?.(id);
    },
    { name },
  );

  return (
    <FormSheet
      title={words(register ? 'actions.import' : 'new')}
      action={register ? words('sheet.import') : t('common.create')}
      changed={Boolean(name || table)}
      {...{ attempt, onClose }}
    >
      {!register && (
        <TextField
          label={words('name')}
          hint={words('nameHint')}
          value={name}
          error={attempt.fields.name}
          maxLength={MAX_NAME_LENGTH}
          autoFocus
          onChangeText={setName}
        />
      )}
      {!table && <Text color='muted'>{words(register ? 'sheet.aboutUpdate' : 'sheet.about')}</Text>}
      <Button
        kind='outlined'
        icon='upload-file'
        title={file?.name ?? words('sheet.upload')}
        busy={upload.busy}
        onPress={upload.run}
      />
      <ErrorNotice error={upload.error} />
      {!file && (
        <PasteBox
          label={words('sheet.paste')}
          autoFocus={false}
          numberOfLines={4}
          value={text}
          onChange={setText}
        />
      )}
      {sheet && (
        <SheetPreview {...{ sheet, plan }} onChoose={(role) => setChosen({ ...chosen, ...role })} />
      )}
    </FormSheet>
  );
};

export default ImportSheet;
