import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import FormMenu from './FormMenu';
import ProblemsButton from './ProblemsButton';
import SaveStatus from './SaveStatus';
import { useEditor, useEditorState } from './state/editorHooks';
import ViewTabs from './ViewTabs';

const Toolbar = ({ form, opened, autosave, previewing, onTogglePreview, onPublish }) => {
  const editor = useEditor();
  const wide = useIsWide();
  const canUndo = useEditorState((state) => state.canUndo);
  const canRedo = useEditorState((state) => state.canRedo);
  const preview = {
    icon: previewing ? 'visibility-off' : 'visibility',
    label: t(previewing ? 'builder.preview.hide' : 'builder.preview.title'),
    onPress: onTogglePreview,
  };
  return (
    <Inline style={[styles.bar, wide ? styles.roomy : styles.tight]}>
      {wide && <ViewTabs />}
      <IconButton icon='undo' label={t('builder.undo')} disabled={!canUndo} onPress={editor.undo} />
      <IconButton icon='redo' label={t('builder.redo')} disabled={!canRedo} onPress={editor.redo} />
      <SaveStatus formId={form.id} autosave={autosave} />
      <ProblemsButton />
      {wide ? (
        <Button kind='plain' compact title={preview.label} {...preview} />
      ) : (
        <IconButton {...preview} />
      )}
      <FormMenu {...{ form, opened, autosave }} />
      {wide && (
        <View>
          <Button compact title={t('builder.publish.open')} onPress={onPublish} />
        </View>
      )}
    </Inline>
  );
};

const styles = StyleSheet.create({
  bar: { padding: space.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  roomy: { paddingRight: space.lg },
  tight: { paddingVertical: 0, gap: 0 },
});

export default Toolbar;
