import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { findSiteProblems } from '../../../domain/projects/findProjectProblems';
import { readDegrees } from '../../../domain/projects/readDegrees';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import { problemTexts } from '../../i18n/problemTexts';

const SiteSheet = ({ site: { name = '', lat = '', lng = '' } = {}, onSave, onClose }) => {
  const { values, changed, typed } = useInputs({ name, lat: String(lat), lng: String(lng) });
  const attempt = useAttempt(async () => {
    const site = {
      name: values.name.trim(),
      lat: readDegrees(values.lat),
      lng: readDegrees(values.lng),
    };
    checkInputs(problemTexts('projects.problems', findSiteProblems(site)));
    await onSave(site);
    onClose();
  });
  return (
    <FormSheet title={t('projects.site')} {...{ attempt, changed, onClose }}>
      <TextField
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        {...typed('name', attempt)}
      />
      <TextField
        label={t('projects.latitude')}
        hint={t('projects.latitudeHint')}
        {...typed('lat', attempt)}
      />
      <TextField
        label={t('projects.longitude')}
        hint={t('projects.longitudeHint')}
        {...typed('lng', attempt)}
      />
    </FormSheet>
  );
};

export default SiteSheet;
