import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formVersion } from '../../../api/publishedForms';
import Button from '../../../components/Button';
import Chips from '../../../components/Chips';
import Inline from '../../../components/Inline';
import ReadState from '../../../components/ReadState';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';
import { space, widths } from '../../../themes';
import FormPreview from '../../fill/FormPreview';
import ChangesSince from './ChangesSince';
import QuestionSummaries from './QuestionSummaries';
import useExport from '../xlsform/useExport';
import VersionReport from '../xlsform/VersionReport';

/** One published version: its questions, what it changed, or how it looks when filled. */
const VersionView = ({ formId, version }) => {
  const read = useRead(formVersion, { formId, version });
  const [view, setView] = useState('questions');
  const exportForm = useExport();
  const views = ['questions', ...(version > 1 ? ['changes'] : []), 'preview'];
  return (
    <ReadState read={read}>
      {(form) => (
        <View style={styles.column}>
          <Inline wrap style={styles.padded}>
            <Chips
              label={t('builder.history.view')}
              options={views.map((value) => ({
                value,
                label: t(`builder.history.views.${value}`),
              }))}
              value={view}
              onChange={setView}
              style={styles.chips}
            />
            <Button
              kind='plain'
              compact
              icon='file-download'
              title={t('xlsform.export')}
              onPress={() => exportForm({ ...form, id: formId, version })}
            />
            <VersionReport form={form} />
          </Inline>
          {view === 'questions' && <QuestionSummaries form={form} />}
          {view === 'preview' && <FormPreview form={form} />}
          {view === 'changes' && (
            <ScrollView contentContainerStyle={styles.padded}>
              <ChangesSince formId={formId} version={version - 1} form={form} />
            </ScrollView>
          )}
        </View>
      )}
    </ReadState>
  );
};

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: widths.reading, alignSelf: 'center' },
  padded: { padding: space.lg, gap: space.md },
  chips: { flexGrow: 1, flexShrink: 1 },
});

export default VersionView;
