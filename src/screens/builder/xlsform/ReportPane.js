import { useCallback, useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import { useEditor, useEditorState } from '../state/editorHooks';
import ReportList from './ReportList';
import ReportRow from './ReportRow';
import { ImportReportContext } from './useImportReport';

/** The import report: beside the draft on a wide screen, and over it on a phone. */
const ReportPane = () => {
  const { rows, setOpen } = useContext(ImportReportContext);
  const wide = useIsWide();
  const title = t('xlsform.report.title');
  const close = () => setOpen(false);
  const editor = useEditor();
  const layout = useEditorState((state) => state.layout);
  const ids = useMemo(
    () => new Map(layout.map(({ kind, key, id }) => [`${kind} ${key}`, id])),
    [layout],
  );
  const goTo = useCallback(
    (id) => {
      if (!wide) setOpen(false);
      editor.select(id);
    },
    [editor, wide, setOpen],
  );

  const idOf = ({ key, section }) => ids.get(key ? `question ${key}` : `section ${section}`);
  const list = (
    <ReportList
      rows={rows}
      renderRow={(row) => <ReportRow row={row} itemId={idOf(row)} onGoTo={goTo} />}
    />
  );
  return wide ? (
    <View role='region' aria-label={title} style={styles.pane}>
      <Inline style={styles.top}>
        <Text variant='heading' role='heading' aria-level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon='close' label={t('xlsform.report.close')} onPress={close} />
      </Inline>
      {list}
    </View>
  ) : (
    <Sheet title={title} scroll={false} tall onClose={close}>
      {list}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pane: { width: '28%', minWidth: 360, borderLeftWidth: 1, borderLeftColor: colors.divider },
  top: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
});

export default ReportPane;
