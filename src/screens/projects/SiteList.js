import { useState } from 'react';
import { View } from 'react-native';
import { changeProject } from '../../api/projects';
import Button from '../../components/Button';
import { confirm } from '../../components/confirm';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { toastError } from '../../components/toast';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatPoint } from '../../i18n/format';
import useWrite from '../../redux/useWrite';
import SiteSheet from './SiteSheet';

/** The places where a project works. Each change to them is saved at once. */
const SiteList = () => {
  const { project } = useProject();
  const { id, name, sites } = project;
  const save = useWrite(changeProject);
  const [editing, setEditing] = useState(null);
  const saveSites = (changed) => save({ id, name, change: { sites: changed } });

  const put = (site) => saveSites([...sites.slice(0, editing), site, ...sites.slice(editing + 1)]);
  const remove = async (site) => {
    if (await confirm({ title: t('projects.removeSite', site), action: t('common.remove') })) {
      saveSites(sites.filter((other) => other !== site)).catch(toastError);
    }
  };

  return (
    <>
      <Text variant='heading' role='heading' aria-level={2}>
        {t('projects.sites')}
      </Text>
      {sites.length === 0 && <Text color='muted'>{t('projects.noSites')}</Text>}
      <View>
        {sites.map((site, index) => (
          <Row
            key={`${site.name} ${formatPoint(site)}`}
            icon='flag'
            title={site.name}
            subtitle={formatPoint(site)}
            onPress={() => setEditing(index)}
            trailing={
              <IconButton
                icon='delete-outline'
                label={t('projects.removeSite', site)}
                onPress={() => remove(site)}
              />
            }
          />
        ))}
      </View>
      <Button
        kind='outlined'
        compact
        icon='add'
        title={t('projects.addSite')}
        onPress={() => setEditing(sites.length)}
      />
      {editing !== null && (
        <SiteSheet site={sites[editing]} onSave={put} onClose={() => setEditing(null)} />
      )}
    </>
  );
};

export default SiteList;
