import { useNavigation } from '@react-navigation/native';
import { submissionCounts } from '../../api/data';
import Button from '../../components/Button';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts, formatNumber } from '../../i18n/format';
import useRead from '../../redux/useRead';

/** Each form's `{ formId, submitted, approved, rejected }`, for those who may see its data. */
export const useFormCounts = () => {
  const { projectId, allows } = useProject();
  return useRead(submissionCounts, { projectId }, { skip: !allows('viewAllSubmissions') }).data
    ?.items;
};

/** How many records a form has, as the way to its data. */
const FormCounts = ({ form: { id: formId, name, publishedVersion } }) => {
  const navigation = useNavigation();
  const { projectId, allows } = useProject();
  const counts = useFormCounts();
  if (!publishedVersion || !allows('viewAllSubmissions')) return null;

  const {
    submitted = 0,
    approved = 0,
    rejected = 0,
  } = counts?.find((one) => one.formId === formId) ?? {};
  const count = submitted + approved + rejected;
  const text = counts
    ? formatFacts(
        t('data.total', { count, shown: formatNumber(count) }),
        submitted > 0 && t('data.toReview', { shown: formatNumber(submitted) }),
      )
    : t('data.title');
  return (
    <Button
      kind='plain'
      compact
      icon='table-rows'
      title={text}
      label={t('data.openData', { name, text })}
      onPress={() => navigation.navigate('Data', { projectId, formId })}
    />
  );
};

export default FormCounts;
