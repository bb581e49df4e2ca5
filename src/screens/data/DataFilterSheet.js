import { useState } from 'react';
import { asGroup, firstComparisonOn, isFinished } from '../../../domain/forms/editing/comparisons';
import { outlineOf } from '../../../domain/forms/outline';
import { formSubmitters } from '../../api/data';
import ConditionEditor from '../../components/conditions/ConditionEditor';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import FilterSheet from '../review/FilterSheet';
import { conditionIn } from './useDataFilters';

/** The present condition, narrowed by a test of the question whose heading was pressed. */
const startingCondition = (form, where, key) => {
  const [present, node] = [conditionIn(where), key && outlineOf(form).nodeOf(key)];
  if (!node) return present;
  const { join, negated, parts } = asGroup(present);
  return {
    all: [...(join === 'all' && !negated ? parts : [present]), firstComparisonOn(form, node)],
  };
};

/** The filters that any list of submissions has, with those that need a form. */
const DataFilterSheet = ({ form, filters, setFilters, extraFilters, questionKey, onClose }) => {
  const { projectId, formId, repeat } = filters;
  const people = useRead(formSubmitters, { projectId, formId }).data?.items ?? [];
  const [condition, setCondition] = useState(() =>
    startingCondition(form, filters.where, questionKey),
  );
  const isUnfinished = condition && !isFinished(condition);
  const choices = [
    {
      name: 'submittedBy',
      label: () => t('data.collector'),
      options: () => people.map(({ id, name }) => ({ value: id, label: name })),
    },
    ...extraFilters,
  ];

  return (
    <FilterSheet
      {...{ filters, onClose }}
      problems={{ where: isUnfinished && t('data.conditionUnfinished') }}
      onChange={(chosen) =>
        setFilters({ ...chosen, where: condition && JSON.stringify(condition) })
      }
    >
      {(picked, errors) => (
        <>
          <ConditionEditor
            form={form}
            scope={{ repeat }}
            value={condition}
            startTitle={t('data.filterByAnswer')}
            sentence={null}
            onChange={(changed) => setCondition(changed)}
          />
          {isUnfinished && errors.where && <Notice tone='error' text={errors.where} />}
          {choices.map(({ name, label, options }) => (
            <SelectField
              key={name}
              label={label()}
              options={[{ value: undefined, label: t('common.all') }, ...options()]}
              {...picked(name)}
            />
          ))}
        </>
      )}
    </FilterSheet>
  );
};

export default DataFilterSheet;
