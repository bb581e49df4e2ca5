import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { formTables } from '../../api/tables';
import useIsWide from '../../hooks/useIsWide';
import useProject from '../../hooks/useProject';
import useRead from '../../redux/useRead';
import { colors } from '../../themes';
import PointList from './PointList';
import ProjectMap from './ProjectMap';

const canColor = ({ key, type, isPersonal }) =>
  key && !isPersonal && ['select', 'yesno'].includes(type);

/** The points that some filters keep, on the map and in a list beside it. */
const MapAndList = ({ filters: { sort, ...filters }, language, isListOnly }) => {
  const { navigate } = useNavigation();
  const { projectId } = useProject();
  const { formId } = filters;
  const isSideBySide = useIsWide() && !isListOnly;
  const tables = useRead(formTables, { projectId, formId, language }, { skip: !formId });
  const onOpen = useCallback(
    (submissionId) => navigate('Submission', { submissionId }),
    [navigate],
  );
  return (
    <View style={[styles.rest, isSideBySide && styles.sideBySide]}>
      {!isListOnly && (
        <View style={styles.map}>
          <ProjectMap
            key={JSON.stringify(filters)}
            filters={{ ...filters, language }}
            questions={tables.data?.items[0].columns.filter(canColor)}
            onOpen={onOpen}
          />
        </View>
      )}
      <View style={isSideBySide ? styles.side : styles.rest}>
        <PointList {...{ filters, onOpen }} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  rest: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  map: { flex: 2, overflow: 'hidden' },
  side: { width: 420, borderLeftWidth: 1, borderColor: colors.divider },
});

export default MapAndList;
