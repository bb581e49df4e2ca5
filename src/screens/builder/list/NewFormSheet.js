import { useNavigation } from '@react-navigation/native';
import { lazy, Suspense, useState } from 'react';
import { contentOf } from '../../../../domain/forms/editing/patches';
import { createForm, wholeForm } from '../../../api/forms';
import Button from '../../../components/Button';
import ReadState from '../../../components/ReadState';
import Sheet from '../../../components/Sheet';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';
import useWrite from '../../../redux/useWrite';
import { newId } from '../../../services/newId';
import NameSheet from './NameSheet';

const ImportSheet = lazy(() => import('../xlsform/ImportSheet'));

/** Creates a form, empty, imported or as a copy of `original`, and opens it in the builder. */
const NewFormSheet = ({ original, onClose }) => {
  const navigation = useNavigation();
  const { projectId } = useProject();
  const source = useRead(wholeForm, { id: original?.id }, { skip: !original });
  const create = useWrite(createForm);
  const [importing, setImporting] = useState(false);
  const title = t(original ? 'builder.list.duplicateTitle' : 'builder.list.new');

  const submit = async (name) => {
    const id = newId();
    const content = source.data ? contentOf(source.data) : { fields: [], sections: [] };
    await create({ ...content, id, projectId, name });
    navigation.navigate('Builder', { projectId, formId: id });
  };

  const openImported = ({ id }) => {
    onClose();
    navigation.navigate('Builder', { projectId, formId: id });
  };

  if (importing) {
    return (
      <Suspense>
        <ImportSheet projectId={projectId} onImported={openImported} onClose={onClose} />
      </Suspense>
    );
  }
  if (original && !source.data) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ReadState read={source} />
      </Sheet>
    );
  }
  return (
    <NameSheet
      title={title}
      action={t('common.create')}
      initial={original && t('builder.list.copyName', { name: original.name })}
      onSubmit={submit}
      onClose={onClose}
    >
      {!original && (
        <Button
          kind='outlined'
          icon='upload-file'
          title={t('xlsform.import.title')}
          onPress={() => setImporting(true)}
        />
      )}
    </NameSheet>
  );
};

export default NewFormSheet;
