import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { REPORT_EFFECTS } from '../../../../domain/xlsform/report';
import Chips from '../../../components/Chips';
import RowList from '../../../components/RowList';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import { summaryOf } from './wording';

/** The rows of an import report, the most pressing first, with a filter by effect. */
const ReportList = ({ rows, renderRow }) => {
  const [shown, setShown] = useState('all');
  const rowsWith = (effect) => rows.filter((row) => row.effect === effect);
  const effects = REPORT_EFFECTS.filter((effect) => rowsWith(effect).length > 0);
  const options = ['all', ...effects].map((value) => ({
    value,
    label: t(`xlsform.effects.${value}`),
  }));
  return (
    <RowList
      items={shown === 'all' ? effects.flatMap(rowsWith) : rowsWith(shown)}
      header={
        <Stack gap='sm' style={styles.header}>
          <Text variant='small'>{summaryOf(rows)}</Text>
          {effects.length > 1 && (
            <Chips
              label={t('xlsform.report.show')}
              options={options}
              value={shown}
              onChange={setShown}
            />
          )}
        </Stack>
      }
      renderRow={renderRow}
    />
  );
};

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg, paddingBottom: space.md },
});

export default ReportList;
