import { useMemo } from 'react';
import { asWritten } from '../../../../domain/forms/editing/links';
import { listCalled, updateList } from '../../../../domain/forms/editing/sharedLists';
import Button from '../../../components/Button';
import Stack from '../../../components/Stack';
import { t } from '../../../i18n';
import OptionPager from '../options/OptionPager';
import useOptionPage, { PAGE_SIZE } from '../options/useOptionPage';
import { useEditor, useEditorState } from '../state/editorHooks';
import ListRow from './ListRow';

/** The rows of a list that is kept in the form, a page at a time. */
const ListRows = ({ name }) => {
  const editor = useEditor();
  const { columns, rows } = useEditorState(({ draft }) => listCalled(draft, name)) ?? {};
  const page = useOptionPage(
    useMemo(
      () =>
        (rows ?? []).map((cells, id) => ({
          id,
          cells,
          label: asWritten(cells.join(' ')),
          value: '',
        })),
      [rows],
    ),
  );
  if (!rows) return null;

  const add = () => {
    editor.edit((draft) =>
      updateList(draft, name, (list) => ({ ...list, rows: [...list.rows, columns.map(() => '')] })),
    );
    page.search('');
    page.setStart(Math.max(0, rows.length + 1 - PAGE_SIZE));
  };
  return (
    <Stack gap='sm'>
      {(rows.length > PAGE_SIZE || page.start > 0 || page.query !== '') && (
        <OptionPager page={page} />
      )}
      {page.shown.map(({ row: { id, cells } }) => (
        <ListRow key={id} {...{ name, columns, cells }} row={id} />
      ))}
      <Button kind='plain' compact icon='add' title={t('builder.lists.addRow')} onPress={add} />
    </Stack>
  );
};

export default ListRows;
