import { describeCondition } from '../../components/conditions/describeCondition';
import { t } from '../../i18n';
import { dateWords, statusOptions } from '../review/filterWording';
import { conditionIn, NARROWING } from './useDataFilters';

const labelIn = (options, wanted) => options.find(({ value }) => value === wanted)?.label;

/** Each filter that leaves records out, as `{ name, text }`. `people` are the form's submitters. */
export const describeFilters = ({ form, filters, figureLabel, extraFilters = [], people = [] }) => {
  const condition = conditionIn(filters.where);
  const texts = {
    q: t('data.searchedFor', { words: filters.q ?? '' }),
    figure: figureLabel,
    status: labelIn(statusOptions(), filters.status),
    submittedBy: people.find(({ id }) => id === filters.submittedBy)?.name,
    where: condition && describeCondition(condition, form),
    ...dateWords(filters),
    ...Object.fromEntries(
      extraFilters.map(({ name, options }) => [name, labelIn(options(), filters[name])]),
    ),
  };
  return NARROWING.filter((name) => filters[name]).map((name) => ({
    name,
    text: texts[name] ?? t('data.otherFilter'),
  }));
};
