import { memo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { dependantsOf } from '../../../../domain/forms/editing/items';
import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import {
  followListValue,
  renewListRow,
  setListCell,
  updateList,
} from '../../../../domain/forms/editing/sharedLists';
import { findRows, listNamed } from '../../../../domain/forms/lists';
import ErrorNotice from '../../../components/ErrorNotice';
import Inline from '../../../components/Inline';
import MenuButton from '../../../components/MenuButton';
import Stack from '../../../components/Stack';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import RewordingQuestion from '../options/RewordingQuestion';
import { deleteAfterAsking } from '../state/commands';
import { useEditor, useEditorState } from '../state/editorHooks';
import usePictureUpload from '../state/usePictureUpload';

const words = (name, params) => t(`builder.lists.${name}`, params);

const headingOf = (column, number) => {
  if (column === 'name' || column === 'label')
    return t(`builder.options.${column === 'name' ? 'value' : 'label'}`, { number });
  return `${column.replace(/^label::/, '')} ${number}`;
};

/** The `cells` of one row of the list called `name`, whose position is `row`. */
const ListRow = ({ name, columns, cells, row }) => {
  const editor = useEditor();
  const spelled = useEditorState(({ named }) => named.names.spell(cells));
  const cell = (column) => spelled[columns.indexOf(column)] ?? '';
  const valueAtFocus = useRef();
  // The label is asked about only once it has been typed in here.
  const [settled, setSettled] = useState();
  const published = useEditorState((state) => state.published && listNamed(state.published, name));
  const publishedLabel =
    published?.rows?.[findRows(published, 'name', cell('name'))[0]]?.[
      published.columns.indexOf('label')
    ];
  const renew = (draft) => renewListRow(draft, name, row, published);
  const typeIn = (column, change) => editor.type(`${name} ${row} ${column}`, change);
  const withCell = (draft, column, text) => setListCell(draft, name, { row, column }, text);
  const upload = usePictureUpload((draft, picture) => withCell(draft, 'picture', picture));
  const changeRows = (change) => () =>
    editor.edit((draft) =>
      updateList(draft, name, (list) => ({ ...list, rows: change(list.rows) })),
    );
  const swappedWith = (other) => (rows) =>
    rows[other] ? Object.assign([...rows], { [row]: rows[other], [other]: rows[row] }) : rows;

  const enter = () => {
    valueAtFocus.current = cell('name');
    setSettled(settled ?? cell('label'));
  };
  // Values are settled on leaving the box, so that none passes through another row's on the way.
  const leave = (column) => {
    if (column === 'name' && cell('name') !== valueAtFocus.current) {
      typeIn(column, (draft) => followListValue(draft, name, valueAtFocus.current, cell('name')));
    } else if (column === 'label' && columns.includes('name') && !cell('name') && cell('label')) {
      typeIn(column, renew);
    }
  };
  const remove = () => {
    const { draft } = editor.getState();
    const readers = draft.items
      .filter(({ list }) => list === name)
      .flatMap(({ id }) => dependantsOf(draft, [id], `=${cell('name')}`));
    deleteAfterAsking(
      editor,
      cell('label'),
      [...new Set(readers)],
      changeRows((rows) => replacedAt(rows, row)),
    );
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
      onPress: remove,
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
              onFocus={enter}
              onBlur={() => leave(column)}
              style={column.startsWith('label') ? styles.label : styles.cell}
            />
          ))}
        </Inline>
        <MenuButton name={cell('label') || cell('name') || String(row + 1)} items={items} />
      </Inline>
      {settled !== undefined && (
        <RewordingQuestion
          published={publishedLabel}
          label={cell('label')}
          settled={[settled]}
          onSame={() => setSettled(cell('label'))}
          onNew={() => editor.edit(renew)}
        />
      )}
      <ErrorNotice error={upload.error} />
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
  cells: { flex: 1 },
  label: { flexGrow: 2, flexBasis: 190 },
  cell: { flexGrow: 1, flexBasis: 120 },
});

export default memo(ListRow);
