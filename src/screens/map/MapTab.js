import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import useMapState from '../../components/map/useMapState';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { space } from '../../themes';
import FilterBar from '../review/FilterBar';
import PointList from './PointList';
import ProjectMap from './ProjectMap';

const MapTab = ({ navigation }) => {
  const { allows } = useProject();
  const [filters, setFilters] = useState({});
  const [prefersList, setPrefersList] = useState(false);
  const map = useMapState(useIsFocused() && !prefersList);
  const open = useCallback(
    (submissionId) => navigation.navigate('Submission', { submissionId }),
    [navigation],
  );

  const whyNoMap = (
    <>
      {map.hasNoKey && (
        <Notice
          text={t(allows('editProject') ? 'map.howToAddKey' : 'map.noKey')}
          style={styles.notice}
        />
      )}
      {map.hasFailed && (
        <Notice tone='warning' text={t('map.noTiles')} style={styles.notice}>
          <Button kind='outlined' compact title={t('common.retry')} onPress={map.retry} />
        </Notice>
      )}
    </>
  );

  return (
    <Page
      title={t('common.tabs.Map')}
      scroll={false}
      actions={
        map.isAvailable && (
          <IconButton
            icon={prefersList ? 'map' : 'list'}
            label={t(prefersList ? 'map.showMap' : 'map.showList')}
            onPress={() => setPrefersList(!prefersList)}
          />
        )
      }
    >
      <FilterBar filters={filters} onChange={setFilters} anyStatus={t('map.notRejected')} />
      {map.isAvailable && !prefersList ? (
        <ProjectMap
          key={JSON.stringify(filters)}
          filters={filters}
          onOpen={open}
          {...map.mapProps}
        />
      ) : (
        <PointList filters={filters} onOpen={open} header={whyNoMap} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ notice: { margin: space.lg } });

export default MapTab;
