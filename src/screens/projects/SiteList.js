import { useState } from 'react';
import { View } from 'react-native';
import { editOf } from '../../../domain/sync/edits';
import { addSite, editSite, removeSite } from '../../api/projects';
import Button from '../../components/Button';
import { confirm } from '../../components/confirm';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { toastError } from '../../components/toast';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts, formatPoint } from '../../i18n/format';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';
import SiteSheet from './SiteSheet';

/** The places where a project works. Each change to them is saved at once. */
const SiteList = () => {
  const { project, projectId } = useProject();
  const { sites } = project;
  const [add, change, drop] = [useWrite(addSite), useWrite(editSite), useWrite(removeSite)];
  // The site as it was when its sheet opened, or an empty object for a new one.
  const [editing, setEditing] = useState(null);

  const save = (site) =>
    editing.name
      ? change({ projectId, id: editing.id, name: site.name, edit: editOf(editing, site) })
      : add({ projectId, site: { id: newId(), ...site } });
  const remove = async ({ id, name }) => {
    if (await confirm({ title: t('projects.removeSite', { name }), action: t('common.remove') })) {
      drop({ projectId, id, name }).catch(toastError);
    }
  };

  return (
    <>
      <Text variant='heading' role='heading' aria-level={2}>
        {t('projects.sites')}
      </Text>
      {sites.length === 0 && <Text color='muted'>{t('projects.noSites')}</Text>}
      <View>
        {/* Sites stored by 0.1.0 have no id to change them by, until the first sync. */}
        {sites.map((site) => (
          <Row
            key={site.id ?? `${site.name} ${formatPoint(site)}`}
            icon='flag'
            title={site.name}
            subtitle={formatFacts(formatPoint(site), site.unsent && t('common.unsent'))}
            onPress={site.id && (() => setEditing(site))}
            trailing={
              site.id && (
                <IconButton
                  icon='delete-outline'
                  label={t('projects.removeSite', site)}
                  onPress={() => remove(site)}
                />
              )
            }
          />
        ))}
      </View>
      <Button
        kind='outlined'
        compact
        icon='add'
        title={t('projects.addSite')}
        onPress={() => setEditing({})}
      />
      {editing && <SiteSheet site={editing} onSave={save} onClose={() => setEditing(null)} />}
    </>
  );
};

export default SiteList;
