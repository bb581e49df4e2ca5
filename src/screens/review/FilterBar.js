import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { projectForms } from '../../api/publishedForms';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDate, formatFacts } from '../../i18n/format';
import useRead from '../../redux/useRead';
import { colors, space, widths } from '../../themes';
import FilterSheet from './FilterSheet';

/** Says which submissions are shown, and changes that. `anyStatus` words the lack of a status. */
const FilterBar = ({ filters, onChange, anyStatus }) => {
  const { projectId } = useProject();
  const forms = useRead(projectForms, { projectId }).data ?? [];
  const [open, setOpen] = useState(false);
  const { status, formId, from, to } = filters;
  const statuses = [
    { value: 'submitted', label: t('review.awaiting') },
    { value: 'approved', label: t('common.submissionStatus.approved') },
    { value: 'rejected', label: t('common.submissionStatus.rejected') },
    { value: undefined, label: anyStatus },
  ];
  const summary = [
    statuses.find(({ value }) => value === status).label,
    forms.find(({ id }) => id === formId)?.name ?? t('review.allForms'),
    from && t('review.sinceDate', { date: formatDate(from) }),
    to && t('review.untilDate', { date: formatDate(to) }),
  ];
  return (
    <View style={styles.bar}>
      <Inline style={styles.content}>
        <Text variant='small' style={styles.summary}>
          {formatFacts(...summary)}
        </Text>
        <Button
          kind='plain'
          compact
          icon='tune'
          title={t('review.filters')}
          onPress={() => setOpen(true)}
        />
      </Inline>
      {open && (
        <FilterSheet {...{ filters, statuses, forms, onChange }} onClose={() => setOpen(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  content: {
    width: '100%',
    maxWidth: widths.list,
    alignSelf: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  summary: { flex: 1, paddingVertical: space.xs },
});

export default FilterBar;
