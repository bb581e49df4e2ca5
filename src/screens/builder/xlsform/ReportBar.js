import { useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, sizes, space, tones } from '../../../themes';
import { useEditorState } from '../state/editorHooks';
import FilesSheet from './FilesSheet';
import { ImportReportContext } from './useImportReport';
import { summaryOf } from './wording';

const Bar = ({ tone, text, onPress }) => (
  <Touchable onPress={onPress} style={[styles.bar, { backgroundColor: tones[tone].tint }]}>
    <Icon name={tones[tone].icon} size={20} color={tones[tone].color} />
    <Text variant='small' style={styles.words}>
      {text}
    </Text>
    <Icon name='chevron-right' color={colors.muted} />
  </Touchable>
);

/** Counts the missing files, and asks for them. A missing list blocks publishing, so it asks at once. */
const FilesBar = ({ files }) => {
  const added = useEditorState(({ draft }) => draft.settings.files);
  const missing = files.filter(({ name }) => !added?.some((file) => file.name === name));
  const lacksList = missing.some(({ kind }) => kind === 'list');
  const [isOpen, setOpen] = useState(lacksList);
  return (
    <>
      {missing.length > 0 && (
        <Bar
          tone={lacksList ? 'error' : 'info'}
          text={t('xlsform.files.missing', { count: missing.length, name: missing[0].name })}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && <FilesSheet files={files} missing={missing} onClose={() => setOpen(false)} />}
    </>
  );
};

/** Says what an imported draft lacks and how it differs from its workbook, and opens each. */
const ReportBar = () => {
  const { rows, files, isPending, isOpen, setOpen } = useContext(ImportReportContext);
  return (
    <>
      {files.length > 0 && <FilesBar files={files} />}
      {rows.length > 0 && !isOpen && (
        <Bar
          tone={isPending ? 'warning' : 'info'}
          text={t('xlsform.report.bar', { summary: summaryOf(rows) })}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
});

export default ReportBar;
