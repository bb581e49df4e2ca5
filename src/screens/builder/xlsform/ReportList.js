import { useCallback, useContext, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isQuestion } from '../../../../domain/forms/editing/items';
import Chips from '../../../components/Chips';
import RowList from '../../../components/RowList';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import { useEditor, useEditorState } from '../state/editorHooks';
import ReportRow from './ReportRow';
import { ImportReportContext } from './useImportReport';
import { summaryOf } from './wording';

/** The rows of the import report, to filter and to follow to their questions. */
const ReportList = () => {
  const { rows, setOpen } = useContext(ImportReportContext);
  const editor = useEditor();
  const wide = useIsWide();
  const layout = useEditorState((state) => state.layout);
  const [effect, setEffect] = useState('all');
  const idsByKey = useMemo(
    () => new Map(layout.filter(isQuestion).map(({ key, id }) => [key, id])),
    [layout],
  );
  const goTo = useCallback(
    (id) => {
      if (!wide) setOpen(false);
      editor.select(id);
    },
    [editor, wide, setOpen],
  );

  const effects = [...new Set(rows.map((row) => row.effect))].sort();
  const options = ['all', ...effects].map((value) => ({
    value,
    label: t(`xlsform.effects.${value}`),
  }));
  return (
    <RowList
      items={rows.filter((row) => effect === 'all' || row.effect === effect)}
      header={
        <Stack gap='sm' style={styles.header}>
          <Text variant='small'>{summaryOf(rows)}</Text>
          {effects.length > 1 && (
            <Chips
              label={t('xlsform.report.show')}
              options={options}
              value={effect}
              onChange={setEffect}
            />
          )}
        </Stack>
      }
      renderRow={(row) => <ReportRow row={row} itemId={idsByKey.get(row.key)} onGoTo={goTo} />}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

export default ReportList;
