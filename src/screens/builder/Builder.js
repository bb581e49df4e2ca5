import { memo, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formVersion } from '../../api/publishedForms';
import { LiveValueContext } from '../../components/formulas/FormulaBox';
import Page from '../../components/Page';
import ConflictNotice from '../../components/sync/ConflictNotice';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { colors } from '../../themes';
import RegisterPane from '../registers/builder/RegisterPane';
import ItemPane from './editor/ItemPane';
import ItemSheet from './editor/ItemSheet';
import FormSettingsPane from './FormSettingsPane';
import LanguagesPane from './languages/LanguagesPane';
import ListsPane from './lists/ListsPane';
import Outline from './outline/Outline';
import PhoneFooter from './PhoneFooter';
import LiveValue from './preview/LiveValue';
import PreviewPane from './preview/PreviewPane';
import { EditorContext } from './state/editorHooks';
import useEditingSession from './state/useEditingSession';
import useNewerCopy from './state/useNewerCopy';
import useShortcuts from './state/useShortcuts';
import Toolbar from './Toolbar';
import PublishSheet from './versions/PublishSheet';
import ReportBar from './xlsform/ReportBar';
import ReportPane from './xlsform/ReportPane';
import { ImportReportContext, useImportReport } from './xlsform/useImportReport';

const THREE_PANES_FROM = 1200;

const renderLiveValue = (formula) => <LiveValue {...formula} />;

// Each of these takes the place of the outline and the settings.
const PANES = {
  lists: ListsPane,
  languages: LanguagesPane,
  register: RegisterPane,
  settings: FormSettingsPane,
};

/**
 * Edits the form as it was `opened`; `form` is its latest known state. A desk shows the outline,
 * the selected item and the preview side by side, and a phone opens the last two over the first.
 */
const Builder = ({ opened, journalEntry, form, onReplace }) => {
  const { editor, autosave } = useEditingSession(opened, journalEntry);
  const view = useSyncExternalStore(editor.subscribe, () => editor.getState().view);
  const Pane = PANES[view];
  const wide = useIsWide();
  const fitsThree = useWindowDimensions().width >= THREE_PANES_FROM;
  const [previewing, setPreviewing] = useState(fitsThree);
  const [publishing, setPublishing] = useState(false);
  const report = useImportReport(form);
  useShortcuts(editor);

  useNewerCopy({ editor, autosave, opened, form, onReplace: publishing ? undefined : onReplace });

  const { data: published } = useRead(
    formVersion,
    { formId: form.id, version: form.publishedVersion },
    { skip: !form.publishedVersion },
  );
  useEffect(() => editor.set({ published }), [editor, published]);

  const takeTheirs = (theirs) => {
    autosave.cancel();
    onReplace(theirs);
  };
  const publish = () => {
    editor.closeItem();
    setPublishing(true);
  };
  // The import report and the preview share one place.
  const showsPreview = previewing && !report.isOpen;
  const togglePreview = () => {
    report.setOpen(false);
    setPreviewing(!showsPreview);
  };
  const stage = form.version === form.publishedVersion ? 'published' : 'draft';

  return (
    <EditorContext value={editor}>
      <ImportReportContext value={report}>
        <Page
          title={form.name}
          subtitle={t(`builder.version.${stage}`, { version: form.version })}
          scroll={false}
          footer={!wide && <PhoneFooter onPublish={publish} />}
        >
          <Toolbar
            {...{ form, opened, autosave }}
            previewing={showsPreview}
            onTogglePreview={togglePreview}
            onPublish={publish}
          />
          <ConflictNotice record={`form:${form.id}`} onTakeTheirs={takeTheirs} />
          <ReportBar />
          <LiveValueContext value={renderLiveValue}>
            <View style={styles.panes}>
              {Pane && <Pane />}
              {!Pane && (!wide || fitsThree || !(previewing || report.isOpen)) && (
                <View style={wide ? styles.outline : styles.fill}>
                  <Outline />
                </View>
              )}
              {!Pane && (wide ? <ItemPane /> : <ItemSheet />)}
              {report.isOpen && <ReportPane />}
              {showsPreview && <PreviewPane onClose={() => setPreviewing(false)} />}
            </View>
          </LiveValueContext>
          {publishing && (
            <PublishSheet {...{ form, autosave }} onClose={() => setPublishing(false)} />
          )}
        </Page>
      </ImportReportContext>
    </EditorContext>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  outline: { width: '28%', minWidth: 340, borderRightWidth: 1, borderRightColor: colors.divider },
});

export default memo(Builder);
