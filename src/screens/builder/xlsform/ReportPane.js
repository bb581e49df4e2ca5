import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import ReportList from './ReportList';
import { ImportReportContext } from './useImportReport';

/** The import report: beside the draft on a wide screen, and over it on a phone. */
const ReportPane = () => {
  const { setOpen } = useContext(ImportReportContext);
  const wide = useIsWide();
  const title = t('xlsform.report.title');
  const close = () => setOpen(false);

  return wide ? (
    <View role='region' aria-label={title} style={styles.pane}>
      <Inline style={styles.top}>
        <Text variant='heading' role='heading' aria-level={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon='close' label={t('xlsform.report.close')} onPress={close} />
      </Inline>
      <ReportList />
    </View>
  ) : (
    <Sheet title={title} scroll={false} tall onClose={close}>
      <ReportList />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pane: { width: '28%', minWidth: 360, borderLeftWidth: 1, borderLeftColor: colors.divider },
  top: { paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
});

export default ReportPane;
