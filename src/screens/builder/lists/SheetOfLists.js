import { useMemo, useState } from 'react';
import { guessRoles } from '../../../../domain/forms/editing/columnRoles';
import {
  addLinkedQuestions,
  listsInTable,
  listsLinkedWith,
} from '../../../../domain/forms/editing/linkedLists';
import { readPastedTable } from '../../../../domain/forms/editing/pastedTable';
import { putList, withTranslationsOf } from '../../../../domain/forms/editing/sharedLists';
import { listNamed } from '../../../../domain/forms/lists';
import { storeListFile } from '../../../api/xlsform';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Choice from '../../../components/Choice';
import ErrorNotice from '../../../components/ErrorNotice';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
import ReadState from '../../../components/ReadState';
import Text from '../../../components/Text';
import useAttempt from '../../../hooks/useAttempt';
import useLoadedForm from '../../../hooks/useLoadedForm';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import { formProblemText } from '../../../i18n/formProblemText';
import useWrite from '../../../redux/useWrite';
import PasteBox from '../PasteBox';
import { useEditor } from '../state/editorHooks';
import useInsert from '../state/useInsert';
import { rethrowTranslated } from '../xlsform/wording';
import ColumnRoles from './ColumnRoles';
import { rowCountText } from './listWording';
import TablePreview from './TablePreview';
import useSheets from './useSheets';

// A longer list becomes a file, which is not sent again with each save or each version.
const MOST_ROWS_IN_FORM = 1000;

const words = (name, params) => t(`builder.sheet.${name}`, params);

const tableIn = (text, hasHeader) => {
  const [first, ...rows] = readPastedTable(text);
  if (!first) return undefined;
  const numbered = (at) => words('numbered', { number: at + 1 });
  return {
    columns: first.map((heading, at) => (hasHeader && heading) || numbered(at)),
    rows: hasHeader ? rows : [first, ...rows],
  };
};

/** Whether a sheet has a list's own columns, as its download has, and so needs no reading. */
const isSameShape = (table, list) =>
  list &&
  (list.columns ?? []).every((column) => column.includes('::') || table.columns.includes(column));

const outcomeOf = (list, old) => {
  const valuesOf = ({ columns, rows }) =>
    new Set(rows.map((row) => row[Math.max(0, columns.indexOf('name'))]));
  const [before, after] = old?.rows ? [old, list].map(valuesOf) : [];
  const countMissing = (values, other) => [...values].filter((value) => !other.has(value)).length;
  return formatFacts(
    list.title ?? list.name,
    rowCountText(list.rows.length),
    before &&
      words('difference', {
        added: countMissing(after, before),
        removed: countMissing(before, after),
      }),
  );
};

/** Makes lists, and their questions, from a pasted or uploaded sheet; or replaces the list called `replaces`. */
const SheetOfLists = ({ replaces, onClose }) => {
  const editor = useEditor();
  const [insert, sheets, store] = [useInsert(), useSheets(), useWrite(storeListFile)];
  const [{ form, linked }] = useState(() => {
    const { form: whole } = editor.getState().named;
    return { form: whole, linked: { ...whole, lists: listsLinkedWith(whole, replaces) } };
  });
  const old = useLoadedForm(linked);
  const [text, setText] = useState('');
  const [hasHeader, setHasHeader] = useState(true);
  const [uploaded, setUploaded] = useState();
  const [addsQuestions, setAddsQuestions] = useState(!replaces);
  const [chosen, setChosen] = useState({});

  const table = useMemo(() => uploaded ?? tableIn(text, hasHeader), [uploaded, text, hasHeader]);
  const isAsItIs = table && old.data && isSameShape(table, listNamed(old.data, replaces));
  const roles = useMemo(
    () => table && (chosen.table === table ? chosen.roles : guessRoles(table, form.languages)),
    [table, chosen, form],
  );
  const lists = useMemo(() => {
    if (!table || !old.data) return [];
    const made = isAsItIs
      ? [{ name: replaces, columns: table.columns, rows: table.rows }]
      : listsInTable(table, roles, { existing: form.lists, replaced: old.data.lists });
    return made.map((list) => withTranslationsOf(list, listNamed(old.data, list.name)));
  }, [table, old.data, isAsItIs, replaces, roles, form]);

  const upload = useAttempt(async () => setUploaded((await sheets.open()) ?? uploaded));
  const attempt = useAttempt(async () => {
    if (!lists[0]?.rows.length) throw new Error(words('nothing'));
    if (replaces && !isAsItIs && lists.length !== linked.lists.length) {
      throw new Error(
        words('otherLevels', { names: linked.lists.map(({ name }) => name).join(', ') }),
      );
    }
    const stored = [];
    for (const { title, ...list } of lists) {
      const name =
        listNamed(form, list.name)?.file ??
        (list.rows.length > MOST_ROWS_IN_FORM && `${list.name}.csv`);
      const reply = name && (await store({ ...list, id: form.id, name }).catch(rethrowTranslated));
      stored.push([list, reply ? reply.data.file : undefined]);
    }
    const withLists = (draft) => stored.reduce((listed, entry) => putList(listed, ...entry), draft);
    const problem = addsQuestions
      ? insert((draft, ...rest) => addLinkedQuestions(withLists(draft), ...rest), lists)
      : editor.tryEdit(withLists);
    if (problem) throw new Error(formProblemText(problem));
    onClose();
  });

  const addition =
    addsQuestions && lists.length > 0
      ? t('builder.pasteQuestions.add', { count: lists.length })
      : t('common.add');
  return (
    <FormSheet
      title={replaces ? words('replaceTitle', { name: replaces }) : words('title')}
      action={replaces ? words('replace') : addition}
      changed={Boolean(table)}
      {...{ attempt, onClose }}
    >
      {!table && (
        <Text variant='small' color='muted'>
          {words(replaces ? 'replaceHelp' : 'help')}
        </Text>
      )}
      {uploaded ? (
        <Notice icon='description' text={uploaded.name} />
      ) : (
        <PasteBox
          label={words('input')}
          placeholder={words('example')}
          numberOfLines={table ? 3 : 5}
          value={text}
          onChange={setText}
        />
      )}
      {text === '' && (
        <Button
          kind='outlined'
          compact
          icon='upload-file'
          title={words('upload')}
          busy={upload.busy}
          onPress={upload.run}
        />
      )}
      <ErrorNotice error={upload.error} />
      {table && (
        <ReadState read={old}>
          {() => (
            <>
              {!uploaded && (
                <Choice label={words('hasHeader')} checked={hasHeader} onChange={setHasHeader} />
              )}
              <TablePreview {...table} />
              {!isAsItIs && (
                <ColumnRoles
                  {...{ table, roles }}
                  languages={form.languages}
                  onChange={(next) => setChosen({ table, roles: next })}
                />
              )}
              <Card>
                <Text>
                  {lists
                    .map((list) => outcomeOf(list, listNamed(old.data, list.name)))
                    .join('\n') || words('nothing')}
                </Text>
              </Card>
              {!replaces && (
                <Choice
                  label={words('addsQuestions')}
                  checked={addsQuestions}
                  onChange={setAddsQuestions}
                />
              )}
            </>
          )}
        </ReadState>
      )}
    </FormSheet>
  );
};

export default SheetOfLists;
