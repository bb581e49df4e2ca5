import { useState } from 'react';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import { t } from '../../i18n';
import FilterBar from '../review/FilterBar';
import MapAndList from './MapAndList';

const MapTab = () => {
  const [filters, setFilters] = useState({});
  const [isListOnly, setListOnly] = useState(false);
  return (
    <Page
      title={t('common.tabs.Map')}
      scroll={false}
      actions={
        <IconButton
          icon={isListOnly ? 'map' : 'list'}
          label={t(isListOnly ? 'map.showMap' : 'map.showList')}
          onPress={() => setListOnly(!isListOnly)}
        />
      }
    >
      <FilterBar filters={filters} onChange={setFilters} anyStatus={t('map.notRejected')} />
      <MapAndList {...{ filters, isListOnly }} />
    </Page>
  );
};

export default MapTab;
