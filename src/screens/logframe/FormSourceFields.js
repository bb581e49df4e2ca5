import { AGGREGATIONS, canAggregate } from '../../../domain/indicators/definition';
import { formVersion, projectForms } from '../../api/publishedForms';
import ReadState from '../../components/ReadState';
import SelectField from '../../components/SelectField';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';

const word = (key) => t(`logframe.indicator.${key}`);

/** The questions that an aggregation can read, with those that only earlier versions had. */
const questionsOf = ({ publishedTypes }, fields, aggregation) => {
  const current = new Set(fields.map(({ key }) => key));
  const removed = Object.entries(publishedTypes)
    .filter(([key]) => !current.has(key))
    .map(([key, type]) => ({ key, type, label: t('logframe.indicator.removedField', { key }) }));
  return [
    ...(aggregation === 'count' ? [{ value: null, label: word('everySubmission') }] : []),
    ...[...fields, ...removed]
      .filter(({ type }) => canAggregate(aggregation, type))
      .map(({ key, label }) => ({ value: key, label })),
  ];
};

/** The part of the indicator editor that says which answers are counted, and how. */
const FormSourceFields = ({ form: { values, picked }, labelled, select }) => {
  const { projectId } = useProject();
  const read = useRead(projectForms, { projectId });
  const forms = read.data?.filter(({ publishedVersion }) => publishedVersion);
  const source = forms?.find(({ id }) => id === values.formId);
  const published = useRead(
    formVersion,
    { formId: source?.id, version: source?.publishedVersion },
    { skip: !source },
  );
  if (!forms) return <ReadState read={read} />;

  const chooseForm = (formId) => {
    picked('formId').onChange(formId);
    picked('fieldKey').onChange(null);
  };
  const chooseAggregation = (aggregation) => {
    picked('aggregation').onChange(aggregation);
    const type = source?.publishedTypes[values.fieldKey];
    if (!canAggregate(aggregation, type)) picked('fieldKey').onChange(null);
  };
  const questions = published.data
    ? questionsOf(source, published.data.fields, values.aggregation)
    : [];

  return (
    <>
      <SelectField
        {...labelled('formId')}
        value={values.formId}
        options={forms.map(({ id, name }) => ({ value: id, label: name }))}
        hint={forms.length === 0 ? word('noForms') : undefined}
        onChange={chooseForm}
      />
      <SelectField
        {...select('aggregation', AGGREGATIONS)}
        hint={word(`aggregationHint.${values.aggregation}`)}
        onChange={chooseAggregation}
      />
      <SelectField {...labelled('fieldKey')} {...picked('fieldKey')} options={questions} />
      {source && !published.data && <ReadState read={published} />}
    </>
  );
};

export default FormSourceFields;
