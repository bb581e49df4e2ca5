import { useMemo, useState } from 'react';
import { readsList, removeList, updateList } from '../../../../domain/forms/editing/sharedLists';
import { foldKey, suggestKey } from '../../../../domain/forms/keys';
import { listNamed } from '../../../../domain/forms/lists';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Inline from '../../../components/Inline';
import MenuButton from '../../../components/MenuButton';
import ReadState from '../../../components/ReadState';
import Text from '../../../components/Text';
import useAttempt from '../../../hooks/useAttempt';
import useLoadedForm from '../../../hooks/useLoadedForm';
import { t } from '../../../i18n';
import NameSheet from '../list/NameSheet';
import Pane from '../Pane';
import { deleteAfterAsking } from '../state/commands';
import { useEditor, useEditorState, useForm } from '../state/editorHooks';
import { listItemNames } from '../wording';
import ListRows from './ListRows';
import { listFacts } from './listWording';
import SheetOfLists from './SheetOfLists';
import TablePreview from './TablePreview';
import useSheets from './useSheets';

const words = (name, params) => t(`builder.lists.${name}`, params);

/** One list: who uses it, its rows, and the ways to replace it. */
const ListEditor = ({ name }) => {
  const editor = useEditor();
  const form = useForm();
  const sheets = useSheets();
  const layout = useEditorState((state) => state.layout);
  const users = useMemo(() => layout.filter((item) => readsList(item, name)), [layout, name]);
  const [sheet, setSheet] = useState(null);
  const [{ id, files }, list] = [form, listNamed(form, name)];
  const read = useLoadedForm(
    useMemo(() => ({ id, files: list.file && files, lists: [list] }), [id, files, list]),
  );
  const table = read.data?.lists[0];
  const download = useAttempt(() => sheets.save(name, table));

  const addColumn = (heading) =>
    editor.edit((draft) =>
      updateList(draft, name, (old) => ({
        ...old,
        columns: [...old.columns, suggestKey(heading, new Set(old.columns.map(foldKey)), 'column')],
        rows: old.rows.map((row) => [...old.columns.map((_, at) => row[at] ?? ''), '']),
      })),
    );
  const items = [
    list.rows && {
      icon: 'view-column',
      label: words('addColumn'),
      onPress: () => setSheet('column'),
    },
    {
      icon: 'delete',
      label: words('delete'),
      danger: true,
      onPress: () =>
        deleteAfterAsking(editor, name, users, () =>
          editor.edit((draft) => removeList(draft, name)),
        ),
    },
  ];

  return (
    <Pane
      title={name}
      back={{ label: words('all'), onPress: () => editor.show('lists') }}
      menu={<MenuButton name={name} items={items} />}
    >
      <Text variant='small' color='muted'>
        {users.length > 0
          ? words('usedBy', { names: listItemNames(layout, users).replace(/\n/g, ' · ') })
          : words('unused')}
      </Text>
      <Inline wrap>
        <Button
          kind='outlined'
          compact
          icon='upload-file'
          title={words('replace')}
          onPress={() => setSheet('replace')}
        />
        {table?.rows && (
          <Button
            kind='plain'
            compact
            icon='file-download'
            title={words('download')}
            busy={download.busy}
            onPress={download.run}
          />
        )}
      </Inline>
      <ErrorNotice error={download.error} />
      {list.rows ? (
        <ListRows name={name} />
      ) : (
        <>
          <Text>{listFacts(form, name)}</Text>
          <ReadState read={read}>{() => table.rows && <TablePreview {...table} />}</ReadState>
          <Text variant='small' color='muted'>
            {words('inFile')}
          </Text>
        </>
      )}
      {sheet === 'replace' && <SheetOfLists replaces={name} onClose={() => setSheet(null)} />}
      {sheet === 'column' && (
        <NameSheet
          title={words('addColumn')}
          label={words('columnName')}
          action={t('common.add')}
          onSubmit={addColumn}
          onClose={() => setSheet(null)}
        />
      )}
    </Pane>
  );
};

export default ListEditor;
