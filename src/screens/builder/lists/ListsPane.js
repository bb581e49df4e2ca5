import { useState } from 'react';
import { View } from 'react-native';
import { listNamed } from '../../../../domain/forms/lists';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import SearchBox from '../../../components/SearchBox';
import Text from '../../../components/Text';
import useSearch from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import RegisterPane from '../../registers/builder/RegisterPane';
import Pane from '../Pane';
import { useEditor, useEditorState, useForm } from '../state/editorHooks';
import ListEditor from './ListEditor';
import { listFacts } from './listWording';
import SheetOfLists from './SheetOfLists';

const SEARCH_FROM = 8;
const NONE = [];

const nameOf = ({ name }) => name;

/** The form's shared lists, or the one that is open. */
const ListsPane = () => {
  const editor = useEditor();
  const form = useForm();
  const name = useEditorState(({ listName }) => listName);
  const lists = form.lists ?? NONE;
  const search = useSearch(lists, nameOf);
  const [isAdding, setAdding] = useState(false);
  if (listNamed(form, name)?.register) return <RegisterPane />;
  if (listNamed(form, name)) return <ListEditor key={name} name={name} />;

  return (
    <Pane title={t('builder.views.lists')}>
      <Text color='muted'>{t('builder.lists.about')}</Text>
      <Button
        kind='outlined'
        compact
        icon='add'
        title={t('builder.lists.add')}
        onPress={() => setAdding(true)}
      />
      {lists.length >= SEARCH_FROM && (
        <SearchBox
          label={t('builder.lists.search')}
          dataSet={{ ownKeys: true }}
          value={search.query}
          onChangeText={search.setQuery}
        />
      )}
      <View>
        {search.found.map((list) => (
          <Row
            key={list.name}
            icon='table-chart'
            title={list.name}
            subtitle={listFacts(form, list.name)}
            onPress={() => editor.show('lists', list.name)}
          />
        ))}
      </View>
      {isAdding && <SheetOfLists onClose={() => setAdding(false)} />}
    </Pane>
  );
};

export default ListsPane;
