import { useNavigation } from '@react-navigation/native';
import Row from '../../components/Row';
import { t } from '../../i18n';
import { formatFacts, formatNumber } from '../../i18n/format';

/** Leads to a register. For someone who is limited to areas, those stand in for its size. */
const RegisterRow = ({ register: { id, projectId, name, entryCount, areas }, detail }) => {
  const navigation = useNavigation();
  const size =
    entryCount === null
      ? Object.values(areas).flat().join(', ')
      : t('registers.entryCount', { count: entryCount, number: formatNumber(entryCount) });
  return (
    <Row
      icon='contacts'
      title={name}
      subtitle={formatFacts(size, detail)}
      onPress={() => navigation.navigate('Entries', { projectId, registerId: id })}
    />
  );
};

export default RegisterRow;
