import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import Stack from '../../components/Stack';
import { afterModalCloses } from '../../device/modals';
import { t } from '../../i18n';
import WordingChoices from './WordingChoices';

/** The inputs of an export, from useRecordExport, and the way on to data links, which calls `onLeave`. */
const ExportChoices = ({ exporting, onLeave }) => {
  const navigation = useNavigation();
  const { tables, languages, formats, format, params, picked } = exporting;
  const lines = tables.map(({ key, title }) => ({
    value: key,
    label: key ? t('tables.row', { title }) : t('tables.record'),
  }));
  const openLinks = () => {
    const { labels, headings, personal, ...filters } = params;
    onLeave();
    afterModalCloses(() => navigation.navigate('DataLinks', filters));
  };
  return (
    <>
      <Stack gap='xs' role='radiogroup' aria-label={t('tables.format')}>
        {formats.map((name) => (
          <Choice
            key={name}
            role='radio'
            label={t(`tables.formats.${name}`)}
            hint={t(`tables.formatHints.${name}`)}
            checked={name === format}
            onChange={() => picked('format').onChange(name)}
          />
        ))}
      </Stack>
      {exporting.canPickTable && (
        <SelectField
          label={t('tables.eachLine')}
          options={lines}
          {...picked('repeat')}
          value={params.repeat}
        />
      )}
      <WordingChoices {...{ picked, languages }} language={params.language}>
        {exporting.hasPersonal && (
          <Choice
            label={t('tables.personal')}
            hint={t('tables.personalHint')}
            checked={params.personal}
            onChange={picked('personal').onChange}
          />
        )}
      </WordingChoices>
      {exporting.isPlaceHidden && <Notice tone='warning' text={t('tables.noPlaces')} />}
      <Button
        kind='tinted'
        compact
        icon='link'
        title={t('tables.links.open')}
        disabled={exporting.attempt.busy}
        onPress={openLinks}
      />
    </>
  );
};

export default ExportChoices;
