import { memo, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { asWritten } from '../../../../domain/forms/editing/links';
import { valueSuggesterFor } from '../../../../domain/forms/editing/optionValues';
import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import {
  followListValue,
  listCalled,
  setListCell,
  updateList,
} from '../../../../domain/forms/editing/sharedLists';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Inline from '../../../components/Inline';
import MenuButton from '../../../components/MenuButton';
import Stack from '../../../components/Stack';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import OptionPager from '../options/OptionPager';
import useOptionPage, { PAGE_SIZE } from '../options/useOptionPage';
import { useEditor, useEditorState } from '../state/editorHooks';
import usePictureUpload from '../state/usePictureUpload';

const words = (name, params) => t(`builder.lists.${name}`, params);

const headingOf = (column, number) => {
  if (column === 'name' || column === 'label')
    return t(`builder.options.${column === 'name' ? 'value' : 'label'}`, { number });
  return `${column.replace(/^label::/, '')} ${number}`;
};

const ListRow = memo(({ name, columns, cells, row }) => {
  const editor = useEditor();
  const spelled = useEditorState(({ named }) => named.names.spell(cells));
  const cell = (column) => spelled[columns.indexOf(column)] ?? '';
  const valueAtFocus = useRef();
  const typeIn = (column, change) => editor.type(`${name} ${row} ${column}`, change);
  const withCell = (draft, column, text) => setListCell(draft, name, { row, column }, text);
  const upload = usePictureUpload((draft, picture) => withCell(draft, 'picture', picture));
  const changeRows = (change) => () =>
    editor.edit((draft) =>
      updateList(draft, name, (list) => ({ ...list, rows: change(list.rows) })),
    );
  const swappedWith = (other) => (rows) =>
    rows[other] ? Object.assign([...rows], { [row]: rows[other], [other]: rows[row] }) : rows;

  // Values are settled on leaving the box, so that none passes through another row's on the way.
  const leave = (column) => {
    if (column === 'name' && cell('name') !== valueAtFocus.current) {
      typeIn(column, (draft) => followListValue(draft, name, valueAtFocus.current, cell('name')));
    } else if (column === 'label' && columns.includes('name') && !cell('name') && cell('label')) {
      const taken = listCalled(editor.getState().draft, name).rows.map((other) => ({
        value: other[columns.indexOf('name')],
        label: '',
      }));
      typeIn(column, (draft) => withCell(draft, 'name', valueSuggesterFor(taken)(cell('label'))));
    }
  };
  const items = [
    { icon: 'arrow-upward', label: t('builder.moveUp'), onPress: changeRows(swappedWith(row - 1)) },
    {
      icon: 'arrow-downward',
      label: t('builder.moveDown'),
      onPress: changeRows(swappedWith(row + 1)),
    },
    { icon: 'add-photo-alternate', label: t('builder.picture.add'), onPress: upload.run },
    {
      icon: 'delete',
      label: words('deleteRow'),
      danger: true,
      onPress: changeRows((rows) => replacedAt(rows, row)),
    },
  ];
  const labelFirst = [...columns].sort((one, other) => (other === 'label') - (one === 'label'));

  return (
    <Stack gap='xs' style={styles.row}>
      <Inline gap='xs'>
        <Inline wrap style={styles.cells}>
          {labelFirst.map((column) => (
            <TextField
              key={column}
              label={headingOf(column, row + 1)}
              value={cell(column)}
              onChangeText={(text) => typeIn(column, (draft) => withCell(draft, column, text))}
              onFocus={() => Object.assign(valueAtFocus, { current: cell('name') })}
              onBlur={() => leave(column)}
              style={column.startsWith('label') ? styles.label : styles.cell}
            />
          ))}
        </Inline>
        <MenuButton name={cell('label') || cell('name') || String(row + 1)} items={items} />
      </Inline>
      <ErrorNotice error={upload.error} />
    </Stack>
  );
});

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
      <Button kind='plain' compact icon='add' title={words('addRow')} onPress={add} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  cells: { flex: 1 },
  label: { flexGrow: 2, flexBasis: 190 },
  cell: { flexGrow: 1, flexBasis: 120 },
});

export default ListRows;
