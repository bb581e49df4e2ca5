import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { projectForms } from '../../api/publishedForms';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import useRead from '../../redux/useRead';
import { colors, space, widths } from '../../themes';
import FilterSheet from './FilterSheet';
import { dateWords, statusOptions } from './filterWording';

/** Says which submissions are shown, and changes that. `anyStatus` words the lack of a status. */
const FilterBar = ({ filters, onChange, anyStatus }) => {
  const { projectId } = useProject();
  const forms = useRead(projectForms, { projectId }).data ?? [];
  const [open, setOpen] = useState(false);
  const formOptions = [
    { value: undefined, label: t('review.allForms') },
    ...forms
      .filter((form) => form.publishedVersion)
      .map(({ id, name }) => ({ value: id, label: name })),
  ];
  const summary = [
    statusOptions(anyStatus).find(({ value }) => value === filters.status)?.label,
    formOptions.find(({ value }) => value === filters.formId)?.label,
    ...Object.values(dateWords(filters)),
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
        <FilterSheet {...{ filters, anyStatus, onChange }} onClose={() => setOpen(false)}>
          {(picked) => (
            <SelectField label={t('review.form')} options={formOptions} {...picked('formId')} />
          )}
        </FilterSheet>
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
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
  summary: { flex: 1, paddingVertical: space.xs },
});

export default FilterBar;
