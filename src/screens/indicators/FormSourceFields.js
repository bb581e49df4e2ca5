import { outlineOf } from '../../../domain/forms/outline';
import { nameOf } from '../../../domain/forms/texts';
import { AGGREGATIONS, isRatio } from '../../../domain/indicators/definition';
import { fieldsFor } from '../../../domain/indicators/questions';
import ConditionEditor from '../../components/conditions/ConditionEditor';
import ReadState from '../../components/ReadState';
import SelectField from '../../components/SelectField';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { t } from '../../i18n';

const word = (key) => t(`indicators.${key}`);

/** What must be chosen anew when the form changes. */
export const NO_QUESTIONS = {
  ...{ repeat: null, fieldKey: null, where: null, numerator: null },
  ...{ oncePer: null, dateKey: null, breakdowns: [] },
};

/** A form's questions as options. Where two are worded alike, their keys tell them apart. */
export const questionOptions = (fields) => {
  const names = fields.map(nameOf);
  const isTwin = (name) => names.indexOf(name) !== names.lastIndexOf(name);
  return fields.map(({ key }, at) => ({
    value: key,
    label: isTwin(names[at]) ? `${names[at]} (${key})` : names[at],
  }));
};

/** The questions that only earlier versions had. Their records still count. */
const removedFrom = (version, { publishedTypes }) => ({
  fields: Object.entries(publishedTypes)
    .filter(([key]) => !outlineOf(version).nodeOf(key))
    .map(([key, type]) => ({ key, type, label: t('indicators.removedField', { key }) })),
});

const Condition = ({ editor: { values, set, attempt }, version, property, title, start }) => (
  <Stack gap='sm' role='group' aria-label={title}>
    {values[property] && <Text variant='strong'>{title}</Text>}
    <ConditionEditor
      form={version}
      scope={{ repeat: values.repeat ?? undefined }}
      value={values[property] ?? undefined}
      startTitle={start}
      sentence={null}
      onChange={(condition) => set({ [property]: condition ?? null })}
    />
    {attempt.fields[property] ? (
      <Text variant='small' color='error' role='alert'>
        {attempt.fields[property]}
      </Text>
    ) : null}
  </Stack>
);

const Questions = ({ editor, version }) => {
  const { values, indicator, source, bind } = editor;
  const { aggregation, oncePer, numerator } = indicator;
  const repeats = outlineOf(version).sections.filter(({ isRepeat }) => isRepeat);
  const question = (use, none) => {
    const earlier =
      use === 'fieldKey' ? fieldsFor(use, indicator, removedFrom(version, source.chosen)) : [];
    const options = questionOptions([...fieldsFor(use, indicator, version), ...earlier]);
    if (none && options.length === 0 && !values[use]) return null;
    const blank = none ? [{ value: null, label: word(none) }] : [];
    const hint = use === 'oncePer' && oncePer ? word('oncePerHint') : undefined;
    return <SelectField {...bind.select(use)} options={[...blank, ...options]} hint={hint} />;
  };
  const condition = (property, name) => (
    <Condition
      {...{ editor, version, property }}
      title={word(`${name}.title`)}
      start={word(`${name}.start`)}
    />
  );
  return (
    <>
      {repeats.length > 0 && (
        <SelectField
          {...bind.select('repeat')}
          options={[
            { value: null, label: word('wholeRecords') },
            ...repeats.map(({ key, section }) => ({
              value: key,
              label: t('indicators.rowsOf', { title: nameOf(section) }),
            })),
          ]}
        />
      )}
      {aggregation !== 'percent' &&
        question(
          'fieldKey',
          aggregation === 'count' && (values.repeat ? 'everyRow' : 'everySubmission'),
        )}
      {condition('where', 'where')}
      {aggregation === 'percent' && condition('numerator', 'top')}
      {question('oncePer', 'everyTime')}
      {aggregation === 'count' && (oncePer || numerator) && condition('numerator', 'latest')}
      {question('dateKey', 'captureTime')}
    </>
  );
};

/** The part of the indicator editor that says which answers are counted, and how. */
const FormSourceFields = ({ editor }) => {
  const { values, indicator, source, set, bind } = editor;
  const { list, forms, chosen, version } = source;
  if (!forms) return <ReadState read={list} />;

  const chooseAggregation = (aggregation) => {
    const fits = version.data && fieldsFor('fieldKey', { ...indicator, aggregation }, version.data);
    set({
      aggregation,
      ...(!fits?.some(({ key }) => key === values.fieldKey) && { fieldKey: null }),
      ...(isRatio({ aggregation }) !== isRatio(indicator) && { cumulative: undefined }),
    });
  };
  return (
    <>
      <SelectField
        {...bind.select('formId')}
        options={forms.map(({ id, name }) => ({ value: id, label: name }))}
        hint={forms.length === 0 ? word('noForms') : undefined}
        onChange={(formId) => set({ formId, ...NO_QUESTIONS })}
      />
      <SelectField
        {...bind.select('aggregation', AGGREGATIONS)}
        hint={word(`aggregationHint.${values.aggregation}`)}
        onChange={chooseAggregation}
      />
      {chosen && (
        <ReadState read={version}>
          {(form) => <Questions editor={editor} version={form} />}
        </ReadState>
      )}
    </>
  );
};

export default FormSourceFields;
