import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isQuestion } from '../../../../domain/forms/editing/items';
import { openDraft } from '../../../../domain/forms/editing/openDraft';
import { copyFromDraft } from '../../../../domain/forms/editing/reuse';
import { itemsIn } from '../../../../domain/forms/editing/structure';
import { sortedByName } from '../../../../domain/typed/compareNames';
import { formsEverywhere, wholeForm } from '../../../api/forms';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import ErrorNotice from '../../../components/ErrorNotice';
import ReadState from '../../../components/ReadState';
import Row from '../../../components/Row';
import RowList from '../../../components/RowList';
import SearchBox from '../../../components/SearchBox';
import Sheet from '../../../components/Sheet';
import useAttempt from '../../../hooks/useAttempt';
import useLoadedForm from '../../../hooks/useLoadedForm';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import { space } from '../../../themes';
import { useForm } from '../state/editorHooks';
import useInsert from '../state/useInsert';
import { nameOf, typeName } from '../wording';

const words = (name, params) => t(`builder.copy.${name}`, params);
const nameOfForm = ({ name }) => name;

const FormPicker = ({ onPick, onClose }) => {
  const { projectId } = useProject();
  const { id } = useForm();
  const read = useRead(formsEverywhere);
  const forms = useMemo(
    () => read.data && sortedByName(read.data.filter((form) => form.id !== id)),
    [read.data, id],
  );
  const search = useSearch(forms, nameOfForm);
  return (
    <Sheet title={words('title')} scroll={false} tall onClose={onClose}>
      <SearchBox
        label={t('builder.list.search')}
        value={search.query}
        onChangeText={search.setQuery}
        style={styles.search}
      />
      <RowList
        read={read}
        items={search.found}
        empty={{
          icon: 'assignment',
          text: search.searching ? t('common.noMatches') : words('noForms'),
        }}
        renderRow={(form) => (
          <Row
            icon='assignment'
            title={form.name}
            subtitle={formatFacts(
              t('builder.questionCount', { count: form.fieldCount }),
              form.projectId !== projectId && words('elsewhere'),
            )}
            onPress={() => onPick(form)}
          />
        )}
      />
    </Sheet>
  );
};

const ItemPicker = ({ form, onClose }) => {
  const insert = useInsert();
  const read = useRead(wholeForm, { id: form.id });
  // Kept as it was first read, since the ticks are on its items.
  const [source, setSource] = useState();
  if (read.data && !read.isFetching && !source) setSource(openDraft(read.data));
  // Puts its lists on the device, since this form cannot ask for them until it has been saved.
  useLoadedForm(read.data);
  const search = useSearch(source?.items, nameOf);
  const [ids, setIds] = useState([]);
  const chosen = useMemo(() => new Set(ids.flatMap((id) => itemsIn(source, id))), [source, ids]);
  const attempt = useAttempt(() => {
    insert(copyFromDraft, { source, ids });
    onClose();
  });

  const renderRow = (item) => (
    <Choice
      label={nameOf(item)}
      hint={isQuestion(item) ? typeName(item.type) : words('wholeSection')}
      checked={chosen.has(item)}
      disabled={chosen.has(item) && !ids.includes(item.id)}
      onChange={(checked) =>
        setIds(checked ? [...ids, item.id] : ids.filter((id) => id !== item.id))
      }
      style={[styles.row, item.section && styles.inside]}
    />
  );
  const count = [...chosen].filter(isQuestion).length;
  const footer = (
    <>
      <ErrorNotice error={attempt.error} />
      <Button
        title={words('action', { count })}
        disabled={ids.length === 0}
        onPress={attempt.run}
      />
    </>
  );
  return (
    <Sheet title={form.name} scroll={false} tall footer={footer} onClose={onClose}>
      <SearchBox
        label={t('builder.outline.search')}
        value={search.query}
        onChangeText={search.setQuery}
        style={styles.search}
      />
      {source ? (
        <RowList items={search.found} extraData={chosen} renderRow={renderRow} />
      ) : (
        <ReadState read={{ ...read, data: undefined }} />
      )}
    </Sheet>
  );
};

/** Copies questions or sections from any other form that the user can open. */
const CopySheet = ({ onClose }) => {
  const [form, setForm] = useState();
  return form ? (
    <ItemPicker form={form} onClose={onClose} />
  ) : (
    <FormPicker onPick={setForm} onClose={onClose} />
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  row: { paddingHorizontal: space.lg },
  inside: { paddingLeft: space.xxl },
});

export default CopySheet;
