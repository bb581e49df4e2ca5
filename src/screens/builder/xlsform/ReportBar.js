import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, sizes, space, tones } from '../../../themes';
import { ImportReportContext } from './useImportReport';
import { summaryOf } from './wording';

/** Says that an imported draft differs from its workbook, and opens the report. */
const ReportBar = () => {
  const { rows, isPending, isOpen, setOpen } = useContext(ImportReportContext);
  if (rows.length === 0 || isOpen) return null;
  const { tint, color, icon } = isPending ? tones.warning : tones.info;
  return (
    <Touchable onPress={() => setOpen(true)} style={[styles.bar, { backgroundColor: tint }]}>
      <Icon name={icon} size={20} color={color} />
      <Text variant='small' style={styles.words}>
        {t('xlsform.report.bar', { summary: summaryOf(rows) })}
      </Text>
      <Icon name='chevron-right' color={colors.muted} />
    </Touchable>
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
