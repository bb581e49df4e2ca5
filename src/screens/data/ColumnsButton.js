import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import Inline from '../../components/Inline';
import SearchBox from '../../components/SearchBox';
import Sheet from '../../components/Sheet';
import useSearch from '../../hooks/useSearch';
import { t } from '../../i18n';
import { space } from '../../themes';

const textOf = ({ title, id }) => `${title} ${id}`;

const ColumnsSheet = ({ columns, hidden, onChange, onClose }) => {
  const { query, setQuery, found } = useSearch(columns, textOf);
  const show = (chosen, isShown) => {
    const ids = chosen.map(({ id }) => id);
    onChange([...hidden.filter((id) => !ids.includes(id)), ...(isShown ? [] : ids)]);
  };
  return (
    <Sheet
      title={t('data.columns')}
      onClose={onClose}
      scroll={false}
      tall
      footer={<Button title={t('common.done')} onPress={onClose} />}
    >
      <SearchBox value={query} onChangeText={setQuery} style={styles.inset} />
      <Inline style={styles.inset}>
        <Button kind='plain' compact title={t('data.showAll')} onPress={() => show(found, true)} />
        <Button kind='plain' compact title={t('data.hideAll')} onPress={() => show(found, false)} />
      </Inline>
      <FlatList
        data={found}
        extraData={hidden}
        initialNumToRender={15}
        keyboardShouldPersistTaps='handled'
        renderItem={({ item }) => (
          <Choice
            label={item.title}
            checked={!hidden.includes(item.id)}
            onChange={(isShown) => show([item], isShown)}
            style={styles.inset}
          />
        )}
      />
    </Sheet>
  );
};

/** Chooses which of the `columns` show. `hidden` has the ids of the others. */
const ColumnsButton = (props) => {
  const [open, setOpen] = useState(false);
  const { columns, hidden } = props;
  const count = columns.filter(({ id }) => hidden.includes(id)).length;
  return (
    <>
      <Button
        kind='plain'
        compact
        icon='view-column'
        title={count > 0 ? t('data.columnsHidden', { count }) : t('data.columns')}
        onPress={() => setOpen(true)}
      />
      {open && <ColumnsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({ inset: { marginHorizontal: space.lg } });

export default ColumnsButton;
