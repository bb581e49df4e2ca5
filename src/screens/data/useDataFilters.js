import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { findConditionShapeProblem } from '../../../domain/forms/findDraftProblem';

/** The parameters that leave records out. */
export const NARROWING = [
  'q',
  'status',
  'submittedBy',
  'from',
  'to',
  'where',
  'figure',
  'flag',
  'entry',
];

const FILTERS = ['projectId', 'formId', ...NARROWING, 'sort', 'repeat'];

export const NO_FILTERS = Object.fromEntries(
  [...NARROWING, 'figureLabel'].map((name) => [name, undefined]),
);

/** The condition in a `where` parameter. An address can be cut short, or typed by hand. */
export const conditionIn = (text) => {
  try {
    const condition = JSON.parse(text);
    return findConditionShapeProblem(condition) ? undefined : condition;
  } catch {
    return undefined;
  }
};

/**
 * The screen's `filters`, as a read's argument. They live in its address, so a reload or a link
 * keeps them. `setFilters` changes those that it names, or any other of the screen's `params`.
 */
const useDataFilters = () => {
  const { params = {} } = useRoute();
  const { setParams } = useNavigation();
  const given = JSON.stringify(
    FILTERS.flatMap((name) => (params[name] ? [[name, params[name]]] : [])),
  );
  const filters = useMemo(() => Object.fromEntries(JSON.parse(given)), [given]);
  return { filters, setFilters: setParams, params, setParams };
};

export default useDataFilters;
