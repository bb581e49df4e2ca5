import { useState } from 'react';
import { projectRegisters } from '../../api/registers';
import Page from '../../components/Page';
import RowList from '../../components/RowList';
import useProject from '../../hooks/useProject';
import useRead from '../../redux/useRead';
import ImportSheet from './manage/ImportSheet';
import RegisterRow from './RegisterRow';
import { words } from './wording';

const RegistersScreen = ({ navigation }) => {
  const { project, projectId, allows } = useProject();
  const read = useRead(projectRegisters, { projectId });
  const [isAdding, setAdding] = useState(false);
  const manages = allows('editRegisters');
  return (
    <Page
      title={words('title')}
      subtitle={project.name}
      scroll={false}
      add={manages && { title: words('new'), onPress: () => setAdding(true) }}
    >
      <RowList
        read={read}
        items={read.data}
        empty={{ icon: 'contacts', text: words(manages ? 'noneForManager' : 'none') }}
        renderRow={(register) => (
          <RegisterRow
            register={register}
            detail={register.forms.map(({ name }) => name).join(', ')}
          />
        )}
      />
      {isAdding && (
        <ImportSheet
          onCreated={(registerId) => navigation.navigate('Entries', { projectId, registerId })}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
};

export default RegistersScreen;
