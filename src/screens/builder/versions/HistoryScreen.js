import { StyleSheet } from 'react-native';
import { wholeForm } from '../../../api/forms';
import EmptyState from '../../../components/EmptyState';
import Page from '../../../components/Page';
import ReadState from '../../../components/ReadState';
import SelectField from '../../../components/SelectField';
import { t } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import { space, widths } from '../../../themes';
import VersionView from './VersionView';

const choiceFor = ({ version, publishedAt, publishedByName }) => ({
  value: version,
  label: t('builder.history.entry', {
    version,
    date: formatDateTime(publishedAt),
    name: publishedByName,
  }),
});

/** Every published version of a form, read-only. */
const HistoryScreen = ({ route, navigation }) => {
  const { formId } = route.params;
  const read = useRead(wholeForm, { id: formId });

  const showHistory = ({ versions, publishedVersion }) => {
    if (!publishedVersion) return <EmptyState icon='history' text={t('builder.history.empty')} />;
    const choices = versions
      .filter(({ publishedAt }) => publishedAt)
      .map(choiceFor)
      .reverse();
    const version =
      choices.find(({ value }) => value === Number(route.params.version))?.value ??
      publishedVersion;
    return (
      <>
        <SelectField
          label={t('builder.history.version')}
          options={choices}
          value={version}
          onChange={(chosen) => navigation.setParams({ version: chosen })}
          style={styles.picker}
        />
        <VersionView key={version} formId={formId} version={version} />
      </>
    );
  };

  return (
    <Page title={t('builder.history.title')} subtitle={read.data?.name} scroll={false}>
      <ReadState read={read}>{showHistory}</ReadState>
    </Page>
  );
};

const styles = StyleSheet.create({
  picker: {
    width: '100%',
    maxWidth: widths.reading,
    alignSelf: 'center',
    marginTop: space.md,
    paddingHorizontal: space.lg,
  },
});

export default HistoryScreen;
